import {readFile} from 'node:fs/promises';
import type {Page} from '@playwright/test';
import {
  expect,
  failRequests,
  goOffline,
  goOnline,
  restartApp,
  restoreRequests,
  test,
} from './support';
import {findButton, openTab, pressFirstButton} from './support/locators';
import {createEntry} from './support/record';

const RECORD_PATH = /\/record$/;

async function openStaffRecord(page: Page, tab: string) {
  await openTab(page, 'Patients');
  await page.getByRole('searchbox').fill('anna');
  await pressFirstButton(page, 'Anna de Vries');
  await findButton(page, 'Record').click();
  await openTab(page, tab);
}

async function openDraft(page: Page, title: string) {
  await openTab(page, 'More');
  await pressFirstButton(page, 'Record drafts');
  await pressFirstButton(page, title);
}

async function openRecord(page: Page, tab: string) {
  await findButton(page, 'Record').click();
  await openTab(page, tab);
}

/** The preview itself needs the network to load, so it goes offline after the restart. */
async function restartOffline(page: Page) {
  await failRequests(page, RECORD_PATH);
  await restartApp(page);
  await goOffline(page);
}

test('an entry is drafted, published, read offline and retracted', async ({
  openApp,
}) => {
  const assistant = await openApp('assistant');
  await openStaffRecord(assistant, 'Lab results');
  await findButton(assistant, 'Add lab result').click();
  await assistant
    .getByRole('textbox', {name: 'Test', exact: true})
    .fill('Haemoglobin');
  await assistant.getByRole('textbox', {name: 'Value'}).fill('6,9');
  await assistant.getByRole('textbox', {name: 'Unit'}).fill('mmol/L');
  await assistant.getByRole('textbox', {name: 'Range from'}).fill('7.5');
  await findButton(assistant, 'Save draft').click();
  await expect(
    assistant.getByRole('button', {name: /Haemoglobin.*Draft/s}),
  ).toBeVisible();

  const page = await openApp('patient');
  await openRecord(page, 'Lab results');
  await expect(page.getByText('No lab results yet')).toBeVisible();
  await openTab(page, 'Episodes');

  const gp = await openApp('gp');
  await openDraft(gp, 'Haemoglobin');
  await findButton(gp, 'Publish').click();
  await findButton(gp, 'Publish entry').click();
  await page.getByRole('status').filter({hasText: 'New information'}).click();
  await expect(page.getByText('6.9', {exact: true})).toBeVisible();
  await expect(page.getByText('Below range')).toBeVisible();
  expect(
    await page.evaluate(() => JSON.stringify(sessionStorage)),
  ).not.toContain('Haemoglobin');

  await restartOffline(page);
  await openRecord(page, 'Lab results');
  await expect(page.getByText('6.9', {exact: true})).toBeVisible();
  await expect(page.getByText(/^Last updated/).last()).toBeVisible();

  await findButton(gp, 'Retract').click();
  await gp.getByRole('textbox', {name: 'Reason'}).fill('Wrong patient');
  await findButton(gp, 'Retract entry').click();
  await expect(gp.getByText('Retracted by')).toBeVisible();
  await restoreRequests(page);
  await goOnline(page);
  await expect(page.getByText('No lab results yet')).toBeVisible();

  await restartOffline(page);
  await openRecord(page, 'Lab results');
  await expect(page.getByText('No lab results yet')).toBeVisible();
});

test('an editor chooses between their text and a colleague’s edit', async ({
  openApp,
  createApiClient,
  practice,
}) => {
  const colleagueApi = await createApiClient('colleague');
  const draft = await createEntry(colleagueApi, practice.patientIds.patient, {
    title: 'Sore knee',
  });
  const page = await openApp('assistant');
  await openDraft(page, 'Sore knee');
  await findButton(page, 'Edit').click();
  await page.getByRole('textbox', {name: 'Complaint'}).fill('Sore left knee');

  await colleagueApi.put(`/record-entries/${draft.id}`, {
    version: draft.version,
    content: {title: 'Sore right knee', date: draft.date},
  });
  await expect(page.getByText('Lotte Jansen changed this')).toBeVisible();
  await expect(findButton(page, 'Save draft')).toBeDisabled();
  await findButton(page, 'Keep my version').click();
  await findButton(page, 'Save draft').click();

  await expect(page.getByText('Last edited by Sanne Bakker')).toBeVisible();
  await expect(page.getByText('Sore left knee', {exact: true})).toBeVisible();
});

test('the GP adds a medication and a letter, and the patient opens both', async ({
  openApp,
  createApiClient,
  practice,
}) => {
  const gpApi = await createApiClient('gp');
  const pdf = await gpApi.request.get(
    `/patients/${practice.patientIds.patient}/record/pdf`,
  );
  const gp = await openApp('gp');
  await openStaffRecord(gp, 'Medications');
  await findButton(gp, 'Add medication').click();
  await gp.getByRole('textbox', {name: 'Name and strength'}).fill('Salbutamol');
  await gp.getByRole('textbox', {name: 'Dose'}).fill('1 puff');
  await findButton(gp, 'Save').click();
  await openTab(gp, 'Letters');
  await findButton(gp, 'Add letter').click();
  await gp.getByRole('textbox', {name: 'Subject'}).fill('Lung clinic');
  const chooser = gp.waitForEvent('filechooser');
  await findButton(gp, 'Choose PDF').click();
  await (
    await chooser
  ).setFiles({
    name: 'lungs.pdf',
    mimeType: 'application/pdf',
    buffer: await pdf.body(),
  });
  await expect(findButton(gp, 'lungs.pdf')).toBeVisible();
  await findButton(gp, 'Publish').click();

  const page = await openApp('patient');
  await openRecord(page, 'Medications');
  await expect(page.getByText('Salbutamol')).toBeVisible();
  await openTab(page, 'Letters');
  await findButton(page, 'Open letter, Lung clinic').click();
  await expect(
    page.getByRole('document').locator('canvas').first(),
  ).toBeVisible();
});

test('the patient saves the record as a PDF', async ({openApp}) => {
  const page = await openApp('patient');
  await findButton(page, 'Record').click();
  await findButton(page, 'Download as PDF').click();
  const downloadEvent = page.waitForEvent('download');
  await findButton(page, 'Save PDF').click();

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toMatch(/^record-[\d-]+\.pdf$/);
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
});
