import type {Adapters} from '../../src/types/adapters';
import {connectivity, device} from './device';
import {createFiles} from './files';
import {createNotifications} from './notifications';
import {PdfView} from './PdfView';
import {permissions} from './permissions';
import {picker} from './picker';
import {createStorage} from './storage';
import {video} from './video';

/** Browser implementations of the device adapters. Each tab acts as a separate device. */
export function createPreviewAdapters(serverUrl: string): Adapters {
  return {
    secureStorage: createStorage('secure:'),
    keyValueStorage: createStorage('plain:'),
    connectivity,
    device,
    permissions,
    picker,
    files: createFiles(),
    notifications: createNotifications(serverUrl),
    video,
    PdfView,
  };
}
