import notifee from '@notifee/react-native';
import {getApps} from '@react-native-firebase/app';
import * as Messaging from '@react-native-firebase/messaging';
import {openPushChannel} from './pushChannel.android';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-firebase/app', () => ({
  getApps: jest.fn(() => [{name: '[DEFAULT]'}]),
}));
jest.mock('@react-native-firebase/messaging', () => ({
  deleteToken: jest.fn(),
  getMessaging: jest.fn(),
  getToken: jest.fn(async () => 'first'),
  getInitialNotification: jest.fn(async () => null),
  onMessage: jest.fn(),
  onNotificationOpenedApp: jest.fn(),
  onTokenRefresh: jest.fn(),
  setBackgroundMessageHandler: jest.fn(),
}));
const messaging = jest.mocked(Messaging);

const MESSAGE = {messageId: 'm1', data: {kind: 'message'}};
const handlers = {onToken: jest.fn(), onMessage: jest.fn(), onTap: jest.fn()};

it('does not use Firebase in a build without google-services.json', async () => {
  jest.mocked(getApps).mockReturnValueOnce([]);
  await openPushChannel(handlers).requestToken();

  expect(messaging.getMessaging).not.toHaveBeenCalled();
  expect(handlers.onToken).not.toHaveBeenCalled();
});

it('reports the token and its renewal', async () => {
  await openPushChannel(handlers).requestToken();
  messaging.onTokenRefresh.mock.calls[0][1]('second');

  expect(handlers.onToken.mock.calls.flat()).toEqual([
    {token: 'first', platform: 'android'},
    {token: 'second', platform: 'android'},
  ]);
});

it('rejects when Firebase cannot delete the token', async () => {
  messaging.deleteToken.mockRejectedValueOnce(
    new Error('SERVICE_NOT_AVAILABLE'),
  );

  await expect(openPushChannel(handlers).deleteToken()).rejects.toThrow(
    'SERVICE_NOT_AVAILABLE',
  );
});

describe('a background message after a deletion has failed', () => {
  async function failDeletion() {
    messaging.deleteToken.mockRejectedValueOnce(new Error('No network'));
    await expect(openPushChannel(handlers).deleteToken()).rejects.toThrow();
    jest.clearAllMocks();
  }

  function receiveBackgroundMessage() {
    return messaging.setBackgroundMessageHandler.mock.calls[0][1](MESSAGE);
  }

  it('deletes the token and the notification, also in a new process', async () => {
    await failDeletion();
    openPushChannel(handlers);

    await receiveBackgroundMessage();

    expect(messaging.deleteToken).toHaveBeenCalledTimes(1);
    expect(notifee.cancelDisplayedNotifications).toHaveBeenCalledTimes(1);
  });

  it('is kept once a token has been requested again', async () => {
    await failDeletion();
    await openPushChannel(handlers).requestToken();

    await receiveBackgroundMessage();

    expect(messaging.deleteToken).not.toHaveBeenCalled();
    expect(notifee.cancelDisplayedNotifications).not.toHaveBeenCalled();
  });
});

it('reports a message that has no notification fields', () => {
  openPushChannel(handlers);
  messaging.onMessage.mock.calls[0][1](MESSAGE);

  expect(handlers.onMessage).toHaveBeenCalledWith({payload: MESSAGE.data});
});

it.each([
  [MESSAGE, [MESSAGE.data]],
  [null, []],
])('replays the initial notification %j', async (message, expectedTaps) => {
  messaging.getInitialNotification.mockResolvedValueOnce(message);
  await openPushChannel(handlers).replayInitialTap();

  expect(handlers.onTap.mock.calls.flat()).toEqual(expectedTaps);
});

it('reports a tap once when both sources return it', async () => {
  const channel = openPushChannel(handlers);
  messaging.onNotificationOpenedApp.mock.calls[0][1](MESSAGE);
  messaging.getInitialNotification.mockResolvedValueOnce(MESSAGE);
  await channel.replayInitialTap();

  expect(handlers.onTap).toHaveBeenCalledTimes(1);
});
