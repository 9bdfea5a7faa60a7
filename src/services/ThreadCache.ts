import type {InfiniteData, QueryClient, QueryKey} from '@tanstack/react-query';
import type {Message, SentMessage, Thread, ThreadPage} from '../api/threads';
import {
  mergeMessages,
  selectNewerThread,
  type ThreadHistory,
} from './threadHistory';
import {refreshQueries} from './refreshQueries';

type ThreadPages = InfiniteData<ThreadPage>;

export function getThreadListKey(patientId: string): QueryKey {
  return ['threads', patientId, 'list'];
}

/** `patientId` is null for staff, who open a thread without knowing its patient. */
export function getThreadHistoryKey(
  patientId: string | null,
  threadId: string,
): QueryKey {
  return ['threads', patientId, 'history', threadId];
}

function findThread(
  data: ThreadPages | undefined,
  threadId: string,
): Thread | undefined {
  return data?.pages
    .flatMap(page => page.results)
    .find(({id}) => id === threadId);
}

function upsertThread(data: ThreadPages, received: Thread): ThreadPages {
  const current = findThread(data, received.id);
  const thread = selectNewerThread(current, received);
  if (thread === current) {
    return data;
  }
  // The list sorts its rows, so the page that holds a thread does not matter.
  const pages = data.pages.map((page, index) => ({
    ...page,
    results: current
      ? page.results.map(item => (item === current ? thread : item))
      : [...page.results, ...(index === 0 ? [thread] : [])],
  }));
  return {...data, pages};
}

/** Writes socket events and acknowledgements to the query cache. */
export class ThreadCache {
  constructor(
    private readonly client: QueryClient,
    private readonly isStaff: boolean,
  ) {}

  findListedThread(patientId: string, threadId: string): Thread | undefined {
    return findThread(
      this.client.getQueryData(getThreadListKey(patientId)),
      threadId,
    );
  }

  applyMessage(patientId: string, message: Message): void {
    this.updateHistory(patientId, message.threadId, history => ({
      ...history,
      messages: mergeMessages(history.messages, [message]),
    }));
  }

  applyThread = (thread: Thread): void => {
    this.updateHistory(thread.patientId, thread.id, history => ({
      ...history,
      thread: selectNewerThread(history.thread, thread),
    }));
    const listKey = getThreadListKey(thread.patientId);
    this.client.setQueryData<ThreadPages>(
      listKey,
      data => data && upsertThread(data, thread),
    );
    this.restartFetch(listKey);
  };

  applySentMessage({message, thread}: SentMessage, isFirst: boolean): void {
    const key = this.getHistoryKey(thread.patientId, thread.id);
    if (isFirst && !this.client.getQueryData(key)) {
      this.client.setQueryData<ThreadHistory>(key, {
        thread,
        messages: [message],
        olderCursor: null,
        fetchedUntil: 0,
      });
    }
    this.applyMessage(thread.patientId, message);
    this.applyThread(thread);
  }

  private getHistoryKey(patientId: string, threadId: string): QueryKey {
    return getThreadHistoryKey(this.isStaff ? null : patientId, threadId);
  }

  private updateHistory(
    patientId: string,
    threadId: string,
    update: (history: ThreadHistory) => ThreadHistory,
  ): void {
    const key = this.getHistoryKey(patientId, threadId);
    const history = this.client.getQueryData<ThreadHistory>(key);
    if (history) {
      this.client.setQueryData(key, update(history));
    } else {
      this.restartFetch(key);
    }
  }

  /** A response that is under way can predate the event. */
  private restartFetch(queryKey: QueryKey): void {
    if (this.client.isFetching({queryKey}) > 0) {
      void refreshQueries(this.client, {queryKey});
    }
  }
}
