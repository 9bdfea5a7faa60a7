import {expect, test, VIEWPORTS} from './support';
import {readCode, submitActivation} from './support/accounts';
import {findField, findRow, pressButton} from './support/locators';
import {
  openPatient,
  openPatientsTab,
  searchPatients,
  submitNewPatient,
} from './support/patients';

const JAN = 'Jan van der Berg';

test('an assistant adds a patient whose code then activates', async ({
  openApp,
  practice,
}) => {
  const desk = await openApp('assistant');
  await submitNewPatient(desk, ['Zoë', 'van Loon', '1951-04-09']);
  const code = await readCode(desk, 'Activation code');
  const download = desk.waitForEvent('download');
  await pressButton(desk, 'Print letter');
  expect((await download).suggestedFilename()).toBe('activation-letter.pdf');

  const phone = await openApp(null);
  const {practiceCode} = practice;
  await submitActivation(phone, {practiceCode, birthDate: '1951-04-09', code});

  await expect(findField(phone, 'Your username')).toHaveValue(/^z\.vanloon/);
});

test('adding a registered patient again leads to their page', async ({
  openApp,
}) => {
  const desk = await openApp('admin');
  await submitNewPatient(desk, ['Johannes', 'Berg', '1952-06-02']);

  await expect(desk.getByText('Already registered?')).toBeVisible();
  await findRow(desk, JAN).click();

  await expect(desk.getByRole('heading', {name: JAN})).toBeVisible();
});

test('search finds a caller however the assistant types', async ({openApp}) => {
  const desk = await openApp('assistant');
  await openPatientsTab(desk);

  for (const search of ['jan berg', 'van der berg', '2 juni 52', '102']) {
    await searchPatients(desk, 'CELIK noor');
    await expect(findRow(desk, JAN)).toBeHidden();
    await expect(findRow(desk, 'Noor Çelik')).toBeVisible();
    await searchPatients(desk, search);
    await expect(findRow(desk, JAN)).toBeVisible();
    await expect(findRow(desk, 'Noor Çelik')).toBeHidden();
  }
});

test('a slow patient does not replace the one opened after them', async ({
  openApp,
  practice,
}) => {
  const desk = await openApp('gp', {viewport: VIEWPORTS.tablet});
  const slowRoute = new Promise<() => Promise<void>>(resolve => {
    void desk.route(`**/patients/${practice.patientIds.senior}`, route =>
      resolve(async () => route.fulfill({response: await route.fetch()})),
    );
  });
  await openPatientsTab(desk);
  await findRow(desk, JAN).click();
  const releaseResponse = await slowRoute;

  await findRow(desk, 'Anna de Vries').click();
  const heading = desk.getByRole('heading', {name: 'Anna de Vries'});
  await expect(heading).toBeVisible();
  await releaseResponse();

  await desk.getByRole('tab', {name: 'Account'}).click();
  await expect(desk.getByText(practice.logins.patient.username)).toBeVisible();
  await expect(desk.getByRole('heading', {name: JAN})).toBeHidden();
});

test('an edited name shows on the page and in the list', async ({openApp}) => {
  const desk = await openApp('admin');
  await openPatient(desk, JAN);
  await pressButton(desk, 'Edit details');
  await findField(desk, 'First name').fill('Jan Willem');
  await pressButton(desk, 'Save');

  await expect(desk.getByRole('heading', {name: /^Jan Willem/})).toBeVisible();
  await pressButton(desk, 'Back');
  await expect(findRow(desk, 'Jan Willem van der Berg')).toBeVisible();
});

for (const [row, confirmation] of [
  ['Sign out all devices', 'Sign out everywhere'],
  ['Deactivate patient', 'Deactivate'],
]) {
  test(`"${row}" signs the patient out at once`, async ({openApp}) => {
    const phone = await openApp('senior');
    const desk = await openApp('admin');
    await openPatient(desk, JAN);

    await findRow(desk, row).click();
    await pressButton(desk, confirmation);

    await expect(findField(phone, 'Username')).toBeVisible();
  });
}
