import type {NotificationData} from '../../types/adapters';
import type {PushPayload} from './types';

function readString(value: unknown): string | null {
  return typeof value === 'string' && value !== '' ? value : null;
}

/** Returns null for a payload without a `kind`, which did not come from our server. */
export function parsePayload(payload: PushPayload): NotificationData | null {
  const kind = readString(payload?.kind);
  return kind
    ? {
        kind,
        patientId: readString(payload?.patientId),
        targetId: readString(payload?.targetId),
      }
    : null;
}

/** notifee rejects null values. */
export function serializePayload({
  kind,
  patientId,
  targetId,
}: NotificationData): Record<string, string> {
  return {kind, patientId: patientId ?? '', targetId: targetId ?? ''};
}
