import {useSyncExternalStore} from 'react';
import type {ReadonlyStore} from '../utils/Store';

export function useStore<State>(store: ReadonlyStore<State>): State {
  return useSyncExternalStore(store.subscribe, store.getState);
}
