import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {RepeatReview, RepeatReviewItem} from '../../../api/repeats';
import {
  AppText,
  Button,
  Card,
  CommentBox,
  joinLabels,
  TitleRow,
} from '../../../components';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {spacing} from '../../../theme';
import {formatMedicationName} from '../../../utils/formatMedicationName';
import {RepeatStatusPill} from '../RepeatStatusPill';
import {MedicationChangeNotice} from './MedicationChangeNotice';
import {RejectButton} from './RejectButton';

interface ReviewItemCardProps {
  review: RepeatReview;
  item: RepeatReviewItem;
  canDecide: boolean;
  isPending: boolean;
  onApprove: () => void;
  onMarkReady: () => void;
}

export function ReviewItemCard({
  review,
  item,
  canDecide,
  isPending,
  onApprove,
  onMarkReady,
}: ReviewItemCardProps): ReactElement {
  const {t} = useTranslation('prescriptions');
  const {formatDateTime, formatDayMonth} = useDateFormatter();
  const {name, status, previousRequestAt, previousStatus} = item;
  return (
    <Card style={styles.card}>
      <TitleRow title={formatMedicationName(name)} subtitle={item.dose}>
        <RepeatStatusPill status={status} />
      </TitleRow>
      <View accessible>
        <AppText variant="small" color="secondaryText">
          {previousRequestAt && previousStatus
            ? t('review.previous', {
                date: formatDayMonth(previousRequestAt),
                status: t(`status.${previousStatus}`).toLowerCase(),
              })
            : t('review.noPrevious')}
        </AppText>
        {item.decidedAt && item.decidedByName && (
          <AppText variant="small" color="secondaryText">
            {t('review.decidedBy', {
              name: item.decidedByName,
              date: formatDateTime(item.decidedAt),
            })}
          </AppText>
        )}
      </View>
      {(status === 'submitted' || status === 'approved') && (
        <MedicationChangeNotice item={item} />
      )}
      {status === 'rejected' && (
        <CommentBox author={t('review.reason')} text={item.reason} />
      )}
      {status === 'submitted' && canDecide && (
        <View style={styles.actions}>
          <RejectButton review={review} item={item} style={styles.action} />
          {review.isPatientActive && (
            <Button
              label={t('review.approve')}
              accessibilityLabel={joinLabels(t('review.approve'), name)}
              isCompact
              isLoading={isPending}
              onPress={onApprove}
              style={styles.action}
            />
          )}
        </View>
      )}
      {status === 'approved' && (
        <Button
          label={t('review.markReady')}
          accessibilityLabel={joinLabels(t('review.markReady'), name)}
          variant={canDecide ? 'outline' : 'primary'}
          icon="shopping-outline"
          isCompact
          isLoading={isPending}
          onPress={onMarkReady}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  action: {flexGrow: 1},
});
