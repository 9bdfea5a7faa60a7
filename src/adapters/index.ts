import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {Adapters, NotificationsAdapter} from '../types/adapters';
import {createConnectivity} from './connectivity';
import {device} from './device';
import {files} from './files';
import {PdfView} from './PdfView';
import {permissions} from './permissions';
import {picker} from './picker';
import {secureStorage} from './secureStorage';
import {createVideo} from './video';

export function createNativeAdapters(
  serverUrl: string,
  notifications: NotificationsAdapter,
): Adapters {
  // Downloads hold medical data, and nothing refers to those of an earlier launch.
  files.clearTemporary().catch(console.error);

  return {
    secureStorage,
    keyValueStorage: createAsyncStorage('nabij'),
    connectivity: createConnectivity(serverUrl),
    device,
    permissions,
    picker,
    files,
    notifications,
    video: createVideo(),
    PdfView,
  };
}
