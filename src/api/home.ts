import type {HttpClient} from './httpClient';
import type {Schemas} from './schemaTypes';

export type Home = Schemas['Home'];

export function fetchHome(
  api: HttpClient,
  patientId: string,
  signal: AbortSignal,
): Promise<Home> {
  return api.get('/patients/{patientId}/home', {path: {patientId}, signal});
}
