import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {StaffAccount} from '../../api/staff';
import {
  ConfirmDialog,
  type IconName,
  MenuRow,
  showSuccessToast,
} from '../../components';
import {
  useIssueStaffCode,
  useResetSecondFactor,
  useUpdateStaff,
} from '../../hooks/staff';
import {getFailureMessage} from '../../i18n';
import {IssuedCodeSheet} from '../activationCode/IssuedCodeSheet';

interface ActionProps {
  account: StaffAccount;
}

interface ConfirmedActionProps extends ActionProps {
  action: 'issueCode' | 'resetSecondFactor' | 'deactivate' | 'reactivate';
  icon: IconName;
  isDestructive?: boolean;
  perform: () => Promise<unknown>;
}

/** A menu row that asks before it calls `perform`, and shows a failure in its dialog. */
function ConfirmedAction({
  account,
  action,
  icon,
  isDestructive,
  perform,
}: ConfirmedActionProps): ReactElement {
  const {t} = useTranslation('admin');
  const [dialog, setDialog] = useState<{
    isLoading?: boolean;
    error?: string;
  } | null>(null);
  const name = account.displayName;

  async function confirmAction(): Promise<void> {
    setDialog({isLoading: true});
    try {
      await perform();
      setDialog(null);
    } catch (error) {
      setDialog({error: getFailureMessage(error)});
    }
  }

  return (
    <>
      <MenuRow
        icon={icon}
        label={t(`actions.${action}.label`)}
        description={t(`actions.${action}.description`)}
        isDestructive={isDestructive}
        onPress={() => setDialog({})}
      />
      <ConfirmDialog
        {...dialog}
        isVisible={dialog !== null}
        icon={icon}
        title={t(`actions.${action}.title`, {name})}
        message={t(`actions.${action}.message`, {name})}
        confirmLabel={t(`actions.${action}.confirm`)}
        isDestructive={isDestructive}
        onConfirm={confirmAction}
        onCancel={() => setDialog(null)}
      />
    </>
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
        perform={mutateAsync}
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
    showSuccessToast(t('actions.resetSecondFactor.done'));
  }

  return (
    <ConfirmedAction
      account={account}
      action="resetSecondFactor"
      icon="shield-refresh-outline"
      perform={resetFactor}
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
    showSuccessToast(t(`actions.${action}.done`, {name: displayName}));
  }

  return (
    <ConfirmedAction
      // Closes an open dialog when another admin changes the access first.
      key={action}
      account={account}
      action={action}
      icon={isActive ? 'account-off-outline' : 'account-check-outline'}
      isDestructive={isActive}
      perform={toggleAccess}
    />
  );
}
