import type {Page} from '@playwright/test';
import {expect, goOffline, goOnline, test} from './support';
import {
  bookAppointmentIn,
  chooseFirstSlot,
  createSlotIn,
  MINUTES_PER_DAY,
} from './support/appointments';
import {openTab, pressLastButton} from './support/locators';

async function enterReason(page: Page, reason: string) {
  await openTab(page, 'Appointments');
  await pressLastButton(page, 'Book an appointment');
  await page
    .getByRole('textbox', {name: 'What is the appointment for?'})
    .fill(reason);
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
    await pressLastButton(page, 'Continue');
    await chooseFirstSlot(page);
  }

  await Promise.all(
    pages.map(page => pressLastButton(page, 'Confirm appointment')),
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
  await pressLastButton(page, 'Painful left knee');

  await pressLastButton(page, 'Cancel appointment');

  await expect(
    page.getByRole('heading', {name: 'Please call the practice'}),
  ).toBeVisible();
  await pressLastButton(page, /^Call/);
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
  await pressLastButton(page, 'Painful left knee');

  await pressLastButton(page, 'Reschedule');
  await chooseFirstSlot(page);
  await pressLastButton(page, 'Confirm new time');
  await expect(page.getByText('The appointment is moved')).toBeVisible();
  await expect(page.getByRole('group', {name: time})).toBeVisible();

  await pressLastButton(page, 'Cancel appointment');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Cancel appointment'})
    .click();
  await expect(
    page.getByText('This appointment was cancelled in the app.'),
  ).toBeVisible();
  await pressLastButton(page, 'Back');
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
  await pressLastButton(page, 'Continue');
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
