import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useEffect, useMemo, useState} from 'react';
import {
  fetchMessages,
  markThreadRead,
  type Message,
  type NewThreadFields,
  type Thread,
} from '../api/threads';
import {hasDisplayableData} from '../components';
import {usePatientSelection} from '../context/ActivePatientProvider';
import {useChatServices} from '../context/ChatProvider';
import type {OutboxEntry} from '../services/outbox/entries';
import {getThreadHistoryKey} from '../services/ThreadCache';
import {
  mergeNewestPage,
  mergeOlderPage,
  type ThreadHistory,
} from '../services/threadHistory';
import {useOutbox, useOutboxEntries} from './outbox';
import {useAccount} from './useAccount';
import {useApi} from './useApi';

const NO_MESSAGES: Message[] = [];

export interface OlderPage {
  isAvailable: boolean;
  error: Error | null;
  load: () => void;
}

export interface ThreadView {
  threadId: string;
  query: UseQueryResult<ThreadHistory>;
  thread?: Thread;
  /** Oldest first. */
  messages: Message[];
  /** The thread's unsent messages. */
  entries: OutboxEntry[];
  /** Present until the server has confirmed the thread's first message. */
  newThread?: NewThreadFields;
  /** The first message was deleted before it was sent, so the thread does not exist. */
  isDiscarded: boolean;
  /** `createdAt` of the newest message that is not an internal note. */
  seenUntil?: string;
  olderPage: OlderPage;
}

export function useApplyThread(): (thread: Thread) => void {
  return useChatServices().threadCache.applyThread;
}

function useHistoryKey(threadId: string): readonly unknown[] {
  const {activePatient} = usePatientSelection();
  return getThreadHistoryKey(activePatient?.id ?? null, threadId);
}

function useOlderPage(threadId: string, cursor?: string | null): OlderPage {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = useHistoryKey(threadId);
  const {mutate, isPending, error} = useMutation({
    mutationFn: (pageCursor: string) =>
      fetchMessages(api, threadId, pageCursor),
    onSuccess: (page, pageCursor) =>
      queryClient.setQueryData<ThreadHistory>(
        queryKey,
        history => history && mergeOlderPage(history, pageCursor, page),
      ),
  });
  return {
    isAvailable: Boolean(cursor),
    error,
    load() {
      if (cursor && !isPending) {
        mutate(cursor);
      }
    },
  };
}

/** Leaves out the entries that the server has stored but whose acknowledgement has not arrived. */
function useUndeliveredEntries(
  entries: OutboxEntry[],
  messages: Message[],
): OutboxEntry[] {
  const outbox = useOutbox();
  const userId = useAccount().user.id;
  const undelivered = useMemo(
    () =>
      entries.filter(
        ({clientId}) =>
          !messages.some(
            message =>
              message.clientId === clientId && message.senderId === userId,
          ),
      ),
    [entries, messages, userId],
  );
  useEffect(() => {
    // A hidden entry that has failed would hold back the later ones, and offers no retry.
    entries
      .filter(entry => entry.errorCode && !undelivered.includes(entry))
      .forEach(({clientId}) => outbox.discard(clientId));
  }, [entries, undelivered, outbox]);
  return undelivered;
}

/** A thread with its live and unsent messages. Key the calling component by `threadId`. */
export function useThread(threadId: string): ThreadView {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = useHistoryKey(threadId);
  const allEntries = useOutboxEntries();
  const threadEntries = useMemo(
    () => allEntries.filter(entry => entry.threadId === threadId),
    [allEntries, threadId],
  );
  const newThread = threadEntries.at(0)?.newThread;
  const [isOpenedUnconfirmed] = useState(newThread !== undefined);

  const query = useQuery({
    queryKey,
    async queryFn() {
      const page = await fetchMessages(api, threadId);
      return mergeNewestPage(queryClient.getQueryData(queryKey), page);
    },
    enabled:
      !isOpenedUnconfirmed || Boolean(queryClient.getQueryData(queryKey)),
    // An event marks the cached thread as fresh, although earlier events may have been missed.
    staleTime: 0,
    // Structural sharing compares by index, so it would copy every message after an older page.
    structuralSharing: false,
  });
  // These refusals report a change whose event this device may have missed.
  const isOutdated = threadEntries.some(
    ({errorCode}) =>
      errorCode === 'unseen_messages' || errorCode === 'thread_closed',
  );
  const {refetch} = query;
  useEffect(() => {
    if (isOutdated) {
      void refetch();
    }
  }, [isOutdated, refetch]);

  const history = hasDisplayableData(query) ? query.data : undefined;
  const messages = history?.messages ?? NO_MESSAGES;

  return {
    threadId,
    query,
    thread: history?.thread,
    messages,
    entries: useUndeliveredEntries(threadEntries, messages),
    newThread,
    isDiscarded: isOpenedUnconfirmed && !newThread && !query.data,
    seenUntil: messages.filter(({isInternal}) => !isInternal).at(-1)?.createdAt,
    olderPage: useOlderPage(threadId, history?.olderCursor),
  };
}

/** Marks the shown replies as read while `isVisible`. Each refetch repeats a failed request. */
export function useMarkRead(
  {threadId, thread, seenUntil, query}: ThreadView,
  isVisible: boolean,
): void {
  const api = useApi();
  const applyThread = useApplyThread();
  const {mutate} = useMutation({
    mutationFn: (until: string) => markThreadRead(api, threadId, until),
    onSuccess: applyThread,
  });
  const unreadCount = thread?.unreadForPatient ?? 0;
  // Cached messages can have a gap until the refetch has succeeded.
  const isCurrent = query.isSuccess && !query.isFetching;
  useEffect(() => {
    if (isVisible && isCurrent && unreadCount > 0 && seenUntil) {
      mutate(seenUntil);
    }
  }, [isVisible, isCurrent, unreadCount, seenUntil, mutate]);
}
