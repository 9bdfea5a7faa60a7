import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {RecordEntry} from '../../../api/record';
import {Pill} from '../../../components';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {spacing} from '../../../theme';

interface EntryFlagsProps {
  entry: RecordEntry;
  isNew: boolean;
}

export function EntryFlags({
  entry,
  isNew,
}: EntryFlagsProps): ReactElement | null {
  const {t} = useTranslation('record');
  const {formatDayMonth} = useDateFormatter();
  const correctedAt = entry.isCorrected && entry.publishedAt;
  if (!isNew && !correctedAt) {
    return null;
  }
  return (
    <View style={styles.row}>
      {isNew && <Pill label={t('isNew')} tone="info" />}
      {correctedAt && (
        <Pill
          label={t('corrected', {date: formatDayMonth(correctedAt)})}
          icon="pencil-outline"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
});
