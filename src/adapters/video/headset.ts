import {Platform} from 'react-native';
import {PERMISSIONS, request} from 'react-native-permissions';
import AudioDevices from '../specs/NativeAudioDevicesAndroid';

const ANDROID_12_API_LEVEL = 31;

/**
 * From Android 12, InCallManager uses a Bluetooth headset only if it has the nearby devices
 * permission when it starts. Users without a connected headset get no prompt.
 */
export async function requestHeadsetPermission(): Promise<void> {
  if (
    Platform.OS === 'android' &&
    Platform.Version >= ANDROID_12_API_LEVEL &&
    AudioDevices?.isBluetoothHeadsetConnected()
  ) {
    await request(PERMISSIONS.ANDROID.BLUETOOTH_CONNECT);
  }
}
