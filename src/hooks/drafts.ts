import {useSyncExternalStore} from 'react';
import {useChatServices} from '../context/ChatProvider';
import {
  type Draft,
  type Drafts,
  type DraftTarget,
  hasDraftContent,
} from '../services/Drafts';

export {
  getNewThreadDraftTarget,
  getThreadDraftTarget,
} from '../services/Drafts';

export function useDrafts(): Drafts {
  return useChatServices().drafts;
}

/** Re-renders on each keystroke, so it belongs in the component that holds the input. */
export function useDraft(target: DraftTarget): Draft {
  const drafts = useDrafts();
  return useSyncExternalStore(drafts.list.subscribe, () => drafts.get(target));
}

/** Unlike `useDraft`, it does not re-render on each keystroke. */
export function useHasDraft(target: DraftTarget): boolean {
  const drafts = useDrafts();
  return useSyncExternalStore(drafts.list.subscribe, () =>
    hasDraftContent(drafts.get(target)),
  );
}
