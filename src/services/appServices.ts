import type {AxiosAdapter} from 'axios';
import {createHttpClient, type HttpClient} from '../api/httpClient';
import {assertSecureServerUrl} from '../api/serverUrl';
import {type CreateSocket, SocketClient} from '../api/SocketClient';
import type {Adapters} from '../types/adapters';
import {Store} from '../utils/Store';
import {AuthSession} from './AuthSession';
import {EncryptedStorage} from './EncryptedStorage';
import {PinLock} from './PinLock';
import {DevicePreferences} from './DevicePreferences';
import {SessionStorage} from './SessionStorage';
import {Teardown} from './Teardown';

export interface AppConfig {
  adapters: Adapters;
  serverUrl: string;
}

/** Replacements for the network libraries' own transports. */
interface Transports {
  httpAdapter?: AxiosAdapter;
  createSocket?: CreateSocket;
}

export interface AppServices {
  adapters: Adapters;
  api: HttpClient;
  socket: SocketClient;
  auth: AuthSession;
  pinLock: PinLock;
  encryptedStorage: EncryptedStorage;
  preferences: DevicePreferences;
  /** Whether the device has a network connection. */
  isOnline: Store<boolean>;
  isForeground: Store<boolean>;
  /** Messages that a sign-out would discard. The outbox sets it. */
  unsentMessageCount: Store<number>;
}

/** Builds the object graph without side effects; `startAppServices` starts it. */
export function createAppServices(
  {adapters, serverUrl}: AppConfig,
  {httpAdapter, createSocket}: Transports = {},
): AppServices {
  assertSecureServerUrl(serverUrl, __DEV__);
  const {secureStorage, keyValueStorage, files, notifications} = adapters;
  const encryptedStorage = new EncryptedStorage(secureStorage, keyValueStorage);
  const sessionStorage = new SessionStorage(adapters, encryptedStorage);
  const unsentMessageCount = new Store(0);
  const teardown = new Teardown();
  const pinLock = new PinLock(secureStorage, () => auth.signOut('pinAttempts'));
  const api = createHttpClient({
    serverUrl,
    adapter: httpAdapter,
    getCredentials: () => auth.getCredentials(),
  });
  const auth: AuthSession = new AuthSession({
    api,
    sessionStorage,
    pinLock,
    teardown,
  });

  teardown.register(() => unsentMessageCount.setState(0));
  teardown.register(() => notifications.clear());
  teardown.register(cause =>
    cause === 'signOut' ? pinLock.clear() : undefined,
  );
  teardown.register(cause =>
    cause === 'signOut'
      ? encryptedStorage.clearAll()
      : encryptedStorage.clearCaches(),
  );
  teardown.register(cause =>
    cause === 'signOut' ? files.clear() : files.clearTemporary(),
  );

  return {
    adapters,
    api,
    socket: new SocketClient(serverUrl, createSocket),
    auth,
    pinLock,
    encryptedStorage,
    preferences: new DevicePreferences(keyValueStorage),
    isOnline: new Store(true),
    isForeground: new Store(true),
    unsentMessageCount,
  };
}
