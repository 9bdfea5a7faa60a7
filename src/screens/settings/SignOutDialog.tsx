import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog, Notice} from '../../components';
import {useServices} from '../../context/ServicesProvider';
import {useStore} from '../../context/useStore';

interface SignOutDialogProps {
  isVisible: boolean;
  reason: 'user' | 'forgotPin';
  title: string;
  message: string;
  cancelLabel: string;
  onCancel: () => void;
}

/** Confirms a sign-out, with a warning when it would discard unsent messages. */
export function SignOutDialog({
  reason,
  ...dialogProps
}: SignOutDialogProps): ReactElement {
  const {t} = useTranslation('settings');
  const {auth, unsentMessageCount} = useServices();
  const count = useStore(unsentMessageCount);
  return (
    <ConfirmDialog
      icon="logout"
      isDestructive
      confirmLabel={t('signOut.label')}
      onConfirm={() => auth.signOut(reason)}
      {...dialogProps}>
      {count > 0 && (
        <Notice tone="warning" message={t('signOut.unsentWarning', {count})} />
      )}
    </ConfirmDialog>
  );
}
