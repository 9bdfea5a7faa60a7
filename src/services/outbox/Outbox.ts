import {ApiError, type ApiErrorCode, hasErrorCode} from '../../api/ApiError';
import type {Attachment, AttachmentUpload} from '../../api/attachments';
import type {
  NewThreadFields,
  SendMessageInput,
  SentMessage,
} from '../../api/threads';
import {createUuid} from '../../utils/createUuid';
import {type ReadonlyStore, Store} from '../../utils/Store';
import {UnsentList, type UnsentListOptions} from '../UnsentList';
import {Delivery} from './Delivery';
import {
  getQueueHead,
  getQueueId,
  type OutboxEntry,
  type OutgoingMessage,
} from './entries';

/** A send that ends with one of these is repeated; an upload, at the next connection. */
const RETRYABLE_CODES: ApiErrorCode[] = [
  'network',
  'timeout',
  'rate_limited',
  'service_unavailable',
  'not_authenticated',
];

interface OutboxOptions extends UnsentListOptions {
  isConnected: ReadonlyStore<boolean>;
  uploadAttachment: (upload: AttachmentUpload) => Promise<Attachment>;
  sendMessage: (input: SendMessageInput) => Promise<SentMessage>;
  /** Called before the entry leaves the outbox. */
  onDelivered: (sent: SentMessage, entry: OutboxEntry) => void;
  getTime: () => number;
}

/** Stores each message, then sends it: once, and in order within its thread. */
export class Outbox {
  readonly entries: UnsentList<OutboxEntry>;
  /** From 0 to 1, by the `clientId` of each entry that has started an upload. */
  readonly uploadProgress = new Store<Record<string, number | undefined>>({});
  /** At most one for each queue id. */
  private readonly deliveries = new Map<string, Delivery>();
  private isStarted = false;
  private failureCount = 0;

  constructor(private readonly options: OutboxOptions) {
    this.entries = new UnsentList('outbox', options);
  }

  /** Sends whenever there is a connection, until the returned function is called. */
  start(): () => void {
    this.isStarted = true;
    const unsubscribeFunctions = [
      this.entries.subscribe(() => this.flush()),
      this.options.isConnected.subscribe(() => this.resume()),
    ];
    this.resume();
    return () => {
      this.isStarted = false;
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      this.deliveries.forEach((_, queueId) => this.endDelivery(queueId));
    };
  }

  enqueue(message: OutgoingMessage): void {
    const entries = this.entries.getState();
    const sibling = entries.find(({threadId}) => threadId === message.threadId);
    const entry: OutboxEntry = {
      ...message,
      body: message.body.trim(),
      newThread: message.newThread ?? sibling?.newThread,
      clientId: createUuid(),
      createdAt: new Date(this.options.getTime()).toISOString(),
      attachmentIds: [],
      errorCode: null,
    };
    this.entries.setItems([...entries, entry]);
  }

  retry(clientId: string, changes: Pick<OutboxEntry, 'seenUntil'> = {}): void {
    this.updateEntry(clientId, {...changes, errorCode: null});
  }

  discard(clientId: string): void {
    this.entries.discard(entry => entry.clientId === clientId);
  }

  /** Removes an entry without deleting its files, which now belong to the caller. */
  release(clientId: string): void {
    this.entries.setItems(
      this.entries.getState().filter(entry => entry.clientId !== clientId),
    );
  }

  /** Moves the messages that a closed thread has refused to a new one, and returns its id. */
  moveToNewThread(closedThreadId: string, newThread: NewThreadFields): string {
    const threadId = createUuid();
    this.updateEntries(
      entry => entry.threadId === closedThreadId && !entry.isInternal,
      {threadId, newThread, seenUntil: undefined, errorCode: null},
    );
    return threadId;
  }

  private updateEntries(
    isMatch: (entry: OutboxEntry) => boolean,
    changes: Partial<OutboxEntry>,
  ): void {
    const entries = this.entries.getState();
    if (entries.some(isMatch)) {
      this.entries.setItems(
        entries.map(entry => (isMatch(entry) ? {...entry, ...changes} : entry)),
      );
    }
  }

  private updateEntry(clientId: string, changes: Partial<OutboxEntry>): void {
    this.updateEntries(entry => entry.clientId === clientId, changes);
  }

  private resume(): void {
    if (!this.options.isConnected.getState()) {
      return;
    }
    this.deliveries.forEach((delivery, queueId) => {
      if (delivery.isAwaitingRetry()) {
        this.endDelivery(queueId);
      }
    });
    this.updateEntries(
      ({errorCode}) => RETRYABLE_CODES.some(code => code === errorCode),
      {errorCode: null},
    );
    this.flush();
  }

  private flush(): void {
    const entries = this.entries.getState();
    this.deliveries.forEach(({clientId}, queueId) => {
      if (!entries.some(entry => entry.clientId === clientId)) {
        this.endDelivery(queueId);
      }
    });
    if (this.isStarted && this.options.isConnected.getState()) {
      entries
        .filter(entry => !entry.errorCode)
        .filter(entry => !this.deliveries.has(getQueueId(entry)))
        .filter(entry => getQueueHead(entries, entry) === entry)
        .forEach(entry => this.startDelivery(entry));
    }
  }

  private startDelivery(entry: OutboxEntry): void {
    const delivery = new Delivery(entry.clientId);
    this.deliveries.set(getQueueId(entry), delivery);
    this.deliver(entry, delivery).catch(error => {
      if (!delivery.signal.aborted) {
        this.markFailed(entry, error);
      }
    });
  }

  private endDelivery(queueId: string): void {
    this.deliveries.get(queueId)?.abort();
    this.deliveries.delete(queueId);
  }

  private async deliver(entry: OutboxEntry, delivery: Delivery): Promise<void> {
    const {threadId, clientId, body, newThread, isInternal, seenUntil} = entry;
    await this.entries.synchronize();
    const attachmentIds = await this.uploadFiles(entry, delivery);
    delivery.throwIfAborted();
    const input = {threadId, clientId, body, newThread, isInternal, seenUntil};
    try {
      const sent = await this.options.sendMessage({...input, attachmentIds});
      delivery.throwIfAborted();
      this.failureCount = 0;
      this.options.onDelivered(sent, entry);
      this.updateEntries(item => item.threadId === threadId, {
        newThread: undefined,
      });
      this.discard(clientId);
    } catch (error) {
      delivery.throwIfAborted();
      if (!hasErrorCode(error, ...RETRYABLE_CODES)) {
        throw error;
      }
      delivery.scheduleRetry(this.failureCount++, () => {
        this.endDelivery(getQueueId(entry));
        this.flush();
      });
    }
  }

  private markFailed(entry: OutboxEntry, error: unknown): void {
    const errorCode = error instanceof ApiError ? error.code : 'unknown';
    this.endDelivery(getQueueId(entry));
    if (errorCode === 'thread_closed') {
      this.updateEntries(item => getQueueId(item) === getQueueId(entry), {
        errorCode,
      });
    } else if (errorCode === 'attachment_unavailable') {
      this.updateEntry(entry.clientId, {errorCode, attachmentIds: []});
    } else {
      this.updateEntry(entry.clientId, {errorCode});
    }
  }

  private async uploadFiles(
    {clientId, patientId, files, attachmentIds: uploadedIds}: OutboxEntry,
    delivery: Delivery,
  ): Promise<string[]> {
    let attachmentIds = uploadedIds;
    const reportProgress = (fraction: number): void =>
      this.uploadProgress.setState({
        ...this.uploadProgress.getState(),
        [clientId]: (attachmentIds.length + fraction) / files.length,
      });
    for (const file of files.slice(uploadedIds.length)) {
      delivery.throwIfAborted();
      reportProgress(0);
      const {id} = await this.options.uploadAttachment({
        file,
        patientId,
        signal: delivery.signal,
        onProgress: reportProgress,
      });
      delivery.throwIfAborted();
      attachmentIds = [...attachmentIds, id];
      this.updateEntry(clientId, {attachmentIds});
    }
    return attachmentIds;
  }
}
