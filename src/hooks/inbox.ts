import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';
import {
  fetchInbox,
  fetchRecipient,
  type MessageRecipient,
  type InboxCounts,
  type InboxFilter,
  type InboxPage,
  searchInbox,
  type StaffThread,
  type StaffThreadPage,
} from '../api/inbox';
import type {WaitingFilter} from '../types/routes/inbox';
import {refreshQueries} from '../services/refreshQueries';
import {coalesceCalls} from '../utils/coalesceCalls';
import {useOutboxEntries} from './outbox';
import {useSocketEvent} from './realtime';
import {useAccount} from './useAccount';
import {useApi} from './useApi';
import {type PagedQuery, usePagedQuery} from './usePagedQuery';

export const INBOX_KEY = ['threads', 'inbox'];
const REFETCH_PAUSE_MS = 500;

export function useInbox(filter: InboxFilter): PagedQuery<InboxPage> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...INBOX_KEY, filter],
    fetchPage: (cursor, signal) => fetchInbox(api, {filter, cursor}, signal),
  });
}

export function useInboxSearch(search: string): PagedQuery<StaffThreadPage> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...INBOX_KEY, 'search', search],
    fetchPage: (cursor, signal) => searchInbox(api, {search, cursor}, signal),
    enabled: search !== '',
    placeholderData: keepPreviousData,
  });
}

export function useRecipient(
  patientId: string,
): UseQueryResult<MessageRecipient> {
  const api = useApi();
  return useQuery({
    queryKey: ['patients', patientId, 'recipient'],
    queryFn: () => fetchRecipient(api, patientId),
  });
}

export function useDefaultFilter(): WaitingFilter {
  return useAccount().role === 'gp' ? 'gp' : 'open';
}

export function useInboxCounts(): InboxCounts | undefined {
  return useInbox(useDefaultFilter()).query.data?.pages[0]?.counts;
}

export function useInboxBadgeCount(): number | undefined {
  const filter = useDefaultFilter();
  return useInboxCounts()?.[filter];
}

/** Refetches the lists when a thread changes, because the server decides order and counts. */
export function useInboxSync(): void {
  const queryClient = useQueryClient();
  const refetchLists = useMemo(
    () =>
      coalesceCalls(
        () => refreshQueries(queryClient, {queryKey: INBOX_KEY}),
        REFETCH_PAUSE_MS,
      ),
    [queryClient],
  );
  useSocketEvent('thread:update', thread => {
    if (thread.staff) {
      refetchLists();
    }
  });
}

/** The longest-waiting thread that is the user's to answer, other than `currentThreadId`. */
export function useNextThread(
  filter: WaitingFilter,
  currentThreadId?: string,
): StaffThread | undefined {
  const {user} = useAccount();
  const entries = useOutboxEntries();
  const {query, items} = useInbox(filter);
  const nextThread = items.find(({id, recipientRole, staff}) => {
    const isForUser = staff.assigneeId
      ? staff.assigneeId === user.id
      : recipientRole === user.role && staff.forwardedById !== user.id;
    const hasQueuedReply = entries.some(
      entry => entry.threadId === id && !entry.isInternal && !entry.errorCode,
    );
    return isForUser && !hasQueuedReply && id !== currentThreadId;
  });

  // The loaded pages can hold only colleagues' threads.
  const {fetchNextPage} = query;
  const needsNextPage =
    !nextThread && query.hasNextPage && !query.isFetching && !query.isError;
  useEffect(() => {
    if (needsNextPage) {
      void fetchNextPage();
    }
  }, [needsNextPage, items, fetchNextPage]);
  return nextThread;
}
