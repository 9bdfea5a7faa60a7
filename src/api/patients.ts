import type {IssuedCode} from './activation';
import type {HttpClient} from './httpClient';
import type {Schemas} from './schemaTypes';

export type PatientListItem = Schemas['PatientListItem'];
export type PatientPage = Schemas['PatientPage'];
export type PatientProfile = Schemas['PatientProfile'];
type PatientIdentity = Schemas['PatientIdentityRequest'];
export type NewPatient = Schemas['NewPatientRequest'];
export type CreatedPatient = Schemas['CreatedPatient'];
export type PatientChanges = Schemas['PatchedPatientChangeRequest'];

export const MAX_SEARCH_LENGTH = 100;

export function searchPatients(
  api: HttpClient,
  query: {search: string; cursor: string | undefined},
  signal: AbortSignal,
): Promise<PatientPage> {
  return api.get('/patients', {query, signal});
}

export function fetchPatient(
  api: HttpClient,
  patientId: string,
  signal: AbortSignal,
): Promise<PatientProfile> {
  return api.get('/patients/{patientId}', {path: {patientId}, signal});
}

export async function findDuplicates(
  api: HttpClient,
  body: PatientIdentity,
): Promise<PatientListItem[]> {
  return (await api.post('/patients/duplicates', {body})).results;
}

export function createPatient(
  api: HttpClient,
  body: NewPatient,
): Promise<CreatedPatient> {
  return api.post('/patients', {body});
}

export function updatePatient(
  api: HttpClient,
  patientId: string,
  body: PatientChanges,
): Promise<PatientListItem> {
  return api.patch('/patients/{patientId}', {path: {patientId}, body});
}

export function issuePatientCode(
  api: HttpClient,
  patientId: string,
): Promise<IssuedCode> {
  return api.post('/patients/{patientId}/activation-code', {path: {patientId}});
}

export function signOutPatient(
  api: HttpClient,
  patientId: string,
): Promise<void> {
  return api.delete('/patients/{patientId}/devices', {path: {patientId}});
}
