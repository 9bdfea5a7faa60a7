import type {Query, QueryClient, QueryFilters} from '@tanstack/react-query';
import type {ServerEvents} from '../api/socketEvents';

/** The first element of a query key. */
export type Resource = ServerEvents['resource:update']['resource'];

/** Queries that combine several resources, and so are refreshed by each of them. */
const AGGREGATE_RESOURCES = ['home', 'summary'];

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

export function refreshResources(
  client: QueryClient,
  resources: Resource[],
): Promise<void> {
  const names: unknown[] = [...resources, ...AGGREGATE_RESOURCES];
  return refreshQueries(client, {
    predicate: ({queryKey}) => names.includes(queryKey[0]),
  });
}
