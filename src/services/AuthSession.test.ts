import {buildAccount, buildTokens, CHILD, PATIENT} from '../../dev/fakeBackend';
import {
  createTestDevice,
  TEST_PIN,
  type TestDevice,
} from '../../test/testDevice';
import type {AppServices} from './appServices';
import type {StorageKind} from './EncryptedStorage';

const WRONG_PIN = '11112';

const getStatus = ({auth}: AppServices) => auth.state.getState().status;
const flushPromises = () => new Promise(resolve => setTimeout(resolve));

function openScope(
  {encryptedStorage}: AppServices,
  kind: StorageKind,
  patientId = PATIENT.id,
) {
  return encryptedStorage.openScope({
    userId: buildAccount().user.id,
    kind,
    patientId,
  });
}

async function launchWithData(device: TestDevice) {
  const services = await device.launchSignedIn();
  await openScope(services, 'unsent').setItem('outbox', ['hello']);
  await openScope(services, 'cache').setItem('record', ['allergy']);
  device.adapters.files.clear.mockClear();
  return services;
}

async function expireSession({backend}: TestDevice, {auth}: AppServices) {
  backend.http.refuse('get', '/me', 401, 'not_authenticated');
  backend.http.refuse('post', '/refresh', 401, 'not_authenticated');
  await expect(auth.refreshAccount()).rejects.toMatchObject({status: 401});
  await flushPromises();
  backend.http.handle('get', '/me', () => backend.account);
}

function expectWipedDevice({adapters}: TestDevice) {
  expect([...adapters.secureStorage.items.keys()]).toEqual([]);
  expect([...adapters.keyValueStorage.items.keys()]).toEqual(['isInstalled']);
  expect(adapters.files.clear).toHaveBeenCalled();
}

describe('launch', () => {
  it('restores the account offline, locked', async () => {
    const device = createTestDevice();
    await device.launchSignedIn();
    device.setOnline(false);
    const {auth, pinLock} = await device.launchServices();
    expect(auth.state.getState()).toMatchObject({account: buildAccount()});
    expect(pinLock.status.getState()).toBe('locked');
  });

  it('clears the keychain after a reinstall', async () => {
    const device = createTestDevice();
    await device.launchSignedIn();
    await device.adapters.keyValueStorage.clear();
    expect(getStatus(await device.launchServices())).toBe('signedOut');
    expect(device.adapters.secureStorage.items.size).toBe(0);
  });

  it('signs out when PIN setup was never finished', async () => {
    const device = createTestDevice();
    await (await device.launchServices()).auth.signIn(buildTokens());
    expect(getStatus(await device.launchServices())).toBe('signedOut');
    expectWipedDevice(device);
  });

  it('keeps the session when the keychain is unreadable once', async () => {
    const device = createTestDevice();
    await device.launchSignedIn();
    jest
      .spyOn(device.adapters.secureStorage, 'getItem')
      .mockRejectedValueOnce(new Error('Device is locked'));
    const services = await device.launchServices();
    expect(getStatus(services)).toBe('restoreFailed');
    await services.auth.restore();
    expect(getStatus(services)).toBe('signedIn');
  });

  it('stores refreshed tokens in an item that a locked device can write', async () => {
    const device = createTestDevice();
    const credentials = (await device.launchSignedIn()).auth.getCredentials()!;
    const setItem = jest.spyOn(device.adapters.secureStorage, 'setItem');
    await credentials.replaceAccessToken(credentials.getTokens().access);
    expect(setItem).toHaveBeenCalledWith('session', expect.any(String), {
      isAvailableWhileLocked: true,
    });
  });

  it('restores the tokens of the latest refresh', async () => {
    const device = createTestDevice();
    const {auth} = await device.launchSignedIn();
    const credentials = auth.getCredentials()!;
    await credentials.replaceAccessToken(credentials.getTokens().access);
    const restarted = await device.launchServices();
    expect(restarted.auth.getCredentials()?.getTokens()).toEqual(
      credentials.getTokens(),
    );
  });
});

describe('sign-out', () => {
  it('wipes the device while offline', async () => {
    const device = createTestDevice();
    const {auth} = await launchWithData(device);
    device.setOnline(false);
    await auth.signOut();
    expectWipedDevice(device);
  });

  it('revokes the session on the server', async () => {
    const device = createTestDevice();
    const tokens = buildTokens();
    await (await device.launchSignedIn(tokens)).auth.signOut();
    await flushPromises();
    expect(device.backend.http.getRequests('post', '/logout')).toMatchObject([
      {authorization: `Bearer ${tokens.access}`},
    ]);
  });

  it('stores no token from a refresh that finishes afterwards', async () => {
    const device = createTestDevice();
    const {auth} = await device.launchSignedIn();
    const credentials = auth.getCredentials()!;
    const refresh = credentials.replaceAccessToken(
      credentials.getTokens().access,
    );
    await Promise.all([auth.signOut(), refresh]);
    expectWipedDevice(device);
  });

  it('runs the other teardown tasks when one fails', async () => {
    const device = createTestDevice();
    const {auth} = await launchWithData(device);
    device.adapters.notifications.clear.mockRejectedValueOnce(
      new Error('Notification centre failed'),
    );
    await expect(auth.signOut()).rejects.toThrow('Notification centre');
    expectWipedDevice(device);
  });

  it('follows 4 wrong PINs, a restart and 1 wrong PIN', async () => {
    const device = createTestDevice();
    const {pinLock} = await launchWithData(device);
    await Promise.all(
      Array.from({length: 4}, () => pinLock.verifyPin(WRONG_PIN)),
    );
    const restarted = await device.launchServices();
    await restarted.pinLock.verifyPin(WRONG_PIN);
    expect(restarted.auth.state.getState()).toEqual({
      status: 'signedOut',
      reason: 'pinAttempts',
    });
    expectWipedDevice(device);
  });
});

describe('expired session', () => {
  it('removes caches and downloads', async () => {
    const device = createTestDevice();
    const services = await launchWithData(device);
    await expireSession(device, services);
    expect(services.auth.state.getState()).toEqual({
      status: 'signedOut',
      reason: 'expired',
      practice: device.backend.account.practice,
    });
    expect(await openScope(services, 'cache').getItem('record')).toBeNull();
    expect(device.adapters.files.clearTemporary).toHaveBeenCalled();
  });

  it('keeps the outbox and the PIN for the same user', async () => {
    const device = createTestDevice();
    await expireSession(device, await launchWithData(device));
    const services = await device.launchServices();
    await services.auth.signIn(buildTokens());
    expect(services.pinLock.status.getState()).toBe('locked');
    expect(await services.pinLock.verifyPin(TEST_PIN)).toEqual({
      isCorrect: true,
    });
    expect(await openScope(services, 'unsent').getItem('outbox')).toEqual([
      'hello',
    ]);
    expect(device.adapters.files.clear).not.toHaveBeenCalled();
  });

  it('wipes the outbox and the PIN for another user', async () => {
    const device = createTestDevice();
    const services = await launchWithData(device);
    await expireSession(device, services);
    device.backend.account = buildAccount('gp');
    await services.auth.signIn(buildTokens());
    expect(services.pinLock.status.getState()).toBe('setupRequired');
    expect(await openScope(services, 'unsent').getItem('outbox')).toBeNull();
  });
});

it('removes the stored data of a patient whose grant has ended', async () => {
  const device = createTestDevice();
  device.backend.account.patients = [PATIENT, CHILD];
  const services = await device.launchSignedIn();
  await openScope(services, 'unsent', CHILD.id).setItem('draft', 'fever');
  device.backend.account = buildAccount();
  await services.auth.refreshAccount();
  expect(
    await openScope(services, 'unsent', CHILD.id).getItem('draft'),
  ).toBeNull();
});
