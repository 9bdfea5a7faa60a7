import type {IssuedCode} from './activation';
import type {HttpClient} from './httpClient';
import type {Page, Schemas} from './schemaTypes';

export type Colleague = Schemas['Colleague'];
export type StaffRole = Colleague['role'];
export type StaffAccount = Schemas['StaffAccount'];
export type NewStaff = Schemas['NewStaffRequest'];
export type AddedStaff = Schemas['AddedStaff'];
export type StaffChanges = Schemas['PatchedStaffChangeRequest'];

/** The server's limit on active staff equals its page size, so one page holds them all. */
export async function fetchColleagues(
  api: HttpClient,
  signal: AbortSignal,
): Promise<Colleague[]> {
  return (await api.get('/staff', {signal})).results;
}

export function fetchStaffAccounts(
  api: HttpClient,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Page<StaffAccount>> {
  return api.get('/staff/accounts', {query: {cursor}, signal});
}

export function addStaff(api: HttpClient, body: NewStaff): Promise<AddedStaff> {
  return api.post('/staff', {body});
}

export function updateStaff(
  api: HttpClient,
  userId: string,
  body: StaffChanges,
): Promise<StaffAccount> {
  return api.patch('/staff/{userId}', {path: {userId}, body});
}

export function issueStaffCode(
  api: HttpClient,
  userId: string,
): Promise<IssuedCode> {
  return api.post('/staff/{userId}/activation-code', {path: {userId}});
}

export function resetSecondFactor(
  api: HttpClient,
  userId: string,
): Promise<void> {
  return api.delete('/staff/{userId}/second-factor', {path: {userId}});
}
