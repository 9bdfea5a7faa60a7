import {QueryClient, QueryObserver} from '@tanstack/react-query';
import {refreshQueries} from './refreshQueries';

/** The first fetch never settles. */
function observeQuery(options = {}) {
  const client = new QueryClient({
    defaultOptions: {queries: {gcTime: Infinity}},
  });
  const queryFn = jest
    .fn()
    .mockReturnValueOnce(new Promise(() => {}))
    .mockResolvedValue('current');
  const observer = new QueryObserver(client, {
    queryKey: ['example'],
    queryFn,
    ...options,
  });
  observer.subscribe(() => {});
  return {client, observer};
}

it('restarts a first fetch that began before the change', async () => {
  const {client, observer} = observeQuery();

  await refreshQueries(client, {queryKey: ['example']});

  expect(observer.getCurrentResult().data).toBe('current');
});

it('does not interrupt a static query, such as a download', async () => {
  const {client, observer} = observeQuery({staleTime: 'static'});

  void refreshQueries(client);
  await new Promise(resolve => setTimeout(resolve));

  expect(observer.getCurrentResult().fetchStatus).toBe('fetching');
});
