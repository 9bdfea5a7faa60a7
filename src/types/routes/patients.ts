export type PatientsRouteParams = {
  Patients: undefined;
  PatientDetail: {patientId: string};
};
