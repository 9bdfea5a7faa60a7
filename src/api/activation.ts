import type {HttpClient} from './httpClient';
import type {Schemas} from './schemaTypes';

export type ActivationInput = Schemas['ActivationRequest'];
export type PendingAccount = Schemas['PendingAccount'];
export type IssuedCode = Schemas['IssuedCode'];
export type ActivationState = Schemas['StaffAccount']['activationState'];

export function checkActivation(
  api: HttpClient,
  body: ActivationInput,
): Promise<PendingAccount> {
  return api.post('/activate', {body, credentials: null});
}

export function completeActivation(
  api: HttpClient,
  body: Schemas['ActivationPasswordRequest'],
): Promise<void> {
  return api.post('/activate/password', {body, credentials: null});
}
