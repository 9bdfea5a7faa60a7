import {expect, test, VIEWPORTS} from './support';
import {
  choosePin,
  readCode,
  submitActivation,
  submitCredentials,
  submitNewPassword,
} from './support/accounts';
import {findField, findRow, openTab, pressButton} from './support/locators';
import {openMoreRows} from './support/more';

test('the admin adds a colleague, who activates with the code on screen', async ({
  openApp,
}) => {
  const admin = await openApp('admin');
  await openMoreRows(admin, ['Staff', 'Add colleague']);
  await findField(admin, 'Name').fill('Dr Eva Bos');
  await admin.getByRole('radio', {name: /^GP/}).click();
  await pressButton(admin, 'Add and show code');
  const practiceCode = await readCode(admin, 'Practice code');
  const code = await readCode(admin, 'Activation code');
  await pressButton(admin, 'Done');
  await expect(
    admin.getByRole('button', {name: 'Dr Eva Bos, GP, Not activated yet'}),
  ).toBeVisible();

  const colleague = await openApp(null);
  await submitActivation(colleague, {practiceCode, code});
  await submitNewPassword(colleague);
  await choosePin(colleague);

  await expect(
    admin.getByRole('button', {name: 'Dr Eva Bos, GP, Activated'}),
  ).toBeVisible();
});

test('the schedule lists a GP as soon as they are added', async ({openApp}) => {
  const admin = await openApp('admin');
  await expect(admin.getByText('Dr M. Visser')).toBeVisible();
  await openMoreRows(admin, ['Staff', 'Add colleague']);
  await findField(admin, 'Name').fill('Dr Eva Bos');
  await admin.getByRole('radio', {name: /^GP/}).click();
  await pressButton(admin, 'Add and show code');
  await pressButton(admin, 'Done');
  await pressButton(admin, 'Back');

  await openTab(admin, 'Schedule');

  await expect(
    admin.getByText('Dr Eva Bos').filter({visible: true}),
  ).toBeVisible();
});

test('a deactivated colleague is signed out until reactivated', async ({
  openApp,
  practice,
}) => {
  const assistant = await openApp('assistant');
  const admin = await openApp('admin', {viewport: VIEWPORTS.tablet});

  await openMoreRows(admin, ['Staff', 'Sanne Bakker', 'Deactivate']);
  await pressButton(admin, 'Deactivate account');
  await expect(assistant.getByText('Your session has ended')).toBeVisible();
  await submitCredentials(assistant, practice.logins.assistant);
  await expect(assistant.getByRole('alert')).toContainText('not right');
  await findRow(admin, 'Reactivate').click();
  await pressButton(admin, 'Reactivate account');
  await expect(admin.getByText('Sanne Bakker has access again')).toBeVisible();
  await pressButton(assistant, 'Sign in');

  await expect(
    assistant.getByRole('heading', {name: 'Enter your PIN'}),
  ).toBeVisible();
});

test('a changed role applies on the device of the colleague', async ({
  openApp,
}) => {
  const assistant = await openApp('assistant');
  await assistant.getByRole('tab', {name: 'More'}).click();
  const admin = await openApp('admin');

  await openMoreRows(admin, ['Staff', 'Sanne Bakker', 'Change name or role']);
  await admin.getByRole('radio', {name: /^Admin/}).click();
  await pressButton(admin, 'Save');

  await expect(async () => {
    await assistant.getByRole('tab', {name: 'More'}).click();
    await expect(
      assistant.getByRole('heading', {name: 'Administration'}),
    ).toBeVisible({timeout: 1000});
  }).toPass();
});

test('the last admin stays', async ({openApp}) => {
  const admin = await openApp('admin');

  await openMoreRows(admin, ['Staff', 'Ruben de Boer', 'Deactivate']);
  await pressButton(admin, 'Deactivate account');

  await expect(admin.getByRole('alert')).toContainText(
    'The practice needs an admin',
  );
});

test('patients see the practice details that the admin saved', async ({
  openApp,
}) => {
  const admin = await openApp('admin');
  await openMoreRows(admin, ['Edit practice details']);
  await findField(admin, 'Phone number').fill('030 555 0177');
  await admin.getByRole('switch', {name: 'Saturday'}).click();
  await admin
    .getByRole('group', {name: 'Opening hours on Saturday'})
    .getByLabel('Until')
    .fill('1230');
  await pressButton(admin, 'Save');
  await expect(admin.getByText('Changes saved')).toBeVisible();

  const patient = await openApp('patient');
  await patient.getByRole('tab', {name: 'Settings'}).click();
  await findRow(patient, 'Practice details').click();

  await expect(patient.getByText('Call 030 555 0177')).toBeVisible();
  await expect(patient.getByText('08:00 – 12:30')).toBeVisible();
});
