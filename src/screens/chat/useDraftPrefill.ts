import {useLayoutEffect, useState} from 'react';
import {getNewThreadDraftTarget, useDrafts} from '../../hooks/drafts';
import type {RouteParams} from '../../types/routes';

/** Adds `prefill` to the new-thread draft, once. Returns whether the draft already had text. */
export function useDraftPrefill(
  patientId: string,
  prefill: RouteParams['NewThread'],
): boolean {
  const drafts = useDrafts();
  const [hasEarlierText, setHasEarlierText] = useState(false);
  useLayoutEffect(() => {
    if (!prefill) {
      return;
    }
    const target = getNewThreadDraftTarget(patientId);
    const {body, triageSessionId} = drafts.get(target);
    const isApplied =
      body !== '' &&
      (prefill.triageSessionId
        ? prefill.triageSessionId === triageSessionId
        : prefill.body !== undefined && body.includes(prefill.body.trim()));
    if (!isApplied) {
      drafts.merge(target, prefill);
      setHasEarlierText(body !== '' && Boolean(prefill.body));
    }
  }, [drafts, patientId, prefill]);
  return hasEarlierText;
}
