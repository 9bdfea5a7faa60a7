import {
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from 'react';
import {hasErrorCode, isTransientError} from '../api/ApiError';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 1;

// A timeout has already cost 15 s, so the user gets the retry button instead of a second wait.
function shouldRetry(failureCount: number, error: Error): boolean {
  return (
    failureCount < MAX_RETRY_COUNT &&
    onlineManager.isOnline() &&
    isTransientError(error) &&
    !hasErrorCode(error, 'timeout', 'rate_limited')
  );
}

function createQueryClient(cacheTimeMs: number): QueryClient {
  return new QueryClient({
    // With `always`, a request made offline fails instead of pausing behind a skeleton.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        gcTime: cacheTimeMs,
        retry: shouldRetry,
        // Events and useQuerySync keep an observed query current, so a further observer needs no request.
        refetchOnMount: query => query.getObserversCount() <= 1,
        refetchOnReconnect: true,
        // useQuerySync refetches on foreground, stale or not.
        refetchOnWindowFocus: false,
      },
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}

/** Each mount has a cache of its own, so no response reaches the device's next user. */
export function QueryProvider({
  cacheTimeMs = 0,
  children,
}: PropsWithChildren<{cacheTimeMs?: number}>): ReactElement {
  const [client] = useState(() => createQueryClient(cacheTimeMs));
  // Deferred until the observers below have unsubscribed, which starts their retention timers.
  useEffect(
    () => () => void Promise.resolve().then(() => client.clear()),
    [client],
  );
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
