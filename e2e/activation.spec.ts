import {expect, test} from './support';
import {
  choosePin,
  invitePatient,
  NEW_PASSWORD,
  submitActivation,
  submitCredentials,
  submitNewPassword,
} from './support/accounts';
import {findField, pressButton} from './support/locators';

test('a patient activates, sets a PIN and sees an empty Home', async ({
  openApp,
  createApiClient,
  practice,
}) => {
  const activation = await invitePatient(
    await createApiClient('admin'),
    practice,
  );
  const page = await openApp(null);

  await submitActivation(page, {
    ...activation,
    code: activation.code.toLowerCase(),
  });
  await expect(findField(page, 'Your username')).toHaveValue(/^t\.vanloon/);
  await submitNewPassword(page);
  await choosePin(page);

  await expect(page.getByText('Truus van Loon')).toBeVisible();
  await expect(page.getByText('No appointments planned')).toBeVisible();
  await page.getByRole('tab', {name: 'Chat'}).click();
  await expect(page.getByText('No messages yet')).toBeVisible();
});

test('three wrong tries lock the code', async ({
  openApp,
  createApiClient,
  practice,
}) => {
  const activation = await invitePatient(
    await createApiClient('admin'),
    practice,
  );
  const page = await openApp(null);

  await submitActivation(page, {...activation, code: 'AAAA-AAAA-AAAA'});
  await expect(page.getByRole('alert')).toContainText('not right');
  for (let retryCount = 0; retryCount < 2; retryCount++) {
    const response = page.waitForResponse('**/activate');
    await pressButton(page, 'Continue');
    await response;
  }
  await findField(page, 'Activation code').fill(activation.code);
  await pressButton(page, 'Continue');

  await expect(page.getByRole('alert')).toContainText('This code is locked');
});

test('a practice that is not connected is named as the cause', async ({
  openApp,
}) => {
  const page = await openApp(null);

  await submitActivation(page, {
    practiceCode: '00000000',
    birthDate: '1951-04-09',
    code: 'AAAA-AAAA-AAAA',
  });

  await expect(page.getByRole('alert')).toContainText('not connected');
});

test('a lost response to the password step does not waste the code', async ({
  openApp,
  createApiClient,
  practice,
}) => {
  const activation = await invitePatient(
    await createApiClient('admin'),
    practice,
  );
  const page = await openApp(null);
  await submitActivation(page, activation);
  await page.route(
    '**/activate/password',
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );

  await submitNewPassword(page);
  await expect(page.getByRole('alert')).toContainText('cannot reach');
  await pressButton(page, 'Save password');

  await expect(page.getByRole('heading', {name: 'Choose a PIN'})).toBeVisible();
});

test('a new code resets the password and signs out the old device', async ({
  openApp,
  createApiClient,
  practice,
}) => {
  const oldDevice = await openApp('patient');
  const api = await createApiClient('assistant');
  const {code} = await api.post(
    `/patients/${practice.patientIds.patient}/activation-code`,
  );
  const page = await openApp(null);

  await submitActivation(page, {
    practiceCode: practice.practiceCode,
    birthDate: '1968-03-14',
    code,
  });
  await expect(page.getByText('Welcome back, Anna de Vries')).toBeVisible();
  await submitNewPassword(page);

  await expect(oldDevice.getByText('Your session has ended')).toBeVisible();
  await submitCredentials(oldDevice, {
    username: practice.logins.patient.username,
    password: NEW_PASSWORD,
  });
  await expect(
    oldDevice.getByRole('heading', {name: 'Enter your PIN'}),
  ).toBeVisible();
});
