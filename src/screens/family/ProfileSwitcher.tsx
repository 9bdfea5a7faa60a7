import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet, IconButton, RadioGroup} from '../../components';
import {usePatientSelection} from '../../context/ActivePatientProvider';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {formatPatientName} from '../../utils/formatText';

/** A header button with its sheet. Renders nothing for a user with one profile. */
export function ProfileSwitcher(): ReactElement | null {
  const {t} = useTranslation('family');
  const {formatLongDate} = useDateFormatter();
  const {activePatient, patients, switchPatient} = usePatientSelection();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (patients.length < 2) {
    return null;
  }
  return (
    <>
      <IconButton
        label={t('profile.switch')}
        icon="account-switch-outline"
        color="onBrand"
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('profile.title')}
        onClose={() => setIsSheetVisible(false)}>
        <RadioGroup
          label={t('profile.title')}
          isLabelHidden
          value={activePatient?.id}
          options={patients.map(patient => ({
            value: patient.id,
            label: formatPatientName(patient),
            description: patient.isSelf
              ? t('profile.self')
              : t('profile.born', {date: formatLongDate(patient.birthDate)}),
          }))}
          onChange={patientId => {
            setIsSheetVisible(false);
            switchPatient(patientId);
          }}
        />
      </BottomSheet>
    </>
  );
}
