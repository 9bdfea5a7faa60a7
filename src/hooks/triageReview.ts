import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  fetchPublicationStatus,
  fetchReviewPage,
  fetchSession,
  markSessionReviewed,
  publishQuestionSet,
  type TriagePublicationStatus,
  type TriageReviewPage,
  type TriageReviewStatus,
  type TriageSession,
} from '../api/triage';
import {useSocketEvent} from './realtime';
import {useAccount} from './useAccount';
import {useActionMutation} from './useActionMutation';
import {useApi} from './useApi';
import {type PagedQuery, usePagedQuery} from './usePagedQuery';

const PUBLICATION_KEY = ['triage', 'publication'];

export function useReviewList(
  status: TriageReviewStatus,
): PagedQuery<TriageReviewPage> {
  const api = useApi();
  const {role} = useAccount();
  return usePagedQuery({
    queryKey: ['triage', 'review', status],
    fetchPage: (cursor, signal) =>
      fetchReviewPage(api, {status, cursor}, signal),
    // The More tab shows this list's count, and admins have that tab too.
    enabled: role !== 'admin',
  });
}

export function useReviewCounts(): TriageReviewPage | undefined {
  return useReviewList('unreviewed').query.data?.pages[0];
}

export function useUnreviewedCount(): number | undefined {
  return useReviewCounts()?.unreviewedCount;
}

export function useTriageSession(
  sessionId: string,
): UseQueryResult<TriageSession> {
  const api = useApi();
  const query = useQuery({
    queryKey: ['triage', 'session', sessionId],
    queryFn: () => fetchSession(api, sessionId),
  });
  // A linked thread or appointment can appear while the session is on screen.
  useSocketEvent('thread:update', thread => {
    if (thread.staff?.triageSessionId === sessionId) {
      void query.refetch();
    }
  });
  useSocketEvent('resource:update', ({resource, patientId}) => {
    if (resource === 'appointments' && patientId === query.data?.patientId) {
      void query.refetch();
    }
  });
  return query;
}

export function useMarkReviewed(): UseMutationResult<void, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useActionMutation({
    mutationFn: (sessionId: string) => markSessionReviewed(api, sessionId),
    onSuccess: () => queryClient.invalidateQueries({queryKey: ['triage']}),
  });
}

export function usePublicationStatus(): UseQueryResult<TriagePublicationStatus> {
  const api = useApi();
  return useQuery({
    queryKey: PUBLICATION_KEY,
    queryFn: () => fetchPublicationStatus(api),
  });
}

export function usePublishQuestionSet(
  onPublished: () => void,
): UseMutationResult<TriagePublicationStatus, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (setId: string) => publishQuestionSet(api, setId),
    onSuccess: status => {
      queryClient.setQueryData(PUBLICATION_KEY, status);
      onPublished();
    },
    onError: () => queryClient.invalidateQueries({queryKey: PUBLICATION_KEY}),
  });
}
