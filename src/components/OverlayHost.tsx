import {createContext, useContext, useEffect, useState} from 'react';
import type {Dispatch, ReactElement, ReactNode, SetStateAction} from 'react';
import {StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';

const OverlayCountContext = createContext<Dispatch<
  SetStateAction<number>
> | null>(null);

/**
 * The portal target of dialogs and sheets, which can use only the providers
 * above it. Hides children from screen readers while an overlay is open.
 */
export function OverlayHost({children}: {children: ReactNode}): ReactElement {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      <Portal.Host>
        <View
          aria-hidden={overlayCount > 0}
          collapsable={false}
          style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </OverlayCountContext>
  );
}

/** Counts the calling component as an open overlay while it is mounted. */
export function useOverlayRegistration(): void {
  const setOverlayCount = useContext(OverlayCountContext);
  useEffect(() => {
    setOverlayCount?.(count => count + 1);
    return () => setOverlayCount?.(count => count - 1);
  }, [setOverlayCount]);
}

const styles = StyleSheet.create({
  content: {flex: 1},
});
