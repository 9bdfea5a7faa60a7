import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {RepeatReview} from '../../../api/repeats';
import {AppText, ButtonRow, SectionCard, TitleRow} from '../../../components';
import {formatMedicationName} from '../../../utils/formatMedicationName';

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
          <TitleRow
            title={formatMedicationName(medication.name)}
            subtitle={medication.dose}
          />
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
