import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLayout, useThemedStyles} from '../theme';
import type {Palette} from '../theme';

const THREE_PANE_MIN_WIDTH = 1000;

interface SplitViewProps {
  list: ReactNode;
  detail?: ReactNode;
  /** Shown in place of an absent detail. */
  placeholder: ReactNode;
  /** A third pane, shown when useHasAsidePane returns true. */
  aside?: ReactNode;
}

export function useHasAsidePane(): boolean {
  const {width, isLargeText} = useLayout();
  return width >= THREE_PANE_MIN_WIDTH && !isLargeText;
}

/** Shows only list on a phone, where a row navigates to its detail screen. */
export function SplitView({
  list,
  detail,
  placeholder,
  aside,
}: SplitViewProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const {isWide} = useLayout();
  const hasAsidePane = useHasAsidePane();
  return (
    <View style={styles.row}>
      <View style={isWide ? styles.listPane : styles.mainPane}>{list}</View>
      {isWide && <View style={styles.mainPane}>{detail || placeholder}</View>}
      {hasAsidePane && aside ? (
        <View style={styles.asidePane}>{aside}</View>
      ) : null}
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    row: {flex: 1, flexDirection: 'row'},
    listPane: {
      width: '42%',
      maxWidth: 370,
      borderRightWidth: 1,
      borderRightColor: palette.divider,
    },
    mainPane: {flex: 1},
    asidePane: {
      width: 280,
      borderLeftWidth: 1,
      borderLeftColor: palette.divider,
      backgroundColor: palette.card,
    },
  });
