import type {AccessLogFilterValues} from '../accessLog';

export type AccessLogRouteParams = {
  RecordViewers: undefined;
  AccessLog: AccessLogFilterValues | undefined;
  AccessLogFilter: AccessLogFilterValues | undefined;
  AccessLogPatient: undefined;
};
