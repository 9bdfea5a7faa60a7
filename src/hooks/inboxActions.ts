import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import {isTransientError} from '../api/ApiError';
import {
  claimThread,
  closeThread,
  forwardThread,
  type StaffThread,
  type ThreadForwarding,
  unassignThread,
} from '../api/inbox';
import {INBOX_KEY} from './inbox';
import {useApplyThread} from './threads';
import {useAccount} from './useAccount';
import {useActionMutation} from './useActionMutation';
import {useApi} from './useApi';

type ThreadMutation<Variables> = UseMutationResult<
  StaffThread,
  Error,
  Variables
>;

interface CacheCallbacks {
  onSuccess: (thread: StaffThread) => void;
  onError: (error: Error) => void;
}

function useCacheCallbacks(): CacheCallbacks {
  const queryClient = useQueryClient();
  const applyThread = useApplyThread();
  return {
    onSuccess(thread) {
      applyThread(thread);
      void queryClient.invalidateQueries({queryKey: INBOX_KEY});
    },
    onError(error) {
      // A refusal means that the thread on screen is out of date.
      if (!isTransientError(error)) {
        void queryClient.invalidateQueries({queryKey: ['threads']});
      }
    },
  };
}

/** Unassigns the user's own thread, and claims any other. */
export function useToggleAssignment(): ThreadMutation<StaffThread> {
  const api = useApi();
  const {user} = useAccount();
  return useActionMutation({
    mutationFn: (thread: StaffThread) =>
      thread.staff.assigneeId === user.id
        ? unassignThread(api, thread.id)
        : claimThread(api, thread),
    ...useCacheCallbacks(),
  });
}

export function useForwardThread(
  threadId: string,
): ThreadMutation<ThreadForwarding> {
  const api = useApi();
  return useMutation({
    mutationFn: (forwarding: ThreadForwarding) =>
      forwardThread(api, threadId, forwarding),
    ...useCacheCallbacks(),
  });
}

export function useCloseThread(
  threadId: string,
): ThreadMutation<string | null> {
  const api = useApi();
  return useMutation({
    mutationFn: (seenUntil: string | null) =>
      closeThread(api, threadId, seenUntil),
    ...useCacheCallbacks(),
  });
}
