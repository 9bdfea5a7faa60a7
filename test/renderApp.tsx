import {notifyManager, timeoutManager} from '@tanstack/react-query';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import type {ReactElement} from 'react';
import {AppState, type AppStateStatus} from 'react-native';
import {AccountProvider} from '../src/context/AccountProvider';
import {AppProviders} from '../src/context/AppProviders';
import {NavigationRoot} from '../src/navigation/NavigationRoot';
import {navigationRef} from '../src/navigation/navigationRef';
import {RootNavigator} from '../src/navigation/RootNavigator';
import type {AppServices} from '../src/services/appServices';
import type {RouteName, RouteParams} from '../src/types/routes';
import {createTestDevice, TEST_PIN} from './testDevice';

export {createTestDevice, TEST_PIN};

// TanStack Query notifies its observers from a timer, which is outside the test's own act().
notifyManager.setNotifyFunction(notify => act(notify));

// A request that settles after its test starts a cache timer, which would keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: timer => clearTimeout(timer),
  clearInterval: timer => clearInterval(timer),
});

/** Lets pending promises and zero-delay timers run. It needs real timers. */
export async function flushUpdates() {
  await act(() => new Promise<void>(resolve => setTimeout(resolve)));
}

async function renderWithServices(
  services: AppServices,
  content = <RootNavigator />,
) {
  render(<AppProviders services={services}>{content}</AppProviders>);
  await flushUpdates();
  return services;
}

/** Launches the app with what `device` has stored: sign-in on a new device, otherwise the lock. */
export async function renderApp(device = createTestDevice()) {
  return renderWithServices(await device.launchServices());
}

/** The whole app, signed in and unlocked, on its first tab. */
export async function renderSignedInApp(device = createTestDevice()) {
  return renderWithServices(await device.launchSignedIn());
}

/** The signed-in app on a registered stack screen or tab. */
export async function renderRoute<Name extends RouteName>(
  device: ReturnType<typeof createTestDevice>,
  name: Name,
  params?: RouteParams[Name],
) {
  const services = await renderSignedInApp(device);
  const isStackRoute = navigationRef.getRootState()?.routeNames.includes(name);
  const payload = isStackRoute
    ? {name, params}
    : {name: 'Tabs', params: {screen: name, params}};
  act(() => navigationRef.dispatch({type: 'NAVIGATE', payload}));
  await flushUpdates();
  return services;
}

/** One element with the signed-in providers around it, but no navigator. */
export async function renderSignedIn(
  element: ReactElement,
  device = createTestDevice(),
) {
  return renderWithServices(
    await device.launchSignedIn(),
    <AccountProvider account={device.backend.account}>
      <NavigationRoot>{element}</NavigationRoot>
    </AccountProvider>,
  );
}

export async function enterPin(pin = TEST_PIN) {
  for (const digit of pin) {
    fireEvent.press(screen.getByRole('button', {name: digit}));
  }
  await flushUpdates();
}

/** Sends `status` to each AppState listener that has been added in this test. */
export async function setAppState(status: AppStateStatus) {
  act(() =>
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.filter(([event]) => event === 'change')
      .forEach(([, listener]) => listener(status)),
  );
  await flushUpdates();
}
