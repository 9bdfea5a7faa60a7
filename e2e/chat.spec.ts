import type {Page, Route} from '@playwright/test';
import {expect, restartApp, test} from './support';
import {
  closeThread,
  findComposer,
  findInThread,
  listBodies,
  openChatTab,
  openThread,
  sendMessage,
  sendReply,
  sendText,
  startThread,
} from './support/chat';
import {findButton} from './support/locators';

async function scrollUpTo(page: Page, text: string) {
  await page.getByRole('log').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -400);
    await expect(findInThread(page, text)).toBeInViewport({timeout: 300});
  }).toPass({intervals: [50], timeout: 60_000});
}

test('a reply marks the thread answered and sends a push without medical text', async ({
  openApp,
  createApiClient,
  practice: {patientIds},
}) => {
  const page = await openApp('patient');
  await openChatTab(page);
  await expect(page.getByText('No messages yet')).toBeVisible();
  await findButton(page, 'New message').click();
  await expect(page.getByText(/usually replies within/)).toBeVisible();
  await page.getByRole('radio', {name: /^Assistant/}).click();
  await page.getByRole('textbox', {name: /^Subject/}).fill('Eczema');
  await findComposer(page).fill('My eczema is back.');
  await findButton(page, 'Send message').click();
  await expect(findInThread(page, /· Sent$/)).toBeVisible();
  await findButton(page, 'Back').click();
  const row = page.getByRole('button', {name: /^Eczema, /});
  await expect(row).toContainText('Waiting for the practice');

  const assistant = await createApiClient('assistant');
  const {results} = await assistant.get(
    `/patients/${patientIds.patient}/threads`,
  );
  expect(results).toMatchObject([{recipientRole: 'assistant'}]);
  await sendReply(assistant, results[0].id, 'Use the hydrocortisone again.');

  await expect(row).toContainText('Answered');
  const banner = page
    .getByRole('status')
    .filter({hasText: 'New message from your practice'});
  await expect(banner).toBeVisible();
  expect(await banner.innerText()).not.toMatch(
    /eczema|hydrocortisone|Anna|Sanne/i,
  );
  await banner.click();
  await expect(
    findInThread(page, 'Use the hydrocortisone again.'),
  ).toBeVisible();
});

test("a patient is denied the thread of another practice's patient", async ({
  createApiClient,
  createPractice,
}) => {
  const {logins, patientIds} = await createPractice();
  const owner = await createApiClient(logins.patient);
  const threadId = await startThread(owner, patientIds.patient, 'Private');
  const {request} = await createApiClient('patient');

  for (const path of [
    `/threads/${threadId}`,
    `/threads/${threadId}/messages`,
  ]) {
    const response = await request.get(path);
    expect(response.status()).toBe(404);
    expect(await response.json()).toMatchObject({code: 'not_found'});
  }
  expect(await listBodies(owner, threadId)).toEqual(['I have a question.']);
});

test.describe('in an existing thread', () => {
  let threadId: string;

  test.beforeEach(async ({createApiClient, practice: {patientIds}}) => {
    const patient = await createApiClient('patient');
    threadId = await startThread(patient, patientIds.patient, 'Knee');
  });

  test('reading a reply clears the unread count, and the next reply makes it 1', async ({
    openApp,
    createApiClient,
  }) => {
    const gp = await createApiClient('gp');
    await sendReply(gp, threadId, 'Rest it for a week.');
    const page = await openApp('patient');
    await expect(findButton(page, '1 unread message')).toBeVisible();

    await openThread(page, 'Knee');
    await expect(findInThread(page, 'Rest it for a week.')).toBeVisible();
    await findButton(page, 'Back').click();
    await page.getByRole('tab', {name: 'Home'}).click();
    await expect(findButton(page, '0 unread messages')).toBeVisible();

    await sendReply(gp, threadId, 'How is it now?');
    await expect(findButton(page, '1 unread message')).toBeVisible();
    await expect(page.getByRole('tab', {name: 'Chat, 1 new'})).toBeVisible();
  });

  test('a draft is back after the system kills the app during the camera', async ({
    openApp,
  }) => {
    const page = await openApp('patient');
    await openThread(page, 'Knee');
    await findComposer(page).fill('It is swollen, see the photo');
    await findButton(page, 'Add a photo or file').click();
    const camera = page.waitForEvent('filechooser');
    await findButton(page, 'Take a photo').click();
    await camera;

    await restartApp(page);

    await openThread(page, 'Knee');
    await expect(findComposer(page)).toHaveValue(
      'It is swollen, see the photo',
    );
  });

  test('closing the thread moves the typed text to a new message', async ({
    openApp,
    createApiClient,
  }) => {
    const page = await openApp('patient');
    await openThread(page, 'Knee');
    await findComposer(page).fill('One more thing');

    await closeThread(await createApiClient('gp'), threadId);

    await expect(page.getByText('This conversation is closed')).toBeVisible();
    await findButton(page, 'Continue your text in a new message').click();
    await expect(findComposer(page)).toHaveValue('One more thing');
  });

  test('a long thread opens at its end, pages upward in place and follows a sent message', async ({
    openApp,
    createApiClient,
  }) => {
    const patient = await createApiClient('patient');
    for (let index = 1; index <= 70; index++) {
      await sendMessage(patient, {threadId, body: `Reading ${index}`});
    }
    const page = await openApp('patient');
    await openThread(page, 'Knee');
    await expect(findInThread(page, 'Reading 70')).toBeInViewport();

    const olderRequest = new Promise<Route>(resolve =>
      page.route(/cursor=/, resolve, {times: 1}),
    );
    await scrollUpTo(page, 'Reading 41');
    const olderResponse = page.waitForResponse(/cursor=/);
    await (await olderRequest).continue();
    await olderResponse;
    await expect(findInThread(page, 'Reading 40')).toBeAttached();
    await expect(findInThread(page, 'Reading 41')).toBeInViewport();
    await scrollUpTo(page, 'I have a question.');

    await sendText(page, 'Reading 71');
    await expect(findInThread(page, 'Reading 71')).toBeInViewport();
  });
});
