import {useEffect, useState} from 'react';
import {useApi} from './useApi';
import {useNow} from './useNow';

/** Exceeds the interval of `useNow`, whose updates bring each deadline into range in time. */
const MAX_TIMER_DELAY_MS = 60_000;

/** The server's time in ms. Like `useNow`, but also updated just after each of `deadlines`. */
export function useNowWithDeadlines(
  deadlines: (string | null | undefined)[],
): number {
  const {clock} = useApi();
  const periodicTime = useNow().getTime();
  const [deadlineUpdate, setDeadlineUpdate] = useState({
    periodicTime,
    time: periodicTime,
  });
  const now =
    deadlineUpdate.periodicTime === periodicTime
      ? deadlineUpdate.time
      : periodicTime;
  const nextDeadline = Math.min(
    ...deadlines
      .map(deadline => Date.parse(deadline ?? ''))
      .filter(time => time >= now),
  );

  useEffect(() => {
    const delayMs = nextDeadline + 1 - clock.getTime();
    if (delayMs > MAX_TIMER_DELAY_MS) {
      return undefined;
    }
    const timer = setTimeout(
      () => setDeadlineUpdate({periodicTime, time: nextDeadline + 1}),
      delayMs,
    );
    return () => clearTimeout(timer);
  }, [clock, nextDeadline, periodicTime]);

  return now;
}
