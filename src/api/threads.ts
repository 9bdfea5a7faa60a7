import type {HttpClient} from './httpClient';
import type {Schemas} from './schemaTypes';
import type {SocketClient} from './SocketClient';

export type Thread = Schemas['Thread'];
export type ThreadPage = Schemas['ThreadPage'];
export type Message = Schemas['Message'];
export type MessagePage = Schemas['MessagePage'];
export type RecipientRole = Thread['recipientRole'];
export type NewThreadFields = Schemas['NewThreadRequest'];
export type SendMessageInput = Schemas['SendMessageRequest'];
export type SentMessage = Schemas['SentMessage'];

export const MAX_BODY_LENGTH = 2000;
export const MAX_SUBJECT_LENGTH = 100;

export function fetchThreads(
  api: HttpClient,
  patientId: string,
  cursor?: string,
  signal?: AbortSignal,
): Promise<ThreadPage> {
  return api.get('/patients/{patientId}/threads', {
    path: {patientId},
    query: {cursor},
    signal,
  });
}

export function fetchMessages(
  api: HttpClient,
  threadId: string,
  cursor?: string,
): Promise<MessagePage> {
  return api.get('/threads/{threadId}/messages', {
    path: {threadId},
    query: {cursor},
  });
}

export function markThreadRead(
  api: HttpClient,
  threadId: string,
  seenUntil: string,
): Promise<Thread> {
  return api.post('/threads/{threadId}/read', {
    path: {threadId},
    body: {seenUntil},
  });
}

export function sendMessage(
  socket: SocketClient,
  input: SendMessageInput,
): Promise<SentMessage> {
  return socket.emit('message:send', input);
}
