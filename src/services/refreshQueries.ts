import type {Query, QueryClient, QueryFilters} from '@tanstack/react-query';

// `Query.isStatic` is false until the query has data.
function hasStaticObserver(query: Query): boolean {
  return query.observers.some(({options}) => options.staleTime === 'static');
}

/**
 * Refetches after a change on the server. An invalidation alone does not restart a query's first
 * fetch, whose response can predate the change.
 */
export async function refreshQueries(
  client: QueryClient,
  filters: QueryFilters = {},
): Promise<void> {
  const firstFetches = client
    .getQueryCache()
    .findAll({...filters, fetchStatus: 'fetching'})
    .filter(
      query => query.state.data === undefined && !hasStaticObserver(query),
    );
  await client.cancelQueries({
    predicate: query => firstFetches.includes(query),
  });
  await client.invalidateQueries(filters);
}
