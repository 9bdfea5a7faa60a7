import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MenuRow, showFailureToast} from '../../components';
import {useAdapters} from '../../hooks/useAdapters';

export function PrivacyStatementRow(): ReactElement {
  const {t} = useTranslation('settings', {keyPrefix: 'privacyStatement'});
  const {device} = useAdapters();
  return (
    <MenuRow
      icon="file-document-outline"
      label={t('label')}
      description={t('description')}
      onPress={() =>
        device.openPrivacyStatement().catch(() => showFailureToast(t('failed')))
      }
    />
  );
}
