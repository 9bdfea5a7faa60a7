import type {Page} from '@playwright/test';
import {expect, goOffline, goOnline, test} from './support';
import {bookAppointmentIn, createSlotIn} from './support/appointments';

const MINUTES_PER_DAY = 24 * 60;

async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', {name}).last().click();
}

async function openTab(page: Page, name: string) {
  await page.getByRole('tab', {name}).click();
}

async function enterReason(page: Page, reason: string) {
  await openTab(page, 'Appointments');
  await pressButton(page, 'Book an appointment');
  await page
    .getByRole('textbox', {name: 'What is the appointment for?'})
    .fill(reason);
}

async function chooseFirstSlot(page: Page) {
  await page
    .getByRole('radio', {name: /^\d\d:\d\d/})
    .first()
    .click();
  await pressButton(page, 'Continue');
}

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
  await pressButton(page, 'Next week');
}

test('of two patients who confirm one slot, one succeeds and the other sees "slot just taken"', async ({
  openApp,
  createApiClient,
  practice,
}) => {
  await createSlotIn(await createApiClient('gp'), {
    staffId: practice.logins.gp.userId,
    minutes: 3 * MINUTES_PER_DAY,
  });
  const pages = [await openApp('patient'), await openApp('senior')];
  for (const page of pages) {
    await enterReason(page, 'Cough');
    await pressButton(page, 'Continue');
    await chooseFirstSlot(page);
  }

  await Promise.all(
    pages.map(page => pressButton(page, 'Confirm appointment')),
  );

  const outcomes = await Promise.all(
    pages.map(page =>
      page.getByText(/slot just taken|The appointment is booked/).textContent(),
    ),
  );
  expect(outcomes.sort()).toEqual([
    'Sorry, slot just taken. Please choose another time.',
    'The appointment is booked',
  ]);
});

test('cancelling 20 hours ahead is blocked with the prompt to call the practice', async ({
  openApp,
  createApiClient,
  practice,
}) => {
  const {id} = await bookAppointmentIn(await createApiClient('gp'), {
    staffId: practice.logins.gp.userId,
    patientId: practice.patientIds.patient,
    minutes: 20 * 60,
  });
  const page = await openApp('patient');
  await openTab(page, 'Appointments');
  await pressButton(page, 'Painful left knee');

  await pressButton(page, 'Cancel appointment');

  await expect(
    page.getByRole('heading', {name: 'Please call the practice'}),
  ).toBeVisible();
  await pressButton(page, /^Call/);
  await expect(page.getByText(/^Calling 030/)).toBeVisible();
  const api = await createApiClient('patient');
  expect((await api.request.post(`/appointments/${id}/cancel`)).status()).toBe(
    423,
  );
});

test("a patient abroad reschedules and cancels, in the practice's time", async ({
  openApp,
  createApiClient,
  practice,
}) => {
  const api = await createApiClient('gp');
  const staffId = practice.logins.gp.userId;
  await bookAppointmentIn(api, {
    staffId,
    patientId: practice.patientIds.traveller,
    minutes: 3 * MINUTES_PER_DAY,
  });
  const slot = await createSlotIn(api, {
    staffId,
    minutes: 20 * MINUTES_PER_DAY + 45,
  });
  const time = new Date(slot.start).toLocaleTimeString('en-GB', {
    timeZone: 'Europe/Amsterdam',
    timeStyle: 'short',
  });
  const page = await openApp('traveller', {timezoneId: 'Pacific/Auckland'});
  await openTab(page, 'Appointments');
  await pressButton(page, 'Painful left knee');

  await pressButton(page, 'Reschedule');
  await chooseFirstSlot(page);
  await pressButton(page, 'Confirm new time');
  await expect(page.getByText('The appointment is moved')).toBeVisible();
  await expect(page.getByRole('group', {name: time})).toBeVisible();

  await pressButton(page, 'Cancel appointment');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Cancel appointment'})
    .click();
  await expect(
    page.getByText('This appointment was cancelled in the app.'),
  ).toBeVisible();
  await pressButton(page, 'Back');
  await expect(
    page.getByRole('heading', {name: 'No appointments planned'}),
  ).toBeVisible();
});

test('booking offline asks for a connection and continues with the same reason', async ({
  openApp,
  createApiClient,
  practice,
}) => {
  await createSlotIn(await createApiClient('gp'), {
    staffId: practice.logins.gp.userId,
    minutes: 600,
  });
  const page = await openApp('patient');
  await enterReason(page, 'Rash on my arm');
  await goOffline(page);
  await pressButton(page, 'Continue');
  await expect(
    page.getByText('Your reason for the visit is saved.'),
  ).toBeVisible();

  await goOnline(page);
  await chooseFirstSlot(page);

  await expect(
    page.getByRole('group', {name: 'Reason, Rash on my arm'}),
  ).toBeVisible();
  await expect(
    page.getByText('you will need to call the practice'),
  ).toBeVisible();
});

test("a previewed weekly pattern appears live in a colleague's schedule", async ({
  openApp,
}) => {
  const [page, colleaguePage] = [await openApp('admin'), await openApp('gp')];
  await openNextWeek(colleaguePage);
  await openNextWeek(page);
  await expect(page.getByText('No slots on this day')).toBeVisible();

  await pressButton(page, 'Add slots');
  await openTab(page, 'Weekly pattern');
  await page.getByRole('textbox', {name: 'Until'}).fill('830');
  await pressButton(page, 'Preview');
  await pressButton(page, 'Add 60 slots');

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

  await pressButton(page, 'Block or remove slots');
  await pressButton(page, 'Review');
  await expect(
    page.getByRole('dialog').getByText('Anna de Vries'),
  ).toBeVisible();
  await pressButton(page, 'Block and cancel 1 appointment');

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

  await pressButton(page, /, Free,/);
  await pressButton(page, 'Block slot');
  await pressButton(page, /, Blocked,/);
  await pressButton(page, 'Unblock slot');
  await pressButton(page, /, Free,/);
  await pressButton(page, 'Remove slot');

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

  await pressButton(page, /Booked, Anna de Vries/);
  await pressButton(page, 'Mark completed');
  await pressButton(page, 'Back');

  await expect(
    page.getByRole('button', {name: /Completed, Anna de Vries/}),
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

  await pressButton(page, 'Book for a patient');
  await page.getByRole('searchbox').fill('2-6-1952');
  await expect(page.getByRole('button', {name: /^Anna de Vries/})).toBeHidden();
  await pressButton(page, /^Jan van der Berg/);
  await page.getByRole('textbox', {name: 'Reason'}).fill('Swollen ankles');
  await pressButton(page, 'Continue');
  await chooseFirstSlot(page);
  await pressButton(page, 'Confirm appointment');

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

  await pressButton(page, /, Free,/);
  await pressButton(page, 'Book a patient');
  await pressButton(page, /^Pieter Smit/);
  await page.getByRole('textbox', {name: 'Reason'}).fill('Sore shoulder');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Confirm appointment');
  await expect(page.getByText('The appointment is booked')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(
    page.getByRole('button', {name: /Booked, Pieter Smit/}),
  ).toBeVisible();
});
