import type {EntryContent, EntryContentInput} from '../../../api/record';
import type {LetterFile} from '../useOpenLetter';

export type EntryFormValues = Pick<
  EntryContent,
  | 'title'
  | 'body'
  | 'date'
  | 'labValue'
  | 'labUnit'
  | 'referenceLow'
  | 'referenceHigh'
> & {file: LetterFile};

export function buildEntryFormValues(
  entry: EntryContent | undefined,
  today: string,
  formatNumber: (number: string) => string,
): EntryFormValues {
  return {
    title: entry?.title ?? '',
    body: entry?.body ?? '',
    date: entry?.date ?? today,
    labValue: formatNumber(entry?.labValue ?? ''),
    labUnit: entry?.labUnit ?? '',
    referenceLow: formatNumber(entry?.referenceLow ?? ''),
    referenceHigh: formatNumber(entry?.referenceHigh ?? ''),
    file: {
      attachmentId: entry?.attachmentId ?? null,
      attachmentFileName: entry?.attachmentFileName ?? null,
    },
  };
}

export function buildEntryContent({
  file,
  ...values
}: EntryFormValues): EntryContentInput {
  return {...values, attachmentId: file.attachmentId};
}
