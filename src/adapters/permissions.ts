import {Platform} from 'react-native';
import {
  check,
  checkNotifications,
  PERMISSIONS,
  request,
  requestNotifications,
  type Permission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type {PermissionsAdapter, PermissionStatus} from '../types/adapters';

const STATUS_BY_SYSTEM_STATUS: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'denied',
  unavailable: 'unavailable',
};

function getSystemPermission(name: 'camera' | 'microphone'): Permission {
  const {IOS, ANDROID} = PERMISSIONS;
  return Platform.OS === 'ios'
    ? {camera: IOS.CAMERA, microphone: IOS.MICROPHONE}[name]
    : {camera: ANDROID.CAMERA, microphone: ANDROID.RECORD_AUDIO}[name];
}

export const permissions: PermissionsAdapter = {
  async check(name) {
    const status =
      name === 'notifications'
        ? (await checkNotifications()).status
        : await check(getSystemPermission(name));
    return STATUS_BY_SYSTEM_STATUS[status];
  },

  async request(name) {
    const status =
      name === 'notifications'
        ? (await requestNotifications(['alert', 'badge', 'sound'])).status
        : await request(getSystemPermission(name));
    return STATUS_BY_SYSTEM_STATUS[status];
  },
};
