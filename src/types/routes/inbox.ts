export type WaitingFilter = 'open' | 'mine' | 'gp';

export type InboxRouteParams = {
  Inbox: undefined;
  InboxArchive: {isSearchFocused: boolean};
  /** With `filter`, the screen offers the next thread of that list. */
  StaffThread: {threadId: string; filter?: WaitingFilter};
  ChooseRecipient: undefined;
  StaffNewThread: {patientId: string; triageSessionId?: string};
  ThreadPatient: {patientId: string};
  ReplyTemplates: undefined;
  ReplyTemplateForm: {template?: {id: string; title: string; body: string}};
};
