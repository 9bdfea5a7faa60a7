import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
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
import {createUuid} from '../utils/createUuid';
import {useApi} from './useApi';
import {type PagedQuery, usePagedQuery} from './usePagedQuery';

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

/** Refetches after a failure too, because a request that timed out may have been applied. */
function useStaffMutation<Data, Variables = void>(
  mutationFn: (variables: Variables) => Promise<Data>,
): UseMutationResult<Data, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled: () => {
      void queryClient.invalidateQueries({queryKey: ['staff']});
    },
  });
}

/** Adds one colleague, however often a request is retried. */
export function useAddStaff(): UseMutationResult<AddedStaff, Error, NewStaff> {
  const api = useApi();
  const [id] = useState(() => createUuid());
  return useStaffMutation((newStaff: NewStaff) =>
    addStaff(api, {...newStaff, id}),
  );
}

export function useUpdateStaff(
  userId: string,
): UseMutationResult<StaffAccount, Error, StaffChanges> {
  const api = useApi();
  return useStaffMutation((changes: StaffChanges) =>
    updateStaff(api, userId, changes),
  );
}

export function useIssueStaffCode(
  userId: string,
): UseMutationResult<IssuedCode, Error, void> {
  const api = useApi();
  return useStaffMutation(() => issueStaffCode(api, userId));
}

export function useResetSecondFactor(
  userId: string,
): UseMutationResult<void, Error, void> {
  const api = useApi();
  return useStaffMutation(() => resetSecondFactor(api, userId));
}
