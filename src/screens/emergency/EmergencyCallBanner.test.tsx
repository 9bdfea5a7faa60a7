import {screen} from '@testing-library/react-native';
import {createChatDevice} from '../../../test/chatDevice';
import {
  createTestDevice,
  renderApp,
  renderRoute,
} from '../../../test/renderApp';

async function renderLockedApp() {
  const device = createTestDevice();
  await device.launchSignedIn();
  await renderApp(device);
}

it.each([
  ['sign-in', () => renderApp()],
  ['the PIN lock', renderLockedApp],
  ['a new message', () => renderRoute(createChatDevice(), 'NewThread')],
])('shows on %s', async (_screenName, renderScreen) => {
  await renderScreen();

  expect(screen.getByRole('button', {name: /^Emergency/})).toBeOnTheScreen();
});
