import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {CHILD, PATIENT} from '../../dev/fakeBackend';
import {
  createTestDevice,
  enterPin,
  flushUpdates,
  renderApp,
  renderRoute,
  renderSignedInApp,
} from '../../test/renderApp';
import {navigationRef} from './navigationRef';

const TOKEN_PATH = '/me/push-token';
const REMINDER = {
  kind: 'appointmentReminder',
  patientId: PATIENT.id,
  targetId: 'appointment-1',
};

function createDevice() {
  const device = createTestDevice();
  device.backend.http.handle('put', TOKEN_PATH, () => undefined);
  device.backend.http.handle('delete', TOKEN_PATH, () => undefined);
  return device;
}

async function callListener(subscribe, value) {
  act(() => subscribe.mock.lastCall[0](value));
  await flushUpdates();
  await flushUpdates();
}

async function issueToken(device, token) {
  const {subscribeToToken} = device.adapters.notifications;
  await waitFor(() => expect(subscribeToToken).toHaveBeenCalled());
  await callListener(subscribeToToken, {token, platform: 'ios'});
}

const getStackRouteNames = () =>
  navigationRef.getRootState().routes.map(({name}) => name);
const tapNotification = (device, data) =>
  callListener(device.adapters.notifications.subscribeToTaps, data);
const receiveMessage = (device, data) =>
  callListener(device.adapters.notifications.subscribeToMessages, {
    title: 'Nabij',
    body: 'Text',
    data,
  });

describe('push token', () => {
  it('is registered, and again when it is renewed', async () => {
    const device = createDevice();
    await renderSignedInApp(device);

    await issueToken(device, 'first');
    await issueToken(device, 'second');

    const requests = device.backend.http.getRequests('put', TOKEN_PATH);
    expect(requests.map(({body}) => body.token)).toEqual(['first', 'second']);
  });

  it('is not requested before the PIN is entered', async () => {
    const device = createDevice();
    await device.launchSignedIn();
    await renderApp(device);

    expect(
      device.adapters.notifications.subscribeToToken,
    ).not.toHaveBeenCalled();
  });

  it('is removed when the permission is denied', async () => {
    const device = createDevice();
    device.adapters.permissions.check.mockResolvedValue('denied');
    device.adapters.permissions.request.mockResolvedValue('denied');
    await renderSignedInApp(device);

    await issueToken(device, 'first');

    expect(device.backend.http.getRequests('delete', TOKEN_PATH)).toHaveLength(
      1,
    );
  });
});

describe('a tap', () => {
  it('opens its screen only after the PIN', async () => {
    const device = createDevice();
    await device.launchSignedIn();
    await renderApp(device);
    await tapNotification(device, REMINDER);
    expect(navigationRef.isReady()).toBe(false);

    await enterPin();
    await screen.findByRole('button', {name: 'Back'});

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'AppointmentDetail',
      params: {appointmentId: 'appointment-1'},
    });
  });

  it.each([
    ['message', 'Thread'],
    ['appointmentChanged', 'AppointmentDetail'],
    ['videoReminder', 'VideoCall'],
    ['callReady', 'VideoCall'],
    ['repeatUpdated', 'Prescriptions'],
    ['recordUpdated', 'Record'],
  ])(
    'of kind %s on a cold start opens %s above the tabs',
    async (kind, expectedName) => {
      const device = createDevice();
      await device.launchSignedIn();
      await renderApp(device);
      await tapNotification(device, {...REMINDER, kind});

      await enterPin();
      await waitFor(() => expect(navigationRef.isReady()).toBe(true));
      await flushUpdates();

      expect(getStackRouteNames()).toEqual(['Tabs', expectedName]);
    },
  );

  it("switches to the family member's profile", async () => {
    const device = createDevice();
    device.backend.account = {
      ...device.backend.account,
      patients: [PATIENT, CHILD],
    };
    const requestedPatientIds = [];
    device.backend.http.handle('get', '/patients/{patientId}/home', ({url}) => {
      requestedPatientIds.push(url.split('/').at(-2));
      return {
        unreadMessageCount: 0,
        otherProfiles: [],
        readyMedicineCount: 0,
        nextAppointment: null,
      };
    });
    await renderSignedInApp(device);

    await tapNotification(device, {...REMINDER, patientId: CHILD.id});

    expect(requestedPatientIds.at(-1)).toBe(CHILD.id);
    expect(navigationRef.getCurrentRoute().name).toBe('AppointmentDetail');
  });

  it('asks before a switch of profile discards unsaved input', async () => {
    const device = createDevice();
    device.backend.account = {
      ...device.backend.account,
      patients: [PATIENT, CHILD],
    };
    await renderRoute(device, 'ChangePassword');
    fireEvent.changeText(screen.getByLabelText('Current password'), 'secret');
    await flushUpdates();

    await tapNotification(device, {...REMINDER, patientId: CHILD.id});

    expect(
      screen.getByRole('heading', {name: 'Discard your changes?'}),
    ).toBeOnTheScreen();
  });

  it('hides an open dialog until its screen returns', async () => {
    const device = createDevice();
    await renderRoute(device, 'Settings');
    fireEvent.press(screen.getByRole('button', {name: 'Sign out'}));
    await screen.findByRole('heading', {name: 'Sign out?'});

    await tapNotification(device, REMINDER);
    expect(screen.queryByRole('heading', {name: 'Sign out?'})).toBeNull();

    fireEvent.press(screen.getByRole('button', {name: 'Back'}));
    expect(
      await screen.findByRole('heading', {name: 'Sign out?'}),
    ).toBeOnTheScreen();
  });

  it('returns to a call that is open beneath another screen', async () => {
    const device = createDevice();
    await renderRoute(device, 'VideoCall', {appointmentId: REMINDER.targetId});
    await tapNotification(device, REMINDER);

    await tapNotification(device, {...REMINDER, kind: 'callReady'});

    expect(getStackRouteNames()).toEqual(['Tabs', 'VideoCall']);
  });

  it('is ignored for a patient to whom access has ended', async () => {
    const device = createDevice();
    await renderSignedInApp(device);

    await tapNotification(device, {...REMINDER, patientId: CHILD.id});

    expect(navigationRef.getCurrentRoute().name).toBe('Home');
  });
});

describe('a message in the foreground', () => {
  const reply = {kind: 'message', patientId: PATIENT.id, targetId: 'thread-1'};

  it('is displayed', async () => {
    const device = createDevice();
    await renderSignedInApp(device);

    await receiveMessage(device, reply);

    expect(device.adapters.notifications.display).toHaveBeenCalledTimes(1);
  });

  it('is not displayed while its thread is on screen', async () => {
    const device = createDevice();
    await renderRoute(device, 'Thread', {threadId: 'thread-1'});

    await receiveMessage(device, reply);

    expect(device.adapters.notifications.display).not.toHaveBeenCalled();
  });
});
