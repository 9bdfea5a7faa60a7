import type {Clinician} from '../../api/slots';
import type {ChosenSlot} from './appointments';

export type ScheduleRouteParams = {
  Schedule: undefined;
  StaffBooking: {patientId?: string; slot?: ChosenSlot} | undefined;
  StaffAppointment: {appointmentId: string};
  AddSlots: {clinician: Clinician; date: string};
  ChangeSlots: {clinician: Clinician; date: string};
};
