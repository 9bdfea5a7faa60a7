import {screen} from '@testing-library/react-native';
import {buildTokens, FakeRefusal} from '../../../dev/fakeBackend';
import {fillField, findHeading, pressButton} from '../../../test/forms';
import {createTestDevice, renderApp} from '../../../test/renderApp';

const ENROLMENT = {
  secret: 'JBSWY3DPEHPK3PXP',
  uri: 'otpauth://totp/Nabij:m.visser?secret=JBSWY3DPEHPK3PXP',
};

async function submitPassword(device) {
  await renderApp(device);
  fillField('Username', 'm.visser');
  fillField('Password', 'linden tree in june');
  await pressButton('Sign in');
}

function createDeviceWithSecondFactor(refusalCode) {
  const device = createTestDevice('gp');
  device.backend.http.handle('post', '/login/enrolment', () => ENROLMENT);
  device.backend.http.handle('post', '/login', ({body}) => {
    if (body.totpCode !== '123456') {
      throw new FakeRefusal(
        401,
        body.totpCode ? 'second_factor_invalid' : refusalCode,
      );
    }
    return buildTokens();
  });
  return device;
}

describe('sign-in', () => {
  it('sends the device name and continues to PIN setup', async () => {
    const device = createTestDevice();
    await submitPassword(device);

    expect(await findHeading('Choose a PIN')).toBeOnTheScreen();
    expect(device.backend.http.getRequests('post', '/login')[0].body).toEqual({
      username: 'm.visser',
      password: 'linden tree in june',
      deviceName: 'iPhone',
    });
  });

  it('marks empty fields without a request', async () => {
    const device = createTestDevice();
    await renderApp(device);
    await pressButton('Sign in');

    expect(screen.getAllByText('Please fill this in.')).toHaveLength(2);
    expect(device.backend.http.getRequests('post', '/login')).toEqual([]);
  });

  it.each([
    [401, 'invalid_credentials', /username or password is not right/],
    [429, 'too_many_attempts', /Wait 15 minutes/],
  ])(
    'explains status %i %s and keeps the username',
    async (status, code, expected) => {
      const device = createTestDevice();
      device.backend.http.refuse('post', '/login', status, code);
      await submitPassword(device);

      expect(await screen.findByRole('alert')).toHaveTextContent(expected);
      expect(screen.getByLabelText('Username')).toHaveDisplayValue('m.visser');
    },
  );

  it('leads from a forgotten password to activation', async () => {
    await renderApp();
    await pressButton('Forgot your password?');
    await pressButton('Enter my new code');

    expect(await findHeading('Activation')).toBeOnTheScreen();
  });
});

describe('second factor', () => {
  it('signs in with a code that was pasted with a space', async () => {
    await submitPassword(
      createDeviceWithSecondFactor('second_factor_required'),
    );
    fillField('6-digit code', '123 456');
    await pressButton('Sign in');

    expect(await findHeading('Choose a PIN')).toBeOnTheScreen();
  });

  it('explains an incorrect code', async () => {
    await submitPassword(
      createDeviceWithSecondFactor('second_factor_required'),
    );
    fillField('6-digit code', '654321');
    await pressButton('Sign in');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /Wait for the next code/,
    );
  });

  it('spells the enrolment key for screen readers', async () => {
    await submitPassword(
      createDeviceWithSecondFactor('second_factor_enrolment_required'),
    );

    expect(
      screen.getByLabelText(
        'Or type this key, J B S W, Y 3 D P, E H P K, 3 P X P',
      ),
    ).toBeOnTheScreen();
  });

  it('explains that no authenticator app took the link', async () => {
    const device = createDeviceWithSecondFactor(
      'second_factor_enrolment_required',
    );
    device.adapters.device.openAuthenticator.mockResolvedValue(false);
    await submitPassword(device);
    await pressButton('Open authenticator');

    expect(device.adapters.device.openAuthenticator).toHaveBeenCalledWith(
      ENROLMENT.uri,
    );
    expect(screen.getByRole('alert')).toHaveTextContent(/no authenticator app/);
  });

  it('clears the password when returning to sign-in', async () => {
    await submitPassword(
      createDeviceWithSecondFactor('second_factor_required'),
    );
    await pressButton('Back');

    expect(screen.getByLabelText('Password')).toHaveDisplayValue('');
  });
});
