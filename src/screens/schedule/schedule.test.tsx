import {fireEvent, screen} from '@testing-library/react-native';
import {
  createTestDevice,
  flushUpdates,
  renderRoute,
} from '../../../test/renderApp';
import {
  buildAppointment,
  buildSchedule,
  buildSlot,
} from '../../../test/schedulingData';
import {toInstant} from '../../utils/calendarDates';

const [CLINICIAN] = buildSchedule('', []).clinicians;
const FORM_PARAMS = {clinician: CLINICIAN, date: '2035-07-02'};
const SUMMARY = {
  freeCount: 4,
  blockedCount: 0,
  bookedCount: 1,
  appointments: [],
};
const AFFECTED = {
  id: 'appointment-1',
  start: '2035-07-02T07:00:00Z',
  patientName: 'Jan van der Berg',
  patientPhone: '06 12345678',
  isSignedIn: false,
};

async function press(role, name) {
  fireEvent.press(await screen.findByRole(role, {name}));
  await flushUpdates();
}

async function renderNextWeek(role, slotFields = {}) {
  const device = createTestDevice(role);
  device.backend.http.handle('get', '/schedule', ({query: {date}}) =>
    buildSchedule(date, [
      buildSlot(
        'slot-1',
        toInstant(date, '09:00', 'Europe/Amsterdam'),
        slotFields,
      ),
    ]),
  );
  await renderRoute(device, 'Schedule');
  await press('button', 'Next week');
  return device;
}

async function reviewBlock(role, summary) {
  const device = createTestDevice(role);
  device.backend.http.handle('get', '/slots/range', () => summary);
  device.backend.http.handle('post', '/slots/block', () => ({slotCount: 5}));
  await renderRoute(device, 'ChangeSlots', FORM_PARAMS);
  await press('button', 'Review');
  return device.backend.http;
}

it("does not show one clinician's slots while another's are loading", async () => {
  const device = await renderNextWeek('assistant');
  await screen.findByRole('button', {name: /^09:00/});
  device.backend.http.handle('get', '/schedule', () => new Promise(() => {}));
  await press('button', /^Clinician/);
  await press('radio', /El Amrani/);
  expect(
    screen.getByRole('button', {name: 'Clinician, Dr Y. El Amrani'}),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^09:00/})).toBeNull();
});

it("shows an appointment's outcome on its slot", async () => {
  await renderNextWeek('gp', {
    state: 'booked',
    appointment: {
      id: 'appointment-1',
      state: 'completed',
      patientName: 'Anna de Vries',
    },
  });
  expect(
    await screen.findByRole('button', {name: /Completed, Anna de Vries/}),
  ).toBeOnTheScreen();
});

it('names a recorded outcome and offers to correct it', async () => {
  const device = createTestDevice('gp');
  const appointment = buildAppointment(-30, {state: 'completed'});
  device.backend.http.handle(
    'get',
    '/appointments/{appointmentId}',
    () => appointment,
  );
  await renderRoute(device, 'StaffAppointment', {
    appointmentId: appointment.id,
  });
  expect(await screen.findByText('Marked as completed')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Change to no-show'})).toBeEnabled();
});

it('lets an admin block a slot but not book it', async () => {
  await renderNextWeek('admin');
  await press('button', /^09:00/);
  expect(screen.getByRole('button', {name: 'Block slot'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^Book/})).toBeNull();
});

it('reports a slot that changed before it could be removed', async () => {
  const device = await renderNextWeek('gp');
  device.backend.http.handle('post', '/slots/remove', () => ({slotCount: 0}));
  await press('button', /^09:00/);
  await press('button', 'Remove slot');
  expect(
    await screen.findByText(/This slot has just changed/),
  ).toBeOnTheScreen();
});

it("sends a single slot's time as the practice's wall-clock time", async () => {
  const device = createTestDevice('gp');
  device.backend.http.refuse('post', '/slots', 422, 'slot_overlap');
  await renderRoute(device, 'AddSlots', FORM_PARAMS);
  await press('button', 'Add slot');
  expect(device.backend.http.getRequests('post', '/slots')[0].body.start).toBe(
    '2035-07-02T06:00:00.000Z',
  );
  expect(await screen.findByText(/overlaps another slot/)).toBeOnTheScreen();
});

it('refuses a pattern whose times hold no slot', async () => {
  await renderRoute(createTestDevice('gp'), 'AddSlots', FORM_PARAMS);
  await press('tab', 'Weekly pattern');
  fireEvent.changeText(screen.getByLabelText('Until'), '08:05');
  await press('button', 'Preview');
  expect(screen.getByText(/no room for a slot/)).toBeOnTheScreen();
});

it('confirms exactly the listed appointments when blocking', async () => {
  const http = await reviewBlock('assistant', {
    ...SUMMARY,
    appointments: [AFFECTED],
  });
  expect(await screen.findByText(/please call/)).toBeOnTheScreen();
  await press('button', 'Block and cancel 1 appointment');
  expect(http.getRequests('post', '/slots/block')[0].body).toEqual({
    staffId: CLINICIAN.id,
    start: '2035-07-01T22:00:00.000Z',
    end: '2035-07-02T21:59:00.000Z',
    cancelAppointmentIds: [AFFECTED.id],
  });
});

it('lists the patients to phone after their appointments are cancelled', async () => {
  const signedIn = {
    ...AFFECTED,
    id: 'appointment-2',
    patientName: 'Anna de Vries',
    isSignedIn: true,
  };
  await reviewBlock('assistant', {
    ...SUMMARY,
    appointments: [AFFECTED, signedIn],
  });
  await press('button', 'Block and cancel 2 appointments');
  expect(await screen.findByText('Phone these patients')).toBeOnTheScreen();
  expect(screen.getByText(AFFECTED.patientName)).toBeOnTheScreen();
  expect(screen.getByText('Call 06 12345678')).toBeOnTheScreen();
  expect(screen.queryByText(signedIn.patientName)).toBeNull();
});

it('tells an admin that booked slots stay, and cancels nothing', async () => {
  const http = await reviewBlock('admin', SUMMARY);
  expect(
    await screen.findByText(/Only an assistant or GP can cancel/),
  ).toBeOnTheScreen();
  await press('button', 'Block 4 slots');
  expect(
    http.getRequests('post', '/slots/block')[0].body.cancelAppointmentIds,
  ).toBeUndefined();
});
