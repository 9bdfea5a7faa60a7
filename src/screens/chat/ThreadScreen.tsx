import {type ReactElement, type ReactNode, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Notice, Screen, useAnnouncement} from '../../components';
import {
  getNewThreadDraftTarget,
  getThreadDraftTarget,
  useDrafts,
} from '../../hooks/drafts';
import {useOutbox} from '../../hooks/outbox';
import {useListedThread} from '../../hooks/threadList';
import {type ThreadView, useMarkRead, useThread} from '../../hooks/threads';
import {useAccount} from '../../hooks/useAccount';
import {useActivePatient} from '../../hooks/useActivePatient';
import {useIsScreenVisible} from '../../hooks/useIsScreenVisible';
import {useLayout} from '../../theme';
import type {ScreenProps} from '../../types/routes';
import {ClosedFooter} from './ClosedFooter';
import {Composer} from './Composer';
import {MessageList} from './MessageList';
import {formatThreadTitle} from './threadTexts';

function StatusNotice({thread}: Pick<ThreadView, 'thread'>): ReactNode {
  const {t} = useTranslation('chat');
  const {practice} = useAccount();
  if (thread?.status === 'closed') {
    return (
      <Notice
        tone="neutral"
        icon="lock-outline"
        title={t('thread.closedTitle')}
        message={t('thread.closedMessage')}
      />
    );
  }
  return (
    thread?.status === 'open' && (
      <AppText variant="caption" color="secondaryText" align="center">
        {t('replyTime', {count: practice.replyTimeWorkingDays})}
      </AppText>
    )
  );
}

function useSubtitle({
  thread,
  newThread,
}: Pick<ThreadView, 'thread' | 'newThread'>): string | undefined {
  const {t} = useTranslation(['chat', 'common']);
  const recipientRole = (thread ?? newThread)?.recipientRole;
  return (
    recipientRole &&
    `${t(`common:roles.${recipientRole}`)} · ${t(`status.${thread?.status ?? 'unsent'}`)}`
  );
}

function PatientThread({
  navigation,
  route: {
    params: {threadId},
  },
}: ScreenProps<'Thread'>): ReactElement {
  const {t} = useTranslation('chat');
  const patientId = useActivePatient().id;
  const {isLargeText} = useLayout();
  const outbox = useOutbox();
  const drafts = useDrafts();
  const view = useThread(threadId);
  const listedThread = useListedThread(threadId);
  const {thread = listedThread, newThread, entries, isDiscarded} = view;
  const isVisible = useIsScreenVisible();
  const [isAtEnd, setIsAtEnd] = useState(true);
  const [isEditing, setIsEditing] = useState(false);

  useMarkRead(view, isVisible && isAtEnd);
  useAnnouncement(
    isVisible && thread?.unreadForPatient ? t('thread.newReply') : undefined,
  );

  useEffect(() => {
    if (!isDiscarded) {
      return;
    }
    // The thread no longer exists, so what was typed in it moves to the new-message draft.
    drafts.merge(
      getNewThreadDraftTarget(patientId),
      drafts.take(getThreadDraftTarget(threadId, patientId)),
    );
    if (isEditing) {
      navigation.replace('NewThread');
    } else {
      navigation.goBack();
    }
  }, [isDiscarded, isEditing, drafts, threadId, patientId, navigation]);

  const composer = (thread || entries.length > 0) && (
    <Composer
      target={getThreadDraftTarget(threadId, patientId)}
      placeholder={t(isLargeText ? 'composer.label' : 'composer.placeholder')}
      onSend={content => outbox.enqueue({threadId, patientId, ...content})}
    />
  );
  return (
    <Screen
      title={formatThreadTitle(thread ?? newThread, t)}
      subtitle={useSubtitle({thread, newThread})}
      onBack={navigation.goBack}
      footer={
        thread?.status === 'closed' ? (
          <ClosedFooter thread={thread} />
        ) : (
          composer
        )
      }>
      <MessageList
        view={view}
        footer={<StatusNotice thread={thread} />}
        onAtEndChange={setIsAtEnd}
        onEdit={() => setIsEditing(true)}
        onThreadReplaced={newId => navigation.setParams({threadId: newId})}
      />
    </Screen>
  );
}

export function ThreadScreen(props: ScreenProps<'Thread'>): ReactElement {
  // A tap on a notification changes the parameters of a thread screen that is already open.
  return <PatientThread key={props.route.params.threadId} {...props} />;
}
