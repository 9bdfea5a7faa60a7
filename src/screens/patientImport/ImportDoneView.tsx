import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ImportCounts} from '../../api/patientImport';
import {Button, EmptyState, ScrollScreen} from '../../components';
import {ImportTotals} from './ImportTotals';

interface ImportDoneViewProps {
  counts: ImportCounts;
  onCreateLetters: () => void;
}

export function ImportDoneView({
  counts,
  onCreateLetters,
}: ImportDoneViewProps): ReactElement {
  const {t} = useTranslation(['patientImport', 'common']);
  const navigation = useNavigation();
  const hasNewPatients = counts.added > 0;
  return (
    <ScrollScreen
      title={t('title')}
      onBack={navigation.goBack}
      footer={
        <>
          {hasNewPatients && (
            <Button
              icon="email-outline"
              label={t('done.createLetters')}
              onPress={onCreateLetters}
            />
          )}
          <Button
            variant={hasNewPatients ? 'text' : 'primary'}
            label={t('common:actions.done')}
            onPress={navigation.goBack}
          />
        </>
      }>
      <EmptyState
        icon="account-multiple-check-outline"
        tone="success"
        title={t('done.title')}
        message={hasNewPatients ? t('done.message') : undefined}
      />
      <ImportTotals counts={counts} />
    </ScrollScreen>
  );
}
