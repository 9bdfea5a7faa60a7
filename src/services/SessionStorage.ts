import type {Account} from '../api/account';
import type {Tokens} from '../api/Credentials';
import type {Adapters} from '../types/adapters';
import type {EncryptedStorage, ScopedStorage} from './EncryptedStorage';

const SESSION_KEY = 'session';
const INSTALL_MARKER_KEY = 'isInstalled';
const ACCOUNT_ITEM = 'account';

/** After an expiry `tokens` is null, and `userId` names the owner of the PIN and unsent data. */
interface StoredSession {
  userId: string;
  tokens: Tokens | null;
}

/** Keeps the tokens in the keychain and a copy of the account, so that the app opens offline. */
export class SessionStorage {
  constructor(
    private readonly adapters: Pick<
      Adapters,
      'secureStorage' | 'keyValueStorage'
    >,
    private readonly encryptedStorage: EncryptedStorage,
  ) {}

  async readSession(): Promise<StoredSession | null> {
    const {secureStorage, keyValueStorage} = this.adapters;
    // Keychain items survive a reinstall on iOS; the marker does not.
    if ((await keyValueStorage.getItem(INSTALL_MARKER_KEY)) === null) {
      await secureStorage.clear();
      await keyValueStorage.setItem(INSTALL_MARKER_KEY, 'true');
    }
    const json = await secureStorage.getItem(SESSION_KEY);
    return json === null ? null : JSON.parse(json);
  }

  writeSession(session: StoredSession): Promise<void> {
    return this.adapters.secureStorage.setItem(
      SESSION_KEY,
      JSON.stringify(session),
      // The tokens are also refreshed during a call that continues on a locked device.
      {isAvailableWhileLocked: true},
    );
  }

  removeSession(): Promise<void> {
    return this.adapters.secureStorage.removeItem(SESSION_KEY);
  }

  readAccount(userId: string): Promise<Account | null> {
    return this.openAccountScope(userId).getItem(ACCOUNT_ITEM);
  }

  /** Also removes the stored data of each patient for whom the user may no longer act. */
  async writeAccount(account: Account): Promise<void> {
    const userId = account.user.id;
    const previousAccount = await this.readAccount(userId);
    const removedPatients = (previousAccount?.patients ?? []).filter(
      ({id}) => !account.patients.some(patient => patient.id === id),
    );
    for (const {id} of removedPatients) {
      await this.encryptedStorage.clearPatient(id);
    }
    await this.openAccountScope(userId).setItem(ACCOUNT_ITEM, account);
  }

  // The copy survives an expiry, so that a grant that ends before the next sign-in is detected.
  private openAccountScope(userId: string): ScopedStorage {
    return this.encryptedStorage.openScope({userId, kind: 'unsent'});
  }
}
