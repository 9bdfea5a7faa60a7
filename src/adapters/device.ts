import {Linking, Platform} from 'react-native';
import {getLocales} from 'react-native-localize';
import type {DeviceAdapter} from '../types/adapters';

function getDeviceName(): string {
  if (Platform.OS === 'android') {
    return `${Platform.constants.Manufacturer} ${Platform.constants.Model}`;
  }
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

async function dialNumber(phoneNumber: string): Promise<boolean> {
  // "+31 (0)20" is dialled as "+3120": the trunk prefix is dropped after a country code.
  const digits = phoneNumber
    .replace(/^(\+\d+)\s*\(0\)/, '$1')
    .replace(/[^\d+]/g, '');
  const url = `tel:${digits}`;
  try {
    await Linking.openURL(url);
    return true;
  } catch {
    // iOS also rejects when the user cancels its confirmation dialog.
    return Linking.canOpenURL(url);
  }
}

export function createDevice(privacyUrl: string): DeviceAdapter {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    name: getDeviceName(),
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
    dialNumber,
    openAuthenticator: uri =>
      Linking.openURL(uri).then(
        () => true,
        () => false,
      ),
    openPrivacyStatement: () => Linking.openURL(privacyUrl),
    openSettings: () => Linking.openSettings(),
  };
}
