import {act, fireEvent, screen} from '@testing-library/react-native';
import {CHILD, PATIENT} from '../../dev/fakeBackend';
import {createChatDevice} from '../../test/chatDevice';
import {buildStoredFile} from '../../test/outboxHarness';
import {enterPin, flushUpdates, renderApp} from '../../test/renderApp';

const QUEUED_PHOTO = buildStoredFile('queued');
const DRAFT_PHOTO = buildStoredFile('draft');

/** A parent's device, offline, with a queued first message and a draft for the child. */
async function createParentDevice() {
  const device = createChatDevice();
  device.backend.account.patients = [PATIENT, CHILD];
  const {encryptedStorage} = await device.launchSignedIn();
  const storage = encryptedStorage.openScope({
    userId: 'user-patient',
    kind: 'unsent',
  });
  const patientId = CHILD.id;
  await storage.setItem('outbox', [
    {
      threadId: 'thread-2',
      patientId,
      clientId: 'client-1',
      createdAt: new Date().toISOString(),
      body: 'Noor has earache',
      files: [QUEUED_PHOTO],
      attachmentIds: [],
      newThread: {patientId},
      errorCode: null,
    },
  ]);
  await storage.setItem('drafts', [
    {
      key: 'newThread',
      patientId,
      body: 'Noor has a fever',
      files: [DRAFT_PHOTO],
    },
  ]);
  device.setOnline(false);
  return {device, storage};
}

it("shows no unsent text of the child on the parent's own profile", async () => {
  const {device} = await createParentDevice();
  const services = await renderApp(device);
  await enterPin();

  fireEvent.press(await screen.findByRole('tab', {name: /^Chat/}));
  await screen.findByText('We could not load your messages');

  expect(services.unsentMessageCount.getState()).toBe(1);
  expect(screen.queryByText(/Noor has/)).toBeNull();
});

it('deletes the entries, drafts and files of a profile whose grant has ended', async () => {
  const {device, storage} = await createParentDevice();
  const services = await renderApp(device);

  device.backend.account = {...device.backend.account, patients: [PATIENT]};
  device.backend.http.isReachable = true;
  await act(() => services.auth.refreshAccount());
  await flushUpdates();

  expect(await storage.getItem('outbox')).toEqual([]);
  expect(await storage.getItem('drafts')).toEqual([]);
  expect(device.adapters.files.remove.mock.calls.flat()).toEqual([
    QUEUED_PHOTO,
    DRAFT_PHOTO,
  ]);
});
