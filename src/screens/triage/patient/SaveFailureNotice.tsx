import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../../api/ApiError';
import {Notice} from '../../../components';
import type {SessionSave} from '../../../hooks/triage';
import {getFailureMessage} from '../../../i18n';

export function SaveFailureNotice({
  save,
}: {
  save: SessionSave;
}): ReactElement | null {
  const {t} = useTranslation(['triage', 'common']);
  if (!save.isError) {
    return null;
  }
  const retry = {
    label: t('common:actions.retry'),
    onPress: () => save.mutate(save.variables),
  };
  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      title={t('outcome.saveFailed')}
      message={getFailureMessage(save.error)}
      action={
        hasErrorCode(save.error, 'invalid_triage_answers') ? undefined : retry
      }
    />
  );
}
