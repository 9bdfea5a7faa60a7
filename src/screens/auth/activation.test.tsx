import {fireEvent, screen} from '@testing-library/react-native';
import {fillField, findHeading, pressButton} from '../../../test/forms';
import {createTestDevice, renderApp} from '../../../test/renderApp';

const PASSWORD = 'linden tree in june';
let device;
let http;

beforeEach(async () => {
  device = createTestDevice();
  http = device.backend.http;
  http.handle('post', '/activate', () => ({
    username: 'a.devries',
    displayName: 'Anna de Vries',
    practiceName: 'De Linde',
    isPasswordReset: false,
  }));
  http.handle('post', '/activate/password', () => undefined);
  await renderApp(device);
  await pressButton('I have an activation code');
  fillField('Practice code', '0105 4321');
  fillField('Date of birth, Day', '14');
  fillField('Date of birth, Month', '3');
  fillField('Date of birth, Year', '1968');
  fillField('Activation code', 'acde fhjk mnpr');
});

async function submitPassword(repeatedPassword = PASSWORD) {
  await pressButton('Continue');
  fillField('New password', PASSWORD);
  fillField('Repeat new password', repeatedPassword);
  await pressButton('Save password');
}

it('sets the password and signs in with the issued username', async () => {
  await submitPassword();

  expect(await findHeading('Choose a PIN')).toBeOnTheScreen();
  expect(http.getRequests('post', '/activate/password')[0].body).toEqual({
    practiceCode: '01054321',
    birthDate: '1968-03-14',
    code: 'acde fhjk mnpr',
    password: PASSWORD,
  });
  expect(http.getRequests('post', '/login')[0].body.username).toBe('a.devries');
});

it('sends no birth date for staff', async () => {
  fireEvent.press(screen.getByRole('tab', {name: 'Staff'}));
  await pressButton('Continue');

  expect(http.getRequests('post', '/activate')[0].body).not.toHaveProperty(
    'birthDate',
  );
});

it('does not spend an attempt on an incomplete code', async () => {
  fillField('Activation code', 'ACDE-FHJK');
  await pressButton('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent(/12 letters and digits/);
  expect(http.getRequests('post', '/activate')).toEqual([]);
});

it('sends one request while the first is unanswered', async () => {
  http.handle('post', '/activate', () => new Promise(() => {}));
  await pressButton('Continue');
  await pressButton('Continue');

  expect(http.getRequests('post', '/activate')).toHaveLength(1);
});

it.each([
  [400, 'activation_code_invalid', /details are not right/],
  [410, 'activation_code_expired', /has expired/],
  [423, 'activation_code_locked', /is locked/],
  [403, 'practice_not_connected', /not connected/],
])('explains status %i %s', async (status, code, expected) => {
  http.refuse('post', '/activate', status, code);
  await pressButton('Continue');

  expect(await screen.findByRole('alert')).toHaveTextContent(expected);
});

it('refuses a repeated password that differs', async () => {
  await submitPassword('linden tree in july');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /passwords are different/,
  );
  expect(http.getRequests('post', '/activate/password')).toEqual([]);
});

it('shows the password rule that the server reports', async () => {
  http.refuse('post', '/activate/password', 400, 'invalid_input', {
    password: ['password_too_common'],
  });
  await submitPassword();

  expect(await screen.findByRole('alert')).toHaveTextContent(/easy to guess/);
});

it('signs in when an earlier attempt already consumed the code', async () => {
  http.refuse('post', '/activate/password', 400, 'activation_code_invalid');
  await submitPassword();

  expect(await findHeading('Choose a PIN')).toBeOnTheScreen();
});

it('reports the code when it was replaced before the password was set', async () => {
  http.refuse('post', '/activate/password', 400, 'activation_code_invalid');
  http.refuse('post', '/login', 401, 'invalid_credentials');
  await submitPassword();

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /code has been used/,
  );
});

it('asks for the second factor after the password', async () => {
  http.refuse('post', '/login', 401, 'second_factor_required');
  await submitPassword();

  expect(await findHeading('Two-step sign-in')).toBeOnTheScreen();
});
