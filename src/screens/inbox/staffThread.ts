import type {StaffThread} from '../../api/inbox';
import type {Thread} from '../../api/threads';
import type {DraftTarget} from '../../services/Drafts';

/** Enough to open a thread and the patient's summary together. */
export type ThreadReference = Pick<Thread, 'id' | 'patientId'>;

export function toStaffThread(thread?: Thread): StaffThread | undefined {
  return thread?.staff ? (thread as StaffThread) : undefined;
}

export function getPatientName({staff}: StaffThread): string {
  return `${staff.patientGivenName} ${staff.patientFamilyName}`;
}

export function getNewThreadDraftTarget(patientId: string): DraftTarget {
  return {key: `new/${patientId}`, patientId};
}
