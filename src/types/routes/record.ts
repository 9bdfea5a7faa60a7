export type RecordRouteParams = {
  Record: {entryId?: string} | undefined;
  StaffRecord: {patientId: string};
};
