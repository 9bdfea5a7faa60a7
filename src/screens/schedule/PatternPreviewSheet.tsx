import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {SlotPattern} from '../../api/slots';
import {
  AppText,
  BottomSheet,
  Button,
  FailureNotice,
  ListSkeleton,
  Notice,
  QueryView,
} from '../../components';
import {useCreateSlotPattern, usePatternPreview} from '../../hooks/slots';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {spacing} from '../../theme';

interface PatternPreviewSheetProps {
  pattern: SlotPattern;
  onCreated: (slotCount: number) => void;
  onClose: () => void;
}

export function PatternPreviewSheet({
  pattern,
  onCreated,
  onClose,
}: PatternPreviewSheetProps): ReactElement {
  const {t} = useTranslation(['schedule', 'appointments']);
  const {formatDayHeading} = useDateFormatter();
  const query = usePatternPreview(pattern);
  const {mutate, isPending, error} = useCreateSlotPattern();
  const newCount = query.data?.newCount ?? 0;
  return (
    <BottomSheet
      isVisible
      title={t('add.preview')}
      onClose={onClose}
      footer={
        newCount > 0 && (
          <>
            <FailureNotice error={error} />
            <Button
              label={t('preview.confirm', {count: newCount})}
              isLoading={isPending}
              onPress={() =>
                mutate(pattern, {
                  onSuccess: result => onCreated(result.newCount),
                })
              }
            />
          </>
        )
      }>
      <AppText variant="label" color="accentText">
        {t('preview.summary', {
          type: t(`appointments:types.${pattern.type}`),
          startTime: pattern.startTime,
          endTime: pattern.endTime,
          duration: t('appointments:duration', {count: pattern.durationMin}),
        })}
      </AppText>
      <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {({overlapCount, pastCount, days}) => (
          <>
            {newCount === 0 && <Notice message={t('preview.nothing')} />}
            {overlapCount > 0 && (
              <Notice
                tone="warning"
                message={t('preview.overlap', {count: overlapCount})}
              />
            )}
            {pastCount > 0 && (
              <Notice
                tone="neutral"
                message={t('preview.past', {count: pastCount})}
              />
            )}
            {days.map(({date, slotCount}) => (
              <View key={date} accessible style={styles.day}>
                <AppText>{formatDayHeading(date)}</AppText>
                <AppText color="secondaryText">
                  {t('preview.slotCount', {count: slotCount})}
                </AppText>
              </View>
            ))}
          </>
        )}
      </QueryView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  day: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
