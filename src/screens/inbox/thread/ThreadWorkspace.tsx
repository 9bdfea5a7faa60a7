import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useEffect, useEffectEvent, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDefaultFilter, useNextThread} from '../../../hooks/inbox';
import type {ThreadView} from '../../../hooks/threads';
import type {OutboxEntry} from '../../../services/outbox/entries';
import type {WaitingFilter} from '../../../types/routes/inbox';
import {MessageList} from '../../chat/MessageList';
import {type ThreadReference, toStaffThread} from '../staffThread';
import {CloseDialog} from './CloseDialog';
import {ClosedFooter} from './ClosedFooter';
import {ForwardSheet} from './ForwardSheet';
import {NextThreadBanner} from './NextThreadBanner';
import {ReplyBox} from './ReplyBox';
import {type ThreadDialog, ThreadToolbar} from './ThreadToolbar';

interface ThreadWorkspaceProps {
  view: ThreadView;
  /** The waiting list from which the thread was opened. */
  filter?: WaitingFilter;
  /** Called without a thread to return to the list. */
  onOpen: (thread?: ThreadReference) => void;
}

/** A thread's actions, messages and reply box. Key it by thread. */
export function ThreadWorkspace({
  view,
  filter,
  onOpen,
}: ThreadWorkspaceProps): ReactElement {
  const navigation = useNavigation();
  const defaultFilter = useDefaultFilter();
  const nextThread = useNextThread(filter ?? defaultFilter, view.threadId);
  const [dialog, setDialog] = useState<ThreadDialog>();
  const [isNote, setIsNote] = useState(false);
  const thread = toStaffThread(view.thread);
  const patientId = thread?.patientId;
  const [editedEntry, setEditedEntry] = useState<OutboxEntry>();

  // The first message of a new thread was deleted, or was taken back for editing.
  const leaveDiscardedThread = useEffectEvent(() => {
    onOpen();
    if (editedEntry) {
      navigation.navigate('StaffNewThread', {
        patientId: editedEntry.patientId,
        triageSessionId: editedEntry.newThread?.triageSessionId ?? undefined,
      });
    }
  });
  useEffect(() => {
    if (view.isDiscarded) {
      leaveDiscardedThread();
    }
  }, [view.isDiscarded]);

  function finishThread(): void {
    setDialog(undefined);
    if (filter) {
      onOpen(nextThread);
    }
  }

  const dialogProps = {
    onCancel: () => setDialog(undefined),
    onDone: finishThread,
  };

  return (
    <View style={styles.workspace}>
      {thread && <ThreadToolbar thread={thread} onOpenDialog={setDialog} />}
      <MessageList
        view={view}
        onEdit={entry => {
          setIsNote(false);
          setEditedEntry(entry);
        }}
        onThreadReplaced={id => patientId && onOpen({id, patientId})}
      />
      {thread && (
        <>
          {filter && (
            <NextThreadBanner
              thread={thread}
              entries={view.entries}
              nextThread={nextThread}
              onOpen={onOpen}
            />
          )}
          {thread.status === 'closed' ? (
            <ClosedFooter thread={thread} />
          ) : (
            <ReplyBox
              thread={thread}
              seenUntil={view.seenUntil}
              isNote={isNote}
              onChangeIsNote={setIsNote}
            />
          )}
          {dialog === 'forward' && (
            <ForwardSheet thread={thread} {...dialogProps} />
          )}
          {dialog === 'close' && (
            <CloseDialog thread={thread} view={view} {...dialogProps} />
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({workspace: {flex: 1}});
