import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useEffect} from 'react';
import {downloadAttachment, downloadThumbnail} from '../api/attachments';
import {usePatientSelection} from '../context/ActivePatientProvider';
import type {LocalFile, StoredFile} from '../types/adapters';
import {useAdapters} from './useAdapters';
import {useFileTransfer} from './useFileTransfer';

const DOWNLOAD_RESOURCE = 'download';

function useDownload(
  name: string,
  download: () => Promise<LocalFile>,
): UseQueryResult<LocalFile> {
  const {activePatient} = usePatientSelection();
  return useQuery({
    queryKey: [DOWNLOAD_RESOURCE, activePatient?.id, name],
    queryFn: download,
    // A file never changes, but a failed download is repeated at each resync.
    staleTime: ({state}) => (state.data ? 'static' : 0),
  });
}

export function useAttachmentFile(
  attachmentId: string,
  fileName: string,
): UseQueryResult<LocalFile> {
  const transfer = useFileTransfer();
  return useDownload(attachmentId, () =>
    downloadAttachment(transfer, attachmentId, fileName),
  );
}

export function useThumbnail(attachmentId: string): UseQueryResult<LocalFile> {
  const transfer = useFileTransfer();
  return useDownload(`${attachmentId}/thumbnail`, () =>
    downloadThumbnail(transfer, attachmentId),
  );
}

/** Deletes a downloaded file when its query is removed, such as at the end of a proxy grant. */
export function useDownloadCleanup(): void {
  const {files} = useAdapters();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      queryClient.getQueryCache().subscribe(({type, query}) => {
        const file: LocalFile | undefined = query.state.data;
        if (
          type === 'removed' &&
          query.queryKey[0] === DOWNLOAD_RESOURCE &&
          file
        ) {
          // The next launch deletes a file that remains.
          files.remove(file).catch(() => undefined);
        }
      }),
    [files, queryClient],
  );
}

export function useStoredFileUri(file: StoredFile): UseQueryResult<string> {
  const {files} = useAdapters();
  return useQuery({
    queryKey: ['storedFileUri', file.key],
    queryFn: () => files.getUri(file),
    staleTime: 'static',
  });
}
