import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {RepeatReview} from '../../../api/repeats';
import {
  AppText,
  Button,
  Card,
  CommentBox,
  joinLabels,
  Notice,
  SectionCard,
  TitleRow,
} from '../../../components';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {spacing} from '../../../theme';
import {RepeatStatusPill} from '../RepeatStatusPill';

export function RequesterCard({review}: {review: RepeatReview}): ReactElement {
  const {t} = useTranslation('prescriptions');
  const {formatBirthDate, formatDayMonth} = useDateFormatter();
  const allergies = joinLabels(
    ...review.record.allergies.map(allergy => allergy.title),
  );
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
      <AppText variant="small" color="secondaryText">
        {details.filter(Boolean).join('\n')}
      </AppText>
      {allergies ? (
        <Notice
          tone="warning"
          title={t('review.allergies')}
          message={allergies}
        />
      ) : (
        <Notice tone="neutral" message={t('review.noAllergies')} />
      )}
      {review.note !== '' && (
        <CommentBox
          author={t('review.noteFrom', {name: review.requestedByName})}
          text={review.note}
        />
      )}
    </Card>
  );
}

export function CurrentMedicationsCard({
  review: {patientId, record},
}: {
  review: RepeatReview;
}): ReactElement {
  const {t} = useTranslation('prescriptions');
  const navigation = useNavigation();
  return (
    <SectionCard title={t('review.medications')} icon="pill">
      {record.medications.map(medication => (
        <View key={medication.id} accessible>
          <TitleRow title={medication.name} subtitle={medication.dose} />
        </View>
      ))}
      {record.medications.length === 0 && (
        <AppText color="secondaryText">{t('review.noMedications')}</AppText>
      )}
      <Button
        label={t('review.openRecord')}
        variant="outline"
        isCompact
        onPress={() => navigation.navigate('StaffRecord', {patientId})}
      />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
});
