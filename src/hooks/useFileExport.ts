import {showFailureToast, showConfirmationToast} from '../components';
import type {LocalFile} from '../types/adapters';
import {useAdapters} from './useAdapters';

interface ExportMessages {
  saved: string;
  failed: string;
}

interface FileExport {
  saveFile: () => Promise<void>;
  shareFile: () => Promise<void>;
}

/** Hands a downloaded file to the system, and reports the result in a toast. */
export function useFileExport(
  file: LocalFile,
  messages: ExportMessages,
  onExported?: () => void,
): FileExport {
  const {files} = useAdapters();
  const showFailure = (): void => showFailureToast(messages.failed);
  return {
    saveFile: () =>
      files.save(file).then(result => {
        if (result === 'saved') {
          showConfirmationToast(messages.saved);
          onExported?.();
        }
      }, showFailure),
    shareFile: () => files.share(file).then(onExported, showFailure),
  };
}
