import type {FreeSlot} from '../../api/slots';
import type {BookingDraft} from '../booking';

/** A slot from the staff schedule has no `changeDeadline`, which binds patients only. */
export type ChosenSlot = Omit<FreeSlot, 'changeDeadline'> &
  Partial<Pick<FreeSlot, 'changeDeadline'>>;

export type AppointmentsRouteParams = {
  Appointments: undefined;
  BookAppointment: {reason?: string; triageSessionId?: string} | undefined;
  ChooseSlot: {
    draft: BookingDraft;
    refusalCode?: 'slot_taken' | 'slot_unavailable';
  };
  ConfirmBooking: {draft: BookingDraft; slot: ChosenSlot};
  AppointmentDetail: {appointmentId: string};
};
