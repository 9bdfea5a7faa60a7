import type {ReactElement} from 'react';
import type {StaffThread} from '../../../api/inbox';
import type {ThreadView} from '../../../hooks/threads';
import {useAccount} from '../../../hooks/useAccount';
import {NextPatientBanner} from '../../queue/NextPatientBanner';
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
    <NextPatientBanner
      patientName={nextThread && getPatientName(nextThread)}
      onPress={() => onOpen(nextThread)}
    />
  );
}
