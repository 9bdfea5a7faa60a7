import type {LocalFile} from '../types/adapters';
import type {FileTransfer} from './fileTransfer';
import type {Schemas} from './schemaTypes';

export type ImportPreview = Schemas['ImportPreview'];
export type ImportCounts = Schemas['ImportCounts'];
export type ImportRow = Schemas['ImportRow'];
export type ImportFileProblem = Schemas['ImportFileProblem'];
export type DateOrder = NonNullable<
  Schemas['ImportUploadRequest']['dateOrder']
>;

export interface ImportUpload {
  file: LocalFile;
  dateOrder?: DateOrder;
}

export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;
/** No bytes move while the server saves the rows. */
const IMPORT_TIMEOUT_MS = 60_000;

export function previewImport(
  transfer: FileTransfer,
  {file, dateOrder}: ImportUpload,
): Promise<ImportPreview> {
  return transfer.upload('/patient-imports/preview', {
    file,
    fields: dateOrder && {dateOrder},
  });
}

export function importPatients(
  transfer: FileTransfer,
  {file, dateOrder}: ImportUpload,
): Promise<ImportCounts> {
  return transfer.upload('/patient-imports', {
    file,
    stallTimeoutMs: IMPORT_TIMEOUT_MS,
    fields: dateOrder && {dateOrder},
  });
}
