import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, ScrollScreen} from '../../../components';
import {useFileExport} from '../../../hooks/useFileExport';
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
  const {saveFile, shareFile} = useFileExport(file, {
    saved: t('letters.saved'),
    failed: t('letters.exportFailed'),
  });
  return (
    <ScrollScreen title={t('letters.title')} onBack={navigation.goBack}>
      <EmptyState
        icon="email-check-outline"
        tone="success"
        title={t('letters.ready', {count: letterCount})}
        message={t('letters.readyMessage')}
      />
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
      <Button variant="text" label={t('letters.more')} onPress={onContinue} />
    </ScrollScreen>
  );
}
