import type {KeyValueStorageAdapter} from '../../src/types/adapters';

const DEVICE_ID_KEY = 'device:id';

/** A random id that is unique to this tab and survives a reload. */
export function getDeviceId(): string {
  const deviceId = sessionStorage.getItem(DEVICE_ID_KEY) ?? crypto.randomUUID();
  sessionStorage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}

export function createStorage(prefix: string): KeyValueStorageAdapter {
  const getPrefixedKeys = (): string[] =>
    Object.keys(sessionStorage).filter(key => key.startsWith(prefix));

  return {
    getItem: async key => sessionStorage.getItem(prefix + key),
    setItem: async (key, value) => sessionStorage.setItem(prefix + key, value),
    removeItem: async key => sessionStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      getPrefixedKeys().map(key => key.slice(prefix.length)),
    clear: async () =>
      getPrefixedKeys().forEach(key => sessionStorage.removeItem(key)),
  };
}
