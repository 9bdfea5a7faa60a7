import type {
  PermissionName,
  PermissionsAdapter,
  PermissionStatus,
} from '../../src/types/adapters';

export function getPermissionStatus(name: PermissionName): PermissionStatus {
  const status = sessionStorage.getItem(`permission:${name}`);
  return (status as PermissionStatus | null) ?? 'granted';
}

export const permissions: PermissionsAdapter = {
  check: async name => getPermissionStatus(name),
  request: async name => getPermissionStatus(name),
};
