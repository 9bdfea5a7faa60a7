/** `expiry` keeps the PIN and unsent data for the same user; `signOut` keeps nothing. */
type TeardownCause = 'expiry' | 'signOut';

type TeardownTask = (cause: TeardownCause) => Promise<void> | void;

/** Everything that must be removed from the device when a session ends. */
export class Teardown {
  private readonly tasks: TeardownTask[] = [];

  register(task: TeardownTask): void {
    this.tasks.push(task);
  }

  /** Starts every task synchronously, waits for all of them, then rejects if one has failed. */
  async run(cause: TeardownCause): Promise<void> {
    const results = this.tasks.map(async task => task(cause));
    await Promise.allSettled(results);
    await Promise.all(results);
  }
}
