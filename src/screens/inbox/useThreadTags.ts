import {useTranslation} from 'react-i18next';
import type {StaffThread} from '../../api/inbox';
import {useAccount} from '../../hooks/useAccount';
import type {Tone} from '../../theme';

export interface ThreadTag {
  label: string;
  tone: Tone;
  triageSessionId?: string;
}

export function useThreadTags(thread: StaffThread): ThreadTag[] {
  const {t} = useTranslation('inbox');
  const {user} = useAccount();
  const {status, staff} = thread;
  if (status === 'closed') {
    return [{label: t('tags.closed'), tone: 'neutral'}];
  }
  const tags: ThreadTag[] = [];
  if (!staff.waitingSince) {
    tags.push(
      thread.unreadForPatient > 0
        ? {label: t('tags.unread'), tone: 'warning'}
        : {label: t('tags.read'), tone: 'info'},
    );
  } else if (thread.recipientRole === 'gp') {
    tags.push({
      label: t(staff.forwardedById ? 'tags.forwardedToGp' : 'tags.forGp'),
      tone: 'info',
    });
  } else if (staff.forwardedById) {
    tags.push({label: t('tags.forwarded'), tone: 'info'});
  }
  if (staff.triageSessionId) {
    tags.push({
      label: t('tags.fromTriage'),
      tone: 'warning',
      triageSessionId: staff.triageSessionId,
    });
  }
  tags.push(
    staff.assigneeId === user.id
      ? {label: t('tags.mine'), tone: 'success'}
      : {label: staff.assigneeName ?? t('tags.unassigned'), tone: 'neutral'},
  );
  return tags;
}
