import {superviseTransfer} from './superviseTransfer';

function startTransfer(signal?: AbortSignal) {
  const controls = {
    cancel: jest.fn(),
    reportProgress: () => {},
    finish: (_value: string) => {},
  };
  const result = superviseTransfer(
    {stallTimeoutMs: 1000, signal},
    reportProgress => {
      controls.reportProgress = reportProgress;
      return {
        result: new Promise<string>(resolve => (controls.finish = resolve)),
        cancel: controls.cancel,
      };
    },
  );
  return {...controls, result};
}

beforeEach(() => jest.useFakeTimers());

it('cancels a transfer without progress for stallTimeoutMs', async () => {
  const {result, cancel} = startTransfer();
  jest.advanceTimersByTime(1000);

  await expect(result).rejects.toThrow('stallTimeoutMs=1000');
  expect(cancel).toHaveBeenCalledTimes(1);
});

it('completes a slow transfer that keeps reporting progress', async () => {
  const {result, reportProgress, finish} = startTransfer();
  jest.advanceTimersByTime(900);
  reportProgress();
  jest.advanceTimersByTime(900);
  finish('done');

  await expect(result).resolves.toBe('done');
});

it('does not cancel a completed transfer', async () => {
  const {result, reportProgress, finish, cancel} = startTransfer();
  finish('done');
  await result;
  reportProgress();
  await jest.advanceTimersByTimeAsync(1000);

  expect(cancel).not.toHaveBeenCalled();
});

it('cancels the transfer when the signal aborts', async () => {
  const controller = new AbortController();
  const {result, cancel} = startTransfer(controller.signal);
  controller.abort();

  await expect(result).rejects.toThrow('aborted');
  expect(cancel).toHaveBeenCalledTimes(1);
});

it('does not start when the signal has already aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(startTransfer(controller.signal).result).rejects.toThrow(
    'before it started',
  );
});
