import type {HttpClient} from './httpClient';
import type {Schemas} from './schemaTypes';

export type Appointment = Schemas['Appointment'];
export type AppointmentOverview = Schemas['AppointmentOverview'];
export type AppointmentPage = Schemas['AppointmentPage'];
export type AppointmentOutcome = Schemas['AppointmentOutcomeRequest']['state'];
export type AppointmentPeriod = 'upcoming' | 'past';
export type ConsultType = Appointment['type'];

export function fetchAppointments(
  api: HttpClient,
  patientId: string,
  query: {period: AppointmentPeriod; cursor?: string},
  signal: AbortSignal,
): Promise<AppointmentPage> {
  return api.get('/patients/{patientId}/appointments', {
    path: {patientId},
    query,
    signal,
  });
}

export function fetchAppointment(
  api: HttpClient,
  appointmentId: string,
  signal: AbortSignal,
): Promise<AppointmentOverview> {
  return api.get('/appointments/{appointmentId}', {
    path: {appointmentId},
    signal,
  });
}

export function bookAppointment(
  api: HttpClient,
  patientId: string,
  body: Schemas['BookingRequest'],
): Promise<Appointment> {
  return api.post('/patients/{patientId}/appointments', {
    path: {patientId},
    body,
  });
}

export function rescheduleAppointment(
  api: HttpClient,
  appointmentId: string,
  slotId: string,
): Promise<Appointment> {
  return api.post('/appointments/{appointmentId}/reschedule', {
    path: {appointmentId},
    body: {slotId},
  });
}

export function cancelAppointment(
  api: HttpClient,
  appointmentId: string,
): Promise<Appointment> {
  return api.post('/appointments/{appointmentId}/cancel', {
    path: {appointmentId},
  });
}

export function concludeAppointment(
  api: HttpClient,
  appointmentId: string,
  state: AppointmentOutcome,
): Promise<Appointment> {
  return api.post('/appointments/{appointmentId}/outcome', {
    path: {appointmentId},
    body: {state},
  });
}
