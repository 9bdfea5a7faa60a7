import fc from 'fast-check';
import {createMemoryStorage} from '../../test/fakeAdapters';
import {EncryptedStorage} from './EncryptedStorage';

const OWN_SCOPE = {userId: 'user', kind: 'unsent', patientId: 'own'} as const;
const CHILD_SCOPE = {...OWN_SCOPE, patientId: 'child'};

function createStorage() {
  const keychain = createMemoryStorage();
  const plain = createMemoryStorage();
  return {keychain, plain, storage: new EncryptedStorage(keychain, plain)};
}

it('returns any text after a restart', async () => {
  const {keychain, plain, storage} = createStorage();
  await fc.assert(
    fc.asyncProperty(fc.string({unit: 'binary'}), async text => {
      await storage.openScope(OWN_SCOPE).setItem('draft', {text});
      const restarted = new EncryptedStorage(keychain, plain);
      expect(await restarted.openScope(OWN_SCOPE).getItem('draft')).toEqual({
        text,
      });
    }),
  );
});

it('stores equal values as different ciphertexts', async () => {
  const {plain, storage} = createStorage();
  await storage.openScope(OWN_SCOPE).setItem('draft', 'headache');
  const firstCiphertexts = [...plain.items.values()];
  await storage.openScope(OWN_SCOPE).setItem('draft', 'headache');
  expect([...plain.items.values()]).not.toEqual(firstCiphertexts);
});

it('returns null when the key is lost', async () => {
  const {plain, storage} = createStorage();
  await storage.openScope(OWN_SCOPE).setItem('draft', 'headache');
  const restored = new EncryptedStorage(createMemoryStorage(), plain);
  expect(await restored.openScope(OWN_SCOPE).getItem('draft')).toBeNull();
});

it('applies unawaited operations in call order', async () => {
  const scope = createStorage().storage.openScope(OWN_SCOPE);
  void scope.setItem('draft', 'first');
  void scope.removeItem('draft');
  expect(await scope.getItem('draft')).toBeNull();
});

it('clears one patient and keeps the others', async () => {
  const {storage} = createStorage();
  await storage.openScope(OWN_SCOPE).setItem('draft', 'own');
  await storage.openScope(CHILD_SCOPE).setItem('draft', 'child');
  await storage.clearPatient('child');
  expect(await storage.openScope(OWN_SCOPE).getItem('draft')).toBe('own');
  expect(await storage.openScope(CHILD_SCOPE).getItem('draft')).toBeNull();
});

it('drops a late write to a cleared patient', async () => {
  const {plain, storage} = createStorage();
  const scope = storage.openScope(CHILD_SCOPE);
  await storage.clearPatient('child');
  await scope.setItem('draft', 'late');
  expect(plain.items.size).toBe(0);
});

it('leaves no key or value after clearAll, even with a late write', async () => {
  const {keychain, plain, storage} = createStorage();
  const scope = storage.openScope(OWN_SCOPE);
  await scope.setItem('draft', 'early');
  await Promise.all([storage.clearAll(), scope.setItem('draft', 'late')]);
  expect([...keychain.items, ...plain.items]).toEqual([]);
});
