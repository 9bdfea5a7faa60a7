import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Card, SkeletonBlock, SkeletonGroup} from '../../../components';
import {spacing} from '../../../theme';

const ROW_COUNT = 4;

export function InboxSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.rows}>
      {Array.from({length: ROW_COUNT}, (_, index) => (
        <Card key={index}>
          <SkeletonBlock width="55%" height={16} />
          <SkeletonBlock width="40%" height={12} />
          <SkeletonBlock width="90%" height={12} />
          <SkeletonBlock width={80} height={20} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({rows: {gap: spacing.md}});
