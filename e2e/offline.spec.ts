import type {Page} from '@playwright/test';
import {
  type ApiClient,
  expect,
  goOffline,
  goOnline,
  restartApp,
  test,
} from './support';
import {
  buildPhoto,
  closeThread,
  findComposer,
  findInThread,
  interceptSocket,
  listBodies,
  openChatTab,
  openThread,
  pickFiles,
  sendReply,
  sendText,
  startThread,
} from './support/chat';
import {findButton} from './support/locators';

const FIRST_BODY = 'I have a question.';

let page: Page;
let patient: ApiClient;
let threadId: string;
let socketFaults: Awaited<ReturnType<typeof interceptSocket>>;

test.beforeEach(async ({openApp, createApiClient, practice: {patientIds}}) => {
  patient = await createApiClient('patient');
  threadId = await startThread(patient, patientIds.patient, 'Knee');
  page = await openApp('patient', {
    async beforeLaunch(blankPage) {
      socketFaults = await interceptSocket(blankPage);
    },
  });
  await openThread(page, 'Knee');
  await expect(findInThread(page, FIRST_BODY)).toBeVisible();
});

/** The preview itself loads over the network, so only the socket stays down. */
async function restartDisconnected() {
  socketFaults.isRefusing = true;
  await goOnline(page);
  await restartApp(page);
}

test('a message sent in flight mode is delivered exactly once', async () => {
  await goOffline(page);
  await expect(page.getByText('You are offline').last()).toBeVisible();
  await sendText(page, 'It hurts more today.');
  await expect(findInThread(page, 'Waiting for a connection')).toBeVisible();

  await goOnline(page);

  await expect(findInThread(page, /· Sent$/)).toHaveCount(2);
  await expect(findInThread(page, 'It hurts more today.')).toHaveCount(1);
  expect(await listBodies(patient, threadId)).toEqual([
    FIRST_BODY,
    'It hurts more today.',
  ]);
});

test('a lost acknowledgement leaves one row and one sent bubble', async () => {
  socketFaults.isLosingNextSend = true;

  await sendText(page, 'Did this arrive?');
  await sendText(page, 'And this?');

  await expect(findInThread(page, /· Sent$/)).toHaveCount(3);
  expect(socketFaults.isLosingNextSend).toBe(false);
  await expect(findInThread(page, 'Did this arrive?')).toHaveCount(1);
  expect(await listBodies(patient, threadId)).toEqual([
    FIRST_BODY,
    'Did this arrive?',
    'And this?',
  ]);
});

test('queued messages survive a restart and arrive once, in order', async () => {
  await goOffline(page);
  for (const text of ['1', '2', '3']) {
    await sendText(page, text);
  }

  await restartDisconnected();
  await openThread(page, 'Knee');
  await expect(findInThread(page, 'Waiting for a connection')).toHaveCount(3);
  socketFaults.isRefusing = false;

  await expect(findInThread(page, /· Sent$/)).toHaveCount(4);
  expect(await listBodies(patient, threadId)).toEqual([
    FIRST_BODY,
    '1',
    '2',
    '3',
  ]);
});

test("a thread's first message and its photo survive a restart", async ({
  practice: {patientIds},
}) => {
  await findButton(page, 'Back').click();
  await goOffline(page);
  await findButton(page, 'New message').click();
  await page.getByRole('textbox', {name: /^Subject/}).fill('Mole');
  await findComposer(page).fill('Has this changed?');
  await findButton(page, 'Add a photo or file').click();
  await pickFiles(page, 'Take a photo', [await buildPhoto(page)]);
  await findButton(page, 'Send message').click();
  await expect(findInThread(page, 'Waiting for a connection')).toBeVisible();

  await restartDisconnected();
  await openChatTab(page);
  const row = page.getByRole('button', {name: /^Mole, /});
  await expect(row).toContainText('Not sent yet');
  socketFaults.isRefusing = false;

  await expect(row).toContainText('Waiting for the practice');
  const {results} = await patient.get(
    `/patients/${patientIds.patient}/threads`,
  );
  expect(results).toMatchObject([
    {subject: 'Mole', previewAttachmentCount: 1},
    {subject: 'Knee'},
  ]);
});

test('replies sent during a disconnection appear without a refresh', async ({
  createApiClient,
}) => {
  const gp = await createApiClient('gp');
  await goOffline(page);
  await sendReply(gp, threadId, 'Rest it for a week.');
  await sendReply(gp, threadId, 'And keep it cool.');

  await goOnline(page);

  await expect(findInThread(page, 'Rest it for a week.')).toBeVisible();
  await expect(findInThread(page, 'And keep it cool.')).toBeVisible();
});

test('an opened thread stays readable offline', async () => {
  await findButton(page, 'Back').click();
  await goOffline(page);

  await openThread(page, 'Knee');

  await expect(findInThread(page, FIRST_BODY)).toBeVisible();
});

test('a queued message whose thread has closed is sent as a new message', async ({
  createApiClient,
  practice: {patientIds},
}) => {
  await goOffline(page);
  await sendText(page, 'It is still sore.');
  await closeThread(await createApiClient('gp'), threadId);
  await goOnline(page);

  await findButton(page, 'Send as a new message').click();

  await expect(
    page.getByText('Assistant · Waiting for the practice'),
  ).toBeVisible();
  const {results} = await patient.get(
    `/patients/${patientIds.patient}/threads`,
  );
  expect(results).toMatchObject([
    {subject: 'Knee', status: 'open', preview: 'It is still sore.'},
    {id: threadId, status: 'closed'},
  ]);
});
