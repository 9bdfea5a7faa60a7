export const ACCESS_SUBJECTS = [
  'record',
  'thread',
  'attachment',
  'appointment',
  'repeatRequest',
  'triageSession',
  'profile',
] as const;

/** An absent or empty value leaves that filter out. */
export interface AccessLogFilterValues {
  patient?: {id: string; name: string};
  actorId?: string;
  subject?: (typeof ACCESS_SUBJECTS)[number] | '';
  fromDate?: string;
  toDate?: string;
}
