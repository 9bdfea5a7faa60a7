import type {Page} from '@playwright/test';
import {
  type ApiClient,
  expect,
  failRequests,
  restartApp,
  restoreRequests,
  setPermissionStatus,
  test,
  VIEWPORTS,
} from './support';
import {
  buildPdf,
  buildPhoto,
  findComposer,
  findInThread,
  openThread,
  OVERSIZED_PDF,
  pickFiles,
  sendText,
  startThread,
} from './support/chat';
import {findButton} from './support/locators';

let page: Page;
let patient: ApiClient;
let threadId: string;

test.beforeEach(async ({openApp, createApiClient, practice: {patientIds}}) => {
  patient = await createApiClient('patient');
  threadId = await startThread(patient, patientIds.patient, 'Rash');
  page = await openApp('patient');
  await openThread(page, 'Rash');
  await findButton(page, 'Add a photo or file').click();
});

async function listSentFileNames() {
  const {results} = await patient.get(`/threads/${threadId}/messages`);
  return results
    .flatMap(({attachments}: {attachments: object[]}) => attachments)
    .map(({fileName}: {fileName: string}) => fileName);
}

test('a 12 MB PDF is rejected with a size message', async () => {
  await expect(page.getByText(/each at most 10 MB/)).toBeVisible();

  await pickFiles(page, 'Choose a file', [OVERSIZED_PDF]);

  await expect(page.getByRole('alert')).toContainText(
    'This file is too large. You can send files of up to 10 MB.',
  );
  await findButton(page, 'Close').click();
  await expect(findButton(page, 'Send')).toBeDisabled();
});

test('a photo and a PDF are sent and open in the viewer', async () => {
  const files = [await buildPhoto(page), await buildPdf(page)];
  await pickFiles(page, 'Choose a file', files);
  await sendText(page, 'Here they are.');

  await findButton(page, 'Photo Arm.jpg').click();
  await findButton(page, 'Zoom in').click();
  await expect(page.getByText('200%')).toBeVisible();
  await page.mouse.dblclick(200, 400, {delay: 30});
  await expect(page.getByText('100%')).toBeVisible();
  await findButton(page, 'Back').click();

  await page.getByRole('button', {name: /^Letter\.pdf/}).click();
  await expect(page.getByText('1 page')).toBeVisible();
  const download = page.waitForEvent('download');
  await findButton(page, 'Save a copy').click();
  expect((await download).suggestedFilename()).toBe('Letter.pdf');
  expect(await listSentFileNames()).toEqual(['Arm.jpg', 'Letter.pdf']);
});

test('a pinch zooms a photo', async () => {
  await pickFiles(page, 'Take a photo', [await buildPhoto(page)]);
  await sendText(page, 'Look closely.');
  await findButton(page, 'Photo Arm.jpg').click();
  await expect(page.getByText('100%')).toBeVisible();

  const session = await page.context().newCDPSession(page);
  for (let distance = 20; distance <= 160; distance += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map(sign => ({x: 195 + sign * distance, y: 400})),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });

  await expect(page.getByText(/^[2-6]\d\d%$/)).toBeVisible();
});

test('a failed upload leaves the message failed until it is retried', async () => {
  await failRequests(page, '/attachments');
  await pickFiles(page, 'Choose from your photos', [await buildPhoto(page)]);
  await sendText(page, 'This is the spot.');
  await expect(findInThread(page, 'Not sent')).toBeVisible();

  await restoreRequests(page);
  await findButton(page, 'Retry').click();

  await expect(findInThread(page, /· Sent$/)).toHaveCount(2);
  expect(await listSentFileNames()).toEqual(['Arm.jpg']);
});

test('a failed message scrolls into view with large text', async ({
  openApp,
}) => {
  const phone = await openApp('patient', {
    fontScale: 2,
    viewport: VIEWPORTS.narrow,
  });
  await failRequests(phone, '/attachments');
  await openThread(phone, 'Rash');
  await findButton(phone, 'Add a photo or file').click();
  await pickFiles(phone, 'Choose a file', [
    await buildPhoto(phone),
    await buildPdf(phone),
  ]);

  await sendText(phone, 'This is how it looks today.');

  await expect(findButton(phone, 'Retry')).toBeInViewport();
});

test('HEIC bytes named foto.jpg get the type message and keep the text', async () => {
  const buffer = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
  await pickFiles(page, 'Choose a file', [
    {name: 'foto.jpg', mimeType: 'image/jpeg', buffer},
  ]);
  await sendText(page, 'This is the spot.');

  await expect(page.getByRole('alert')).toContainText(
    'This type of file cannot be sent.',
  );
  await findButton(page, 'Edit').click();
  await expect(findComposer(page)).toHaveValue('This is the spot.');
  await findButton(page, 'Remove foto.jpg').click();
  await findButton(page, 'Send').click();
  await expect(findInThread(page, /· Sent$/)).toHaveCount(2);
});

test('a picked file stays in the draft after a restart', async () => {
  await pickFiles(page, 'Take a photo', [await buildPhoto(page)]);
  await expect(findButton(page, 'Remove Arm.jpg')).toBeVisible();

  await restartApp(page);
  await openThread(page, 'Rash');
  await findButton(page, 'Send').click();

  await expect(findButton(page, 'Photo Arm.jpg')).toBeVisible();
  expect(await listSentFileNames()).toEqual(['Arm.jpg']);
});

test('a denied camera is explained and links to the system settings', async () => {
  await setPermissionStatus(page, 'camera', 'denied');

  await findButton(page, 'Take a photo').click();

  await expect(page.getByRole('alert')).toContainText(
    'Nabij needs your camera',
  );
  await findButton(page, 'Open settings').click();
  await expect(page.getByText('Opening system settings')).toBeVisible();
});
