import {act, fireEvent, screen} from '@testing-library/react-native';
import {FakeRefusal} from '../../../../dev/fakeBackend';
import {
  createTestDevice,
  flushUpdates,
  renderRoute,
} from '../../../../test/renderApp';
import {
  addMinutes,
  buildAppointment,
  buildAppointmentPage,
  buildFreeSlot,
} from '../../../../test/schedulingData';
import {navigationRef} from '../../../navigation/navigationRef';

const LIST_PATH = '/patients/{patientId}/appointments';
const TUESDAY_SLOT = buildFreeSlot('slot-1', '2035-01-16T08:10:00Z');
const THURSDAY_SLOT = buildFreeSlot('slot-2', '2035-01-18T13:00:00Z');

function createDevice(slots = [TUESDAY_SLOT, THURSDAY_SLOT]) {
  const device = createTestDevice();
  const {http} = device.backend;
  http.handle('get', LIST_PATH, () => buildAppointmentPage([]));
  http.handle('get', '/slots/free', () => ({
    weekStart: '2035-01-15',
    slots,
    nextFreeDate: null,
  }));
  http.handle('post', LIST_PATH, () => buildAppointment(3000));
  http.handle('get', '/appointments/{appointmentId}', () =>
    buildAppointment(3000),
  );
  return device;
}

async function press(role, name) {
  fireEvent.press(await screen.findByRole(role, {name}));
  await flushUpdates();
}

async function openPicker(device) {
  await renderRoute(device, 'BookAppointment', {
    reason: 'Cough',
    triageSessionId: 'triage-1',
  });
  await press('button', 'Continue');
}

async function openConfirmation(device, time = /^09:10/) {
  await openPicker(device);
  await press('radio', time);
  await press('button', 'Continue');
}

function listRouteNames() {
  return navigationRef.getRootState().routes.map(route => route.name);
}

it('requires a reason', async () => {
  await renderRoute(createDevice(), 'BookAppointment');
  await press('button', 'Continue');
  expect(
    screen.getByText('Please say what the appointment is for.'),
  ).toBeOnTheScreen();
});

it('explains the limit before asking for a reason', async () => {
  const device = createDevice();
  device.backend.http.handle('get', LIST_PATH, () =>
    buildAppointmentPage([], true),
  );
  await renderRoute(device, 'BookAppointment');
  expect(
    await screen.findByText('You already have 3 appointments'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Continue'})).toBeNull();
});

it('opens on the first free day, in the timezone of the practice', async () => {
  await openPicker(createDevice());
  expect(
    await screen.findByRole('radio', {name: /^Tuesday 16 January.*1 free/}),
  ).toBeChecked();
  expect(screen.getByRole('radio', {name: /^Monday.*Full/})).toBeDisabled();
  expect(
    screen.getByRole('radio', {name: '09:10, Dr M. Visser'}),
  ).toBeOnTheScreen();
});

it('requests the week of the next free slot from an empty week', async () => {
  const device = createDevice();
  device.backend.http.handle('get', '/slots/free', () => ({
    weekStart: '2035-01-15',
    slots: [],
    nextFreeDate: '2035-02-14',
  }));
  await openPicker(device);
  await press('button', 'Show next free time');
  expect(
    device.backend.http.getRequests('get', '/slots/free').at(-1).query,
  ).toEqual({type: 'inPerson', date: '2035-02-12'});
});

it('books the prefilled reason and replaces the steps with the appointment', async () => {
  const device = createDevice();
  await openConfirmation(device);
  await press('button', 'Confirm appointment');
  expect(
    device.backend.http.getRequests('post', LIST_PATH).map(({body}) => body),
  ).toEqual([{slotId: 'slot-1', reason: 'Cough', triageSessionId: 'triage-1'}]);
  expect(listRouteNames()).toEqual(['Tabs', 'AppointmentDetail']);
});

it('refreshes the slots and keeps the reason when the slot was just taken', async () => {
  const slots = [TUESDAY_SLOT, THURSDAY_SLOT];
  const device = createDevice();
  device.backend.http.handle('get', '/slots/free', () => ({
    weekStart: '2035-01-15',
    slots: [...slots],
    nextFreeDate: null,
  }));
  device.backend.http.handle('post', LIST_PATH, () => {
    slots.shift();
    throw new FakeRefusal(409, 'slot_taken');
  });
  await openConfirmation(device);
  await press('button', 'Confirm appointment');
  expect(await screen.findByText(/slot just taken/)).toBeOnTheScreen();
  expect(screen.queryByRole('radio', {name: /^09:10/})).toBeNull();

  await press('radio', /^14:00/);
  await press('button', 'Continue');
  expect(screen.getByLabelText('Reason, Cough')).toBeOnTheScreen();
});

it('shows another refusal in its own words, on the confirmation', async () => {
  const device = createDevice();
  device.backend.http.refuse('post', LIST_PATH, 422, 'appointment_overlap');
  await openConfirmation(device);
  await press('button', 'Confirm appointment');
  expect(
    await screen.findByText(/already an appointment planned/),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/slot just taken/)).toBeNull();
});

it('says that changing needs a phone call when the deadline has passed', async () => {
  await openConfirmation(
    createDevice([
      {...TUESDAY_SLOT, changeDeadline: addMinutes(Date.now(), -1)},
    ]),
  );
  expect(
    screen.getByText(/you will need to call the practice/),
  ).toBeOnTheScreen();
});

it('disables the confirmation while offline', async () => {
  const device = createDevice();
  await openConfirmation(device);
  act(() => device.setOnline(false));
  expect(
    screen.getByRole('button', {name: 'Confirm appointment'}),
  ).toBeDisabled();
  expect(screen.getByText('Booking needs a connection.')).toBeOnTheScreen();
});

it('asks before discarding a typed reason', async () => {
  await renderRoute(createDevice(), 'BookAppointment');
  fireEvent.changeText(
    screen.getByLabelText('What is the appointment for?'),
    'Cough',
  );
  await flushUpdates();
  await press('button', 'Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
