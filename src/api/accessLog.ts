import type {LocalFile} from '../types/adapters';
import type {Account} from './account';
import type {FileTransfer} from './fileTransfer';
import type {HttpClient} from './httpClient';
import type {Operation, Page, Schemas} from './schemaTypes';

export type AccessDay = Schemas['AccessDay'];
export type AccessLogEntry = Schemas['AccessLogEntry'];
export type AccessLogFilter = Omit<
  NonNullable<Operation<'get', '/access-log'>['parameters']['query']>,
  'cursor'
>;

export function fetchAccessDays(
  api: HttpClient,
  patientId: string,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Page<AccessDay>> {
  return api.get('/patients/{patientId}/access-log', {
    path: {patientId},
    query: {cursor},
    signal,
  });
}

export function fetchAccessLog(
  api: HttpClient,
  filter: AccessLogFilter,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Page<AccessLogEntry>> {
  return api.get('/access-log', {query: {...filter, cursor}, signal});
}

export function downloadAccessLog(
  transfer: FileTransfer,
  filter: AccessLogFilter,
  language: Account['user']['language'],
  fileName: string,
): Promise<LocalFile> {
  return transfer.download('/access-log/export', {
    query: {...filter, language},
    fileName,
  });
}
