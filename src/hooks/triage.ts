import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
} from '@tanstack/react-query';
import {useEffect} from 'react';
import type {HttpClient} from '../api/httpClient';
import {
  fetchQuestionSet,
  type SavedTriageSession,
  submitSession,
  type TriageQuestionSet,
  type TriageSubmission,
  type TriageText,
} from '../api/triage';
import type {QueryState} from '../components';
import {useLanguage} from '../i18n';
import type {ScopedStorage} from '../services/EncryptedStorage';
import {useAccount} from './useAccount';
import {useApi} from './useApi';
import {useEncryptedStorage} from './useEncryptedStorage';

const STORAGE_KEY = 'triageQuestionSet';

function buildStoredSetQuery(
  storage: ScopedStorage,
): UseQueryOptions<TriageQuestionSet | null> {
  return {
    queryKey: ['triage', 'storedQuestionSet'],
    queryFn: async () =>
      (await storage.getItem<TriageQuestionSet>(STORAGE_KEY)) ?? null,
  };
}

function buildSetQuery(
  api: HttpClient,
  storage: ScopedStorage,
): UseQueryOptions<TriageQuestionSet> {
  return {
    queryKey: ['triage', 'questionSet'],
    queryFn: async () => {
      const questionSet = await fetchQuestionSet(api);
      // A full disk must not keep the questions from a patient who is online.
      storage.setItem(STORAGE_KEY, questionSet).catch(() => undefined);
      return questionSet;
    },
  };
}

/** The practice's question set: the copy on the device until the server answers. */
export function useQuestionSet(): QueryState<TriageQuestionSet> {
  const storage = useEncryptedStorage('cache');
  const stored = useQuery(buildStoredSetQuery(storage));
  const {data, error, fetchStatus, refetch} = useQuery(
    buildSetQuery(useApi(), storage),
  );
  return {
    data: data ?? stored.data ?? undefined,
    error: stored.isPending ? null : error,
    fetchStatus,
    refetch,
  };
}

/** Stores the set on a patient's device that has none, so that the first triage works offline. */
export function useQuestionSetPrefetch(): void {
  const api = useApi();
  const storage = useEncryptedStorage('cache');
  const queryClient = useQueryClient();
  const {isStaff} = useAccount();
  useEffect(() => {
    async function prefetchMissingSet(): Promise<void> {
      const storedSetQuery = buildStoredSetQuery(storage);
      await queryClient.prefetchQuery(storedSetQuery);
      if (!queryClient.getQueryData(storedSetQuery.queryKey)) {
        await queryClient.prefetchQuery(buildSetQuery(api, storage));
      }
    }
    if (!isStaff) {
      void prefetchMissingSet();
    }
  }, [api, storage, queryClient, isStaff]);
}

export type SessionSave = UseMutationResult<
  SavedTriageSession,
  Error,
  TriageSubmission
>;

export function useSessionSave(patientId: string): SessionSave {
  const api = useApi();
  return useMutation({
    mutationFn: submission => submitSession(api, patientId, submission),
  });
}

/** Returns a function that picks the user's language from a text of the question set. */
export function useTriageText(): (text: TriageText) => string {
  const language = useLanguage();
  return text => text[language];
}
