import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {SecureStorageAdapter} from '../types/adapters';

/** A keychain service holds one secret, so each key has its own service. */
const SERVICE_PREFIX = 'nl.nabij.app.';

export const secureStorage: SecureStorageAdapter = {
  async getItem(key) {
    const credentials = await getGenericPassword({
      service: SERVICE_PREFIX + key,
    });
    return credentials ? credentials.password : null;
  },

  async setItem(key, value, options) {
    const result = await setGenericPassword(key, value, {
      service: SERVICE_PREFIX + key,
      accessible: options?.isAvailableWhileLocked
        ? ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
        : ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store key=${key}`);
    }
  },

  async removeItem(key) {
    await resetGenericPassword({service: SERVICE_PREFIX + key});
  },

  async clear() {
    const services = await getAllGenericPasswordServices();
    await Promise.all(
      services
        .filter(service => service.startsWith(SERVICE_PREFIX))
        .map(service => resetGenericPassword({service})),
    );
  },
};
