import type {HttpClient} from './httpClient';
import type {Schemas} from './schemaTypes';

export type FamilyAccess = Schemas['FamilyAccess'];
export type ProxyGrant = Schemas['ProxyGrant'];
export type NewProxyGrant = Schemas['NewProxyGrantRequest'];

export function fetchFamilyAccess(
  api: HttpClient,
  patientId: string,
  signal: AbortSignal,
): Promise<FamilyAccess> {
  return api.get('/patients/{patientId}/proxy-grants', {
    path: {patientId},
    signal,
  });
}

export function grantAccess(
  api: HttpClient,
  patientId: string,
  body: NewProxyGrant,
): Promise<void> {
  return api.post('/patients/{patientId}/proxy-grants', {
    path: {patientId},
    body,
  });
}

export function revokeAccess(api: HttpClient, grantId: string): Promise<void> {
  return api.delete('/proxy-grants/{grantId}', {path: {grantId}});
}
