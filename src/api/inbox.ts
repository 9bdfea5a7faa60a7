import type {HttpClient} from './httpClient';
import type {Operation, Schemas} from './schemaTypes';

export type StaffThread = Schemas['StaffThread'];
export type StaffThreadPage = Schemas['StaffThreadPage'];
export type InboxPage = Schemas['InboxPage'];
export type InboxCounts = Schemas['InboxCounts'];
export type ThreadForwarding = Schemas['ForwardThreadRequest'];
export type MessageRecipient = Schemas['MessageRecipient'];
type InboxQuery = NonNullable<
  Operation<'get', '/inbox'>['parameters']['query']
>;
export type InboxFilter = NonNullable<InboxQuery['filter']>;

export const MAX_SEARCH_LENGTH = 100;

export function fetchInbox(
  api: HttpClient,
  query: InboxQuery,
  signal: AbortSignal,
): Promise<InboxPage> {
  return api.get('/inbox', {query, signal});
}

export function searchInbox(
  api: HttpClient,
  body: Schemas['InboxSearchRequest'],
  signal: AbortSignal,
): Promise<StaffThreadPage> {
  return api.post('/inbox/search', {body, signal});
}

export function fetchRecipient(
  api: HttpClient,
  patientId: string,
): Promise<MessageRecipient> {
  return api.get('/patients/{patientId}/message-recipient', {
    path: {patientId},
  });
}

export function claimThread(
  api: HttpClient,
  {id, staff}: StaffThread,
): Promise<StaffThread> {
  return api.post('/threads/{threadId}/claim', {
    path: {threadId: id},
    body: {currentAssigneeId: staff.assigneeId},
  });
}

export function unassignThread(
  api: HttpClient,
  threadId: string,
): Promise<StaffThread> {
  return api.post('/threads/{threadId}/unassign', {path: {threadId}});
}

export function forwardThread(
  api: HttpClient,
  threadId: string,
  body: ThreadForwarding,
): Promise<StaffThread> {
  return api.post('/threads/{threadId}/forward', {path: {threadId}, body});
}

export function closeThread(
  api: HttpClient,
  threadId: string,
  seenUntil: string | null,
): Promise<StaffThread> {
  return api.post('/threads/{threadId}/close', {
    path: {threadId},
    body: {seenUntil},
  });
}
