import {createFakeAdapters} from '../../test/fakeAdapters';
import {buildEntry} from '../../test/recordData';
import {RECORD_LIMITS} from '../api/record';
import {EncryptedStorage} from './EncryptedStorage';
import {readCachedRecord, writeCachedRecord} from './recordCache';

const ANDROID_VALUE_LIMIT_BYTES = 2 * 1024 * 1024;

function createStorage() {
  const {secureStorage, keyValueStorage} = createFakeAdapters();
  const storage = new EncryptedStorage(
    secureStorage,
    keyValueStorage,
  ).openScope({userId: 'user', kind: 'cache'});
  return {storage, keyValueStorage};
}

function buildRecord(
  entryCount,
  retrievedAt = '2025-01-06T09:00:00Z',
  body = '',
) {
  const entries = Array.from({length: entryCount}, (_, index) =>
    buildEntry({id: `entry-${index}`, body}),
  );
  return {entries, medications: [], retrievedAt};
}

it.each([0, 1, 32, 33, 600])(
  'reads back a record of %d entries',
  async entryCount => {
    const {storage} = createStorage();

    await writeCachedRecord(storage, buildRecord(entryCount));

    expect(await readCachedRecord(storage)).toEqual(buildRecord(entryCount));
  },
);

it('keeps every stored value below the Android limit', async () => {
  const {storage, keyValueStorage} = createStorage();

  await writeCachedRecord(
    storage,
    buildRecord(70, undefined, '😀'.repeat(RECORD_LIMITS.body)),
  );

  for (const key of await keyValueStorage.getAllKeys()) {
    expect((await keyValueStorage.getItem(key)).length).toBeLessThan(
      ANDROID_VALUE_LIMIT_BYTES,
    );
  }
});

it('removes the chunks of a record that has shrunk', async () => {
  const {storage, keyValueStorage} = createStorage();
  await writeCachedRecord(storage, buildRecord(70));

  await writeCachedRecord(storage, buildRecord(0));

  expect(await keyValueStorage.getAllKeys()).toHaveLength(1);
});

it('returns nothing after an interrupted write', async () => {
  const {storage} = createStorage();
  await writeCachedRecord(storage, buildRecord(40));
  const failingStorage = {
    ...storage,
    setItem: (name, value) =>
      name === 'record/1'
        ? Promise.reject(new Error('disk full'))
        : storage.setItem(name, value),
  };

  await expect(
    writeCachedRecord(failingStorage, buildRecord(39, '2025-01-07T09:00:00Z')),
  ).rejects.toThrow('disk full');

  expect(await readCachedRecord(storage)).toBeNull();
});
