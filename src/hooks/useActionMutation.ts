import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import {isTransientError} from '../api/ApiError';
import {showFailureToast} from '../components';
import {useServices} from '../context/ServicesProvider';

/**
 * `useMutation` for an action without a form to hold its error. A failure shows a toast, with a
 * retry when one can help. The retry runs the callbacks in `options`, not those given to `mutate`.
 */
export function useActionMutation<Data, Variables = void>(
  options: UseMutationOptions<Data, Error, Variables>,
): UseMutationResult<Data, Error, Variables> {
  const {auth, pinLock} = useServices();
  const mutation: UseMutationResult<Data, Error, Variables> = useMutation({
    ...options,
    onError: (error, variables, ...rest) => {
      const retry = (): void => mutation.mutate(variables);
      // A toast also shows over the lock, where a retry would act without the PIN.
      const isUnlocked =
        auth.getCredentials() !== null &&
        pinLock.status.getState() === 'unlocked';
      showFailureToast(
        error,
        isUnlocked && isTransientError(error) ? retry : undefined,
      );
      return options.onError?.(error, variables, ...rest);
    },
  });
  return mutation;
}
