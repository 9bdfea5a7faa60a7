import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, ScrollScreen} from '../../components';
import {useImportPatients} from '../../hooks/patientImport';
import type {ScreenProps} from '../../types/routes';
import {ImportInstructions} from './ImportInstructions';
import {ImportPreviewView} from './ImportPreviewView';
import {ImportTotals} from './ImportTotals';
import {useCsvFile} from './useCsvFile';

export function PatientImportScreen({
  navigation,
}: ScreenProps<'PatientImport'>): ReactElement {
  const {t} = useTranslation(['patientImport', 'patients', 'common']);
  const {file, pickFile} = useCsvFile();
  const importing = useImportPatients();

  if (importing.isSuccess) {
    return (
      <ScrollScreen title={t('title')} onBack={navigation.goBack}>
        <EmptyState
          icon="account-multiple-check-outline"
          tone="success"
          title={t('done.title')}
          message={t('done.message')}
        />
        <ImportTotals counts={importing.data} />
        <Button
          icon="email-outline"
          label={t('patients:letters.title')}
          onPress={() => navigation.replace('ActivationLetters')}
        />
        <Button
          variant="text"
          label={t('common:actions.done')}
          onPress={navigation.goBack}
        />
      </ScrollScreen>
    );
  }
  if (file) {
    return (
      <ImportPreviewView
        key={file.uri}
        file={file}
        importing={importing}
        onPickFile={() => pickFile().then(importing.reset)}
      />
    );
  }
  return (
    <ScrollScreen
      title={t('title')}
      onBack={navigation.goBack}
      footer={
        <Button
          icon="file-upload-outline"
          label={t('chooseFile')}
          onPress={pickFile}
        />
      }>
      <ImportInstructions />
    </ScrollScreen>
  );
}
