import {Platform} from 'react-native';
import {PERMISSIONS, request} from 'react-native-permissions';
import {requestHeadsetPermission} from './headset';
import AudioDevices from '../specs/NativeAudioDevicesAndroid';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('../specs/NativeAudioDevicesAndroid', () => ({
  isBluetoothHeadsetConnected: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

it.each([
  [31, true, [PERMISSIONS.ANDROID.BLUETOOTH_CONNECT]],
  [31, false, []],
  [30, true, []],
])(
  'at apiLevel=%s with isConnected=%s requests %j',
  async (apiLevel, isConnected, expectedPermissions) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    AudioDevices.isBluetoothHeadsetConnected.mockReturnValue(isConnected);
    await requestHeadsetPermission();

    expect(request.mock.calls.flat()).toEqual(expectedPermissions);
  },
);

it('resolves when the permission is blocked, so that the call uses the speaker', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);
  AudioDevices.isBluetoothHeadsetConnected.mockReturnValue(true);
  request.mockResolvedValueOnce('blocked');

  await expect(requestHeadsetPermission()).resolves.toBeUndefined();
});
