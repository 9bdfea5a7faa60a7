import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {registerPushToken, removePushToken} from '../api/pushToken';
import type {PushToken} from '../types/adapters';
import {useAccount} from './useAccount';
import {useAdapters} from './useAdapters';
import {useApi} from './useApi';
import {useLockStatus} from './useLockStatus';
import {useNotificationPermission} from './useNotificationPermission';

/**
 * Prompts once per launch, after the PIN, and returns whether the prompt has been answered.
 * The system shows nothing after a final answer.
 */
function usePermissionPrompt(): boolean {
  const {permissions} = useAdapters();
  const queryClient = useQueryClient();
  const {user} = useAccount();
  const isUnlocked = useLockStatus() === 'unlocked';
  const {isSuccess} = useQuery({
    queryKey: ['notificationPrompt'],
    async queryFn() {
      const status = await permissions.request('notifications');
      queryClient.setQueryData(['notificationPermission'], status);
      return status;
    },
    enabled: isUnlocked && user.notificationsEnabled,
    staleTime: 'static',
  });
  return isSuccess;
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
  const isPromptAnswered = usePermissionPrompt();

  // On iOS an earlier subscription would show the prompt itself, over the PIN screen.
  useEffect(
    () =>
      isPromptAnswered
        ? notifications.subscribeToToken(setPushToken)
        : undefined,
    [notifications, isPromptAnswered],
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
