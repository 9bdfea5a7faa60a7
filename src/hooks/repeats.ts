import {type UseMutationResult} from '@tanstack/react-query';
import {
  fetchPatientRepeats,
  type PatientRepeatsPage,
  type RepeatRequest,
  type RepeatSubmission,
  submitRepeatRequest,
  withdrawRepeatRequest,
} from '../api/repeats';
import {useApi} from './useApi';
import {useClientId} from './useClientId';
import {type PagedQuery, usePagedQuery} from './usePagedQuery';
import {useAwaitedResourceMutation} from './useResourceMutation';

type RepeatSelection = Omit<RepeatSubmission, 'clientId'>;

export function usePatientRepeats(
  patientId: string,
): PagedQuery<PatientRepeatsPage> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['repeats', patientId],
    fetchPage: (cursor, signal) =>
      fetchPatientRepeats(api, patientId, cursor, signal),
  });
}

export function useSubmitRepeat(
  patientId: string,
): UseMutationResult<RepeatRequest, Error, RepeatSelection> {
  const api = useApi();
  const {getClientId, resetClientId} = useClientId();
  return useAwaitedResourceMutation(
    ['repeats'],
    async (selection: RepeatSelection) => {
      const request = await submitRepeatRequest(api, patientId, {
        ...selection,
        clientId: getClientId(selection),
      });
      resetClientId();
      return request;
    },
  );
}

export function useWithdrawRepeat(): UseMutationResult<
  RepeatRequest,
  Error,
  string
> {
  const api = useApi();
  return useAwaitedResourceMutation(['repeats'], (requestId: string) =>
    withdrawRepeatRequest(api, requestId),
  );
}
