import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import type {Practice} from '../api/account';
import {type PracticeChanges, updatePractice} from '../api/practice';
import {useApi} from './useApi';

export function useUpdatePractice(): UseMutationResult<
  Practice,
  Error,
  PracticeChanges
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: changes => updatePractice(api, changes),
    onSuccess: () => queryClient.invalidateQueries({queryKey: ['account']}),
  });
}
