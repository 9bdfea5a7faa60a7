import notifee, {EventType} from '@notifee/react-native';
import {waitFor} from '@testing-library/react-native';
import {createNotifications} from '.';
import {openPushChannel} from './pushChannel';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('./pushChannel', () => ({openPushChannel: jest.fn()}));

const DATA = {kind: 'message', patientId: 'p1', targetId: 't1'};
const listener = jest.fn();

function createAdapter(
  requestToken = async () => {},
  deleteToken = async () => {},
) {
  jest.mocked(openPushChannel).mockReturnValue({
    requestToken,
    deleteToken,
    replayInitialTap: async () => {},
  });
  const adapter = createNotifications();
  return {adapter, handlers: jest.mocked(openPushChannel).mock.calls[0][0]};
}

function emitNotifeeEvent(subscribe, type: EventType) {
  return subscribe.mock.calls[0][0]({
    type,
    detail: {notification: {data: DATA}},
  });
}

it('delivers the tap that started the app once, to the first subscriber', async () => {
  const {adapter} = createAdapter();
  await emitNotifeeEvent(notifee.onBackgroundEvent, EventType.PRESS);
  adapter.subscribeToTaps(listener)();
  adapter.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[DATA]]);
});

it('does not report a dismissal as a tap', async () => {
  createAdapter().adapter.subscribeToTaps(listener);
  await emitNotifeeEvent(notifee.onForegroundEvent, EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

it('ignores a tap without data, such as on the call notification', async () => {
  createAdapter().adapter.subscribeToTaps(listener);
  await notifee.onForegroundEvent.mock.calls[0][0]({
    type: EventType.PRESS,
    detail: {notification: {id: 'call'}},
  });

  expect(listener).not.toHaveBeenCalled();
});

it('maps empty and missing ids to null', () => {
  const {adapter, handlers} = createAdapter();
  adapter.subscribeToMessages(listener);
  handlers.onMessage({
    body: 'New message',
    payload: {kind: 'message', patientId: ''},
  });

  expect(listener).toHaveBeenCalledWith({
    title: '',
    body: 'New message',
    data: {kind: 'message', patientId: null, targetId: null},
  });
});

it.each([undefined, {}, {kind: 7}])(
  'ignores a tap with the payload %j',
  payload => {
    const {adapter, handlers} = createAdapter();
    adapter.subscribeToTaps(listener);
    handlers.onTap(payload);

    expect(listener).not.toHaveBeenCalled();
  },
);

it('reports token renewals until the subscription ends', () => {
  const {adapter, handlers} = createAdapter();
  const unsubscribe = adapter.subscribeToToken(listener);
  handlers.onToken({token: 'first', platform: 'ios'});
  unsubscribe();
  handlers.onToken({token: 'second', platform: 'ios'});

  expect(listener.mock.calls).toEqual([[{token: 'first', platform: 'ios'}]]);
});

it('logs a failed token request', async () => {
  const error = new Error('SERVICE_NOT_AVAILABLE');
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  createAdapter(() => Promise.reject(error)).adapter.subscribeToToken(listener);

  await waitFor(() => expect(warn).toHaveBeenCalledWith(error));
});

it('requests a token only after a running deletion has finished', async () => {
  let finishDeletion;
  const requestToken = jest.fn(async () => {});
  const {adapter} = createAdapter(
    requestToken,
    () => new Promise(resolve => (finishDeletion = resolve)),
  );
  adapter.deleteToken();
  adapter.subscribeToToken(listener);
  await waitFor(() => expect(finishDeletion).toBeDefined());
  expect(requestToken).not.toHaveBeenCalled();

  finishDeletion();

  await waitFor(() => expect(requestToken).toHaveBeenCalled());
});

it('displays in the messages channel, with string values only', async () => {
  await createAdapter().adapter.display({
    title: 'Nabij',
    body: 'New message',
    data: {...DATA, targetId: null},
  });

  expect(notifee.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({
      data: {...DATA, targetId: ''},
      android: expect.objectContaining({channelId: 'messages'}),
    }),
  );
});
