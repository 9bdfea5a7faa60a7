import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet, RadioGroup} from '../../components';
import {usePatientSelection} from '../../context/ActivePatientProvider';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import type {TabName} from '../../types/routes';
import {formatPatientName} from '../../utils/formatText';

interface ProfileSheetProps {
  /** The tab on which the chosen profile opens. */
  tab: TabName;
  onClose: () => void;
}

export function ProfileSheet({tab, onClose}: ProfileSheetProps): ReactElement {
  const {t} = useTranslation('family');
  const {formatLongDate} = useDateFormatter();
  const {activePatient, patients, switchPatient} = usePatientSelection();
  return (
    <BottomSheet isVisible title={t('profile.title')} onClose={onClose}>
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
          onClose();
          switchPatient(patientId, tab);
        }}
      />
    </BottomSheet>
  );
}
