import {useQuery} from '@tanstack/react-query';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Text} from 'react-native';
import {buildAccount} from '../../dev/fakeBackend';
import {
  createTestDevice,
  flushUpdates,
  renderSignedIn,
  setAppState,
} from '../../test/renderApp';
import {ApiError} from '../api/ApiError';
import {usePagedQuery} from '../hooks/usePagedQuery';

function QueryProbe({resource, queryFn}) {
  return <Text>{useQuery({queryKey: [resource], queryFn}).status}</Text>;
}

async function renderQuery(resource: string) {
  const device = createTestDevice();
  const queryFn = jest.fn().mockResolvedValue(null);
  await renderSignedIn(
    <QueryProbe resource={resource} queryFn={queryFn} />,
    device,
  );
  await screen.findByText('success');
  queryFn.mockClear();
  return {device, queryFn};
}

it.each([
  ['repeats', 1],
  ['home', 1],
  ['record', 0],
])(
  'after an update of repeats, refetches %s %i times',
  async (resource, expectedCount) => {
    const {device, queryFn} = await renderQuery(resource);
    device.backend.socket.emit('resource:update', {
      resource: 'repeats',
      patientId: null,
    });
    await flushUpdates();
    expect(queryFn).toHaveBeenCalledTimes(expectedCount);
  },
);

it('refetches on foreground', async () => {
  const {queryFn} = await renderQuery('record');
  await setAppState('background');
  await setAppState('active');
  expect(queryFn).toHaveBeenCalledTimes(1);
});

it('refetches after the socket reconnects', async () => {
  const {device, queryFn} = await renderQuery('record');
  act(() => device.backend.socket.disconnectClients());
  await waitFor(() => expect(queryFn).toHaveBeenCalled(), {timeout: 10_000});
});

it('fails a query offline instead of leaving it pending', async () => {
  const device = createTestDevice();
  device.adapters.connectivity.setOnline(false);
  const queryFn = jest
    .fn()
    .mockRejectedValue(new ApiError({code: 'network', message: ''}));
  await renderSignedIn(
    <QueryProbe resource="record" queryFn={queryFn} />,
    device,
  );
  expect(await screen.findByText('error')).toBeOnTheScreen();
});

it("sends the app's language to the server", async () => {
  const device = createTestDevice();
  device.backend.account.user = {...buildAccount().user, language: 'nl'};
  await renderSignedIn(<Text />, device);
  await waitFor(() => expect(device.backend.account.user.language).toBe('en'));
});

it('appends the page that the cursor names', async () => {
  function ListProbe() {
    const {items, loadMore} = usePagedQuery({
      queryKey: ['threads'],
      fetchPage: async cursor => ({
        results: [cursor ?? 'first'],
        next: cursor ? null : 'second',
      }),
    });
    return <Text onPress={loadMore}>{items.join()}</Text>;
  }
  await renderSignedIn(<ListProbe />);
  fireEvent.press(await screen.findByText('first'));
  expect(await screen.findByText('first,second')).toBeOnTheScreen();
});
