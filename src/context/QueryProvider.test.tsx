import {useQuery} from '@tanstack/react-query';
import {render} from '@testing-library/react-native';
import {flushUpdates} from '../../test/renderApp';
import {QueryProvider} from './QueryProvider';

const queryFn = jest.fn(async () => 'data');

function Observer() {
  useQuery({queryKey: ['resource'], queryFn, staleTime: 0});
  return null;
}

async function renderObserverCounts(...observerCounts: number[]) {
  const {rerender} = render(<></>, {
    wrapper: props => <QueryProvider cacheTimeMs={Infinity} {...props} />,
  });
  for (const length of observerCounts) {
    rerender(
      <>
        {Array.from({length}, (_, index) => (
          <Observer key={index} />
        ))}
      </>,
    );
    await flushUpdates();
  }
}

it('makes no request for a second observer of a stale query', async () => {
  await renderObserverCounts(1, 2);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

it('refetches a stale query that has had no observer', async () => {
  await renderObserverCounts(1, 0, 1);

  expect(queryFn).toHaveBeenCalledTimes(2);
});
