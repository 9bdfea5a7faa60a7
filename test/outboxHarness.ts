import {ApiError, type ApiErrorCode} from '../src/api/ApiError';
import type {SendMessageInput} from '../src/api/threads';
import {EncryptedStorage} from '../src/services/EncryptedStorage';
import type {OutgoingMessage} from '../src/services/outbox/entries';
import {Outbox} from '../src/services/outbox/Outbox';
import {Store} from '../src/utils/Store';
import {buildMessage, buildThread} from './chatData';
import {createMemoryStorage} from './fakeAdapters';

export function buildApiError(code: ApiErrorCode) {
  return new ApiError({code, message: `Injected failure with code=${code}`});
}

export function buildStoredFile(key: string) {
  return {key, name: `${key}.jpg`, mimeType: 'image/jpeg', sizeBytes: 1000};
}

/** An outbox whose storage outlives `launch`, with a mock server that accepts everything. */
export function createOutboxHarness() {
  const keychain = createMemoryStorage();
  const keyValueStorage = createMemoryStorage();
  const isConnected = new Store(true);
  const sendMessage = jest.fn(
    async ({threadId, clientId}: SendMessageInput) => ({
      message: buildMessage({threadId, clientId}),
      thread: buildThread({id: threadId}),
    }),
  );
  const uploadAttachment = jest.fn();
  uploadAttachment.mockImplementation(async ({file}) => ({
    id: `id-${file.key}`,
  }));
  const removeFile = jest.fn();
  let outbox: Outbox;
  let stop = () => {};

  return {
    keyValueStorage,
    isConnected,
    sendMessage,
    uploadAttachment,
    removeFile,
    getOutbox: () => outbox,
    getEntries: () => outbox.entries.getState(),
    getSentInputs: () => sendMessage.mock.calls.map(([input]) => input),
    enqueue: (body: string, overrides: Partial<OutgoingMessage> = {}) =>
      outbox.enqueue({
        threadId: 'thread-1',
        patientId: 'patient-anna',
        body,
        files: [],
        ...overrides,
      }),
    /** Stops the previous outbox, as the end of its process does. */
    async launch() {
      stop();
      outbox = new Outbox({
        storage: new EncryptedStorage(keychain, keyValueStorage).openScope({
          userId: 'user-patient',
          kind: 'unsent',
        }),
        files: {remove: removeFile},
        isConnected,
        sendMessage,
        uploadAttachment,
        onDelivered: () => {},
        getTime: Date.now,
      });
      await outbox.entries.synchronize();
      stop = outbox.start();
    },
  };
}
