import type {EntryContent} from '../../../api/record';

export type EntryFormValues = Pick<
  EntryContent,
  | 'title'
  | 'body'
  | 'date'
  | 'labValue'
  | 'labUnit'
  | 'referenceLow'
  | 'referenceHigh'
  | 'attachmentId'
  | 'attachmentFileName'
>;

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
    attachmentId: entry?.attachmentId ?? null,
    attachmentFileName: entry?.attachmentFileName ?? null,
  };
}
