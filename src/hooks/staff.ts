import {
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useState} from 'react';
import type {IssuedCode} from '../api/activation';
import type {Page} from '../api/schemaTypes';
import {
  type AddedStaff,
  addStaff,
  type Colleague,
  fetchColleagues,
  fetchStaffAccounts,
  issueStaffCode,
  type NewStaff,
  resetSecondFactor,
  type StaffAccount,
  type StaffChanges,
  updateStaff,
} from '../api/staff';
import type {Resource} from '../services/refreshQueries';
import {createUuid} from '../utils/createUuid';
import {useApi} from './useApi';
import {type PagedQuery, usePagedQuery} from './usePagedQuery';
import {useResourceMutation} from './useResourceMutation';

/** The schedule lists the clinicians. */
const STAFF_CHANGE_RESOURCES: Resource[] = ['staff', 'slots'];

/** The practice's active staff by name, the user included. */
export function useColleagues(): UseQueryResult<Colleague[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['staff', 'colleagues'],
    queryFn: ({signal}) => fetchColleagues(api, signal),
  });
}

export function useStaffAccounts(): PagedQuery<Page<StaffAccount>> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['staff', 'accounts'],
    fetchPage: (cursor, signal) => fetchStaffAccounts(api, cursor, signal),
  });
}

export function useAddStaff(): UseMutationResult<AddedStaff, Error, NewStaff> {
  const api = useApi();
  const [id] = useState(() => createUuid());
  return useResourceMutation(STAFF_CHANGE_RESOURCES, (newStaff: NewStaff) =>
    addStaff(api, {...newStaff, id}),
  );
}

export function useUpdateStaff(
  userId: string,
): UseMutationResult<StaffAccount, Error, StaffChanges> {
  const api = useApi();
  return useResourceMutation(STAFF_CHANGE_RESOURCES, (changes: StaffChanges) =>
    updateStaff(api, userId, changes),
  );
}

export function useIssueStaffCode(
  userId: string,
): UseMutationResult<IssuedCode, Error, void> {
  const api = useApi();
  return useResourceMutation(['staff'], () => issueStaffCode(api, userId));
}

export function useResetSecondFactor(
  userId: string,
): UseMutationResult<void, Error, void> {
  const api = useApi();
  return useResourceMutation(['staff'], () => resetSecondFactor(api, userId));
}
