import {
  keepPreviousData,
  type UseMutationResult,
  useQuery,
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
import {useResourceMutation} from './useResourceMutation';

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

interface CreationRequest {
  details: NewPatient;
  allowsDuplicate?: boolean;
}

interface CreationResult {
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
  return useResourceMutation(
    ['patients'],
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
  return useResourceMutation(['patients'], (changes: PatientChanges) =>
    updatePatient(api, patientId, changes),
  );
}

export function useIssuePatientCode(
  patientId: string,
): UseMutationResult<IssuedCode, Error, void> {
  const api = useApi();
  return useResourceMutation(['patients'], () =>
    issuePatientCode(api, patientId),
  );
}

export function useSignOutPatient(
  patientId: string,
): UseMutationResult<void, Error, void> {
  const api = useApi();
  return useResourceMutation(['patients'], () =>
    signOutPatient(api, patientId),
  );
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
