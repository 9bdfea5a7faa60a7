import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  getNewThreadDraftTarget,
  getThreadDraftTarget,
  useDraft,
} from '../../hooks/drafts';
import type {ThreadListItem} from '../../hooks/threadList';
import {useAccount} from '../../hooks/useAccount';
import {useActivePatient} from '../../hooks/useActivePatient';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useNow} from '../../hooks/useNow';
import {hasDraftContent} from '../../services/Drafts';
import {arePropsDeepEqual} from '../../utils/arePropsDeepEqual';
import {type CardStatus, ThreadCardView} from './ThreadCardView';
import {formatPreview, formatThreadTitle} from './threadTexts';

function getCardStatus({
  thread,
  lastEntry,
  hasFailure,
}: ThreadListItem): CardStatus {
  if (thread && !lastEntry) {
    return thread.status;
  }
  return hasFailure ? 'failed' : 'unsent';
}

/** An unread reply comes first, then a draft, then an unsent message. */
function usePreview({threadId, thread, lastEntry}: ThreadListItem): string {
  const {t} = useTranslation('chat');
  const {user} = useAccount();
  const draft = useDraft(getThreadDraftTarget(threadId, useActivePatient().id));
  const hasDraft = hasDraftContent(draft);
  const ownText = hasDraft ? draft : lastEntry;
  if (thread && (thread.unreadForPatient > 0 || !ownText)) {
    const {previewSenderId, previewSenderName} = thread;
    return t('list.preview', {
      sender: previewSenderId === user.id ? t('you') : previewSenderName,
      text: formatPreview(thread.preview, thread.previewAttachmentCount, t),
    });
  }
  const {body, files} = ownText ?? draft;
  return t('list.preview', {
    sender: t(hasDraft ? 'status.draft' : 'you'),
    text: formatPreview(body, files.length, t),
  });
}

// The item's fields are the props, because each change of the list builds new items.
export const ThreadCard = memo(function ThreadCardRow(
  item: ThreadListItem,
): ReactElement {
  const {t} = useTranslation('chat');
  const navigation = useNavigation();
  const {formatListTimestamp} = useDateFormatter();
  // The timestamp is relative to today.
  useNow();
  const {threadId, thread, lastEntry, time} = item;
  const fields = thread ?? lastEntry?.newThread;
  return (
    <ThreadCardView
      icon={fields?.recipientRole === 'gp' ? 'doctor' : 'face-agent'}
      title={formatThreadTitle(fields, t)}
      timestamp={formatListTimestamp(time)}
      preview={usePreview(item)}
      status={getCardStatus(item)}
      unreadCount={thread?.unreadForPatient}
      onPress={() => navigation.navigate('Thread', {threadId})}
    />
  );
}, arePropsDeepEqual);

/** Leads back to a new message that was started and not sent. */
export function NewThreadDraftCard(): ReactElement {
  const {t} = useTranslation('chat');
  const navigation = useNavigation();
  const {subject, body, files} = useDraft(
    getNewThreadDraftTarget(useActivePatient().id),
  );
  return (
    <ThreadCardView
      icon="pencil-outline"
      title={subject || t('list.newMessage')}
      preview={formatPreview(body, files.length, t)}
      status="draft"
      onPress={() => navigation.navigate('NewThread')}
    />
  );
}
