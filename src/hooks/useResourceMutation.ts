import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import {isTransientError} from '../api/ApiError';
import {refreshResources, type Resource} from '../services/refreshQueries';

/** Refetches `resources` after a failure too, because a request that timed out may have been applied. */
export function useResourceMutation<Data, Variables = void>(
  resources: Resource[],
  mutationFn: (variables: Variables) => Promise<Data>,
): UseMutationResult<Data, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled: () => {
      void refreshResources(queryClient, resources);
    },
  });
}

/** After a success or a refusal, stays pending until `resources` have been refetched. */
export function useAwaitedResourceMutation<Data, Variables = void>(
  resources: Resource[],
  mutationFn: (variables: Variables) => Promise<Data>,
): UseMutationResult<Data, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled: async (_data, error) => {
      if (!isTransientError(error)) {
        await refreshResources(queryClient, resources);
      }
    },
  });
}
