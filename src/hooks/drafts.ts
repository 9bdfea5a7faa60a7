import {useSyncExternalStore} from 'react';
import {useChatServices} from '../context/ChatProvider';
import type {Draft, Drafts, DraftTarget} from '../services/Drafts';

export {getThreadDraftTarget} from '../services/Drafts';

export function useDrafts(): Drafts {
  return useChatServices().drafts;
}

/** Re-renders on each keystroke, so it belongs in the component that holds the input. */
export function useDraft(target: DraftTarget): Draft {
  const drafts = useDrafts();
  return useSyncExternalStore(drafts.list.subscribe, () => drafts.get(target));
}
