import type {TransferRequest} from '../types/adapters';

interface RunningTransfer<Result> {
  result: Promise<Result>;
  cancel(): void;
}

/**
 * Runs a transfer, and cancels and rejects it when `signal` aborts or when `reportProgress` is
 * not called for `stallTimeoutMs`. A slow transfer that keeps moving never times out.
 */
export async function superviseTransfer<Result>(
  {stallTimeoutMs, signal}: Pick<TransferRequest, 'stallTimeoutMs' | 'signal'>,
  startTransfer: (reportProgress: () => void) => RunningTransfer<Result>,
): Promise<Result> {
  if (signal?.aborted) {
    throw new Error('Transfer aborted before it started');
  }
  return new Promise((resolve, reject) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isSettled = false;
    const transfer = startTransfer(restartTimer);
    restartTimer();
    signal?.addEventListener('abort', handleAbort);
    transfer.result.then(resolve, reject).finally(releaseResources);

    function restartTimer(): void {
      if (!isSettled) {
        clearTimeout(timer);
        timer = setTimeout(handleStall, stallTimeoutMs);
      }
    }

    function releaseResources(): void {
      isSettled = true;
      clearTimeout(timer);
      signal?.removeEventListener('abort', handleAbort);
    }

    function cancelTransfer(message: string): void {
      releaseResources();
      reject(new Error(message));
      transfer.cancel();
    }

    function handleStall(): void {
      cancelTransfer(`No progress within stallTimeoutMs=${stallTimeoutMs}`);
    }

    function handleAbort(): void {
      cancelTransfer('Transfer aborted');
    }
  });
}
