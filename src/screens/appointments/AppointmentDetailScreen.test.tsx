import {act, fireEvent, screen} from '@testing-library/react-native';
import {PRACTICE} from '../../../dev/fakeBackend';
import {
  createTestDevice,
  flushUpdates,
  renderRoute,
} from '../../../test/renderApp';
import {buildAppointment} from '../../../test/schedulingData';
import {navigationRef} from '../../navigation/navigationRef';

const CANCEL_PATH = '/appointments/{appointmentId}/cancel';

async function renderDetail(appointment) {
  const device = createTestDevice();
  device.backend.http.handle(
    'get',
    '/appointments/{appointmentId}',
    () => appointment,
  );
  await renderRoute(device, 'AppointmentDetail', {
    appointmentId: appointment.id,
  });
  await screen.findByText(appointment.reason);
  return device;
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', {name}));
  await flushUpdates();
}

it.each(['Cancel appointment', 'Reschedule'])(
  'offers to dial the practice for "%s" inside 24 hours',
  async label => {
    const device = await renderDetail(buildAppointment(20 * 60));
    await pressButton(label);
    await pressButton(/^Call/);
    expect(device.adapters.device.dialNumber).toHaveBeenCalledWith(
      PRACTICE.phone,
    );
  },
);

it('shows the call prompt when the server finds the change window closed', async () => {
  const device = await renderDetail(buildAppointment(25 * 60));
  device.backend.http.refuse('post', CANCEL_PATH, 423, 'change_window_closed');
  await pressButton('Cancel appointment');
  await pressButton('Cancel appointment');
  expect(await screen.findByText('Please call the practice')).toBeOnTheScreen();
});

it('keeps the dialog open with the error when cancelling fails', async () => {
  const device = await renderDetail(buildAppointment(25 * 60));
  device.backend.http.refuse('post', CANCEL_PATH, 500, 'server_error');
  await pressButton('Cancel appointment');
  await pressButton('Cancel appointment');
  expect(await screen.findByRole('alert')).toHaveTextContent(/went wrong/);
  expect(
    screen.getByRole('button', {name: 'Keep appointment'}),
  ).toBeOnTheScreen();
});

it('closes the cancel dialog when the screen changes to another appointment', async () => {
  const device = await renderDetail(buildAppointment(25 * 60));
  device.backend.http.handle('get', '/appointments/{appointmentId}', () =>
    buildAppointment(50 * 60, {id: 'appointment-2', reason: 'Cough'}),
  );
  act(() => navigationRef.setParams({appointmentId: 'appointment-2'}));
  await screen.findByText('Cough');
  await pressButton('Cancel appointment');

  act(() => navigationRef.setParams({appointmentId: 'appointment-1'}));
  await flushUpdates();

  expect(screen.queryByRole('button', {name: 'Keep appointment'})).toBeNull();
});

it('offers a new time after a cancellation by the practice', async () => {
  await renderDetail(
    buildAppointment(600, {state: 'cancelled', cancelledBy: 'practice'}),
  );
  expect(screen.queryByRole('button', {name: 'Reschedule'})).toBeNull();
  await pressButton('Book a new time');
  expect(screen.getByDisplayValue('Painful left knee')).toBeOnTheScreen();
});
