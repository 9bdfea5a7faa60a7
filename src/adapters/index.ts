import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {Adapters, NotificationsAdapter} from '../types/adapters';
import {createConnectivity} from './connectivity';
import {createDevice} from './device';
import {files} from './files';
import {PdfView} from './PdfView';
import {permissions} from './permissions';
import {picker} from './picker';
import {secureStorage} from './secureStorage';
import {createVideo} from './video';

/** MainActivity.kt and SceneDelegate.swift pass these as the root component's props. */
interface BuildSettings {
  serverUrl: string;
  privacyUrl: string;
}

export function createNativeAdapters(
  {serverUrl, privacyUrl}: BuildSettings,
  notifications: NotificationsAdapter,
): Adapters {
  // Downloads hold medical data, and nothing refers to those of an earlier launch.
  files.clearTemporary().catch(console.error);

  return {
    secureStorage,
    keyValueStorage: createAsyncStorage('nabij'),
    connectivity: createConnectivity(serverUrl),
    device: createDevice(privacyUrl),
    permissions,
    picker,
    files,
    notifications,
    video: createVideo(),
    PdfView,
  };
}
