import {
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  type ImportCounts,
  importPatients,
  type ImportPreview,
  type ImportUpload,
  previewImport,
} from '../api/patientImport';
import {useFileTransfer} from './useFileTransfer';
import {useResourceMutation} from './useResourceMutation';

export function useImportPreview(
  upload: ImportUpload,
): UseQueryResult<ImportPreview> {
  const transfer = useFileTransfer();
  return useQuery({
    queryKey: ['patientImport', upload.file.uri, upload.dateOrder],
    queryFn: () => previewImport(transfer, upload),
    // Each refetch would upload the file again.
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useImportPatients(): UseMutationResult<
  ImportCounts,
  Error,
  ImportUpload
> {
  const transfer = useFileTransfer();
  return useResourceMutation(['patients'], (upload: ImportUpload) =>
    importPatients(transfer, upload),
  );
}
