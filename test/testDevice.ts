import {buildAccount, buildTokens, createFakeBackend} from '../dev/fakeBackend';
import type {Role} from '../src/api/account';
import {createAppServices} from '../src/services/appServices';
import {createFakeAdapters} from './fakeAdapters';

export const TEST_PIN = '24680';

/** A device and its backend. The storage outlives the services, as it outlives a restart. */
export function createTestDevice(role: Role = 'patient') {
  const adapters = createFakeAdapters();
  const backend = createFakeBackend(buildAccount(role));

  /** Each call is a launch of the app. */
  async function launchServices() {
    const services = createAppServices(
      {adapters, serverUrl: 'https://nabij.test'},
      {
        httpAdapter: backend.http.adapter,
        createSocket: backend.socket.createSocket,
      },
    );
    await services.auth.restore();
    return services;
  }

  return {
    adapters,
    backend,
    launchServices,
    /** A first launch, signed in and unlocked with TEST_PIN. */
    async launchSignedIn(tokens = buildTokens()) {
      const services = await launchServices();
      await services.auth.signIn(tokens);
      await services.pinLock.setPin(TEST_PIN);
      return services;
    },
    setOnline(isOnline: boolean) {
      backend.http.isReachable = isOnline;
      adapters.connectivity.setOnline(isOnline);
    },
  };
}

export type TestDevice = ReturnType<typeof createTestDevice>;
