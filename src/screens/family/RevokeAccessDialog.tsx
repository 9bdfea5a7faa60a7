import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ProxyGrant} from '../../api/family';
import {ConfirmDialog, showConfirmationToast} from '../../components';
import {useRevokeAccess} from '../../hooks/family';
import {useAccount} from '../../hooks/useAccount';
import {getFailureMessage} from '../../i18n';

export function RevokeAccessDialog({
  grant,
  onClose,
}: {
  grant: ProxyGrant;
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation('family');
  const {mutate, isPending, error} = useRevokeAccess();
  const isOwnGrant = useAccount().patients.some(
    ({id, isSelf}) => isSelf && id === grant.proxyPatientId,
  );

  function handleSuccess(): void {
    onClose();
    showConfirmationToast(t('revoke.done'));
  }

  return (
    <ConfirmDialog
      isVisible
      icon="account-off-outline"
      title={t('revoke.title')}
      message={t(isOwnGrant ? 'revoke.ownMessage' : 'revoke.message', {
        proxy: grant.proxyName,
        patient: grant.patientName,
      })}
      confirmLabel={t('grant.revoke')}
      cancelLabel={t('revoke.keep')}
      isDestructive
      isLoading={isPending}
      error={error ? getFailureMessage(error) : undefined}
      onConfirm={() => mutate(grant.id, {onSuccess: handleSuccess})}
      onCancel={onClose}
    />
  );
}
