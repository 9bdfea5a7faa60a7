import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../../api/ApiError';
import type {StaffThread} from '../../../api/inbox';
import {
  ConfirmDialog,
  showFailureToast,
  showConfirmationToast,
} from '../../../components';
import {useCloseThread} from '../../../hooks/inboxActions';
import type {ThreadView} from '../../../hooks/threads';
import {getFailureMessage} from '../../../i18n';
import {getPatientName} from '../staffThread';

interface CloseDialogProps {
  thread: StaffThread;
  view: ThreadView;
  onCancel: () => void;
  onDone: () => void;
}

export function CloseDialog({
  thread,
  view,
  onCancel,
  onDone,
}: CloseDialogProps): ReactElement {
  const {t} = useTranslation('inbox');
  const closing = useCloseThread(thread.id);
  // The dialog covers the messages, so one that arrives while it is open has not been seen.
  const [seenUntil] = useState(view.seenUntil ?? null);
  const hasUnsentMessages = view.entries.length > 0;
  const isWaiting = thread.staff.waitingSince !== null;
  const name = getPatientName(thread);

  function confirmClose(): void {
    if (hasUnsentMessages) {
      showFailureToast(t('close.unsent'));
      onCancel();
      return;
    }
    closing.mutate(seenUntil, {
      onSuccess() {
        showConfirmationToast(t('close.done', {name}));
        onDone();
      },
      onError(error) {
        if (hasErrorCode(error, 'unseen_messages')) {
          showFailureToast(t('close.unseen'));
          onCancel();
        }
      },
    });
  }

  return (
    <ConfirmDialog
      isVisible
      icon="lock-outline"
      title={t(isWaiting ? 'close.waitingTitle' : 'close.title')}
      message={t(isWaiting ? 'close.waitingMessage' : 'close.message', {name})}
      confirmLabel={t('close.confirm')}
      cancelLabel={t('close.cancel')}
      isDestructive={isWaiting}
      isLoading={closing.isPending}
      error={closing.error ? getFailureMessage(closing.error) : undefined}
      onConfirm={confirmClose}
      onCancel={onCancel}
    />
  );
}
