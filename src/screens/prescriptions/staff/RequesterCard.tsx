import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {RepeatReview} from '../../../api/repeats';
import {AppText, Card, CommentBox, Notice, TitleRow} from '../../../components';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {spacing} from '../../../theme';
import {AllergySection} from '../../summary/ClinicalSummary';
import {RepeatStatusPill} from '../RepeatStatusPill';

export function RequesterCard({review}: {review: RepeatReview}): ReactElement {
  const {t} = useTranslation('prescriptions');
  const {formatBirthDate, formatDayMonth} = useDateFormatter();
  const details = [
    t('requestedOn', {date: formatDayMonth(review.createdAt)}),
    review.isFromProxy &&
      t('review.requestedBy', {name: review.requestedByName}),
    review.pharmacyName && t('medicines.pharmacy', {name: review.pharmacyName}),
  ];
  return (
    <Card style={styles.card}>
      <TitleRow
        title={review.patientName}
        subtitle={formatBirthDate(review.patientBirthDate)}
        isHeading>
        <RepeatStatusPill status={review.status} />
      </TitleRow>
      {!review.isPatientActive && (
        <Notice
          tone="danger"
          title={t('queue.deactivated')}
          message={t('review.deactivatedMessage')}
        />
      )}
      <AppText variant="small" color="secondaryText">
        {details.filter(Boolean).join('\n')}
      </AppText>
      <AllergySection allergies={review.record.allergies} />
      {review.note !== '' && (
        <CommentBox
          author={t('review.noteFrom', {name: review.requestedByName})}
          text={review.note}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
});
