import {gcm} from '@noble/ciphers/aes.js';
import {
  bytesToHex,
  hexToBytes,
  managedNonce,
  randomBytes,
  utf8ToBytes,
} from '@noble/ciphers/utils.js';
import type {
  KeyValueStorageAdapter,
  SecureStorageAdapter,
} from '../types/adapters';
import {TaskQueue} from '../utils/TaskQueue';

const KEYCHAIN_KEY = 'storageKey';
const KEY_PREFIX = 'encrypted';
const KEY_LENGTH_BYTES = 32;

/** `unsent` (outbox, drafts) survives an expired session; `cache` does not. */
export type StorageKind = 'cache' | 'unsent';

interface StorageScope {
  userId: string;
  kind: StorageKind;
  patientId?: string;
}

/** JSON values within one scope. Operations run in call order. */
export interface ScopedStorage {
  getItem<Value>(name: string): Promise<Value | null>;
  setItem(name: string, value: unknown): Promise<void>;
  removeItem(name: string): Promise<void>;
}

type ScopeFilter = (scope: {kind: string; patientId: string}) => boolean;

const createCipher = managedNonce(gcm);

// Hermes has no TextDecoder.
function decodeUtf8(bytes: Uint8Array): string {
  return decodeURIComponent(bytesToHex(bytes).replace(/../g, '%$&'));
}

/** AES-256-GCM over the key-value storage, with the key in the keychain. */
export class EncryptedStorage {
  private readonly queue = new TaskQueue();
  private key: Uint8Array | null = null;
  private readonly clearedScopeFilters: ScopeFilter[] = [];

  constructor(
    private readonly keychain: SecureStorageAdapter,
    private readonly storage: KeyValueStorageAdapter,
  ) {}

  /** Once the scope is cleared, writes through the result are dropped: a late one cannot restore data. */
  openScope({userId, kind, patientId = ''}: StorageScope): ScopedStorage {
    const firstFilterIndex = this.clearedScopeFilters.length;
    const getKey = (name: string): string =>
      [KEY_PREFIX, userId, kind, patientId, name].join('/');
    const runWrite = async (write: () => Promise<void>): Promise<void> => {
      const isCleared = this.clearedScopeFilters
        .slice(firstFilterIndex)
        .some(isMatch => isMatch({kind, patientId}));
      if (!isCleared) {
        await this.queue.run(write);
      }
    };
    return {
      getItem: name => this.queue.run(() => this.readValue(getKey(name))),
      setItem: (name, value) =>
        runWrite(() => this.writeValue(getKey(name), value)),
      removeItem: name => runWrite(() => this.storage.removeItem(getKey(name))),
    };
  }

  clearPatient(patientId: string): Promise<void> {
    return this.clearScopes(scope => scope.patientId === patientId);
  }

  clearCaches(): Promise<void> {
    return this.clearScopes(scope => scope.kind === 'cache');
  }

  async clearAll(): Promise<void> {
    const removeKey = (): Promise<void> => {
      this.key = null;
      return this.keychain.removeItem(KEYCHAIN_KEY);
    };
    await Promise.all([
      this.queue.run(removeKey),
      this.clearScopes(() => true),
    ]);
  }

  private async readValue<Value>(storageKey: string): Promise<Value | null> {
    const ciphertext = await this.storage.getItem(storageKey);
    if (ciphertext === null) {
      return null;
    }
    const cipher = createCipher(await this.loadKey(), utf8ToBytes(storageKey));
    try {
      return JSON.parse(decodeUtf8(cipher.decrypt(hexToBytes(ciphertext))));
    } catch {
      // A value that fails authentication was written under a lost key and cannot be recovered.
      return null;
    }
  }

  private async writeValue(storageKey: string, value: unknown): Promise<void> {
    // The storage key is the associated data, so a value cannot be read under another scope.
    const cipher = createCipher(await this.loadKey(), utf8ToBytes(storageKey));
    const ciphertext = cipher.encrypt(utf8ToBytes(JSON.stringify(value)));
    await this.storage.setItem(storageKey, bytesToHex(ciphertext));
  }

  private async loadKey(): Promise<Uint8Array> {
    if (!this.key) {
      let hexKey = await this.keychain.getItem(KEYCHAIN_KEY);
      if (hexKey === null) {
        hexKey = bytesToHex(randomBytes(KEY_LENGTH_BYTES));
        await this.keychain.setItem(KEYCHAIN_KEY, hexKey);
      }
      this.key = hexToBytes(hexKey);
    }
    return this.key;
  }

  private clearScopes(isMatch: ScopeFilter): Promise<void> {
    this.clearedScopeFilters.push(isMatch);
    return this.queue.run(async () => {
      const storageKeys = (await this.storage.getAllKeys()).filter(key => {
        const [prefix, , kind, patientId] = key.split('/');
        return prefix === KEY_PREFIX && isMatch({kind, patientId});
      });
      await Promise.all(storageKeys.map(key => this.storage.removeItem(key)));
    });
  }
}
