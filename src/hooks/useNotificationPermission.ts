import {useQuery} from '@tanstack/react-query';
import {useAdapters} from './useAdapters';

interface NotificationPermission {
  isDenied: boolean;
  /** Shows the system prompt, or the system settings when the answer stays no. */
  requestPermission: () => Promise<void>;
}

/** As a query, the status is read again when the user returns from the system settings. */
export function useNotificationPermission(): NotificationPermission {
  const {permissions, device} = useAdapters();
  const {data, refetch} = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => permissions.check('notifications'),
    staleTime: 0,
  });
  return {
    isDenied: data === 'denied',
    async requestPermission() {
      if ((await permissions.request('notifications')) === 'denied') {
        await device.openSettings();
      }
      await refetch();
    },
  };
}
