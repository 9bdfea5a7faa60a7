/** The read side of a `Store`, in the shape that `useSyncExternalStore` takes. */
export interface ReadonlyStore<State> {
  getState: () => State;
  subscribe: (listener: () => void) => () => void;
}

/** An observable value that lives outside React. */
export class Store<State> implements ReadonlyStore<State> {
  private readonly listeners = new Set<() => void>();

  constructor(private state: State) {}

  getState = (): State => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  setState(state: State): void {
    if (!Object.is(state, this.state)) {
      this.state = state;
      [...this.listeners].forEach(listener => listener());
    }
  }
}
