import {expect, goOffline, goOnline, test} from './support';
import {findButton} from './support/locators';
import {
  bookVideoConsult,
  countLiveTracks,
  cutMedia,
  expectMediaToFlow,
  joinAsPatient,
  openStartedCall,
  openWaitingAppointment,
  recordMedia,
  startCall,
} from './support/video';

test('the waiting room is unavailable at 30 minutes and opens by itself at 10', async ({
  practice,
  createApiClient,
  openApp,
}) => {
  await bookVideoConsult({practice, createApiClient}, 30);
  const page = await openApp('patient');
  await page.getByRole('tab', {name: 'Appointments'}).click();
  await findButton(page, /Video consult/)
    .last()
    .click();
  await expect(findButton(page, 'Join waiting room').last()).toBeDisabled();
  await expect(page.getByText(/^The waiting room opens/).last()).toBeVisible();

  await page.getByRole('button', {name: 'Back'}).click();
  await bookVideoConsult({practice, createApiClient}, 10.15);
  await findButton(page, 'Join waiting room')
    .and(page.locator(':not([aria-disabled="true"])'))
    .last()
    .click({timeout: 40_000});

  await expect(page.getByText(/will join you here$/)).toBeVisible();
});

test('a patient and their GP hold a call, which the GP marks completed', async ({
  practice,
  createApiClient,
  openApp,
}) => {
  await bookVideoConsult({practice, createApiClient});
  const patient = await openApp('patient', {beforeLaunch: recordMedia});
  const gp = await openApp('gp', {beforeLaunch: recordMedia});

  await joinAsPatient(patient);
  await expect(patient.getByRole('img', {name: 'Your camera'})).toBeVisible();
  await expect(
    patient.getByRole('meter', {name: 'Microphone'}),
  ).not.toHaveAttribute('aria-valuenow', '0');

  await openWaitingAppointment(gp);
  await expect(gp.getByText(/has been in the waiting room/)).toBeVisible();
  await findButton(gp, 'Start video call').click();
  await expect(patient.getByText(/is ready for you$/)).toBeVisible();
  await expect(gp.getByRole('img', {name: /^Video of/})).toBeHidden();

  await findButton(gp, 'Start call').click();
  await expectMediaToFlow(patient, gp);

  await findButton(patient, 'Mute').click();
  await findButton(patient, 'Camera off').click();
  await expect(gp.getByText('Anna de Vries is muted')).toBeVisible();
  await expect(gp.getByText('Anna de Vries has the camera off')).toBeVisible();

  await findButton(gp, 'Hang up').click();
  await expect(patient.getByText('The call has ended')).toBeVisible();
  expect([await countLiveTracks(patient), await countLiveTracks(gp)]).toEqual([
    0, 0,
  ]);

  await findButton(gp, /completed/).click();
  await expect(findButton(patient, 'Join again')).toBeHidden();
});

test('a call recovers from a drop, and gives up after 30 seconds', async ({
  practice,
  createApiClient,
  openApp,
}) => {
  const {patient, gp} = await openStartedCall({
    practice,
    createApiClient,
    openApp,
  });

  await goOffline(patient);
  await cutMedia(patient);
  await expect(patient.getByText('Reconnecting…')).toBeVisible();
  await expect(gp.getByText('Reconnecting…')).toBeVisible();
  await goOnline(patient);
  await expectMediaToFlow(patient, gp);

  await goOffline(patient);
  await cutMedia(patient);
  for (const page of [patient, gp]) {
    await expect(page.getByText('The connection was lost')).toBeVisible({
      timeout: 50_000,
    });
    expect(await countLiveTracks(page)).toBe(0);
  }
  await expect(findButton(patient, /^Call /)).toBeVisible();

  await goOnline(patient);
  await findButton(patient, 'Try again').click();
  await findButton(gp, 'Try again').click();
  await findButton(gp, 'Start call').click();
  await expectMediaToFlow(patient, gp);
});

test('a second device takes over the call, and a cancellation ends it', async ({
  practice,
  createApiClient,
  openApp,
}) => {
  const {appointment, patient, gp} = await openStartedCall({
    practice,
    createApiClient,
    openApp,
  });

  const tablet = await openApp('patient', {beforeLaunch: recordMedia});
  await joinAsPatient(tablet);
  await expect(patient.getByText('You joined on another device')).toBeVisible();
  await expectMediaToFlow(tablet, gp);
  expect(await countLiveTracks(patient)).toBe(0);

  const api = await createApiClient('assistant');
  await api.post(`/appointments/${appointment.id}/cancel`);
  for (const page of [tablet, gp]) {
    await expect(page.getByText('The consult has ended')).toBeVisible();
    expect(await countLiveTracks(page)).toBe(0);
  }
});

test('a parent joins for their child, until the grant is revoked', async ({
  practice,
  createApiClient,
  openApp,
}) => {
  const {child, parent} = practice.patientIds;
  const api = await createApiClient('assistant');
  const grantsPath = `/patients/${child}/proxy-grants`;
  await api.post(grantsPath, {proxyPatientId: parent, relationship: 'parent'});
  await bookVideoConsult({practice, createApiClient}, 8, child);
  const phone = await openApp('parent', {beforeLaunch: recordMedia});
  const gp = await openApp('gp', {beforeLaunch: recordMedia});
  await findButton(phone, 'Switch profile').click();
  await phone.getByRole('radio', {name: /^Noor/}).click();
  await joinAsPatient(phone);
  await startCall(gp);
  await expect(
    gp.getByRole('heading', {name: 'Elif Çelik, for Noor Çelik'}),
  ).toBeVisible();
  await expectMediaToFlow(phone, gp);

  const [grant] = (await api.get(grantsPath)).proxies;
  await api.delete(`/proxy-grants/${grant.id}`);

  await expect(findButton(gp, 'Hang up')).toBeHidden();
  await expect.poll(() => countLiveTracks(phone)).toBe(0);
  expect(await countLiveTracks(gp)).toBe(0);
});
