import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  BottomSheet,
  Button,
  FailureNotice,
  showConfirmationToast,
} from '../../../components';
import {type ExportAction, useExportRecord} from '../../../hooks/record';
import {useActivePatient} from '../../../hooks/useActivePatient';
import {useDateFormatter} from '../../../hooks/useDateFormatter';

export function ExportSheet({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useTranslation('record');
  const {formatIsoDate} = useDateFormatter();
  const fileName = t('export.fileName', {date: formatIsoDate(Date.now())});
  const {mutate, error, isPending, variables} = useExportRecord(
    useActivePatient().id,
    fileName,
  );

  function startExport(action: ExportAction): void {
    mutate(action, {
      onSuccess: outcome => {
        if (outcome === 'saved') {
          showConfirmationToast(t('export.saved'));
        }
        if (outcome !== 'cancelled') {
          onClose();
        }
      },
    });
  }

  return (
    <BottomSheet isVisible title={t('export.title')} onClose={onClose}>
      <AppText color="secondaryText">{t('export.message')}</AppText>
      <FailureNotice error={error} />
      <Button
        label={t('export.save')}
        icon="tray-arrow-down"
        isLoading={isPending && variables === 'save'}
        onPress={() => startExport('save')}
      />
      <Button
        label={t('export.share')}
        icon="share-variant-outline"
        variant="outline"
        isLoading={isPending && variables === 'share'}
        onPress={() => startExport('share')}
      />
    </BottomSheet>
  );
}
