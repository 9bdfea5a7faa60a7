import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {StaffAccount} from '../../api/staff';
import {
  ConfirmedMenuRow,
  type IconName,
  showConfirmationToast,
} from '../../components';
import {
  useIssueStaffCode,
  useResetSecondFactor,
  useUpdateStaff,
} from '../../hooks/staff';
import {IssuedCodeSheet} from '../activationCode/IssuedCodeSheet';

interface ActionProps {
  account: StaffAccount;
}

interface ConfirmedActionProps extends ActionProps {
  action: 'issueCode' | 'resetSecondFactor' | 'deactivate' | 'reactivate';
  icon: IconName;
  isDestructive?: boolean;
  onConfirm: () => Promise<unknown>;
}

function ConfirmedAction({
  account,
  action,
  ...rowProps
}: ConfirmedActionProps): ReactElement {
  const {t} = useTranslation('admin');
  const name = account.displayName;
  return (
    <ConfirmedMenuRow
      {...rowProps}
      label={t(`actions.${action}.label`)}
      description={t(`actions.${action}.description`)}
      title={t(`actions.${action}.title`, {name})}
      message={t(`actions.${action}.message`, {name})}
      confirmLabel={t(`actions.${action}.confirm`)}
    />
  );
}

export function IssueCodeAction({account}: ActionProps): ReactElement {
  const {mutateAsync, data, reset} = useIssueStaffCode(account.id);
  return (
    <>
      <ConfirmedAction
        account={account}
        action="issueCode"
        icon="key-plus"
        onConfirm={mutateAsync}
      />
      <IssuedCodeSheet issuedCode={data} isStaff onClose={reset} />
    </>
  );
}

export function ResetSecondFactorAction({account}: ActionProps): ReactElement {
  const {t} = useTranslation('admin');
  const {mutateAsync} = useResetSecondFactor(account.id);

  async function resetFactor(): Promise<void> {
    await mutateAsync();
    showConfirmationToast(t('actions.resetSecondFactor.done'));
  }

  return (
    <ConfirmedAction
      account={account}
      action="resetSecondFactor"
      icon="shield-refresh-outline"
      onConfirm={resetFactor}
    />
  );
}

export function AccessAction({account}: ActionProps): ReactElement {
  const {t} = useTranslation('admin');
  const {mutateAsync} = useUpdateStaff(account.id);
  const {isActive, displayName} = account;
  const action = isActive ? 'deactivate' : 'reactivate';

  async function toggleAccess(): Promise<void> {
    await mutateAsync({isActive: !isActive});
    showConfirmationToast(t(`actions.${action}.done`, {name: displayName}));
  }

  return (
    <ConfirmedAction
      // Closes an open dialog when another admin changes the access first.
      key={action}
      account={account}
      action={action}
      icon={isActive ? 'account-off-outline' : 'account-check-outline'}
      isDestructive={isActive}
      onConfirm={toggleAccess}
    />
  );
}
