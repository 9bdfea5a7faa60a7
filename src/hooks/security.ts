import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import type {Page} from '../api/schemaTypes';
import {
  changePassword,
  fetchDevices,
  type PasswordChange,
  type SignedInDevice,
  signOutDevice,
} from '../api/security';
import {useApi} from './useApi';
import {type PagedQuery, usePagedQuery} from './usePagedQuery';

const DEVICES_KEY = ['account', 'devices'];

export function useDevices(): PagedQuery<Page<SignedInDevice>> {
  const api = useApi();
  return usePagedQuery({
    queryKey: DEVICES_KEY,
    fetchPage: (cursor, signal) => fetchDevices(api, cursor, signal),
    // No event announces a sign-in on another device.
    refetchOnMount: 'always',
  });
}

export function useSignOutDevice(): UseMutationResult<void, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sessionId => signOutDevice(api, sessionId),
    onSuccess: () => queryClient.invalidateQueries({queryKey: DEVICES_KEY}),
  });
}

export function useChangePassword(): UseMutationResult<
  void,
  Error,
  PasswordChange
> {
  const queryClient = useQueryClient();
  const api = useApi();
  return useMutation({
    mutationFn: change => changePassword(api, change),
    onSuccess: () => {
      void queryClient.invalidateQueries({queryKey: DEVICES_KEY});
    },
  });
}
