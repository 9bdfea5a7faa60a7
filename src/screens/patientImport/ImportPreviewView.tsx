import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/ApiError';
import type {DateOrder, ImportFileProblem} from '../../api/patientImport';
import {Button, EmptyState, FailureNotice, ListScreen} from '../../components';
import {
  type useImportPatients,
  useImportPreview,
} from '../../hooks/patientImport';
import {useLanguage} from '../../i18n';
import type {LocalFile} from '../../types/adapters';
import {ImportPreviewSummary} from './ImportPreviewSummary';
import {ImportRowCard} from './ImportRowCard';

function FileProblem({problem}: {problem: ImportFileProblem}): ReactElement {
  const {t} = useTranslation('patientImport');
  const language = useLanguage();
  const {kind, line, columns, maxRowCount} = problem;
  return (
    <EmptyState
      icon="file-alert-outline"
      tone="danger"
      title={t(`fileProblems.${kind}.title`)}
      message={t(`fileProblems.${kind}.message`, {
        line: String(line),
        columns: columns.map(column => t(`columns.${column}`)).join(', '),
        maxRowCount: maxRowCount.toLocaleString(language),
      })}
    />
  );
}

interface ImportPreviewViewProps {
  file: LocalFile;
  importing: ReturnType<typeof useImportPatients>;
  onPickFile: () => Promise<void>;
}

export function ImportPreviewView({
  file,
  importing,
  onPickFile,
}: ImportPreviewViewProps): ReactElement {
  const {t} = useTranslation('patientImport');
  const navigation = useNavigation();
  const [dateOrder, setDateOrder] = useState<DateOrder>();
  const query = useImportPreview({file, dateOrder});
  const preview = query.data;
  const {added = 0, changed = 0, problem = 0} = preview?.counts ?? {};
  const canImport = problem === 0 && added + changed > 0;

  function confirmImport(): void {
    importing.mutate(
      {file, dateOrder},
      {
        onError: error => {
          // A colleague changed a patient after the preview was made.
          if (hasErrorCode(error, 'import_has_problems')) {
            void query.refetch();
          }
        },
      },
    );
  }

  return (
    <ListScreen
      title={t('preview.title')}
      subtitle={file.name}
      onBack={navigation.goBack}
      query={query}
      items={preview?.rows ?? []}
      getKey={row => String(row.line)}
      renderItem={row => <ImportRowCard row={row} />}
      header={
        preview &&
        !preview.fileProblem && (
          <ImportPreviewSummary
            preview={preview}
            dateOrder={dateOrder}
            onChangeDateOrder={setDateOrder}
          />
        )
      }
      empty={
        preview?.fileProblem && <FileProblem problem={preview.fileProblem} />
      }
      footer={
        <>
          <FailureNotice error={importing.error} />
          {canImport && (
            <Button
              label={t('confirm', {count: added + changed})}
              isLoading={importing.isPending}
              onPress={confirmImport}
            />
          )}
          {!importing.isPending && (
            <Button
              variant={canImport ? 'text' : 'primary'}
              label={t('chooseOtherFile')}
              onPress={onPickFile}
            />
          )}
        </>
      }
    />
  );
}
