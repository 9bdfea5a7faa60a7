import type {Page} from '@playwright/test';
import {expect, test} from './support';
import {
  choosePin,
  generateTotpCode,
  NEW_PASSWORD,
  readCode,
  submitActivation,
  submitCredentials,
  submitNewPassword,
} from './support/accounts';
import {findField, pressButton} from './support/locators';

/** Completes the enrolment screen, and returns the secret. */
async function enrolSecondFactor(page: Page) {
  const secret = await readCode(page, 'Or type this key');
  const totpCode = generateTotpCode(secret);
  await findField(page, '6-digit code').fill(totpCode);
  await pressButton(page, 'Confirm and sign in');
  await choosePin(page);
  return {secret, totpCode};
}

test('staff enrol at their first sign-in, and need a new code at the next', async ({
  openApp,
  createApiClient,
  practice,
}) => {
  const api = await createApiClient('admin');
  await api.patch('/practice', {requiresSecondFactor: true});
  const phone = await openApp(null);
  await submitCredentials(phone, practice.logins.gp);
  const {secret, totpCode} = await enrolSecondFactor(phone);
  const tablet = await openApp(null);

  await submitCredentials(tablet, practice.logins.gp);
  await findField(tablet, '6-digit code').fill(totpCode);
  await pressButton(tablet, 'Sign in');
  await expect(tablet.getByRole('alert')).toContainText('has been used');
  await findField(tablet, '6-digit code').fill(generateTotpCode(secret, 1));
  await pressButton(tablet, 'Sign in');

  await expect(
    tablet.getByRole('heading', {name: 'Choose a PIN'}),
  ).toBeVisible();
});

test('activation leads a new colleague to enrolment', async ({
  openApp,
  createApiClient,
  practice,
}) => {
  const api = await createApiClient('admin');
  const {issuedCode} = await api.post('/staff', {
    displayName: 'Eva Bos',
    role: 'assistant',
  });
  await api.patch('/practice', {requiresSecondFactor: true});
  const page = await openApp(null);

  await submitActivation(page, {
    practiceCode: practice.practiceCode,
    code: issuedCode.code,
  });
  await submitNewPassword(page);
  await enrolSecondFactor(page);

  await expect(page.getByRole('tab', {name: 'More'})).toBeVisible();
});

test('the admin turns the second factor on and resets that of a colleague', async ({
  openApp,
  practice,
}) => {
  const admin = await openApp('admin');
  await admin.getByRole('tab', {name: 'More'}).click();
  await admin.getByRole('button', {name: /^Edit practice details/}).click();
  await admin.getByRole('switch', {name: 'Two-step sign-in'}).click();
  await pressButton(admin, 'Save');
  await pressButton(admin, 'Turn on and sign out');
  await expect(admin.getByText('Your session has ended')).toBeVisible();
  const desk = await openApp(null);
  await submitCredentials(desk, practice.logins.admin);
  await enrolSecondFactor(desk);
  const gp = await openApp(null);
  await submitCredentials(gp, practice.logins.gp);
  await enrolSecondFactor(gp);

  await desk.getByRole('tab', {name: 'More'}).click();
  await desk.getByRole('button', {name: /^Staff/}).click();
  await desk.getByRole('button', {name: /^Dr M. Visser/}).click();
  await desk.getByRole('button', {name: /^Reset two-step sign-in/}).click();
  await pressButton(desk, 'Reset and sign out');

  await submitCredentials(gp, practice.logins.gp);
  await expect(
    gp.getByRole('heading', {name: 'Protect your account'}),
  ).toBeVisible();
});

test('a patient changes their password', async ({
  openApp,
  createApiClient,
  practice,
}) => {
  const {username, password} = practice.logins.patient;
  const page = await openApp('patient');
  await page.getByRole('tab', {name: 'Settings'}).click();
  await pressButton(page, 'Change password');
  await findField(page, 'Current password').fill(password);

  await submitNewPassword(page, 'password123');
  await expect(page.getByRole('alert')).toContainText('easy to guess');
  await submitNewPassword(page);

  await expect(page.getByText('Your password has been changed')).toBeVisible();
  const api = await createApiClient({username, password: NEW_PASSWORD});
  expect((await api.get('/me')).user.username).toBe(username);
});

test('a patient signs out a lost device', async ({openApp}) => {
  const lostDevice = await openApp('patient');
  const page = await openApp('patient');
  await page.getByRole('tab', {name: 'Settings'}).click();
  await pressButton(page, 'Signed-in devices');

  await pressButton(page, 'Sign out Browser preview');
  await pressButton(page, 'Sign out device');

  await expect(lostDevice.getByText('Your session has ended')).toBeVisible();
  await expect(
    page.getByRole('button', {name: 'Sign out Browser preview'}),
  ).toBeHidden();
});
