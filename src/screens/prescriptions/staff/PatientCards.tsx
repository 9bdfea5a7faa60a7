import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {RepeatReview} from '../../../api/repeats';
import {
  AppText,
  ButtonRow,
  Card,
  CommentBox,
  Notice,
  SectionCard,
  TitleRow,
} from '../../../components';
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

export function CurrentMedicationsCard({
  review: {patientId, record},
}: {
  review: RepeatReview;
}): ReactElement {
  const {t} = useTranslation(['prescriptions', 'summary']);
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
      <ButtonRow
        buttons={[
          {
            label: t('summary:openRecord'),
            variant: 'outline',
            isCompact: true,
            onPress: () =>
              navigation.navigate('StaffRecord', {
                patientId,
                screen: 'medication',
              }),
          },
          {
            label: t('summary:openPatient'),
            variant: 'outline',
            isCompact: true,
            onPress: () => navigation.navigate('PatientDetail', {patientId}),
          },
        ]}
      />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
});
