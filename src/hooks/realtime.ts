import {useEffect, useEffectEvent} from 'react';
import type {SocketClient} from '../api/SocketClient';
import type {ServerEvents} from '../api/socketEvents';
import {useServices} from '../context/ServicesProvider';
import {useStore} from '../context/useStore';

function useSocket(): SocketClient {
  return useServices().socket;
}

/** `listener` needs no memoisation. */
export function useSocketEvent<Event extends keyof ServerEvents>(
  event: Event,
  listener: (payload: ServerEvents[Event]) => void,
): void {
  const socket = useSocket();
  const handleEvent = useEffectEvent(listener);
  useEffect(
    () => socket.subscribe(event, payload => handleEvent(payload)),
    [socket, event],
  );
}

export function useIsOnline(): boolean {
  return useStore(useServices().isOnline);
}

export function useIsSocketConnected(): boolean {
  return useStore(useSocket().isConnected);
}
