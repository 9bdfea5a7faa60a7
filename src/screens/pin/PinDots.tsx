import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {type Palette, radii, spacing, useThemedStyles} from '../../theme';
import {PIN_LENGTH} from '../../utils/pin';

const SHAKE_DISTANCE = 10;
const SHAKE_TIMING = {duration: 50};

interface PinDotsProps {
  digitCount: number;
  /** Each increase shakes the dots, unless the system reduces motion. */
  rejectionCount: number;
}

export function PinDots({
  digitCount,
  rejectionCount,
}: PinDotsProps): ReactElement {
  const {t} = useTranslation('pin');
  const styles = useThemedStyles(buildStyles);
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offset.get()}],
  }));

  useEffect(() => {
    if (rejectionCount > 0) {
      offset.set(
        withSequence(
          withTiming(-SHAKE_DISTANCE, SHAKE_TIMING),
          withRepeat(withTiming(SHAKE_DISTANCE, SHAKE_TIMING), 3, true),
          withTiming(0, SHAKE_TIMING),
        ),
      );
    }
  }, [offset, rejectionCount]);

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={t('progress', {digitCount, length: PIN_LENGTH})}
      aria-live="polite"
      style={[styles.dots, shakeStyle]}>
      {Array.from({length: PIN_LENGTH}, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index < digitCount && styles.filledDot]}
        />
      ))}
    </Animated.View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    dots: {flexDirection: 'row', gap: spacing.lg, paddingVertical: spacing.xs},
    dot: {
      width: 18,
      height: 18,
      borderRadius: radii.pill,
      borderWidth: 2,
      borderColor: palette.onBrand,
    },
    filledDot: {backgroundColor: palette.onBrand},
  });
