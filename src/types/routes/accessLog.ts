export type AccessLogRouteParams = {
  RecordViewers: undefined;
  AccessLog: undefined;
};
