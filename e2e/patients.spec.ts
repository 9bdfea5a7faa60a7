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
  const page = await openApp('assistant');
  await submitNewPatient(page, ['Zoë', 'van Loon', '1951-04-09']);
  const code = await readCode(page, 'Activation code');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Print letter');
  expect((await download).suggestedFilename()).toBe('activation-letter.pdf');

  const patientPage = await openApp(null);
  const {practiceCode} = practice;
  await submitActivation(patientPage, {
    practiceCode,
    birthDate: '1951-04-09',
    code,
  });

  await expect(findField(patientPage, 'Your username')).toHaveValue(
    /^z\.vanloon/,
  );
});

test('adding a registered patient again leads to their page', async ({
  openApp,
}) => {
  const page = await openApp('admin');
  await submitNewPatient(page, ['Johannes', 'Berg', '1952-06-02']);

  await expect(page.getByText('Already registered?')).toBeVisible();
  await findRow(page, JAN).click();

  await expect(page.getByRole('heading', {name: JAN})).toBeVisible();
});

test('search finds a caller however the assistant types', async ({openApp}) => {
  const page = await openApp('assistant');
  await openPatientsTab(page);

  for (const search of ['jan berg', 'van der berg', '2 juni 52', '102']) {
    await searchPatients(page, 'CELIK noor');
    await expect(findRow(page, JAN)).toBeHidden();
    await expect(findRow(page, 'Noor Çelik')).toBeVisible();
    await searchPatients(page, search);
    await expect(findRow(page, JAN)).toBeVisible();
    await expect(findRow(page, 'Noor Çelik')).toBeHidden();
  }
});

test('a slow patient does not replace the one opened after them', async ({
  openApp,
  practice,
}) => {
  const page = await openApp('gp', {viewport: VIEWPORTS.tablet});
  const slowRoute = new Promise<() => Promise<void>>(resolve => {
    void page.route(`**/patients/${practice.patientIds.senior}`, route =>
      resolve(async () => route.fulfill({response: await route.fetch()})),
    );
  });
  await openPatientsTab(page);
  await findRow(page, JAN).click();
  const releaseResponse = await slowRoute;

  await findRow(page, 'Anna de Vries').click();
  const heading = page.getByRole('heading', {name: 'Anna de Vries'});
  await expect(heading).toBeVisible();
  await releaseResponse();

  await page.getByRole('tab', {name: 'Account'}).click();
  await expect(page.getByText(practice.logins.patient.username)).toBeVisible();
  await expect(page.getByRole('heading', {name: JAN})).toBeHidden();
});

test('an edited name shows on the page and in the list', async ({openApp}) => {
  const page = await openApp('admin');
  await openPatient(page, JAN);
  await pressButton(page, 'Edit details');
  await findField(page, 'First name').fill('Jan Willem');
  await pressButton(page, 'Save');

  await expect(page.getByRole('heading', {name: /^Jan Willem/})).toBeVisible();
  await pressButton(page, 'Back');
  await expect(findRow(page, 'Jan Willem van der Berg')).toBeVisible();
});

for (const [row, confirmation] of [
  ['Sign out all devices', 'Sign out everywhere'],
  ['Deactivate patient', 'Deactivate'],
]) {
  test(`"${row}" signs the patient out at once`, async ({openApp}) => {
    const patientPage = await openApp('senior');
    const page = await openApp('admin');
    await openPatient(page, JAN);

    await findRow(page, row).click();
    await pressButton(page, confirmation);

    await expect(findField(patientPage, 'Username')).toBeVisible();
  });
}
