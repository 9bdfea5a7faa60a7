import {
  expect,
  goOffline,
  goOnline,
  type SceneContext,
  test,
  VIEWPORTS,
} from './support';
import {
  buildPdf,
  findComposer,
  listBodies,
  pickFiles,
  sendMessage,
  sendText,
  startThread,
} from './support/chat';
import {findInboxRow, openInboxThread} from './support/inbox';
import {findButton} from './support/locators';

async function arrangeThread(
  {
    createApiClient,
    practice,
  }: Pick<SceneContext, 'createApiClient' | 'practice'>,
  subject: string,
) {
  const patientApi = await createApiClient('patient');
  const patientId = practice.patientIds.patient;
  const threadId = await startThread(patientApi, patientId, subject);
  return {patientApi, threadId};
}

test('an assistant clears the inbox without returning to the list', async ({
  openApp,
  createApiClient,
  practice: {patientIds},
}) => {
  const page = await openApp('assistant');
  await expect(page.getByText('Nobody is waiting')).toBeVisible();
  const patientApi = await createApiClient('patient');
  const threadId = await startThread(
    patientApi,
    patientIds.patient,
    'Referral',
  );
  await startThread(
    await createApiClient('traveller'),
    patientIds.traveller,
    'Vaccinations',
  );
  await expect(page.getByRole('tab', {name: 'Open 2'})).toBeVisible();

  await openInboxThread(page, 'Referral');
  await sendText(page, 'It is on its way.');
  await findButton(page, 'Next: Pieter Smit').click();
  await expect(page.getByRole('heading', {name: /Pieter Smit/})).toBeVisible();
  await findButton(page, 'Close').click();
  await findButton(page, 'Close conversation').click();

  await expect(page.getByText('Nobody is waiting')).toBeVisible();
  expect(await patientApi.get(`/threads/${threadId}`)).toMatchObject({
    status: 'answered',
    preview: 'It is on its way.',
  });
  await findButton(page, 'Search conversations').click();
  await page.getByRole('searchbox').fill('smit');
  await expect(findInboxRow(page, 'Vaccinations.*Closed')).toBeVisible();
});

test('an assistant reads the summary and claims the thread', async ({
  openApp,
  createApiClient,
  practice,
}) => {
  await arrangeThread({createApiClient, practice}, 'Dizziness');
  const page = await openApp('assistant');
  await openInboxThread(page, 'Dizziness');

  await findButton(page, 'Patient summary').click();
  await expect(page.getByText(/14 March 1968/)).toBeVisible();
  await findButton(page, 'Back').click();
  await findButton(page, 'Claim').click();

  await expect(findButton(page, 'Release')).toBeVisible();
});

test('a forward reaches the GP with a note that the patient never gets', async ({
  openApp,
  createApiClient,
  practice,
}) => {
  const {patientApi, threadId} = await arrangeThread(
    {createApiClient, practice},
    'Dizziness',
  );
  const page = await openApp('assistant');
  const gpPage = await openApp('gp', {viewport: VIEWPORTS.tablet});

  await openInboxThread(page, 'Dizziness');
  await findButton(page, 'Forward').click();
  await page.getByRole('radio', {name: 'Dr M. Visser'}).click();
  await page
    .getByRole('textbox', {name: /Internal note/})
    .fill('Please advise.');
  await findButton(page, 'Forward conversation').click();

  await expect(gpPage.getByRole('tab', {name: 'Mine 1'})).toBeVisible();
  await openInboxThread(gpPage, 'Dizziness');
  await expect(gpPage.getByText('Please advise.')).toBeVisible();
  await expect(gpPage.getByText(/14 March 1968/)).toBeVisible();
  expect(await listBodies(patientApi, threadId)).toEqual([
    'I have a question.',
  ]);
});

test('a reply that crosses a patient message is held until it is confirmed', async ({
  openApp,
  createApiClient,
  practice,
}) => {
  const {patientApi, threadId} = await arrangeThread(
    {createApiClient, practice},
    'Cough',
  );
  const page = await openApp('assistant');
  await openInboxThread(page, 'Cough');

  await goOffline(page);
  await sendText(page, 'Please rest.');
  await sendMessage(patientApi, {threadId, body: 'I now have a fever.'});
  await goOnline(page);

  await expect(
    page.getByRole('log').getByText('I now have a fever.'),
  ).toBeVisible();
  await expect(findButton(page, 'Send anyway')).toBeVisible();
  expect(await listBodies(patientApi, threadId)).not.toContain('Please rest.');
  await findButton(page, 'Send anyway').click();
  await expect
    .poll(() => listBodies(patientApi, threadId))
    .toEqual(['I have a question.', 'I now have a fever.', 'Please rest.']);
});

test('a new template is used in a reply with a file, and the patient reads it', async ({
  openApp,
  createApiClient,
  practice,
}) => {
  const {patientApi, threadId} = await arrangeThread(
    {createApiClient, practice},
    'Letter',
  );
  const page = await openApp('assistant');
  await openInboxThread(page, 'Letter');

  await findButton(page, 'Templates').click();
  await findButton(page, 'Edit templates').click();
  await findButton(page, 'New template').click();
  await page.getByRole('textbox', {name: 'Name'}).fill('Letter sent');
  await page.getByRole('textbox', {name: 'Text'}).fill('Here it is, {name}.');
  await findButton(page, 'Save').click();
  await expect(page.getByRole('button', {name: /^Letter sent/})).toBeVisible();
  await findButton(page, 'Back').click();
  await findButton(page, 'Templates').click();
  await page.getByRole('button', {name: /^Letter sent/}).click();
  await expect(findComposer(page)).toHaveValue('Here it is, Anna.');
  await findButton(page, 'Add a photo or file').click();
  await pickFiles(page, 'Choose a file', [await buildPdf(page)]);
  await expect(findButton(page, 'Remove Letter.pdf')).toBeVisible();
  await findButton(page, 'Send').click();

  await expect(page.getByText('Reply not read yet')).toBeVisible();
  const [reply] = (await patientApi.get(`/threads/${threadId}/messages`))
    .results;
  expect(reply.attachments).toMatchObject([{fileName: 'Letter.pdf'}]);
  await patientApi.post(`/threads/${threadId}/read`, {
    seenUntil: reply.createdAt,
  });
  await expect(page.getByText('Reply read')).toBeVisible();
});

test('staff write to a patient whom they pick from the inbox', async ({
  openApp,
}) => {
  const page = await openApp('assistant');
  await findButton(page, 'Write to a patient').click();
  await page.getByRole('searchbox').fill('jan berg');
  await page.getByRole('button', {name: /^Jan van der Berg/}).click();

  await sendText(page, 'Please call us about your tablets.');

  await expect(
    page.getByRole('heading', {name: /^Jan van der Berg/}),
  ).toBeVisible();
  await expect(page.getByText('Reply not read yet')).toBeVisible();
});

test.describe('with history', () => {
  test.use({hasHistory: true});

  test('staff start a new thread from a closed one', async ({
    openApp,
    createApiClient,
    practice,
  }) => {
    const page = await openApp('assistant');
    await findButton(page, 'Answered and closed').click();
    await page.getByRole('tab', {name: 'Closed'}).click();
    await openInboxThread(page, 'Flu vaccination');

    await findButton(page, 'New message').click();
    await page.getByRole('textbox', {name: /Subject/}).fill('Yearly check');
    await sendText(page, 'It is time for your yearly check.');

    await expect(page.getByText('Reply not read yet').last()).toBeVisible();
    const patientApi = await createApiClient('patient');
    const {results} = await patientApi.get(
      `/patients/${practice.patientIds.patient}/threads`,
    );
    expect(results[0]).toMatchObject({
      subject: 'Yearly check',
      unreadForPatient: 1,
    });
  });
});
