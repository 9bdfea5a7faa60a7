import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import {isTransientError} from '../api/ApiError';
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

/** An `onSettled` callback. After a success or a refusal, the mutation waits for the new list. */
function useRefreshRepeats(
  patientId: string,
): (data: unknown, error: Error | null) => Promise<void> {
  const queryClient = useQueryClient();
  return async (_data, error) => {
    if (!isTransientError(error)) {
      await queryClient.invalidateQueries({queryKey: ['repeats', patientId]});
    }
  };
}

export function useSubmitRepeat(
  patientId: string,
): UseMutationResult<RepeatRequest, Error, RepeatSelection> {
  const api = useApi();
  const {getClientId, resetClientId} = useClientId();
  return useMutation({
    mutationFn: (selection: RepeatSelection) =>
      submitRepeatRequest(api, patientId, {
        ...selection,
        clientId: getClientId(selection),
      }),
    onSuccess: resetClientId,
    onSettled: useRefreshRepeats(patientId),
  });
}

export function useWithdrawRepeat(
  patientId: string,
): UseMutationResult<RepeatRequest, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (requestId: string) => withdrawRepeatRequest(api, requestId),
    onSettled: useRefreshRepeats(patientId),
  });
}
