/** Runs asynchronous tasks one at a time, in call order. A rejection does not block later tasks. */
export class TaskQueue {
  private tail: Promise<unknown> = Promise.resolve();

  run<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.tail.then(task);
    this.tail = result.catch(() => undefined);
    return result;
  }
}
