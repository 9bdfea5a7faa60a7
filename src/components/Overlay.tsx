import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useEffectEvent, useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {Portal} from 'react-native-paper';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radii, sizes, spacing, useThemedStyles} from '../theme';
import type {Palette} from '../theme';
import {useOverlayRegistration} from './OverlayHost';

const ENTER_DURATION_MS = 180;
const ENTER_OFFSET = 32;

interface OverlayProps {
  label: string;
  placement: 'center' | 'bottom';
  onDismiss: () => void;
  children: ReactNode;
}

function useAndroidBack(onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);
}

/**
 * Whether another screen, such as a notification's, has opened since the overlay did. This is not
 * `!useIsFocused()`: a screen lower in the stack may ask to confirm its own removal.
 */
function useIsScreenCovered(): boolean {
  const navigation = useContext(NavigationContext);
  const [isCovered, setIsCovered] = useState(false);
  useEffect(
    () => navigation?.addListener('blur', () => setIsCovered(true)),
    [navigation],
  );
  useEffect(
    () => navigation?.addListener('focus', () => setIsCovered(false)),
    [navigation],
  );
  return isCovered;
}

function OverlayContent({
  label,
  placement,
  onDismiss,
  children,
}: OverlayProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  useOverlayRegistration();
  useAndroidBack(onDismiss);
  useEffect(() => {
    progress.set(withTiming(1, {duration: ENTER_DURATION_MS}));
  }, [progress]);
  const fadeStyle = useAnimatedStyle(() => ({opacity: progress.get()}));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateY: (1 - progress.get()) * ENTER_OFFSET}],
  }));
  const isSheet = placement === 'bottom';
  const bottomInset = {paddingBottom: insets.bottom};

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={onDismiss}
      style={StyleSheet.absoluteFill}>
      <Animated.View aria-hidden style={[styles.scrim, fadeStyle]}>
        <Pressable tabIndex={-1} onPress={onDismiss} style={styles.backdrop} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.passThrough}>
        <View
          style={[
            styles.passThrough,
            {paddingTop: insets.top + spacing.lg},
            isSheet ? styles.sheetArea : [styles.dialogArea, bottomInset],
          ]}>
          <Animated.View
            style={[
              styles.surface,
              isSheet ? [styles.sheet, bottomInset] : styles.dialog,
              slideStyle,
            ]}>
            {children}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

/** The modal surface of ConfirmDialog and BottomSheet. It is open while mounted. */
export function Overlay(props: OverlayProps): ReactElement | null {
  useEffect(() => Keyboard.dismiss(), []);
  return useIsScreenCovered() ? null : (
    <Portal>
      <OverlayContent {...props} />
    </Portal>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    scrim: {position: 'absolute', inset: 0, backgroundColor: palette.scrim},
    backdrop: {flex: 1},
    passThrough: {flex: 1, pointerEvents: 'box-none'},
    sheetArea: {alignItems: 'center', justifyContent: 'flex-end'},
    dialogArea: {
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.lg,
      marginBottom: spacing.lg,
    },
    surface: {
      width: '100%',
      flexShrink: 1,
      overflow: 'hidden',
      backgroundColor: palette.card,
    },
    sheet: {
      maxWidth: sizes.readableWidth,
      borderTopLeftRadius: radii.xl,
      borderTopRightRadius: radii.xl,
    },
    dialog: {maxWidth: 480, borderRadius: radii.xl},
  });
