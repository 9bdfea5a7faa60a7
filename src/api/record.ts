import type {Language} from '../i18n';
import type {LocalFile} from '../types/adapters';
import type {FileTransfer} from './fileTransfer';
import type {HttpClient} from './httpClient';
import type {Page, Schemas} from './schemaTypes';

export type RecordEntry = Schemas['RecordEntry'];
export type EntryKind = RecordEntry['kind'];
export type EntryContent = Schemas['EntryContent'];
export type EntryContentInput = Schemas['EntryContentInputRequest'];
export type Medication = Schemas['Medication'];
export type StaffEntry = Schemas['StaffRecordEntry'];
export type StaffMedication = Schemas['StaffMedication'];
export type RecordDraftPage = Schemas['RecordDraftPage'];
export type EntryRevisionPage = Schemas['EntryRevisionPage'];

type Unpaged<P extends Page<unknown>> = Omit<P, keyof Page<unknown>> & {
  /** Newest first. */
  entries: P['results'];
};

export type PublishedRecord = Unpaged<Schemas['RecordPage']>;
export type StaffRecord = Unpaged<Schemas['StaffRecordPage']>;

/** Names the version that the user saw. */
interface VersionRef {
  id: string;
  version: number;
}

export const RECORD_LIMITS = {
  title: 120,
  body: 4000,
  dose: 200,
  labText: 24,
  retractionReason: 300,
} as const;

function compareNewestFirst(first: RecordEntry, second: RecordEntry): number {
  return (
    Date.parse(second.date) - Date.parse(first.date) ||
    Date.parse(second.createdAt) - Date.parse(first.createdAt)
  );
}

async function fetchEveryPage<P extends Page<RecordEntry>>(
  fetchPage: (cursor?: string) => Promise<P>,
): Promise<Unpaged<P>> {
  const {results, next, ...details} = await fetchPage();
  const entries = [...results];
  for (let cursor = next; cursor;) {
    const page = await fetchPage(cursor);
    entries.push(...page.results);
    cursor = page.next;
  }
  return {...details, entries: entries.sort(compareNewestFirst)};
}

export function fetchRecord(
  api: HttpClient,
  patientId: string,
  signal: AbortSignal,
): Promise<PublishedRecord> {
  return fetchEveryPage(cursor =>
    api.get('/patients/{patientId}/record', {
      path: {patientId},
      query: {cursor},
      signal,
    }),
  );
}

export function downloadRecordPdf(
  transfer: FileTransfer,
  patientId: string,
  language: Language,
  fileName: string,
): Promise<LocalFile> {
  return transfer.download('/patients/{patientId}/record/pdf', {
    path: {patientId},
    query: {language},
    fileName,
  });
}

export function fetchStaffRecord(
  api: HttpClient,
  patientId: string,
  signal: AbortSignal,
): Promise<StaffRecord> {
  return fetchEveryPage(cursor =>
    api.get('/patients/{patientId}/record-entries', {
      path: {patientId},
      query: {cursor},
      signal,
    }),
  );
}

export function fetchRecordDrafts(
  api: HttpClient,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<RecordDraftPage> {
  return api.get('/record-drafts', {query: {cursor}, signal});
}

export function fetchEntryRevisions(
  api: HttpClient,
  entryId: string,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<EntryRevisionPage> {
  return api.get('/record-entries/{entryId}/revisions', {
    path: {entryId},
    query: {cursor},
    signal,
  });
}

export function createEntry(
  api: HttpClient,
  patientId: string,
  body: Schemas['NewEntryRequest'],
): Promise<StaffEntry> {
  return api.post('/patients/{patientId}/record-entries', {
    path: {patientId},
    body,
  });
}

export function updateDraft(
  api: HttpClient,
  {id, version}: VersionRef,
  content: EntryContentInput,
  shouldPublish: boolean,
): Promise<StaffEntry> {
  return api.put('/record-entries/{entryId}', {
    path: {entryId: id},
    body: {version, content, shouldPublish},
  });
}

export function discardDraft(
  api: HttpClient,
  {id, version}: VersionRef,
): Promise<void> {
  return api.post('/record-entries/{entryId}/discard', {
    path: {entryId: id},
    body: {version},
  });
}

export function publishDraft(
  api: HttpClient,
  {id, version}: VersionRef,
): Promise<StaffEntry> {
  return api.post('/record-entries/{entryId}/publish', {
    path: {entryId: id},
    body: {version},
  });
}

export function correctEntry(
  api: HttpClient,
  {id, version}: VersionRef,
  content: EntryContentInput,
): Promise<StaffEntry> {
  return api.post('/record-entries/{entryId}/correct', {
    path: {entryId: id},
    body: {version, content},
  });
}

export function retractEntry(
  api: HttpClient,
  {id, version}: VersionRef,
  reason: string,
): Promise<StaffEntry> {
  return api.post('/record-entries/{entryId}/retract', {
    path: {entryId: id},
    body: {version, reason},
  });
}

export function createMedication(
  api: HttpClient,
  patientId: string,
  body: Schemas['NewMedicationRequest'],
): Promise<StaffMedication> {
  return api.post('/patients/{patientId}/medications', {
    path: {patientId},
    body,
  });
}

export function updateMedication(
  api: HttpClient,
  medicationId: string,
  body: Schemas['MedicationUpdateRequest'],
): Promise<StaffMedication> {
  return api.put('/medications/{medicationId}', {path: {medicationId}, body});
}
