import type {Page} from '@playwright/test';
import {expect, goOffline, goOnline, test} from './support';
import {findButton, openTab, pressFirstButton} from './support/locators';
import {createMedication, submitRepeat} from './support/record';

const PATIENT_NAME = 'Anna de Vries';

function findMedicine(page: Page, name = 'Metformin') {
  return page.getByRole('checkbox', {name});
}

async function openReview(page: Page) {
  await openTab(page, 'Repeats');
  await openTab(page, 'To decide');
  await pressFirstButton(page, PATIENT_NAME);
}

test('a requested medicine is disabled, and approval notifies the patient', async ({
  openApp,
  createApiClient,
  practice,
}) => {
  await createMedication(
    await createApiClient('gp'),
    practice.patientIds.patient,
  );
  const page = await openApp('patient');
  await findButton(page, 'Prescriptions').click();
  await findMedicine(page).click();
  await page.getByRole('textbox', {name: 'Note'}).fill('Going on holiday');
  await findButton(page, 'Submit 1 medicine').click();
  await expect(page.getByRole('img', {name: 'Step 1 of 3'})).toBeVisible();

  await openTab(page, 'My medicines');
  await expect(findMedicine(page)).toBeDisabled();
  await expect(findMedicine(page)).toContainText('Requested on');

  const gp = await openApp('gp');
  await openReview(gp);
  await expect(gp.getByText('Going on holiday')).toBeVisible();
  await findButton(gp, 'Approve, Metformin 500 mg').click();

  const banner = page
    .getByRole('status')
    .filter({hasText: 'updated your request'});
  await expect(banner).not.toContainText('Metformin');
  await banner.click();
  await expect(
    page.getByRole('img', {name: 'Step 2 of 3: Approved'}),
  ).toBeVisible();
});

test('staff note, reject and prepare a request, and Home shows what is ready', async ({
  openApp,
  createApiClient,
  practice,
}) => {
  const patientId = practice.patientIds.patient;
  const gpApi = await createApiClient('gp');
  await submitRepeat(
    await createApiClient('patient'),
    patientId,
    await createMedication(gpApi, patientId),
    await createMedication(gpApi, patientId, {name: 'Oxazepam 10 mg'}),
  );
  const assistant = await openApp('assistant');
  await openReview(assistant);
  await findButton(assistant, 'Add a note for the GP').click();
  await assistant
    .getByRole('textbox', {name: 'Note'})
    .fill('Oxazepam is early');
  await findButton(assistant, 'Save note').click();

  const gp = await openApp('gp');
  await openReview(gp);
  await expect(gp.getByText('Oxazepam is early')).toBeVisible();
  await findButton(gp, 'Reject, Oxazepam 10 mg').click();
  await gp
    .getByRole('textbox', {name: 'Reason'})
    .fill('Please come and see me');
  await findButton(gp, 'Reject and tell patient').click();
  await findButton(gp, 'Approve, Metformin 500 mg').click();
  await findButton(assistant, 'Mark ready, Metformin 500 mg').click();

  const page = await openApp('patient');
  await page.getByRole('button', {name: /1\W+medicine\s+ready/}).click();
  await expect(
    page.getByRole('img', {name: 'Step 3 of 3: Ready'}),
  ).toBeVisible();
  await expect(page.getByText('Please come and see me')).toBeVisible();
  await expect(page.getByText('Oxazepam is early')).toBeHidden();
});

test('the GP confirms a medication that was stopped after the request', async ({
  openApp,
  createApiClient,
  practice,
}) => {
  const patientId = practice.patientIds.patient;
  const locumApi = await createApiClient('locum');
  const medication = await createMedication(locumApi, patientId);
  await submitRepeat(await createApiClient('patient'), patientId, medication);
  const gp = await openApp('gp');
  await openReview(gp);

  await locumApi.put(`/medications/${medication.id}`, {
    ...medication,
    isActive: false,
  });
  await expect(gp.getByText('has since been stopped')).toBeVisible();
  await findButton(gp, 'Approve, Metformin 500 mg').click();
  await findButton(gp, 'Approve anyway').click();

  await expect(findButton(gp, 'Mark ready, Metformin 500 mg')).toBeVisible();
});

test('a request from a second device disables the medicine until it is withdrawn', async ({
  openApp,
  createApiClient,
  practice,
}) => {
  const patientId = practice.patientIds.patient;
  const medication = await createMedication(
    await createApiClient('gp'),
    patientId,
  );
  const page = await openApp('patient');
  await findButton(page, 'Prescriptions').click();
  await findMedicine(page).click();
  await goOffline(page);
  await expect(findButton(page, 'Submit 1 medicine')).toBeDisabled();

  await submitRepeat(await createApiClient('patient'), patientId, medication);
  await goOnline(page);
  await expect(findMedicine(page)).toBeDisabled();

  await openTab(page, 'Requests');
  await findButton(page, 'Withdraw request').click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Withdraw request'})
    .click();
  await expect(page.getByText('Withdrawn', {exact: true})).toBeVisible();
  await openTab(page, 'My medicines');
  await expect(findMedicine(page)).toBeEnabled();
});
