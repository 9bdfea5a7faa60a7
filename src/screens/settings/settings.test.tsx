import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {PRACTICE} from '../../../dev/fakeBackend';
import {
  createTestDevice,
  flushUpdates,
  renderApp,
  renderRoute,
  renderSignedIn,
} from '../../../test/renderApp';
import {EmergencyCallBanner} from '../emergency/EmergencyCallBanner';
import {ErrorBoundary} from '../startup/ErrorBoundary';

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', {name}));
  await flushUpdates();
}

describe('Settings', () => {
  it('restores the notification switch when saving fails, and retries', async () => {
    const device = createTestDevice();
    await renderRoute(device, 'Settings');
    device.backend.http.isReachable = false;
    fireEvent.press(screen.getByRole('switch'));
    await screen.findByText(/cannot reach the practice/);
    await waitFor(() => expect(screen.getByRole('switch')).toBeChecked());

    device.backend.http.isReachable = true;
    await pressButton('Try again');
    await waitFor(() =>
      expect(device.backend.account.user.notificationsEnabled).toBe(false),
    );
  });

  it('opens the system settings when notifications stay denied', async () => {
    const device = createTestDevice();
    device.adapters.permissions.check.mockResolvedValue('denied');
    device.adapters.permissions.request.mockResolvedValue('denied');
    await renderRoute(device, 'Settings');
    await pressButton('Allow notifications');
    await waitFor(() =>
      expect(device.adapters.device.openSettings).toHaveBeenCalled(),
    );
  });

  it('opens the privacy statement', async () => {
    const device = createTestDevice();
    await renderRoute(device, 'Settings');
    await pressButton(/^Privacy statement/);
    expect(device.adapters.device.openPrivacyStatement).toHaveBeenCalled();
  });

  it('reports a device that cannot open the privacy statement', async () => {
    const device = createTestDevice();
    device.adapters.device.openPrivacyStatement.mockRejectedValue(
      new Error('Unable to open URL'),
    );
    await renderRoute(device, 'Settings');
    await pressButton(/^Privacy statement/);
    expect(await screen.findByText(/has no browser/)).toBeOnTheScreen();
  });

  it('follows the first supported device language', async () => {
    const device = createTestDevice();
    device.adapters.device.getLanguageTags.mockReturnValue([
      'tr-TR',
      'nl-BE',
      'en-GB',
    ]);
    await renderRoute(device, 'Settings');
    expect(
      await screen.findByRole('tab', {name: 'Instellingen'}),
    ).toBeOnTheScreen();
  });

  it('warns about unsent messages before signing out', async () => {
    const {unsentMessageCount} = await renderRoute(
      createTestDevice(),
      'Settings',
    );
    act(() => unsentMessageCount.setState(2));
    await pressButton('Sign out');
    expect(
      await screen.findByText(/2 messages have not been sent/),
    ).toBeOnTheScreen();
  });
});

describe('emergency sheet', () => {
  async function openSheet(serverDate: string) {
    const device = createTestDevice();
    device.backend.http.responseHeaders.date = serverDate;
    await renderSignedIn(<EmergencyCallBanner />, device);
    await pressButton(/^Emergency/);
    return device.adapters.device.dialNumber;
  }

  it.each([
    [
      'Mon, 12 Jan 2026 10:00:00 GMT',
      [PRACTICE.phone, PRACTICE.outOfHoursPhone],
    ],
    ['Mon, 12 Jan 2026 20:00:00 GMT', [PRACTICE.outOfHoursPhone]],
  ])('at %s dials %s', async (serverDate, expectedNumbers) => {
    const dialNumber = await openSheet(serverDate);
    for (const button of screen.getAllByRole('button', {name: /^Call 0/})) {
      fireEvent.press(button);
    }
    await flushUpdates();
    expect(dialNumber.mock.calls.flat()).toEqual(expectedNumbers);
  });

  it('offers the practice on sign-in after an expired session', async () => {
    const device = createTestDevice();
    device.backend.http.refuse('post', '/refresh', 401, 'not_authenticated');
    const {auth} = await device.launchSignedIn();
    device.backend.http.refuse('get', '/me', 401, 'not_authenticated');
    await expect(auth.refreshAccount()).rejects.toMatchObject({status: 401});

    await renderApp(device);
    await pressButton(/^Emergency/);

    expect(
      screen.getByText(`Call ${PRACTICE.outOfHoursPhone}`),
    ).toBeOnTheScreen();
  });

  it('shows the number on a device without a dialler', async () => {
    const dialNumber = await openSheet(new Date().toUTCString());
    dialNumber.mockResolvedValue(false);
    await pressButton('Call 1 1 2');
    expect(await screen.findByText(/Call 112 from a phone/)).toBeOnTheScreen();
  });
});

it('recovers from a render error through the retry button', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const Probe = jest.fn((): null => {
    throw new Error('Render failed');
  });
  await renderSignedIn(
    <ErrorBoundary>
      <Probe />
    </ErrorBoundary>,
  );
  Probe.mockImplementation(() => null);
  await pressButton('Try again');
  expect(screen.queryByText('Something went wrong')).toBeNull();
  consoleError.mockRestore();
});
