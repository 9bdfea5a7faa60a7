import type {Practice} from './account';
import type {HttpClient} from './httpClient';
import type {Schemas} from './schemaTypes';

export type PracticeChanges = Schemas['PatchedPracticeChangeRequest'];

export function updatePractice(
  api: HttpClient,
  body: PracticeChanges,
): Promise<Practice> {
  return api.patch('/practice', {body});
}
