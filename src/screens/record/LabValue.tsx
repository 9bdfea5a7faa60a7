import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {EntryContent} from '../../api/record';
import {AppText, Pill} from '../../components';
import {spacing} from '../../theme';
import {useLabFormatter} from './useLabFormatter';

export function RangePill({entry}: {entry: EntryContent}): ReactElement | null {
  const {formatStatus} = useLabFormatter();
  return (
    entry.rangeStatus && (
      <Pill
        label={formatStatus(entry)}
        tone={entry.rangeStatus === 'within' ? 'success' : 'warning'}
      />
    )
  );
}

export function LabValue({entry}: {entry: EntryContent}): ReactElement | null {
  const {formatNumber, formatRange} = useLabFormatter();
  const details = [entry.labUnit, formatRange(entry)].filter(Boolean);
  if (entry.labValue === '' && details.length === 0) {
    return null;
  }
  return (
    <View accessible style={styles.row}>
      <AppText variant="hero">{formatNumber(entry.labValue)}</AppText>
      <AppText variant="small" color="secondaryText" style={styles.details}>
        {details.join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
  details: {flexShrink: 1},
});
