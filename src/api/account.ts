import type {Credentials, Tokens} from './Credentials';
import type {HttpClient} from './httpClient';
import type {Schemas} from './schemaTypes';

export type Account = Schemas['Account'];
export type Role = Schemas['User']['role'];
export type Practice = Schemas['Practice'];
export type PatientProfile = Schemas['RepresentedPatient'];
export type AccountChanges = Schemas['PatchedPreferencesRequest'];
export type LoginInput = Schemas['LoginRequest'];

export function requestTokens(
  api: HttpClient,
  body: LoginInput,
): Promise<Tokens> {
  return api.post('/login', {body, credentials: null});
}

export function requestRefresh(
  api: HttpClient,
  refresh: string,
): Promise<Tokens> {
  return api.post('/refresh', {body: {refresh}, credentials: null});
}

export function revokeSession(
  api: HttpClient,
  credentials: Credentials,
): Promise<void> {
  return api.post('/logout', {credentials});
}

export function fetchAccount(
  api: HttpClient,
  credentials?: Credentials,
): Promise<Account> {
  return api.get('/me', {credentials});
}

export function patchAccount(
  api: HttpClient,
  body: AccountChanges,
): Promise<Account> {
  return api.patch('/me', {body});
}
