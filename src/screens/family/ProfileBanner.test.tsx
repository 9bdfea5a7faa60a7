import {fireEvent, screen} from '@testing-library/react-native';
import {CHILD, PATIENT} from '../../../dev/fakeBackend';
import {
  createTestDevice,
  flushUpdates,
  renderRoute,
} from '../../../test/renderApp';

const OWN_LABEL = `For yourself, ${PATIENT.givenName}`;

function createParentDevice() {
  const device = createTestDevice();
  device.backend.account.patients = [PATIENT, CHILD];
  return device;
}

it('switches profile and keeps the tab', async () => {
  await renderRoute(createParentDevice(), 'Chat');

  fireEvent.press(screen.getByRole('button', {name: OWN_LABEL}));
  fireEvent.press(
    await screen.findByRole('radio', {name: new RegExp(`^${CHILD.givenName}`)}),
  );
  await flushUpdates();

  expect(
    screen.getByText(new RegExp(`^For ${CHILD.givenName}`)),
  ).toBeOnTheScreen();
  expect(screen.getByRole('heading', {name: 'Chat'})).toBeOnTheScreen();
});

it('offers no switch on a form', async () => {
  await renderRoute(createParentDevice(), 'ChangePassword');

  expect(screen.getByText(OWN_LABEL)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: OWN_LABEL})).toBeNull();
});
