import {useSyncExternalStore} from 'react';
import {useChatServices} from '../context/ChatProvider';
import {useStore} from '../context/useStore';
import type {OutboxEntry} from '../services/outbox/entries';
import type {Outbox} from '../services/outbox/Outbox';

export function useOutbox(): Outbox {
  return useChatServices().outbox;
}

/** The unsent messages of every thread and patient, oldest first. */
export function useOutboxEntries(): OutboxEntry[] {
  return useStore(useOutbox().entries);
}

/** From 0 to 1; undefined until the entry's first upload starts. */
export function useUploadProgress(clientId: string): number | undefined {
  const {subscribe, getState} = useOutbox().uploadProgress;
  return useSyncExternalStore(subscribe, () => getState()[clientId]);
}
