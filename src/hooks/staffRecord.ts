import {
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  correctEntry,
  createEntry,
  createMedication,
  discardDraft,
  type EntryContentInput,
  type EntryKind,
  type EntryRevisionPage,
  fetchEntryRevisions,
  fetchRecordDrafts,
  fetchStaffRecord,
  publishDraft,
  type RecordDraftPage,
  retractEntry,
  type StaffEntry,
  type StaffMedication,
  type StaffRecord,
  updateDraft,
  updateMedication,
} from '../api/record';
import {useApi} from './useApi';
import {useClientId} from './useClientId';
import {type PagedQuery, usePagedQuery} from './usePagedQuery';
import {useAwaitedResourceMutation} from './useResourceMutation';

export type EntryAction = 'publish' | 'discard' | 'retract';

export type MedicationInput = Pick<
  StaffMedication,
  'name' | 'dose' | 'repeatable' | 'isActive'
>;

interface EntryInput {
  content: EntryContentInput;
  shouldPublish: boolean;
}

export function useStaffRecord(patientId: string): UseQueryResult<StaffRecord> {
  const api = useApi();
  return useQuery({
    queryKey: ['record', patientId, 'staff'],
    queryFn: ({signal}) => fetchStaffRecord(api, patientId, signal),
  });
}

export function useRecordDrafts(): PagedQuery<RecordDraftPage> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['record', 'drafts'],
    fetchPage: (cursor, signal) => fetchRecordDrafts(api, cursor, signal),
  });
}

export function useEntryRevisions({
  id,
  patientId,
}: StaffEntry): PagedQuery<EntryRevisionPage> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['record', patientId, 'revisions', id],
    fetchPage: (cursor, signal) => fetchEntryRevisions(api, id, cursor, signal),
  });
}

/** `base` is the version that the input replaces. Without one, an entry is created. */
export function useSaveEntry(
  patientId: string,
  kind: EntryKind,
  base?: StaffEntry,
): UseMutationResult<unknown, Error, EntryInput> {
  const api = useApi();
  const {getClientId} = useClientId();
  return useAwaitedResourceMutation(['record'], (input: EntryInput) => {
    if (!base) {
      const clientId = getClientId(input);
      return createEntry(api, patientId, {...input, kind, clientId});
    }
    return base.status === 'draft'
      ? updateDraft(api, base, input.content, input.shouldPublish)
      : correctEntry(api, base, input.content);
  });
}

/** The mutation's variable is the reason, which only a retraction uses. */
export function useEntryAction(
  action: EntryAction,
  entry: StaffEntry,
): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useAwaitedResourceMutation(
    ['record'],
    (reason: string): Promise<unknown> => {
      switch (action) {
        case 'publish':
          return publishDraft(api, entry);
        case 'discard':
          return discardDraft(api, entry);
        case 'retract':
          return retractEntry(api, entry, reason);
      }
    },
  );
}

/** `base` is the version that the input replaces. Without one, a medication is created. */
export function useSaveMedication(
  patientId: string,
  base?: StaffMedication,
): UseMutationResult<unknown, Error, MedicationInput> {
  const api = useApi();
  const {getClientId} = useClientId();
  return useAwaitedResourceMutation(
    ['record'],
    ({isActive, ...input}: MedicationInput) =>
      base
        ? updateMedication(api, base.id, {
            ...input,
            isActive,
            version: base.version,
          })
        : createMedication(api, patientId, {
            ...input,
            clientId: getClientId(input),
          }),
  );
}
