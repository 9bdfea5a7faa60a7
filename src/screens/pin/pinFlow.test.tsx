import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  createTestDevice,
  enterPin,
  renderApp,
  renderRoute,
  renderSignedInApp,
  setAppState,
  TEST_PIN,
} from '../../../test/renderApp';
import {buildTokens} from '../../../dev/fakeBackend';
import {BACKGROUND_LOCK_TIMEOUT_MS} from '../../services/PinLock';

const findHeading = (name: string) => screen.findByRole('heading', {name});
const findSettingsTab = () => screen.findByRole('tab', {name: 'Settings'});

async function renderPinSetup() {
  const services = await renderApp();
  await act(() => services.auth.signIn(buildTokens()));
}

async function renderLockedApp(device = createTestDevice()) {
  await device.launchSignedIn();
  return renderApp(device);
}

async function resumeAfter(durationMs: number) {
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  await setAppState('background');
  now.mockReturnValue(Date.now() + durationMs);
  await setAppState('active');
  now.mockRestore();
}

describe('PIN setup', () => {
  it('opens the app after the same PIN is entered twice', async () => {
    await renderPinSetup();
    await enterPin();
    await findHeading('Repeat your PIN');
    await enterPin();
    expect(await findSettingsTab()).toBeOnTheScreen();
  });

  it('rejects five identical digits', async () => {
    await renderPinSetup();
    await enterPin('77777');
    expect(screen.getByRole('alert')).toHaveTextContent(/same digit/);
  });

  it('starts again when the repeated PIN differs', async () => {
    await renderPinSetup();
    await enterPin('24680');
    await enterPin('24681');
    expect(screen.getByRole('alert')).toHaveTextContent(/different/);
    expect(await findHeading('Choose a PIN')).toBeOnTheScreen();
  });
});

describe('PIN lock', () => {
  it('mounts no screen before the first unlock', async () => {
    await renderLockedApp();
    expect(screen.queryAllByRole('tab', {includeHiddenElements: true})).toEqual(
      [],
    );
  });

  it('unlocks offline', async () => {
    const device = createTestDevice();
    await device.launchSignedIn();
    device.setOnline(false);
    await renderApp(device);
    await enterPin();
    expect(await findSettingsTab()).toBeOnTheScreen();
  });

  it('deletes the last digit', async () => {
    await renderLockedApp();
    await enterPin('249');
    fireEvent.press(screen.getByRole('button', {name: 'Delete last digit'}));
    await enterPin('680');
    expect(await findSettingsTab()).toBeOnTheScreen();
  });

  it('shows the remaining attempt count after a wrong PIN', async () => {
    await renderLockedApp();
    await enterPin('11112');
    expect(
      await screen.findByText('Wrong PIN. 4 tries left.'),
    ).toBeOnTheScreen();
  });

  it('signs out through Forgot PIN', async () => {
    await renderLockedApp();
    fireEvent.press(screen.getByRole('button', {name: 'Forgot PIN'}));
    fireEvent.press(await screen.findByRole('button', {name: 'Sign out'}));
    expect(
      await screen.findByText('Sign in to choose a new PIN.'),
    ).toBeOnTheScreen();
  });

  it('stays unlocked after a short time in the background', async () => {
    await renderSignedInApp();
    await resumeAfter(BACKGROUND_LOCK_TIMEOUT_MS - 1);
    expect(await findSettingsTab()).toBeOnTheScreen();
  });

  it('hides an open dialog behind the lock and restores it', async () => {
    await renderRoute(createTestDevice(), 'Settings');
    fireEvent.press(screen.getByRole('button', {name: 'Sign out'}));
    await findHeading('Sign out?');

    await resumeAfter(BACKGROUND_LOCK_TIMEOUT_MS);
    expect(screen.queryByText('Sign out?')).toBeNull();

    await enterPin();
    expect(await findHeading('Sign out?')).toBeOnTheScreen();
  });
});

describe('Change PIN', () => {
  it('replaces the PIN after the current one is entered', async () => {
    const {pinLock} = await renderRoute(createTestDevice(), 'ChangePin');
    await enterPin(TEST_PIN);
    await findHeading('Choose a new PIN');
    await enterPin('97531');
    await enterPin('97531');
    await screen.findByText('Your PIN has been changed');
    expect(await pinLock.verifyPin('97531')).toEqual({isCorrect: true});
  });

  it('counts a wrong current PIN as a failed attempt', async () => {
    await renderRoute(createTestDevice(), 'ChangePin');
    await enterPin('11112');
    expect(
      await screen.findByText('Wrong PIN. 4 tries left.'),
    ).toBeOnTheScreen();
  });
});
