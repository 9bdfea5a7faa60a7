import type {ApiErrorCode} from '../../api/ApiError';
import type {NewThreadFields} from '../../api/threads';
import type {StoredFile} from '../../types/adapters';

export interface OutgoingMessage {
  threadId: string;
  patientId: string;
  body: string;
  files: StoredFile[];
  /** Present on each entry of a thread that the server has not confirmed. */
  newThread?: NewThreadFields;
  isInternal?: boolean;
  seenUntil?: string;
}

export interface OutboxEntry extends OutgoingMessage {
  /** The server's de-duplication key. It never changes. */
  clientId: string;
  createdAt: string;
  /** The ids of the leading `files` that have been uploaded. */
  attachmentIds: string[];
  /** Null unless the entry has failed. */
  errorCode: ApiErrorCode | null;
}

/** Entries with the same queue id are sent in order. A refused reply holds back no internal note. */
export function getQueueId({threadId, isInternal}: OutboxEntry): string {
  return isInternal ? `${threadId}/internal` : threadId;
}

export function getQueueHead(
  entries: OutboxEntry[],
  entry: OutboxEntry,
): OutboxEntry {
  return entries.find(item => getQueueId(item) === getQueueId(entry)) ?? entry;
}
