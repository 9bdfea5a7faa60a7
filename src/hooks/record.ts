import {
  useMutation,
  type UseMutationResult,
  useQuery,
} from '@tanstack/react-query';
import {
  downloadRecordPdf,
  fetchRecord,
  type PublishedRecord,
} from '../api/record';
import type {QueryState} from '../components';
import {useLanguage} from '../i18n';
import {readCachedRecord, writeCachedRecord} from '../services/recordCache';
import {saveExport} from '../services/saveExport';
import {useAdapters} from './useAdapters';
import {useApi} from './useApi';
import {useEncryptedStorage} from './useEncryptedStorage';
import {useFileTransfer} from './useFileTransfer';

export type ExportAction = 'save' | 'share';
type ExportOutcome = 'saved' | 'shared' | 'cancelled';

/** The server's record, and the device's encrypted copy until that has arrived. */
export function useRecord(patientId: string): QueryState<PublishedRecord> {
  const api = useApi();
  const storage = useEncryptedStorage('cache', patientId);
  const {data, error, fetchStatus, refetch} = useQuery({
    queryKey: ['record', patientId, 'published'],
    queryFn: async ({signal}) => {
      const record = await fetchRecord(api, patientId, signal);
      // A full disk costs the offline copy, and must not hide the fetched record.
      writeCachedRecord(storage, record).catch(() => undefined);
      return record;
    },
  });
  const stored = useQuery({
    queryKey: ['record', patientId, 'stored'],
    queryFn: () => readCachedRecord(storage),
    enabled: data === undefined,
    staleTime: 'static',
    gcTime: 0,
  });
  return {
    data: data ?? stored.data ?? undefined,
    error,
    fetchStatus: stored.isFetching ? 'fetching' : fetchStatus,
    refetch,
  };
}

export function useExportRecord(
  patientId: string,
  fileName: string,
): UseMutationResult<ExportOutcome, Error, ExportAction> {
  const transfer = useFileTransfer();
  const {files} = useAdapters();
  const language = useLanguage();
  return useMutation({
    mutationFn: async (action: ExportAction) => {
      const file = await downloadRecordPdf(
        transfer,
        patientId,
        language,
        fileName,
      );
      if (action === 'save') {
        return saveExport(files, file);
      }
      await files.share(file);
      return 'shared';
    },
  });
}
