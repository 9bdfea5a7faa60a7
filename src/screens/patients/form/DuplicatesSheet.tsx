import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PatientListItem} from '../../../api/patients';
import {AppText, BottomSheet, Button} from '../../../components';
import {PatientRow} from '../PatientRow';

interface DuplicatesSheetProps {
  /** The sheet is hidden while this is empty. */
  duplicates: PatientListItem[];
  onOpen: (patientId: string) => void;
  onAddAnyway: () => Promise<void>;
  onClose: () => void;
}

export function DuplicatesSheet({
  duplicates,
  onOpen,
  onAddAnyway,
  onClose,
}: DuplicatesSheetProps): ReactElement {
  const {t} = useTranslation('patients');
  return (
    <BottomSheet
      isVisible={duplicates.length > 0}
      title={t('duplicates.title')}
      onClose={onClose}
      footer={
        <Button
          variant="outline"
          label={t('duplicates.addAnyway')}
          onPress={onAddAnyway}
        />
      }>
      <AppText>{t('duplicates.message', {count: duplicates.length})}</AppText>
      {duplicates.map(patient => (
        <PatientRow
          key={patient.id}
          patient={patient}
          onPress={() => onOpen(patient.id)}
        />
      ))}
    </BottomSheet>
  );
}
