export type PatientsRouteParams = {
  Patients: undefined;
  PatientDetail: {patientId: string};
  AddPatient: undefined;
  EditPatient: {patientId: string};
  ActivationLetters: undefined;
};
