import type {Page} from '@playwright/test';
import {expect, test} from './support';
import {
  bookAppointmentIn,
  chooseFirstSlot,
  createSlotIn,
  MINUTES_PER_DAY,
} from './support/appointments';
import {openTab, pressLastButton} from './support/locators';

/** Books Anna with the GP next Monday at about 10:00, and returns a free slot 10 minutes later. */
async function arrangeNextWeek(api, practice) {
  const staffId = practice.logins.gp.userId;
  const {weekStart} = await api.get('/schedule');
  const createSlot = (minutes: number) =>
    api.post('/slots', {
      staffId,
      type: 'inPerson',
      durationMin: 10,
      start: new Date(
        Date.parse(weekStart) + (7 * MINUTES_PER_DAY + minutes) * 60_000,
      ).toISOString(),
    });
  const bookedSlot = await createSlot(9 * 60);
  await api.post(`/patients/${practice.patientIds.patient}/appointments`, {
    slotId: bookedSlot.id,
    reason: 'Painful left knee',
  });
  return createSlot(9 * 60 + 10);
}

async function openNextWeek(page: Page) {
  await openTab(page, 'Schedule');
  await pressLastButton(page, 'Next week');
}

test("a previewed weekly pattern appears live in a colleague's schedule", async ({
  openApp,
}) => {
  const [page, colleaguePage] = [await openApp('admin'), await openApp('gp')];
  await openNextWeek(colleaguePage);
  await openNextWeek(page);
  await expect(page.getByText('No slots on this day')).toBeVisible();

  await pressLastButton(page, 'Add slots');
  await openTab(page, 'Weekly pattern');
  await page.getByRole('textbox', {name: 'Until'}).fill('830');
  await pressLastButton(page, 'Preview');
  await pressLastButton(page, 'Add 60 slots');

  await expect(
    page.getByRole('button', {name: '08:20 – 08:30, Free'}),
  ).toBeVisible();
  await expect(
    colleaguePage.getByRole('button', {name: '08:20 – 08:30, Free'}),
  ).toBeVisible();
});

test('blocking a day lists its patients, cancels them and tells them live', async ({
  openApp,
  createApiClient,
  practice,
}) => {
  await arrangeNextWeek(await createApiClient('gp'), practice);
  const patientPage = await openApp('patient');
  await openTab(patientPage, 'Appointments');
  const page = await openApp('assistant');
  await openNextWeek(page);

  await pressLastButton(page, 'Block or remove slots');
  await pressLastButton(page, 'Review');
  await expect(
    page.getByRole('dialog').getByText('Anna de Vries'),
  ).toBeVisible();
  await pressLastButton(page, 'Block and cancel 1 appointment');

  await expect(page.getByRole('button', {name: /, Blocked,/})).toHaveCount(2);
  await expect(
    patientPage.getByRole('button', {name: /Painful left knee.*Cancelled/}),
  ).toBeVisible();
});

test('staff block, unblock and remove one slot', async ({
  openApp,
  createApiClient,
  practice,
}) => {
  await arrangeNextWeek(await createApiClient('gp'), practice);
  const page = await openApp('assistant');
  await openNextWeek(page);

  await pressLastButton(page, /, Free,/);
  await pressLastButton(page, 'Block slot');
  await pressLastButton(page, /, Blocked,/);
  await pressLastButton(page, 'Unblock slot');
  await pressLastButton(page, /, Free,/);
  await pressLastButton(page, 'Remove slot');

  await expect(page.getByRole('button', {name: /^\d\d:\d\d – /})).toHaveText([
    /Anna de Vries/,
  ]);
});

test('a GP marks an appointment completed', async ({
  openApp,
  createApiClient,
  practice,
}) => {
  await bookAppointmentIn(await createApiClient('gp'), {
    staffId: practice.logins.gp.userId,
    patientId: practice.patientIds.patient,
    minutes: 1,
  });
  const page = await openApp('gp');
  await openTab(page, 'Schedule');

  // Just before midnight the appointment is not on today's schedule.
  await pressLastButton(page, 'Book for a patient');
  await page.getByRole('searchbox').fill('vries');
  await pressLastButton(page, /^Anna de Vries/);
  await pressLastButton(page, /Painful left knee/);
  await pressLastButton(page, 'Mark completed');

  await expect(
    page.getByRole('heading', {name: 'Marked as completed'}),
  ).toBeVisible();
});

test('an assistant books for a caller found by birth date, who is notified', async ({
  openApp,
  createApiClient,
  practice,
}) => {
  await createSlotIn(await createApiClient('gp'), {
    staffId: practice.logins.gp.userId,
    minutes: 120,
  });
  const patientPage = await openApp('senior');
  const page = await openApp('assistant');
  await openTab(page, 'Schedule');

  await pressLastButton(page, 'Book for a patient');
  await page.getByRole('searchbox').fill('2-6-1952');
  await expect(page.getByRole('button', {name: /^Anna de Vries/})).toBeHidden();
  await pressLastButton(page, /^Jan van der Berg/);
  await page.getByRole('textbox', {name: 'Reason'}).fill('Swollen ankles');
  await pressLastButton(page, 'Continue');
  await chooseFirstSlot(page);
  await pressLastButton(page, 'Confirm appointment');

  await expect(page.getByText('Booked by Sanne Bakker')).toBeVisible();
  await patientPage
    .getByRole('status')
    .filter({hasText: /appointment/i})
    .click();
  await expect(
    patientPage.getByRole('group', {name: 'Reason, Swollen ankles'}),
  ).toBeVisible();
});

test('an assistant books a patient into a slot of the schedule', async ({
  openApp,
  createApiClient,
  practice,
}) => {
  await arrangeNextWeek(await createApiClient('gp'), practice);
  const page = await openApp('assistant');
  await openNextWeek(page);

  await pressLastButton(page, /, Free,/);
  await pressLastButton(page, 'Book a patient');
  await pressLastButton(page, /^Pieter Smit/);
  await page.getByRole('textbox', {name: 'Reason'}).fill('Sore shoulder');
  await pressLastButton(page, 'Continue');
  await pressLastButton(page, 'Confirm appointment');
  await expect(page.getByText('The appointment is booked')).toBeVisible();
  await pressLastButton(page, 'Back');

  await expect(
    page.getByRole('button', {name: /Booked, Pieter Smit/}),
  ).toBeVisible();
});
