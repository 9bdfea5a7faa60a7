import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ScrollScreen} from '../../components';
import {useImportPatients} from '../../hooks/patientImport';
import type {ScreenProps} from '../../types/routes';
import {ImportDoneView} from './ImportDoneView';
import {ImportInstructions} from './ImportInstructions';
import {ImportPreviewView} from './ImportPreviewView';
import {useCsvFile} from './useCsvFile';

export function PatientImportScreen({
  navigation,
}: ScreenProps<'PatientImport'>): ReactElement {
  const {t} = useTranslation('patientImport');
  const {file, pickFile} = useCsvFile();
  const importing = useImportPatients();

  if (importing.isSuccess) {
    return (
      <ImportDoneView
        counts={importing.data}
        onCreateLetters={() => navigation.replace('ActivationLetters')}
      />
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
