import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {registerPushToken, removePushToken} from '../api/pushToken';
import type {PushToken} from '../types/adapters';
import {useAccount} from './useAccount';
import {useAdapters} from './useAdapters';
import {useApi} from './useApi';
import {useLockStatus} from './useLockStatus';
import {useNotificationPermission} from './useNotificationPermission';

/** Prompts once per launch, after the PIN. The system shows nothing after a final answer. */
function usePermissionPrompt(): void {
  const {permissions} = useAdapters();
  const queryClient = useQueryClient();
  const {user} = useAccount();
  const isUnlocked = useLockStatus() === 'unlocked';
  useQuery({
    queryKey: ['notificationPrompt'],
    async queryFn() {
      const status = await permissions.request('notifications');
      queryClient.setQueryData(['notificationPermission'], status);
      return status;
    },
    enabled: isUnlocked && user.notificationsEnabled,
    staleTime: 'static',
  });
}

/**
 * Keeps this device's push token on the server. A device that may not show notifications
 * unregisters, so that the server sends mail instead.
 */
export function usePushRegistration(): void {
  const api = useApi();
  const {notifications} = useAdapters();
  const {isDenied} = useNotificationPermission();
  const [pushToken, setPushToken] = useState<PushToken | null>(null);

  usePermissionPrompt();
  useEffect(
    () => notifications.subscribeToToken(setPushToken),
    [notifications],
  );

  // As a query, a failed registration is repeated at each resync until it succeeds.
  useQuery({
    queryKey: ['pushRegistration', pushToken, isDenied],
    async queryFn() {
      await (pushToken && !isDenied
        ? registerPushToken(api, pushToken)
        : removePushToken(api));
      return true;
    },
    enabled: pushToken !== null,
    staleTime: 'static',
    gcTime: 0,
  });
}
