import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useState} from 'react';
import type {IssuedCode} from '../api/activation';
import {
  type CreatedPatient,
  createPatient,
  fetchPatient,
  findDuplicates,
  issuePatientCode,
  type NewPatient,
  type PatientChanges,
  type PatientListItem,
  type PatientPage,
  type PatientProfile,
  searchPatients,
  signOutPatient,
  updatePatient,
} from '../api/patients';
import {fetchThreads, type ThreadPage} from '../api/threads';
import {getThreadListKey} from '../services/ThreadCache';
import {createUuid} from '../utils/createUuid';
import {useApi} from './useApi';
import {type PagedQuery, usePagedQuery} from './usePagedQuery';

export function usePatientSearch(search: string): PagedQuery<PatientPage> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['patients', 'search', search],
    fetchPage: (cursor, signal) =>
      searchPatients(api, {search, cursor}, signal),
    placeholderData: keepPreviousData,
  });
}

export function usePatient(patientId: string): UseQueryResult<PatientProfile> {
  const api = useApi();
  return useQuery({
    // It holds the clinical brief, and every resource's update invalidates `summary`.
    queryKey: ['summary', patientId, 'profile'],
    queryFn: ({signal}) => fetchPatient(api, patientId, signal),
  });
}

/** Refetches after a failure too, because a request that timed out may have been applied. */
export function usePatientMutation<Data, Variables = void>(
  mutationFn: (variables: Variables) => Promise<Data>,
): UseMutationResult<Data, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled: () => {
      void queryClient.invalidateQueries({queryKey: ['patients']});
      void queryClient.invalidateQueries({queryKey: ['summary']});
    },
  });
}

export interface CreationRequest {
  details: NewPatient;
  allowsDuplicate?: boolean;
}

export interface CreationResult {
  patient?: CreatedPatient;
  /** When there are any, no patient was created. */
  duplicates: PatientListItem[];
}

/** Creates one patient, however often a request is retried. */
export function useCreatePatient(): UseMutationResult<
  CreationResult,
  Error,
  CreationRequest
> {
  const api = useApi();
  const [id] = useState(() => createUuid());
  return usePatientMutation(
    async ({details, allowsDuplicate}: CreationRequest) => {
      const matches = allowsDuplicate ? [] : await findDuplicates(api, details);
      const duplicates = matches.filter(match => match.id !== id);
      return duplicates.length > 0
        ? {duplicates}
        : {duplicates, patient: await createPatient(api, {...details, id})};
    },
  );
}

export function useUpdatePatient(
  patientId: string,
): UseMutationResult<PatientListItem, Error, PatientChanges> {
  const api = useApi();
  return usePatientMutation((changes: PatientChanges) =>
    updatePatient(api, patientId, changes),
  );
}

export function useIssuePatientCode(
  patientId: string,
): UseMutationResult<IssuedCode, Error, void> {
  const api = useApi();
  return usePatientMutation(() => issuePatientCode(api, patientId));
}

export function useSignOutPatient(
  patientId: string,
): UseMutationResult<void, Error, void> {
  const api = useApi();
  return usePatientMutation(() => signOutPatient(api, patientId));
}

/** The chat provider keeps this cache entry live. */
export function usePatientThreads(patientId: string): PagedQuery<ThreadPage> {
  const api = useApi();
  return usePagedQuery({
    queryKey: getThreadListKey(patientId),
    fetchPage: (cursor, signal) => fetchThreads(api, patientId, cursor, signal),
    staleTime: 0,
  });
}
