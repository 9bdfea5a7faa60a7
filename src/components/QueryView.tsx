import type {ReactElement, ReactNode} from 'react';
import {getErrorCode} from '../i18n';
import {ErrorState} from './ErrorState';
import {ListSkeleton} from './Skeleton';

const OFFLINE_ERROR = {code: 'offline'};
const ACCESS_ERROR_CODES = ['forbidden', 'not_found'];

/** The part of a TanStack Query result that the loading and error views need. */
export interface QueryState<Data = unknown> {
  data: Data | undefined;
  error: unknown;
  fetchStatus: 'fetching' | 'paused' | 'idle';
  refetch: () => unknown;
}

export interface QueryFallbackProps {
  skeleton?: ReactNode;
  errorTitle?: string;
  errorMessage?: string;
}

/** Cached data outlives a failed refetch, unless the server has withdrawn access to it. */
export function hasDisplayableData<Data>(
  query: QueryState<Data>,
): query is QueryState<Data> & {data: Data} {
  return (
    query.data !== undefined &&
    !ACCESS_ERROR_CODES.includes(getErrorCode(query.error) ?? '')
  );
}

interface QueryViewProps<Data> extends QueryFallbackProps {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, otherwise its loading, offline or failed state. */
export function QueryView<Data>({
  query,
  skeleton = <ListSkeleton />,
  errorTitle,
  errorMessage,
  children,
}: QueryViewProps<Data>): ReactElement {
  if (hasDisplayableData(query)) {
    return <>{children(query.data)}</>;
  }
  const error = query.fetchStatus === 'paused' ? OFFLINE_ERROR : query.error;
  if (!error || query.fetchStatus === 'fetching') {
    return <>{skeleton}</>;
  }
  return (
    <ErrorState
      error={error}
      title={errorTitle}
      message={errorMessage}
      onRetry={() => {
        query.refetch();
      }}
    />
  );
}
