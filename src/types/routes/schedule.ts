export type ScheduleRouteParams = {
  Schedule: undefined;
  StaffBooking: {patientId?: string} | undefined;
  StaffAppointment: {appointmentId: string};
};
