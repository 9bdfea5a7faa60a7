import {coalesceCalls} from './coalesceCalls';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [1, 1],
  [20, 2],
])('turns a burst of %i calls into %i runs', async (callCount, runCount) => {
  const task = jest.fn(async () => {});
  const requestRun = coalesceCalls(task, 100);

  Array.from({length: callCount}, requestRun);
  expect(task).toHaveBeenCalledTimes(1);
  await jest.runAllTimersAsync();

  expect(task).toHaveBeenCalledTimes(runCount);
});
