export type AppointmentsRouteParams = {
  Appointments: undefined;
  BookAppointment: {reason?: string; triageSessionId?: string} | undefined;
  AppointmentDetail: {appointmentId: string};
};
