import type {Page} from '@playwright/test';
import {expect, restartApp, test} from './support';
import {
  findComposer,
  findInThread,
  openChatTab,
  sendReply,
  startThread,
} from './support/chat';
import {findButton} from './support/locators';

async function grantParentAccess(createApiClient, {patientIds}) {
  const api = await createApiClient('assistant');
  const path = `/patients/${patientIds.child}/proxy-grants`;
  await api.post(path, {
    proxyPatientId: patientIds.parent,
    relationship: 'parent',
  });
  return {api, grantId: (await api.get(path)).proxies[0].id};
}

async function switchProfile(page: Page, name: RegExp) {
  await page.getByRole('tab', {name: 'Home'}).click();
  await findButton(page, 'Switch profile').click();
  await page.getByRole('radio', {name}).click();
}

async function openNewMessage(page: Page) {
  await openChatTab(page);
  await findButton(page, 'New message').click();
}

const findBanner = (page: Page, text: string) =>
  page.getByText(text, {exact: true}).filter({visible: true}).last();

test('staff give a parent access, and see who wrote', async ({openApp}) => {
  const phone = await openApp('parent');
  const desk = await openApp('assistant');
  await desk.getByRole('tab', {name: 'Patients'}).click();
  await desk.getByRole('button', {name: /^Noor Çelik/}).click();
  await desk.getByRole('tab', {name: 'Account'}).click();
  await desk.getByRole('button', {name: /^Family access/}).click();
  await findButton(desk, 'Give access').click();
  await desk.getByRole('searchbox').last().fill('elif');
  await desk.getByRole('button', {name: /^Elif Çelik/}).click();
  await expect(desk.getByText(/the 12th birthday/)).toBeVisible();
  await findButton(desk, 'Give access').click();
  await expect(desk.getByText('Can act for Noor Çelik')).toBeVisible();

  await switchProfile(phone, /^Noor/);
  await openNewMessage(phone);
  await expect(findBanner(phone, 'For Noor Çelik')).toBeVisible();
  await phone.getByRole('radio', {name: /^Assistant/}).click();
  await findComposer(phone).fill('She has had earache since Saturday.');
  await findButton(phone, 'Send message').click();
  await expect(findInThread(phone, /· Sent$/)).toBeVisible();

  await findButton(desk, 'Back').click();
  await findButton(desk, 'Back').click();
  await desk.getByRole('tab', {name: /^Inbox/}).click();
  await desk.getByRole('button', {name: /^Noor Çelik.*earache/}).click();
  await expect(findInThread(desk, /Elif Çelik/)).toBeVisible();
});

test('drafts stay with their profile', async ({
  openApp,
  createApiClient,
  practice,
}) => {
  await grantParentAccess(createApiClient, practice);
  const page = await openApp('parent');
  await switchProfile(page, /^Noor/);
  await openNewMessage(page);
  await findComposer(page).fill('About Noor');
  await findButton(page, 'Back').click();

  await switchProfile(page, /^Elif/);
  await openNewMessage(page);
  await expect(findComposer(page)).toHaveValue('');
  await findButton(page, 'Back').click();

  await switchProfile(page, /^Noor/);
  await openNewMessage(page);
  await expect(findComposer(page)).toHaveValue('About Noor');
});

test("a reply about the child notifies the parent and opens the child's profile", async ({
  openApp,
  createApiClient,
  practice,
}) => {
  const {api} = await grantParentAccess(createApiClient, practice);
  const threadId = await startThread(
    await createApiClient('parent'),
    practice.patientIds.child,
    'Earache',
  );
  const page = await openApp('parent');

  await sendReply(api, threadId, 'Please come in today.');
  await page
    .getByRole('status')
    .filter({hasText: 'New message from your practice'})
    .click();

  await expect(findInThread(page, 'Please come in today.')).toBeVisible();
  await expect(findBanner(page, 'For Noor Çelik')).toBeVisible();
});

test('a revoked grant clears the profile from the device at once', async ({
  openApp,
  createApiClient,
  practice,
}) => {
  const {api, grantId} = await grantParentAccess(createApiClient, practice);
  const page = await openApp('parent');
  await switchProfile(page, /^Noor/);
  await openNewMessage(page);
  await findComposer(page).fill('About Noor');

  await api.delete(`/proxy-grants/${grantId}`);

  await expect(page.getByText('Elif Çelik')).toBeVisible();
  await expect(findButton(page, 'Switch profile')).toBeHidden();

  await grantParentAccess(createApiClient, practice);
  await restartApp(page);
  await switchProfile(page, /^Noor/);
  await openNewMessage(page);
  await expect(findComposer(page)).toHaveValue('');
});

test("a patient ends a carer's access", async ({
  openApp,
  createApiClient,
  practice: {patientIds},
}) => {
  const assistant = await createApiClient('assistant');
  await assistant.post(`/patients/${patientIds.senior}/proxy-grants`, {
    proxyPatientId: patientIds.patient,
    relationship: 'carer',
    hasConsent: true,
  });
  const carer = await createApiClient('patient');
  const page = await openApp('senior');

  await page.getByRole('tab', {name: 'Settings'}).click();
  await findButton(page, 'Family access').click();
  await findButton(page, 'End access: Anna de Vries').click();
  await findButton(page, 'End access').click();

  await expect(page.getByText('No family access')).toBeVisible();
  expect((await carer.get('/me')).patients).toHaveLength(1);
});
