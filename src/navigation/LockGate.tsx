import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from 'react';
import {BackHandler, Keyboard, Platform, StyleSheet, View} from 'react-native';
import Toast from 'react-native-toast-message';
import {OverlayHost} from '../components';
import {useLockStatus} from '../hooks/useLockStatus';
import {EmergencyCallLayout} from '../screens/emergency/EmergencyCallLayout';
import {PinLockScreen} from '../screens/pin/PinLockScreen';
import {PinSetupScreen} from '../screens/pin/PinSetupScreen';

function LockOverlay({children}: PropsWithChildren): ReactElement {
  useEffect(() => {
    Keyboard.dismiss();
    Toast.hide();
    if (Platform.OS !== 'android') {
      return undefined;
    }
    // Without this handler, hardware back would navigate the screens behind the lock.
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        BackHandler.exitApp();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);

  return (
    <View style={StyleSheet.absoluteFill}>
      <OverlayHost>
        <EmergencyCallLayout>{children}</EmergencyCallLayout>
      </OverlayHost>
    </View>
  );
}

/** Mounts `children` at the first unlock. A later lock hides them and keeps their state. */
export function LockGate({children}: PropsWithChildren): ReactElement {
  const status = useLockStatus();
  const isUnlocked = status === 'unlocked';
  const [wasUnlocked, setWasUnlocked] = useState(isUnlocked);
  if (isUnlocked && !wasUnlocked) {
    setWasUnlocked(true);
  }
  return (
    <View style={styles.fill}>
      <View
        collapsable={false}
        aria-hidden={!isUnlocked}
        style={[styles.fill, !isUnlocked && styles.hidden]}>
        {wasUnlocked && children}
      </View>
      {!isUnlocked && (
        <LockOverlay>
          {status === 'locked' ? <PinLockScreen /> : <PinSetupScreen />}
        </LockOverlay>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  hidden: {opacity: 0, pointerEvents: 'none'},
});
