import type {StaffRecord} from '../../../api/record';
import {useDateFormatter} from '../../../hooks/useDateFormatter';

/** Names the patient in every header, since two patients can share a name. */
export function usePatientSubtitle(record?: StaffRecord): string | undefined {
  const {formatLongDate} = useDateFormatter();
  return (
    record &&
    `${record.patientName} · ${formatLongDate(record.patientBirthDate)}`
  );
}
