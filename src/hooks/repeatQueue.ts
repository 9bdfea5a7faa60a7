import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  decideRepeatItems,
  fetchRepeatQueue,
  fetchRepeatReview,
  markRepeatItemsReady,
  type QueueStage,
  type RepeatQueuePage,
  type RepeatReview,
  type RepeatReviewItem,
  type StaffNoteUpdate,
  updateStaffNote,
} from '../api/repeats';
import {refreshResources} from '../services/refreshQueries';
import {useAccount} from './useAccount';
import {useActionMutation} from './useActionMutation';
import {useApi} from './useApi';
import {type PagedQuery, usePagedQuery} from './usePagedQuery';

type ReviewMutation<Input> = UseMutationResult<RepeatReview, Error, Input>;

function getReviewKey(requestId: string): string[] {
  return ['repeats', 'review', requestId];
}

export function useRepeatQueue(stage: QueueStage): PagedQuery<RepeatQueuePage> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['repeats', 'queue', stage],
    fetchPage: (cursor, signal) =>
      fetchRepeatQueue(api, {stage, cursor}, signal),
  });
}

export function useQueueCounts(): RepeatQueuePage | undefined {
  return useRepeatQueue('decide').query.data?.pages[0];
}

/** The stage at which requests wait for the user's role. */
export function useDefaultStage(): 'decide' | 'prepare' {
  return useAccount().role === 'gp' ? 'decide' : 'prepare';
}

export function useRepeatBadgeCount(): number | undefined {
  const stage = useDefaultStage();
  return useQueueCounts()?.[`${stage}Count`];
}

export function useRepeatReview(
  requestId: string,
): UseQueryResult<RepeatReview> {
  const api = useApi();
  return useQuery({
    queryKey: getReviewKey(requestId),
    queryFn: ({signal}) => fetchRepeatReview(api, requestId, signal),
  });
}

/** A refusal means that the review is out of date, so it is refetched after a failure too. */
function useReviewCallbacks(): Pick<
  UseMutationOptions<RepeatReview, Error, unknown>,
  'onSuccess' | 'onSettled'
> {
  const queryClient = useQueryClient();
  return {
    onSuccess: review => {
      queryClient.setQueryData(getReviewKey(review.id), review);
    },
    onSettled: () => {
      void refreshResources(queryClient, ['repeats']);
    },
  };
}

/** Takes the items as the GP saw them: only a change that they show is acknowledged. */
export function useApproveItems(
  requestId: string,
): ReviewMutation<RepeatReviewItem[]> {
  const api = useApi();
  return useActionMutation({
    mutationFn: (items: RepeatReviewItem[]) =>
      decideRepeatItems(
        api,
        requestId,
        items.map(item => ({
          itemId: item.id,
          status: 'approved',
          acknowledgedVersion: item.medicationChange && item.medicationVersion,
        })),
      ),
    ...useReviewCallbacks(),
  });
}

export function useRejectItem(
  requestId: string,
  itemId: string,
  onRejected: () => void,
): ReviewMutation<string> {
  const api = useApi();
  return useMutation({
    mutationFn: async (reason: string) => {
      const review = await decideRepeatItems(api, requestId, [
        {itemId, status: 'rejected', reason},
      ]);
      // The caller unmounts once the item is rejected, which skips the callbacks of `mutate`.
      onRejected();
      return review;
    },
    ...useReviewCallbacks(),
  });
}

export function useMarkItemsReady(
  requestId: string,
): ReviewMutation<RepeatReviewItem[]> {
  const api = useApi();
  return useActionMutation({
    mutationFn: (items: RepeatReviewItem[]) =>
      markRepeatItemsReady(
        api,
        requestId,
        items.map(item => item.id),
      ),
    ...useReviewCallbacks(),
  });
}

export function useUpdateStaffNote(
  requestId: string,
): ReviewMutation<StaffNoteUpdate> {
  const api = useApi();
  return useMutation({
    mutationFn: (update: StaffNoteUpdate) =>
      updateStaffNote(api, requestId, update),
    ...useReviewCallbacks(),
  });
}
