import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {refreshQueries, refreshResources} from '../services/refreshQueries';
import type {ReadonlyStore} from '../utils/Store';
import {useServices} from './ServicesProvider';

/** Events can be lost without a disconnect, such as while the server's Redis is down. */
const RESYNC_INTERVAL_MS = 2 * 60_000;

function subscribeToTrue(
  store: ReadonlyStore<boolean>,
  listener: () => void,
): () => void {
  return store.subscribe(() => store.getState() && listener());
}

/** Keeps the account and the query cache in step with the server. */
export function useQuerySync(): void {
  const {auth, socket, pinLock, isOnline, isForeground} = useServices();
  const queryClient = useQueryClient();

  useQuery({
    queryKey: ['account'],
    queryFn: auth.refreshAccount,
    notifyOnChangeProps: [],
  });

  useEffect(
    () =>
      socket.subscribe('resource:update', ({resource}) => {
        void refreshResources(queryClient, [resource]);
      }),
    [socket, queryClient],
  );

  useEffect(() => {
    const resync = (): void => {
      if (isOnline.getState() && isForeground.getState()) {
        void refreshQueries(queryClient);
      }
    };
    const timer = setInterval(() => {
      if (pinLock.status.getState() === 'unlocked') {
        resync();
      }
    }, RESYNC_INTERVAL_MS);
    const unsubscribeFunctions = [
      subscribeToTrue(socket.isConnected, resync),
      subscribeToTrue(isForeground, resync),
    ];
    return () => {
      clearInterval(timer);
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    };
  }, [socket, pinLock, isOnline, isForeground, queryClient]);
}
