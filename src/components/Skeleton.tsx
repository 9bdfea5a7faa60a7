import {useEffect} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {DimensionValue, StyleProp, ViewStyle} from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {radii, spacing, usePalette} from '../theme';
import {Card} from './Card';

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.55;

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
  radius = radii.sm,
}: SkeletonBlockProps): ReactElement {
  const {divider} = usePalette();
  return (
    <View
      style={{width, height, borderRadius: radius, backgroundColor: divider}}
    />
  );
}

interface SkeletonGroupProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Pulses its children. Reanimated skips the pulse under reduced motion. */
export function SkeletonGroup({
  style,
  children,
}: SkeletonGroupProps): ReactElement {
  const {t} = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    const fade = withTiming(PULSE_MIN_OPACITY, {duration: PULSE_DURATION_MS});
    opacity.set(withRepeat(fade, -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.group, style, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

export function ListSkeleton({
  rowCount = 4,
}: {
  rowCount?: number;
}): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({length: rowCount}, (_row, index) => (
        <Card key={index} style={styles.row}>
          <SkeletonBlock width={44} height={44} radius={radii.pill} />
          <View style={styles.lines}>
            <SkeletonBlock width="60%" height={16} />
            <SkeletonBlock width="90%" />
            <SkeletonBlock width="30%" height={20} radius={radii.pill} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: {gap: spacing.md},
  row: {flexDirection: 'row', gap: spacing.md},
  lines: {flex: 1, gap: 10},
});
