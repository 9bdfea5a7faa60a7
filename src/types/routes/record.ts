export type RecordRouteParams = {
  Record: undefined;
  StaffRecord: {patientId: string};
};
