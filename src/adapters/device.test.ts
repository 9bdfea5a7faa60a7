import {Linking} from 'react-native';
import {createDevice} from './device';

const PRIVACY_URL = 'https://nabij.example.nl/privacy';

const linking = jest.mocked(Linking);
const device = createDevice(PRIVACY_URL);

it.each([
  ['112', 'tel:112'],
  ['020 - 123 45 67', 'tel:0201234567'],
  ['+31 (0)20 123 4567', 'tel:+31201234567'],
])('dials %s as %s', async (phoneNumber, expectedUrl) => {
  await expect(device.dialNumber(phoneNumber)).resolves.toBe(true);
  expect(linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

it.each([
  ['the device has no dialler', false],
  ['the user cancels the call', true],
])('when %s, resolves to %s', async (_description, hasDialler) => {
  linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  linking.canOpenURL.mockResolvedValueOnce(hasDialler);

  await expect(device.dialNumber('112')).resolves.toBe(hasDialler);
});

it('reports whether an authenticator app took the otpauth URI', async () => {
  const uri = 'otpauth://totp/Nabij:m.visser?secret=JBSWY3DP';
  linking.openURL.mockResolvedValueOnce(true);
  linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(device.openAuthenticator(uri)).resolves.toBe(true);
  await expect(device.openAuthenticator(uri)).resolves.toBe(false);
});

it('opens the privacy statement at privacyUrl', async () => {
  await device.openPrivacyStatement();

  expect(linking.openURL).toHaveBeenCalledWith(PRIVACY_URL);
});
