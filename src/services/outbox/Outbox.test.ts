import {
  buildApiError,
  buildStoredFile,
  createOutboxHarness,
} from '../../../test/outboxHarness';

const PHOTOS = [buildStoredFile('a'), buildStoredFile('b')];
const NEW_THREAD = {patientId: 'patient-anna', subject: 'Knee'};

let harness: ReturnType<typeof createOutboxHarness>;

const advanceTime = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs);
const getSentBodies = () => harness.getSentInputs().map(({body}) => body);
const getErrorCodes = () =>
  harness.getEntries().map(({errorCode}) => errorCode);
const retryFirstEntry = (changes = {}) =>
  harness.getOutbox().retry(harness.getEntries()[0].clientId, changes);

beforeEach(async () => {
  jest.useFakeTimers();
  harness = createOutboxHarness();
  await harness.launch();
});

afterEach(() => jest.useRealTimers());

it('lists a message synchronously', () => {
  harness.enqueue(' Hello ');

  expect(harness.getEntries()).toMatchObject([
    {body: 'Hello', errorCode: null},
  ]);
});

it('sends nothing before it is stored', async () => {
  jest
    .spyOn(harness.keyValueStorage, 'setItem')
    .mockReturnValue(new Promise(() => {}));

  harness.enqueue('Hello');
  await advanceTime();

  expect(harness.sendMessage).not.toHaveBeenCalled();
});

it('stores no plain text', async () => {
  harness.isConnected.setState(false);

  harness.enqueue('My rash is back');
  await advanceTime();

  const storedValues = [...harness.keyValueStorage.items.values()];
  expect(storedValues).toEqual([expect.stringMatching(/^[0-9a-f]+$/)]);
});

it('keeps a message as failed when storage refuses it', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest
    .spyOn(harness.keyValueStorage, 'setItem')
    .mockRejectedValue(new Error('Disk full'));

  harness.enqueue('Hello');
  await advanceTime();

  expect(getErrorCodes()).toEqual(['unknown']);
});

it('repeats a timed-out send with the same clientId and a growing delay', async () => {
  harness.sendMessage.mockRejectedValue(buildApiError('timeout'));

  harness.enqueue('Hello');
  await advanceTime(1000 + 2000 + 3999);

  const clientIds = harness.getSentInputs().map(({clientId}) => clientId);
  expect(clientIds).toEqual(Array(3).fill(harness.getEntries()[0].clientId));
  expect(getErrorCodes()).toEqual([null]);
});

it('skips the retry delay when the connection returns', async () => {
  harness.sendMessage.mockRejectedValueOnce(buildApiError('network'));
  harness.enqueue('Hello');
  await advanceTime();

  harness.isConnected.setState(false);
  harness.isConnected.setState(true);
  await advanceTime();

  expect(harness.getEntries()).toEqual([]);
});

it('holds back only the later messages of a thread whose message has failed', async () => {
  harness.sendMessage.mockRejectedValueOnce(buildApiError('server_error'));

  harness.enqueue('First');
  harness.enqueue('Second');
  harness.enqueue('Note', {isInternal: true});
  harness.enqueue('Elsewhere', {threadId: 'thread-2'});
  await advanceTime(60_000);

  expect(getSentBodies()).toEqual(['First', 'Note', 'Elsewhere']);
  expect(getErrorCodes()).toEqual(['server_error', null]);
});

it('deletes the files of a discarded entry and sends the next one', async () => {
  harness.uploadAttachment.mockRejectedValueOnce(buildApiError('file_damaged'));
  harness.enqueue('First', {files: PHOTOS});
  harness.enqueue('Second');
  await advanceTime();

  harness.getOutbox().discard(harness.getEntries()[0].clientId);
  await advanceTime();

  expect(harness.removeFile.mock.calls.flat()).toEqual(PHOTOS);
  expect(getSentBodies()).toEqual(['Second']);
});

it('aborts the upload of a discarded entry and never sends it', async () => {
  let finishUpload;
  harness.uploadAttachment.mockReturnValueOnce(
    new Promise(resolve => (finishUpload = resolve)),
  );
  harness.enqueue('Hello', {files: PHOTOS});
  await advanceTime();

  harness.getOutbox().discard(harness.getEntries()[0].clientId);
  finishUpload({id: 'id-a'});
  await advanceTime();

  expect(harness.uploadAttachment.mock.calls[0][0].signal.aborted).toBe(true);
  expect(harness.sendMessage).not.toHaveBeenCalled();
});

it('uploads only the remaining files on a retry', async () => {
  harness.uploadAttachment
    .mockResolvedValueOnce({id: 'id-a'})
    .mockRejectedValueOnce(buildApiError('network'));
  harness.enqueue('Hello', {files: PHOTOS});
  await advanceTime();
  expect(getErrorCodes()).toEqual(['network']);

  retryFirstEntry();
  await advanceTime();

  expect(harness.uploadAttachment).toHaveBeenCalledTimes(3);
  expect(harness.getSentInputs()).toMatchObject([
    {attachmentIds: ['id-a', 'id-b']},
  ]);
});

it('uploads every file again after attachment_unavailable', async () => {
  harness.sendMessage.mockRejectedValueOnce(
    buildApiError('attachment_unavailable'),
  );
  harness.enqueue('Hello', {files: PHOTOS});
  await advanceTime();

  retryFirstEntry();
  await advanceTime();

  expect(harness.uploadAttachment).toHaveBeenCalledTimes(4);
  expect(harness.getEntries()).toEqual([]);
});

it('reports progress over all files of a message', async () => {
  harness.uploadAttachment
    .mockResolvedValueOnce({id: 'id-a'})
    .mockImplementationOnce(
      ({onProgress}) => new Promise(() => onProgress(0.5)),
    );

  harness.enqueue('Hello', {files: PHOTOS});
  await advanceTime();

  expect(Object.values(harness.getOutbox().uploadProgress.getState())).toEqual([
    0.75,
  ]);
});

it('retries a refused reply with a newer seenUntil', async () => {
  harness.sendMessage.mockRejectedValueOnce(buildApiError('unseen_messages'));
  harness.enqueue('Hello', {seenUntil: '2027-01-08T08:00:00Z'});
  await advanceTime();

  retryFirstEntry({seenUntil: '2027-01-08T09:00:00Z'});
  await advanceTime();

  expect(harness.getSentInputs()[1].seenUntil).toBe('2027-01-08T09:00:00Z');
});

it('starts the thread with the second message when the first is discarded', async () => {
  harness.isConnected.setState(false);
  harness.enqueue('First', {newThread: NEW_THREAD});
  harness.enqueue('Second');

  harness.getOutbox().discard(harness.getEntries()[0].clientId);
  harness.isConnected.setState(true);
  await advanceTime();

  expect(harness.getSentInputs()).toMatchObject([
    {body: 'Second', newThread: NEW_THREAD},
  ]);
});

it('moves the messages of a closed thread to one new thread, in order', async () => {
  harness.sendMessage.mockRejectedValueOnce(buildApiError('thread_closed'));
  harness.enqueue('First');
  harness.enqueue('Second');
  await advanceTime();
  expect(getErrorCodes()).toEqual(['thread_closed', 'thread_closed']);

  const threadId = harness.getOutbox().moveToNewThread('thread-1', NEW_THREAD);
  await advanceTime();

  expect(harness.getSentInputs().slice(1)).toMatchObject([
    {threadId, body: 'First', newThread: NEW_THREAD},
    {threadId, body: 'Second'},
  ]);
});
