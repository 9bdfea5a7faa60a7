import type {Appointment, ConsultType} from '../api/appointments';

/** What the slot picker and the confirmation need to book or move an appointment. */
export interface BookingDraft {
  patientId: string;
  patientName: string;
  reason: string;
  type: ConsultType;
  triageSessionId?: string;
  /** Set when an existing appointment is being moved. */
  current?: Pick<Appointment, 'id' | 'start'>;
}
