import type {Credentials, Tokens} from './Credentials';
import type {HttpClient} from './httpClient';
import type {Operation, OperationOptions, OperationResult} from './schemaTypes';

export type Account = OperationResult<Operation<'get', '/me'>>;
export type User = Account['user'];
export type Role = User['role'];
export type Practice = Account['practice'];
export type PatientProfile = Account['patients'][number];
export type AccountChanges = NonNullable<
  OperationOptions<Operation<'patch', '/me'>>['body']
>;
export type LoginInput = OperationOptions<Operation<'post', '/login'>>['body'];

export function requestTokens(api: HttpClient, body: LoginInput): Promise<Tokens> {
  return api.post('/login', {body, credentials: null});
}

export function requestRefresh(api: HttpClient, refresh: string): Promise<Tokens> {
  return api.post('/refresh', {body: {refresh}, credentials: null});
}

export function revokeSession(api: HttpClient, credentials: Credentials): Promise<void> {
  return api.post('/logout', {credentials});
}

export function fetchAccount(api: HttpClient, credentials?: Credentials): Promise<Account> {
  return api.get('/me', {credentials});
}

export function patchAccount(api: HttpClient, body: AccountChanges): Promise<Account> {
  return api.patch('/me', {body});
}
