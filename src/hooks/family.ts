import {
  type UseMutationResult,
  useQuery,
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
import {useResourceMutation} from './useResourceMutation';

export function useFamilyAccess(
  patientId: string,
): UseQueryResult<FamilyAccess> {
  const api = useApi();
  return useQuery({
    queryKey: ['patients', patientId, 'family'],
    queryFn: ({signal}) => fetchFamilyAccess(api, patientId, signal),
  });
}

export function useGrantAccess(
  patientId: string,
): UseMutationResult<void, Error, NewProxyGrant> {
  const api = useApi();
  return useResourceMutation(['patients', 'account'], (grant: NewProxyGrant) =>
    grantAccess(api, patientId, grant),
  );
}

export function useRevokeAccess(): UseMutationResult<void, Error, string> {
  const api = useApi();
  return useResourceMutation(['patients', 'account'], (grantId: string) =>
    revokeAccess(api, grantId),
  );
}
