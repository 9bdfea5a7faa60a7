import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../theme';
import type {Palette} from '../theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({label, progress}: ProgressBarProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const percentage = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}>
      <View style={[styles.fill, {width: `${percentage}%`}]} />
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    track: {backgroundColor: palette.divider},
    fill: {height: 6, backgroundColor: palette.decoration},
  });
