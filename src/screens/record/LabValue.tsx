import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {EntryContent} from '../../api/record';
import {AppText, Pill} from '../../components';
import {spacing, useLayout} from '../../theme';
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
  const {isLargeText} = useLayout();
  const range = formatRange(entry);
  const details = [entry.labUnit, !isLargeText && range].filter(Boolean);
  if (!entry.labValue && !entry.labUnit && !range) {
    return null;
  }
  return (
    <View accessible style={styles.row}>
      <AppText variant="hero">{formatNumber(entry.labValue)}</AppText>
      <AppText variant="small" color="secondaryText" style={styles.details}>
        {details.join(' · ')}
      </AppText>
      {isLargeText && range !== '' && (
        <AppText variant="small" color="secondaryText" style={styles.ownLine}>
          {range}
        </AppText>
      )}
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
  ownLine: {width: '100%'},
});
