import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {usePalette} from '../../theme';

interface RingTimerProps {
  /** From 0 to 1; other values are clamped. */
  progress: number;
  size: number;
  strokeWidth: number;
  children: ReactNode;
}

/** A ring that fills clockwise from the top, around `children`. */
export function RingTimer({
  progress,
  size,
  strokeWidth,
  children,
}: RingTimerProps): ReactElement {
  const palette = usePalette();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const filledLength = circumference * Math.min(1, Math.max(0, progress));
  const ring = {cx: size / 2, cy: size / 2, r: radius, strokeWidth};
  return (
    <View style={[styles.frame, {width: size, height: size}]}>
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...ring} fill="none" stroke={palette.callControl} />
          <Circle
            {...ring}
            fill="none"
            stroke={palette.primary}
            strokeLinecap="round"
            strokeDasharray={[filledLength, circumference]}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {alignItems: 'center', justifyContent: 'center'},
  ring: {position: 'absolute', transform: [{rotate: '-90deg'}]},
});
