/**
 * Returns a function that runs `task` at once. Calls during that run, or within `pauseMs` after it,
 * cause one further run. `task` must not reject.
 */
export function coalesceCalls(
  task: () => Promise<void>,
  pauseMs: number,
): () => void {
  let isBusy = false;
  let isRequested = false;

  function requestRun(): void {
    isRequested = isBusy;
    if (!isBusy) {
      isBusy = true;
      void task().then(() => setTimeout(finishRun, pauseMs));
    }
  }

  function finishRun(): void {
    isBusy = false;
    if (isRequested) {
      requestRun();
    }
  }

  return requestRun;
}
