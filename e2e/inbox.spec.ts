import {expect, goOffline, goOnline, test, VIEWPORTS} from './support';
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

test('an assistant clears the inbox without returning to the list', async ({
  openApp,
  createApiClient,
  practice: {patientIds},
}) => {
  const desk = await openApp('assistant');
  await expect(desk.getByText('Nobody is waiting')).toBeVisible();
  const patient = await createApiClient('patient');
  const threadId = await startThread(patient, patientIds.patient, 'Referral');
  await startThread(
    await createApiClient('traveller'),
    patientIds.traveller,
    'Vaccinations',
  );
  await expect(desk.getByRole('tab', {name: 'Open 2'})).toBeVisible();

  await openInboxThread(desk, 'Referral');
  await sendText(desk, 'It is on its way.');
  await findButton(desk, 'Next: Pieter Smit').click();
  await expect(desk.getByRole('heading', {name: /Pieter Smit/})).toBeVisible();
  await findButton(desk, 'Close').click();
  await findButton(desk, 'Close conversation').click();

  await expect(desk.getByText('Nobody is waiting')).toBeVisible();
  expect(await patient.get(`/threads/${threadId}`)).toMatchObject({
    status: 'answered',
    preview: 'It is on its way.',
  });
  await findButton(desk, 'Search conversations').click();
  await desk.getByRole('searchbox').fill('smit');
  await expect(findInboxRow(desk, 'Vaccinations.*Closed')).toBeVisible();
});

test('a forward reaches the GP with a note that the patient never gets', async ({
  openApp,
  createApiClient,
  practice,
}) => {
  const patient = await createApiClient('patient');
  const threadId = await startThread(
    patient,
    practice.patientIds.patient,
    'Dizziness',
  );
  const desk = await openApp('assistant');
  const office = await openApp('gp', {viewport: VIEWPORTS.tablet});

  await openInboxThread(desk, 'Dizziness');
  await findButton(desk, 'Patient summary').click();
  await expect(desk.getByText(/14 March 1968/)).toBeVisible();
  await findButton(desk, 'Back').click();
  await findButton(desk, 'Claim').click();
  await expect(findButton(desk, 'Release')).toBeVisible();
  await findButton(desk, 'Forward').click();
  await desk.getByRole('radio', {name: 'Dr M. Visser'}).click();
  await desk
    .getByRole('textbox', {name: /Internal note/})
    .fill('Please advise.');
  await findButton(desk, 'Forward conversation').click();

  await expect(office.getByRole('tab', {name: 'Mine 1'})).toBeVisible();
  await openInboxThread(office, 'Dizziness');
  await expect(office.getByText('Please advise.')).toBeVisible();
  await expect(office.getByText(/14 March 1968/)).toBeVisible();
  expect(await listBodies(patient, threadId)).toEqual(['I have a question.']);
});

test('a reply that crosses a patient message is held until it is confirmed', async ({
  openApp,
  createApiClient,
  practice,
}) => {
  const patient = await createApiClient('patient');
  const threadId = await startThread(
    patient,
    practice.patientIds.patient,
    'Cough',
  );
  const desk = await openApp('assistant');
  await openInboxThread(desk, 'Cough');

  await goOffline(desk);
  await sendText(desk, 'Please rest.');
  await sendMessage(patient, {threadId, body: 'I now have a fever.'});
  await goOnline(desk);

  await expect(
    desk.getByRole('log').getByText('I now have a fever.'),
  ).toBeVisible();
  await expect(findButton(desk, 'Send anyway')).toBeVisible();
  expect(await listBodies(patient, threadId)).not.toContain('Please rest.');
  await findButton(desk, 'Send anyway').click();
  await expect
    .poll(() => listBodies(patient, threadId))
    .toEqual(['I have a question.', 'I now have a fever.', 'Please rest.']);
});

test('a new template is used in a reply with a file, and the patient reads it', async ({
  openApp,
  createApiClient,
  practice,
}) => {
  const patient = await createApiClient('patient');
  const threadId = await startThread(
    patient,
    practice.patientIds.patient,
    'Letter',
  );
  const desk = await openApp('assistant');
  await openInboxThread(desk, 'Letter');

  await findButton(desk, 'Templates').click();
  await findButton(desk, 'Edit templates').click();
  await findButton(desk, 'New template').click();
  await desk.getByRole('textbox', {name: 'Name'}).fill('Letter sent');
  await desk.getByRole('textbox', {name: 'Text'}).fill('Here it is, {name}.');
  await findButton(desk, 'Save').click();
  await expect(desk.getByRole('button', {name: /^Letter sent/})).toBeVisible();
  await findButton(desk, 'Back').click();
  await findButton(desk, 'Templates').click();
  await desk.getByRole('button', {name: /^Letter sent/}).click();
  await expect(findComposer(desk)).toHaveValue('Here it is, Anna.');
  await findButton(desk, 'Add a photo or file').click();
  await pickFiles(desk, 'Choose a file', [await buildPdf(desk)]);
  await expect(findButton(desk, 'Remove Letter.pdf')).toBeVisible();
  await findButton(desk, 'Send').click();

  await expect(desk.getByText('Reply not read yet')).toBeVisible();
  const [reply] = (await patient.get(`/threads/${threadId}/messages`)).results;
  expect(reply.attachments).toMatchObject([{fileName: 'Letter.pdf'}]);
  await patient.post(`/threads/${threadId}/read`, {seenUntil: reply.createdAt});
  await expect(desk.getByText('Reply read')).toBeVisible();
});

test('staff write to a patient whom they pick from the inbox', async ({
  openApp,
}) => {
  const desk = await openApp('assistant');
  await findButton(desk, 'Write to a patient').click();
  await desk.getByRole('searchbox').fill('jan berg');
  await desk.getByRole('button', {name: /^Jan van der Berg/}).click();

  await sendText(desk, 'Please call us about your tablets.');

  await expect(
    desk.getByRole('heading', {name: /^Jan van der Berg/}),
  ).toBeVisible();
  await expect(desk.getByText('Reply not read yet')).toBeVisible();
});

test.describe('with history', () => {
  test.use({hasHistory: true});

  test('staff start a new thread from a closed one', async ({
    openApp,
    createApiClient,
    practice,
  }) => {
    const desk = await openApp('assistant');
    await findButton(desk, 'Answered and closed').click();
    await desk.getByRole('tab', {name: 'Closed'}).click();
    await openInboxThread(desk, 'Flu vaccination');

    await findButton(desk, 'New message').click();
    await desk.getByRole('textbox', {name: /Subject/}).fill('Yearly check');
    await sendText(desk, 'It is time for your yearly check.');

    await expect(desk.getByText('Reply not read yet').last()).toBeVisible();
    const patient = await createApiClient('patient');
    const {results} = await patient.get(
      `/patients/${practice.patientIds.patient}/threads`,
    );
    expect(results[0]).toMatchObject({
      subject: 'Yearly check',
      unreadForPatient: 1,
    });
  });
});
