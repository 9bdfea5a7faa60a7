import {act, fireEvent, screen} from '@testing-library/react-native';
import {CHILD, FakeRefusal, PATIENT} from '../../../dev/fakeBackend';
import {advanceTime, createParty} from '../../../test/callParty';
import {FakeCallRoom} from '../../../test/callRoom';
import {
  createTestDevice,
  renderRoute,
  setAppState,
} from '../../../test/renderApp';
import {buildAppointment} from '../../../test/schedulingData';
import {navigationRef} from '../../navigation/navigationRef';

const findButton = name => screen.findByRole('button', {name});
const pressButton = async name => fireEvent.press(await findButton(name));
const waitMs = durationMs => act(() => advanceTime(durationMs));

async function renderCall({
  role = 'patient',
  minutes = 5,
  fields = {},
  permissionStatus = 'granted',
  accountFields = {},
} = {}) {
  const room = new FakeCallRoom();
  const device = createTestDevice(role);
  const appointment = buildAppointment(minutes, {type: 'video', ...fields});
  device.backend.account = {...device.backend.account, ...accountFields};
  room.closesAt = appointment.videoClosesAt;
  room.attachDevice(device);
  device.adapters.permissions.request.mockResolvedValue(permissionStatus);
  device.backend.http.handle(
    'get',
    '/appointments/{appointmentId}',
    () => appointment,
  );
  const services = await renderRoute(device, 'VideoCall', {
    appointmentId: appointment.id,
  });
  await waitMs(0);
  return {room, device, services, video: device.adapters.video};
}

async function joinPeer(room, role) {
  const peer = await createParty(room, role);
  await act(() => peer.session.join());
  await waitMs(0);
  return peer;
}

async function renderStartedCall(options) {
  const call = await renderCall(options);
  const gp = await joinPeer(call.room, 'gp');
  await act(() => gp.session.startCall());
  await screen.findByRole('timer', {name: /^Call duration/});
  return {...call, gp};
}

beforeEach(() =>
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['setImmediate', 'nextTick'],
  }),
);
afterEach(() => jest.clearAllTimers());

it('keeps the camera off before the room opens, and enables Join when it does', async () => {
  const {video} = await renderCall({minutes: 11});
  expect(await findButton('Join')).toBeDisabled();
  expect(screen.getByText(/^The waiting room opens/)).toBeOnTheScreen();

  await waitMs(61_000);
  expect(video.startCapture).not.toHaveBeenCalled();
  await pressButton('Join');

  expect(
    await screen.findByText('Dr M. Visser will join you here'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('img', {name: 'Your camera'})).toBeOnTheScreen();
});

it.each([
  ['This consult is cancelled', {fields: {state: 'cancelled'}}],
  ['This consult is over', {minutes: -60}],
  ['This is not a video consult', {fields: {type: 'inPerson'}}],
  ['This is a colleague’s consult', {role: 'gp', fields: {staffId: 'other'}}],
])('says "%s" without opening the camera', async (title, options) => {
  const {video} = await renderCall(options);

  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(video.startCapture).not.toHaveBeenCalled();
});

it('offers the settings and the practice when denied, and joins once allowed', async () => {
  const {device} = await renderCall({permissionStatus: 'denied'});

  await pressButton('Open settings');
  expect(device.adapters.device.openSettings).toHaveBeenCalled();
  expect(await findButton(/^Call /)).toBeOnTheScreen();

  await setAppState('background');
  device.adapters.permissions.request.mockResolvedValue('granted');
  await setAppState('active');
  expect(await findButton('Hang up')).toBeOnTheScreen();
});

it('lets the clinician start once the patient waits, and then set the outcome', async () => {
  const {room} = await renderCall({role: 'gp'});
  expect(await findButton('Start call')).toBeDisabled();

  await joinPeer(room, 'patient');
  expect(screen.getByText('Anna de Vries is waiting')).toBeOnTheScreen();
  await pressButton('Start call');
  await screen.findByRole('img', {name: 'Video of Anna de Vries'});
  await pressButton('Hang up');

  expect(await findButton(/completed/)).toBeEnabled();
});

it('shows that the peer is muted and has the camera off', async () => {
  const {gp} = await renderStartedCall();

  gp.session.toggleMicrophone();
  gp.session.toggleCamera();

  expect(await screen.findByText('Dr M. Visser is muted')).toBeOnTheScreen();
  expect(screen.getByText('Dr M. Visser has the camera off')).toBeOnTheScreen();
});

it('warns before the room closes, and ends the call when it does', async () => {
  await renderStartedCall({minutes: -59});
  expect(screen.getByText(/^This room closes at/)).toBeOnTheScreen();

  await waitMs(60_000);

  expect(screen.queryByRole('button', {name: 'Hang up'})).toBeNull();
  expect(screen.queryByRole('button', {name: 'Join again'})).toBeNull();
});

it('offers the practice instead of Join again once access has ended', async () => {
  const {device} = await renderCall();
  await findButton('Hang up');
  device.backend.socket.handle('call:signal', () => {
    throw new FakeRefusal(404, 'not_found');
  });

  await waitMs(10_000);

  expect(
    await screen.findByText('You can no longer join this consult'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Join again'})).toBeNull();
  expect(await findButton(/^Call /)).toBeOnTheScreen();
});

it('keeps the call behind the PIN lock', async () => {
  const {gp, services, video} = await renderStartedCall();

  await setAppState('background');
  await waitMs(125_000);
  await setAppState('active');

  expect(await findButton('5')).toBeOnTheScreen();
  expect(services.socket.isConnected.getState()).toBe(true);
  expect(gp.getState().status).toBe('connected');
  expect(video.releaseCapture).not.toHaveBeenCalled();
});

it('asks before going back, and then releases the camera', async () => {
  const {video} = await renderStartedCall();

  act(() => navigationRef.goBack());
  expect(video.releaseCapture).not.toHaveBeenCalled();
  await pressButton('Leave');
  await waitMs(0);

  expect(navigationRef.getCurrentRoute()?.name).toBe('Home');
  expect(video.releaseCapture).toHaveBeenCalledTimes(1);
});

async function tapNotification(
  device,
  kind = 'repeatUpdated',
  patient = CHILD,
) {
  const [listener] =
    device.adapters.notifications.subscribeToTaps.mock.lastCall;
  act(() => listener({kind, patientId: patient.id, targetId: 'other-id'}));
  await waitMs(0);
}

it('asks before the reminder of another video consult ends the call', async () => {
  const {device, video} = await renderStartedCall();

  await tapNotification(device, 'videoReminder', PATIENT);

  expect(await findButton('Stay')).toBeOnTheScreen();
  expect(video.releaseCapture).not.toHaveBeenCalled();
});

describe('a tap on a notification for another profile', () => {
  const accountFields = {patients: [PATIENT, CHILD]};

  async function expectChildPrescriptions() {
    await screen.findByText(new RegExp(CHILD.givenName));
    expect(navigationRef.getCurrentRoute().name).toBe('Prescriptions');
  }

  it('keeps the call after Stay', async () => {
    const {device, gp, video} = await renderStartedCall({accountFields});

    await tapNotification(device);
    await pressButton('Stay');
    await waitMs(0);

    expect(gp.getState().status).toBe('connected');
    expect(video.releaseCapture).not.toHaveBeenCalled();
  });

  it('ends the call and opens its screen after Leave', async () => {
    const {device, video} = await renderStartedCall({accountFields});

    await tapNotification(device);
    await pressButton('Leave');

    await expectChildPrescriptions();
    expect(video.releaseCapture).toHaveBeenCalledTimes(1);
  });

  it('asks when the call is beneath another screen', async () => {
    const {device, video} = await renderStartedCall({accountFields});
    act(() => navigationRef.navigate('Prescriptions'));

    await tapNotification(device);

    expect(await findButton('Stay')).toBeOnTheScreen();
    expect(video.releaseCapture).not.toHaveBeenCalled();
  });

  it('does not ask before the room opens', async () => {
    const {device} = await renderCall({accountFields, minutes: 11});
    await findButton('Join');

    await tapNotification(device);

    await expectChildPrescriptions();
  });
});

it('releases the camera on sign-out', async () => {
  const {services, video} = await renderStartedCall();

  await act(() => services.auth.signOut());

  expect(video.releaseCapture).toHaveBeenCalledTimes(1);
});

it('shows the clinician the reason for the consult without leaving the room', async () => {
  await renderCall({role: 'gp', fields: {reason: 'Rash on the arm'}});

  await pressButton('Patient summary');

  expect(await screen.findByText('Rash on the arm')).toBeOnTheScreen();
  expect(navigationRef.getCurrentRoute().name).toBe('VideoCall');
});
