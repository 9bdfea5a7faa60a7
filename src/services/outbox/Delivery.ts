const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** One attempt to deliver an entry, including the delay before the next attempt. */
export class Delivery {
  private readonly controller = new AbortController();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  readonly signal = this.controller.signal;

  constructor(readonly clientId: string) {}

  isAwaitingRetry(): boolean {
    return this.retryTimer !== undefined;
  }

  /** The delay doubles with `failureCount`, up to MAX_RETRY_DELAY_MS. */
  scheduleRetry(failureCount: number, retry: () => void): void {
    this.retryTimer = setTimeout(
      retry,
      Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS),
    );
  }

  abort(): void {
    clearTimeout(this.retryTimer);
    this.controller.abort();
  }

  // React Native's AbortSignal has no throwIfAborted.
  throwIfAborted(): void {
    if (this.signal.aborted) {
      throw new Error(`Delivery of clientId=${this.clientId} was aborted`);
    }
  }
}
