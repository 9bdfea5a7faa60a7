import type {Unsubscribe} from '../types/adapters';

interface BufferedEvent<Value> {
  emit(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

/** An event whose latest value, if emitted without a subscriber, goes to the next subscriber. */
export function createBufferedEvent<Value>(): BufferedEvent<Value> {
  const listeners = new Set<(value: Value) => void>();
  let pendingValue: Value | undefined;

  function emit(value: Value): void {
    pendingValue = listeners.size === 0 ? value : undefined;
    listeners.forEach(listener => listener(value));
  }

  return {
    emit,
    subscribe(listener) {
      listeners.add(listener);
      if (pendingValue !== undefined) {
        emit(pendingValue);
      }
      return () => void listeners.delete(listener);
    },
  };
}
