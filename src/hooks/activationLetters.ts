import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {
  downloadLetter,
  fetchLetterRecipients,
  issueLetters,
  type LetterRecipients,
  type RecipientGroup,
} from '../api/activationLetters';
import type {LocalFile} from '../types/adapters';
import {useAdapters} from './useAdapters';
import {useApi} from './useApi';
import {useFileTransfer} from './useFileTransfer';
import {useResourceMutation} from './useResourceMutation';

export function useLetterRecipients(
  group: RecipientGroup,
  search: string,
): UseQueryResult<LetterRecipients> {
  const api = useApi();
  return useQuery({
    queryKey: ['patients', 'recipients', group, search],
    queryFn: ({signal}) => fetchLetterRecipients(api, {group, search}, signal),
  });
}

export function useIssueLetters(): UseMutationResult<
  LocalFile,
  Error,
  string[]
> {
  const {t} = useTranslation('patients');
  const transfer = useFileTransfer();
  return useResourceMutation(['patients'], (patientIds: string[]) =>
    issueLetters(transfer, patientIds, t('letters.fileName')),
  );
}

/** Opens the system's share sheet, which is also how a phone prints. */
export function usePrintLetter(
  patientId: string,
  code: string,
): UseMutationResult<void, Error, void> {
  const {t} = useTranslation('patients');
  const transfer = useFileTransfer();
  const {files} = useAdapters();
  return useMutation({
    mutationFn: async () => {
      const fileName = t('letters.singleFileName');
      await files.share(
        await downloadLetter(transfer, {patientId, code}, fileName),
      );
    },
  });
}
