import type {DraftTarget} from '../../../services/Drafts';

export function getStaffNoteTarget(
  requestId: string,
  patientId: string,
): DraftTarget {
  return {key: `repeatNote/${requestId}`, patientId};
}

export function getRejectionTarget(
  itemId: string,
  patientId: string,
): DraftTarget {
  return {key: `repeatRejection/${itemId}`, patientId};
}
