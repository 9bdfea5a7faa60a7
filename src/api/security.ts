import type {HttpClient} from './httpClient';
import type {Page, Schemas} from './schemaTypes';

export type PasswordCredentials = Schemas['CredentialsRequest'];
export type Enrolment = Schemas['Enrolment'];
export type PasswordChange = Schemas['PasswordChangeRequest'];
export type SignedInDevice = Schemas['Device'];

export function startEnrolment(
  api: HttpClient,
  body: PasswordCredentials,
): Promise<Enrolment> {
  return api.post('/login/enrolment', {body, credentials: null});
}

export function changePassword(
  api: HttpClient,
  body: PasswordChange,
): Promise<void> {
  return api.post('/me/password', {body});
}

export function fetchDevices(
  api: HttpClient,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Page<SignedInDevice>> {
  return api.get('/me/devices', {query: {cursor}, signal});
}

export function signOutDevice(
  api: HttpClient,
  sessionId: string,
): Promise<void> {
  return api.delete('/me/devices/{sessionId}', {path: {sessionId}});
}
