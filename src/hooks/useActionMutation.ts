import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import {isTransientError} from '../api/ApiError';
import {showFailureToast} from '../components';

/**
 * `useMutation` for an action without a form to hold its error. A failure shows a toast, with a
 * retry when one can help. The retry runs the callbacks in `options`, not those given to `mutate`.
 */
export function useActionMutation<Data, Variables = void>(
  options: UseMutationOptions<Data, Error, Variables>,
): UseMutationResult<Data, Error, Variables> {
  const mutation: UseMutationResult<Data, Error, Variables> = useMutation({
    ...options,
    onError: (error, variables, ...rest) => {
      const retry = (): void => mutation.mutate(variables);
      showFailureToast(error, isTransientError(error) ? retry : undefined);
      return options.onError?.(error, variables, ...rest);
    },
  });
  return mutation;
}
