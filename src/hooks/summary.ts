import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {fetchPatientSummary, type Summary} from '../api/summary';
import {useApi} from './useApi';

export function usePatientSummary(patientId: string): UseQueryResult<Summary> {
  const api = useApi();
  return useQuery({
    queryKey: ['summary', patientId],
    queryFn: ({signal}) => fetchPatientSummary(api, patientId, signal),
  });
}
