import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  type FamilyAccess,
  fetchFamilyAccess,
  grantAccess,
  type NewProxyGrant,
  revokeAccess,
} from '../api/family';
import {useApi} from './useApi';

export function useFamilyAccess(
  patientId: string,
): UseQueryResult<FamilyAccess> {
  const api = useApi();
  return useQuery({
    queryKey: ['patients', patientId, 'family'],
    queryFn: ({signal}) => fetchFamilyAccess(api, patientId, signal),
  });
}

function useGrantMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<void>,
): UseMutationResult<void, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled: () => {
      void queryClient.invalidateQueries({queryKey: ['patients']});
      void queryClient.invalidateQueries({queryKey: ['account']});
    },
  });
}

export function useGrantAccess(
  patientId: string,
): UseMutationResult<void, Error, NewProxyGrant> {
  const api = useApi();
  return useGrantMutation((grant: NewProxyGrant) =>
    grantAccess(api, patientId, grant),
  );
}

export function useRevokeAccess(): UseMutationResult<void, Error, string> {
  const api = useApi();
  return useGrantMutation((grantId: string) => revokeAccess(api, grantId));
}
