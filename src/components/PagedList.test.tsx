import {fireEvent, render, screen} from '@testing-library/react-native';
import {PaletteProvider} from '../theme';
import {AppText} from './AppText';
import {PagedList} from './PagedList';

function renderList(queryOverrides, listProps = {}) {
  const query = {
    data: undefined,
    error: null,
    fetchStatus: 'idle',
    refetch: jest.fn(),
    fetchNextPage: jest.fn(),
    ...queryOverrides,
  };
  render(
    <PagedList
      query={query}
      items={query.data ?? []}
      getKey={item => item}
      renderItem={item => <AppText>{item}</AppText>}
      empty={<AppText>Nothing yet</AppText>}
      {...listProps}
    />,
    {wrapper: PaletteProvider},
  );
  return query;
}

// FlashList updates its state from timers.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function pressRetry() {
  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));
}

it('shows a skeleton during the first fetch', () => {
  renderList({fetchStatus: 'fetching'});
  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

it('shows the empty state for a loaded list without items', () => {
  renderList({data: []});
  expect(screen.getByText('Nothing yet')).toBeOnTheScreen();
});

it('offers a retry, not the empty state, after a failure', () => {
  const query = renderList({error: {code: 'timeout'}});
  pressRetry();
  expect(query.refetch).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Nothing yet')).toBeNull();
});

it('shows the offline state while the first fetch is paused', () => {
  renderList({fetchStatus: 'paused'});
  expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
});

it('keeps cached items and warns after a failed refetch', () => {
  renderList({data: ['Anna'], error: {code: 'network'}});
  expect(screen.getByText('Anna')).toBeOnTheScreen();
  expect(screen.getByText('This may be out of date.')).toBeOnTheScreen();
});

it('hides cached items and the retry once access is withdrawn', () => {
  renderList({data: ['Anna'], error: {code: 'not_found'}});
  expect(screen.queryByText('Anna')).toBeNull();
  expect(screen.queryByRole('button', {name: 'Try again'})).toBeNull();
});

it('retries a failed next page', () => {
  const query = renderList({
    data: ['Anna'],
    error: {code: 'network'},
    hasNextPage: true,
    isFetchNextPageError: true,
  });
  pressRetry();
  expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
});

it('shows one heading for consecutive items of a section', () => {
  renderList(
    {data: ['Anna', 'Aya', 'Bram']},
    {getSectionTitle: item => item[0]},
  );
  expect(screen.getAllByRole('heading', {name: 'A'})).toHaveLength(1);
  expect(screen.getAllByRole('heading', {name: 'B'})).toHaveLength(1);
});
