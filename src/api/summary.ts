import type {HttpClient} from './httpClient';
import type {Schemas} from './schemaTypes';

export type Summary = Schemas['PatientSummary'];

export function fetchPatientSummary(
  api: HttpClient,
  patientId: string,
  signal: AbortSignal,
): Promise<Summary> {
  return api.get('/patients/{patientId}/summary', {path: {patientId}, signal});
}
