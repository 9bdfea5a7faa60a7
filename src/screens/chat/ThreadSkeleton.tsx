import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SkeletonBlock, SkeletonGroup} from '../../components';
import {radii} from '../../theme';

const BUBBLE_HEIGHTS = [64, 96, 44];

export function ThreadSkeleton({
  bubbleCount = BUBBLE_HEIGHTS.length,
}: {
  bubbleCount?: number;
}): ReactElement {
  return (
    <SkeletonGroup>
      {BUBBLE_HEIGHTS.slice(0, bubbleCount).map((height, index) => (
        <View key={height} style={index % 2 === 0 && styles.outgoing}>
          <SkeletonBlock width="70%" height={height} radius={radii.lg} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  outgoing: {alignItems: 'flex-end'},
});
