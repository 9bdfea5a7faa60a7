import {act, fireEvent, screen} from '@testing-library/react-native';
import {CHILD, PATIENT} from '../../../dev/fakeBackend';
import {renderRoute} from '../../../test/renderApp';
import {createTestDevice} from '../../../test/testDevice';

const HOME_PATH = '/patients/{patientId}/home';

function createDevice(counts = {}) {
  const device = createTestDevice();
  const home = {
    unreadMessageCount: 0,
    readyMedicineCount: 0,
    nextAppointment: null,
    otherProfiles: [],
    ...counts,
  };
  device.backend.http.handle('get', HOME_PATH, () => ({...home}));
  return {device, home};
}

it('shows the unread message count', async () => {
  await renderRoute(createDevice({unreadMessageCount: 2}).device, 'Home');

  expect(
    await screen.findByRole('button', {name: '2 unread messages'}),
  ).toBeOnTheScreen();
});

it('opens the chat of another profile that has unread messages', async () => {
  const {device} = createDevice({
    otherProfiles: [{patientId: CHILD.id, unreadMessageCount: 2}],
  });
  device.backend.account.patients = [PATIENT, CHILD];
  await renderRoute(device, 'Home');

  fireEvent.press(
    await screen.findByRole('button', {
      name: `2 unread messages for ${CHILD.givenName}`,
    }),
  );

  expect(await screen.findByRole('heading', {name: 'Chat'})).toBeOnTheScreen();
  expect(
    screen.getByText(new RegExp(`^For ${CHILD.givenName}`)),
  ).toBeOnTheScreen();
});

it('shows a medicine that becomes ready without a manual refresh', async () => {
  const {device, home} = createDevice();
  await renderRoute(device, 'Home');
  await screen.findByText('No appointments planned');

  home.readyMedicineCount = 1;
  act(() =>
    device.backend.socket.emit('resource:update', {
      resource: 'repeats',
      patientId: null,
    }),
  );

  expect(
    await screen.findByRole('button', {name: '1 medicine ready'}),
  ).toBeOnTheScreen();
});

it('keeps the emergency banner when loading fails', async () => {
  await renderRoute(createTestDevice(), 'Home');
  await screen.findByText('We could not load your overview');

  fireEvent.press(
    screen.getByRole('button', {name: 'Emergency? Call your practice or 112'}),
  );

  expect(
    await screen.findByRole('button', {name: 'Call 1 1 2'}),
  ).toBeOnTheScreen();
});
