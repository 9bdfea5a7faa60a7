export type InboxRouteParams = {
  Inbox: undefined;
  StaffThread: {threadId: string};
  StaffNewThread: {patientId: string; triageSessionId?: string};
};
