import {useEffect, useState} from 'react';
import {useServices} from '../context/ServicesProvider';

const DEFAULT_INTERVAL_MS = 30_000;

/** The server's time, updated every `intervalMs`, on foreground and when the offset changes. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): Date {
  const {api, isForeground} = useServices();
  const [now, setNow] = useState(() => new Date(api.clock.getTime()));
  useEffect(() => {
    const updateNow = (): void => setNow(new Date(api.clock.getTime()));
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribeFunctions = [
      isForeground.subscribe(updateNow),
      api.clock.offsetMs.subscribe(updateNow),
    ];
    return () => {
      clearInterval(timer);
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    };
  }, [api, isForeground, intervalMs]);
  return now;
}
