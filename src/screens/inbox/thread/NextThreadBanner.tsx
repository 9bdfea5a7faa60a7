import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {StaffThread} from '../../../api/inbox';
import {Banner} from '../../../components';
import type {ThreadView} from '../../../hooks/threads';
import {useAccount} from '../../../hooks/useAccount';
import {getPatientName} from '../staffThread';

interface NextThreadBannerProps {
  thread: StaffThread;
  entries: ThreadView['entries'];
  nextThread?: StaffThread;
  onOpen: (thread?: StaffThread) => void;
}

/** Appears once `thread` needs nothing more from the user. */
export function NextThreadBanner({
  thread,
  entries,
  nextThread,
  onOpen,
}: NextThreadBannerProps): ReactElement | null {
  const {t} = useTranslation('inbox');
  const {user} = useAccount();
  const isHandled =
    !thread.staff.waitingSince ||
    (thread.previewSenderId === user.id &&
      thread.staff.assigneeId !== user.id) ||
    thread.staff.forwardedById === user.id ||
    entries.some(entry => !entry.isInternal);
  if (!isHandled || entries.some(entry => entry.errorCode)) {
    return null;
  }
  return (
    <Banner
      icon={nextThread ? 'inbox-arrow-down-outline' : 'check-all'}
      tone={nextThread ? 'info' : 'success'}
      label={
        nextThread
          ? t('thread.next', {name: getPatientName(nextThread)})
          : t('thread.noNext')
      }
      onPress={() => onOpen(nextThread)}
    />
  );
}
