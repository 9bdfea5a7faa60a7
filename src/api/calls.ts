import type {HttpClient} from './httpClient';
import type {Schemas} from './schemaTypes';

export type CallRoom = Schemas['CallRoom'];
export type CallPeer = Schemas['CallPeer'];
export type CallSignal = Omit<
  Schemas['CallSignalRequest'],
  'appointmentId' | 'clientId'
>;
export type RelayedSignal = Schemas['RelayedSignal'];
export type WaitingPatient = Schemas['WaitingPatient'];

export async function fetchWaitingPatients(
  api: HttpClient,
  signal: AbortSignal,
): Promise<WaitingPatient[]> {
  return (await api.get('/calls/waiting', {signal})).results;
}
