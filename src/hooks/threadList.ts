import {useMemo} from 'react';
import {fetchThreads, type Thread, type ThreadPage} from '../api/threads';
import {useChatServices} from '../context/ChatProvider';
import type {OutboxEntry} from '../services/outbox/entries';
import {getThreadListKey} from '../services/ThreadCache';
import {useHome} from './home';
import {useOutboxEntries} from './outbox';
import {useActivePatient} from './useActivePatient';
import {useApi} from './useApi';
import {type PagedQuery, usePagedQuery} from './usePagedQuery';

/** It has a `thread`, a `lastEntry` or both. */
export interface ThreadListItem {
  threadId: string;
  /** When the last message, sent or unsent, was written. */
  time: string;
  thread?: Thread;
  lastEntry?: OutboxEntry;
  hasFailure: boolean;
}

function buildItems(
  threads: Thread[],
  entries: OutboxEntry[],
): ThreadListItem[] {
  const items = new Map<string, ThreadListItem>(
    threads.map(thread => [
      thread.id,
      {
        threadId: thread.id,
        time: thread.lastMessageAt,
        thread,
        hasFailure: false,
      },
    ]),
  );
  for (const entry of entries) {
    const item = items.get(entry.threadId);
    items.set(entry.threadId, {
      ...item,
      threadId: entry.threadId,
      time: entry.createdAt,
      lastEntry: entry,
      hasFailure: Boolean(item?.hasFailure || entry.errorCode),
    });
  }
  return [...items.values()].sort(
    (a, b) => Date.parse(b.time) - Date.parse(a.time),
  );
}

/** The active patient's threads, newest first, including those that are only in the outbox. */
export function useThreadList(): {
  query: PagedQuery<ThreadPage>['query'];
  items: ThreadListItem[];
} {
  const api = useApi();
  const patientId = useActivePatient().id;
  const entries = useOutboxEntries();
  const {query, items: threads} = usePagedQuery({
    queryKey: getThreadListKey(patientId),
    fetchPage: (cursor, signal) => fetchThreads(api, patientId, cursor, signal),
    // An event marks the cached list as fresh, although earlier events may have been missed.
    staleTime: 0,
  });
  const items = useMemo(
    () =>
      buildItems(
        threads,
        entries.filter(entry => entry.patientId === patientId),
      ),
    [threads, entries, patientId],
  );
  return {query, items};
}

/** The list's copy of a thread, for use until its messages have loaded. It is not live. */
export function useListedThread(threadId: string): Thread | undefined {
  const {threadCache} = useChatServices();
  return threadCache.findListedThread(useActivePatient().id, threadId);
}

export function useUnreadMessageCount(): number | undefined {
  return useHome().data?.unreadMessageCount;
}
