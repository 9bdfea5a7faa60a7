import {Platform} from 'react-native';
import {
  check,
  checkNotifications,
  request,
  requestNotifications,
} from 'react-native-permissions';
import {permissions} from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

it.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])('maps the system status %s to %s', async (status, expected) => {
  jest.mocked(request).mockResolvedValueOnce(status);
  await expect(permissions.request('camera')).resolves.toBe(expected);
});

it.each([
  ['ios', 'ios.permission.MICROPHONE'],
  ['android', 'android.permission.RECORD_AUDIO'],
])(
  'checks the microphone on %s without a prompt',
  async (platform, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    await permissions.check('microphone');

    expect(check).toHaveBeenCalledWith(expected);
    expect(request).not.toHaveBeenCalled();
  },
);

it.each([
  ['check', checkNotifications],
  ['request', requestNotifications],
])(
  '%s reports blocked notifications as denied',
  async (method, libraryFunction) => {
    jest
      .mocked(libraryFunction)
      .mockResolvedValueOnce({status: 'blocked', settings: {}});
    await expect(permissions[method]('notifications')).resolves.toBe('denied');
  },
);
