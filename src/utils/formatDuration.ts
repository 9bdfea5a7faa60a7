const SECONDS_PER_MINUTE = 60;

/** Minutes and seconds, such as "7:05" or "62:10". A negative duration is "0:00". */
export function formatDuration(durationMs: number): string {
  const secondCount = Math.max(0, Math.floor(durationMs / 1000));
  const minutes = Math.floor(secondCount / SECONDS_PER_MINUTE);
  const seconds = String(secondCount % SECONDS_PER_MINUTE).padStart(2, '0');
  return `${minutes}:${seconds}`;
}
