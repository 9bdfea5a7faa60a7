import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {useMemo} from 'react';
import type {Page} from '../api/schemaTypes';

type Cursor = string | undefined;

/** The shape of a paged query in the cache, for `setQueryData`. */
export type PagedData<P> = InfiniteData<P, Cursor>;

type PagedQueryOptions<P> = Omit<
  UseInfiniteQueryOptions<P, Error, PagedData<P>, QueryKey, Cursor>,
  'queryFn' | 'initialPageParam' | 'getNextPageParam'
> & {
  fetchPage: (cursor: Cursor, signal: AbortSignal) => Promise<P>;
};

export interface PagedQuery<P extends Page<unknown>> {
  query: UseInfiniteQueryResult<PagedData<P>>;
  /** The results of every loaded page. */
  items: P['results'];
  /** For a list's `onEndReached`. */
  loadMore: () => void;
}

/** An infinite query over `{results, next}` responses. */
export function usePagedQuery<P extends Page<unknown>>({
  fetchPage,
  ...options
}: PagedQueryOptions<P>): PagedQuery<P> {
  const query = useInfiniteQuery({
    ...options,
    queryFn: ({pageParam, signal}) => fetchPage(pageParam, signal),
    initialPageParam: undefined,
    getNextPageParam: page => page.next,
  });
  const items = useMemo(
    () => query.data?.pages.flatMap(page => page.results) ?? [],
    [query.data],
  );
  const loadMore = (): void => {
    if (query.hasNextPage) {
      // A running refetch finishes first; cancelling it would keep the earlier pages stale.
      void query.fetchNextPage({cancelRefetch: false});
    }
  };
  return {query, items, loadMore};
}
