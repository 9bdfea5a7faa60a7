import * as Keychain from 'react-native-keychain';
import {secureStorage} from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'thisDeviceOnly',
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'aesGcmNoAuth'},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  getAllGenericPasswordServices: jest.fn(),
}));
const keychain = jest.mocked(Keychain);

it('stores a secret in its own service, on this device only', async () => {
  keychain.setGenericPassword.mockResolvedValue({service: 'nl.nabij.app.pin'});
  await secureStorage.setItem('pin', 'hash');

  expect(keychain.setGenericPassword).toHaveBeenCalledWith('pin', 'hash', {
    service: 'nl.nabij.app.pin',
    accessible: 'thisDeviceOnly',
    storage: 'aesGcmNoAuth',
  });
});

it('keeps an item available on a locked device when asked to', async () => {
  keychain.setGenericPassword.mockResolvedValue({
    service: 'nl.nabij.app.session',
  });
  await secureStorage.setItem('session', 'tokens', {
    isAvailableWhileLocked: true,
  });

  expect(keychain.setGenericPassword.mock.lastCall[2].accessible).toBe(
    'afterFirstUnlockThisDeviceOnly',
  );
});

it('rejects when the keychain returns false for a write', async () => {
  keychain.setGenericPassword.mockResolvedValue(false);
  await expect(secureStorage.setItem('pin', 'hash')).rejects.toThrow('key=pin');
});

it.each([
  [{username: 'pin', password: 'hash'}, 'hash'],
  [false, null],
])('maps credentials %j to %j', async (credentials, expected) => {
  keychain.getGenericPassword.mockResolvedValue(credentials);
  await expect(secureStorage.getItem('pin')).resolves.toBe(expected);
});

it('does not report a failed read as a missing item', async () => {
  keychain.getGenericPassword.mockRejectedValue(new Error('device locked'));
  await expect(secureStorage.getItem('pin')).rejects.toThrow('device locked');
});

it('clears only its own services', async () => {
  keychain.getAllGenericPasswordServices.mockResolvedValue([
    'nl.nabij.app.pin',
    'com.example.library',
  ]);
  await secureStorage.clear();

  expect(keychain.resetGenericPassword.mock.calls).toEqual([
    [{service: 'nl.nabij.app.pin'}],
  ]);
});
