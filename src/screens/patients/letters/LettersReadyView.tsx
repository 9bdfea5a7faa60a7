import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, ScrollScreen} from '../../../components';
import {useFileExport} from '../../../hooks/useFileExport';
import {useUnsavedChangesGuard} from '../../../hooks/useUnsavedChangesGuard';
import type {LocalFile} from '../../../types/adapters';

interface LettersReadyViewProps {
  file: LocalFile;
  letterCount: number;
  onContinue: () => void;
}

export function LettersReadyView({
  file,
  letterCount,
  onContinue,
}: LettersReadyViewProps): ReactElement {
  const {t} = useTranslation('patients');
  const navigation = useNavigation();
  const [isExported, setIsExported] = useState(false);
  const {saveFile, shareFile} = useFileExport(
    file,
    {
      saved: t('letters.saved'),
      failed: t('letters.exportFailed'),
    },
    () => setIsExported(true),
  );
  const {discardDialog} = useUnsavedChangesGuard(!isExported, {
    title: t('letters.leave.title'),
    message: t('letters.leave.message', {group: t('letters.groups.pending')}),
    confirmLabel: t('letters.leave.confirm'),
    cancelLabel: t('letters.leave.cancel'),
  });

  return (
    <ScrollScreen
      title={t('letters.title')}
      onBack={navigation.goBack}
      footer={
        <>
          <Button
            icon="printer-outline"
            label={t('letters.print')}
            onPress={shareFile}
          />
          <Button
            variant="outline"
            icon="download-outline"
            label={t('letters.save')}
            onPress={saveFile}
          />
        </>
      }>
      <EmptyState
        icon="email-check-outline"
        tone="success"
        title={t('letters.ready', {count: letterCount})}
        message={t('letters.readyMessage')}
      />
      {isExported && (
        <Button variant="text" label={t('letters.more')} onPress={onContinue} />
      )}
      {discardDialog}
    </ScrollScreen>
  );
}
