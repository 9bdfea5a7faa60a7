import type {StaffThread} from '../../api/inbox';
import type {Thread} from '../../api/threads';

/** Enough to open a thread and the patient's summary together. */
export type ThreadReference = Pick<Thread, 'id' | 'patientId'>;

export function toStaffThread(thread?: Thread): StaffThread | undefined {
  return thread?.staff ? (thread as StaffThread) : undefined;
}

export function getPatientName({staff}: StaffThread): string {
  return `${staff.patientGivenName} ${staff.patientFamilyName}`;
}
