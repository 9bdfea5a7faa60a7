import {replaceEqualDeep} from '@tanstack/react-query';
import {
  type Account,
  type AccountChanges,
  fetchAccount,
  patchAccount,
  type Practice,
  requestRefresh,
  revokeSession,
} from '../api/account';
import {Credentials, type Tokens} from '../api/Credentials';
import type {HttpClient} from '../api/httpClient';
import {Store} from '../utils/Store';
import {TaskQueue} from '../utils/TaskQueue';
import type {PinLock} from './PinLock';
import type {SessionStorage} from './SessionStorage';
import type {Teardown} from './Teardown';

type SignOutReason = 'user' | 'forgotPin' | 'pinAttempts' | 'expired';

export type AuthState =
  | {status: 'restoring'}
  | {status: 'restoreFailed'}
  // `practice` is known after an expiry only: every other sign-out wipes the stored account.
  | {status: 'signedOut'; reason: SignOutReason | null; practice?: Practice}
  | {status: 'signedIn'; account: Account; credentials: Credentials};

export function getKnownPractice(state: AuthState): Practice | undefined {
  if (state.status === 'signedIn') {
    return state.account.practice;
  }
  return state.status === 'signedOut' ? state.practice : undefined;
}

interface AuthDependencies {
  api: HttpClient;
  sessionStorage: SessionStorage;
  pinLock: PinLock;
  teardown: Teardown;
}

/** Who is signed in on this device. Storage changes run one at a time, in call order. */
export class AuthSession {
  readonly state = new Store<AuthState>({status: 'restoring'});
  private readonly queue = new TaskQueue();

  constructor(private readonly dependencies: AuthDependencies) {}

  getCredentials(): Credentials | null {
    const state = this.state.getState();
    return state.status === 'signedIn' ? state.credentials : null;
  }

  /** Reads the stored session without using the network. Does nothing once it has succeeded. */
  restore = (): Promise<void> =>
    this.queue.run(async () => {
      const {status} = this.state.getState();
      if (status === 'restoring' || status === 'restoreFailed') {
        // The keychain is unreadable while the device is locked: keep the data and allow a retry.
        this.state.setState(
          await this.readState().catch(() => ({status: 'restoreFailed'})),
        );
      }
    });

  /** Loads the account for `tokens`; the app then asks for the PIN or for a new one. */
  signIn = async (tokens: Tokens): Promise<void> => {
    const {api, sessionStorage, pinLock} = this.dependencies;
    const credentials = this.createCredentials(tokens);
    const account = await fetchAccount(api, credentials);
    const userId = account.user.id;
    await this.queue.run(async () => {
      if ((await sessionStorage.readSession())?.userId !== userId) {
        await this.wipeDevice();
      }
      await sessionStorage.writeAccount(account);
      await sessionStorage.writeSession({
        userId,
        tokens: credentials.getTokens(),
      });
      await pinLock.restore();
      this.state.setState({status: 'signedIn', account, credentials});
    });
  };

  /** Takes effect at once, also offline. */
  signOut = (
    reason: Exclude<SignOutReason, 'expired'> = 'user',
  ): Promise<void> => {
    const credentials = this.getCredentials();
    if (credentials) {
      this.revokeInBackground(credentials);
    }
    const wipe = this.queue.run(() => this.wipeDevice());
    this.state.setState({status: 'signedOut', reason});
    return wipe;
  };

  refreshAccount = (): Promise<Account> =>
    this.loadAccount(() => fetchAccount(this.dependencies.api));

  updateAccount = (changes: AccountChanges): Promise<Account> =>
    this.loadAccount(() => patchAccount(this.dependencies.api, changes));

  private async loadAccount(request: () => Promise<Account>): Promise<Account> {
    const credentials = this.getCredentials();
    const response = await request();
    const state = this.state.getState();
    if (state.status !== 'signedIn' || state.credentials !== credentials) {
      return response;
    }
    // Unchanged parts keep their identity, so a periodic refresh re-renders nothing.
    const account = replaceEqualDeep(state.account, response);
    if (account !== state.account) {
      this.state.setState({...state, account});
      await this.queue.run(() =>
        this.dependencies.sessionStorage.writeAccount(account),
      );
    }
    return account;
  }

  private async readState(): Promise<AuthState> {
    const {sessionStorage, pinLock} = this.dependencies;
    const session = await sessionStorage.readSession();
    if (!session) {
      return {status: 'signedOut', reason: null};
    }
    const account = await sessionStorage.readAccount(session.userId);
    if (!session.tokens) {
      return {
        status: 'signedOut',
        reason: 'expired',
        practice: account?.practice,
      };
    }
    const credentials = this.createCredentials(session.tokens);
    if (account && (await pinLock.restore())) {
      return {status: 'signedIn', account, credentials};
    }
    // Without a PIN, whoever holds the device could choose one and enter.
    this.revokeInBackground(credentials);
    await this.wipeDevice();
    return {status: 'signedOut', reason: null};
  }

  private createCredentials(tokens: Tokens): Credentials {
    const {api} = this.dependencies;
    const credentials: Credentials = new Credentials(tokens, {
      clock: api.clock,
      requestRefresh: refreshToken => requestRefresh(api, refreshToken),
      onRefreshed: () => this.storeTokens(credentials),
      onExpired: () => this.expireSession(credentials),
    });
    return credentials;
  }

  private getUserId(credentials: Credentials): string | null {
    const state = this.state.getState();
    return state.status === 'signedIn' && state.credentials === credentials
      ? state.account.user.id
      : null;
  }

  private storeTokens(credentials: Credentials): Promise<void> {
    return this.queue.run(async () => {
      const userId = this.getUserId(credentials);
      if (userId) {
        await this.dependencies.sessionStorage.writeSession({
          userId,
          tokens: credentials.getTokens(),
        });
      }
    });
  }

  private async expireSession(credentials: Credentials): Promise<void> {
    const {sessionStorage, teardown} = this.dependencies;
    const userId = this.getUserId(credentials);
    if (userId) {
      const cleanup = this.queue.run(() =>
        Promise.all([
          teardown.run('expiry'),
          sessionStorage.writeSession({userId, tokens: null}),
        ]),
      );
      this.state.setState({
        status: 'signedOut',
        reason: 'expired',
        practice: getKnownPractice(this.state.getState()),
      });
      await cleanup;
    }
  }

  private async wipeDevice(): Promise<void> {
    const {sessionStorage, teardown} = this.dependencies;
    await Promise.all([
      teardown.run('signOut'),
      sessionStorage.removeSession(),
    ]);
  }

  // If the request fails, the device holds no tokens and the server's session expires by itself.
  private revokeInBackground(credentials: Credentials): void {
    revokeSession(this.dependencies.api, credentials).catch(() => undefined);
  }
}
