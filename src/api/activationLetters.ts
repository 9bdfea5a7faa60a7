import type {LocalFile} from '../types/adapters';
import type {FileTransfer} from './fileTransfer';
import type {HttpClient} from './httpClient';
import type {Operation, Schemas} from './schemaTypes';

export type LetterRecipients = Schemas['LetterRecipients'];
type RecipientQuery = NonNullable<
  Operation<'get', '/activation-letters/recipients'>['parameters']['query']
>;
export type RecipientGroup = NonNullable<RecipientQuery['group']>;

export const MAX_LETTER_COUNT = 500;

export function fetchLetterRecipients(
  api: HttpClient,
  query: RecipientQuery,
  signal: AbortSignal,
): Promise<LetterRecipients> {
  return api.get('/activation-letters/recipients', {query, signal});
}

/** Replaces each patient's code. */
export function issueLetters(
  transfer: FileTransfer,
  patientIds: string[],
  fileName: string,
): Promise<LocalFile> {
  return transfer.download('/activation-letters', {
    fileName,
    body: {patientIds},
  });
}

export function downloadLetter(
  transfer: FileTransfer,
  {patientId, code}: {patientId: string; code: string},
  fileName: string,
): Promise<LocalFile> {
  return transfer.download('/patients/{patientId}/activation-letter', {
    fileName,
    path: {patientId},
    body: {code},
  });
}
