import {DeviceEventEmitter, NativeModules} from 'react-native';

const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  requestPermissions: jest.fn(),
  abandonPermissions: jest.fn(),
};
const handlers = {onToken: jest.fn(), onMessage: jest.fn(), onTap: jest.fn()};

// The library's JavaScript runs unmocked, and reads its native module when it loads.
NativeModules.RNCPushNotificationIOS = nativeModule;
const channel = require('./pushChannel.ios').openPushChannel(handlers);

it('reports the token after registering', async () => {
  nativeModule.requestPermissions.mockImplementation(() =>
    DeviceEventEmitter.emit('remoteNotificationsRegistered', {
      deviceToken: 'a1b2',
    }),
  );
  await channel.requestToken();

  expect(handlers.onToken).toHaveBeenCalledWith({
    token: 'a1b2',
    platform: 'ios',
  });
});

it('unregisters from APNs to delete the token', async () => {
  await channel.deleteToken();

  expect(nativeModule.abandonPermissions).toHaveBeenCalled();
});

it('logs a failed registration', () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  DeviceEventEmitter.emit('remoteNotificationRegistrationError', {
    message: 'No aps-environment',
  });

  expect(warn).toHaveBeenCalledWith(
    expect.stringContaining('No aps-environment'),
  );
});

it('reads the text and the payload of an APNs message', () => {
  DeviceEventEmitter.emit('remoteNotificationReceived', {
    remote: true,
    aps: {alert: {title: 'Nabij', body: 'New message'}},
    kind: 'message',
  });

  expect(handlers.onMessage).toHaveBeenCalledWith({
    title: 'Nabij',
    body: 'New message',
    payload: expect.objectContaining({kind: 'message'}),
  });
});

it('reports a message that has no alert', () => {
  DeviceEventEmitter.emit('remoteNotificationReceived', {
    remote: true,
    aps: {},
    kind: 'message',
  });

  expect(handlers.onMessage).toHaveBeenCalledWith({
    title: undefined,
    body: undefined,
    payload: expect.objectContaining({kind: 'message'}),
  });
});

it('rejects when the authorization request fails', async () => {
  nativeModule.requestPermissions.mockRejectedValueOnce(
    new Error('Push authorization request failed'),
  );

  await expect(channel.requestToken()).rejects.toThrow('authorization');
});
