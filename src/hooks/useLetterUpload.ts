import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {ApiError} from '../api/ApiError';
import {
  type Attachment,
  MAX_ATTACHMENT_BYTES,
  uploadAttachment,
} from '../api/attachments';
import {useAdapters} from './useAdapters';
import {useFileTransfer} from './useFileTransfer';

export const PDF_MIME_TYPE = 'application/pdf';

/** Picks a PDF and uploads it. The result is null when no file was picked. */
export function useLetterUpload(
  patientId: string,
): UseMutationResult<Attachment | null, Error, void> {
  const {picker, files} = useAdapters();
  const transfer = useFileTransfer();
  return useMutation({
    mutationFn: async () => {
      const result = await picker.pickPdf();
      if (result.status !== 'picked') {
        return null;
      }
      const [file] = result.files;
      try {
        if (file.sizeBytes > MAX_ATTACHMENT_BYTES) {
          throw new ApiError({
            code: 'payload_too_large',
            message: `sizeBytes=${file.sizeBytes} exceeds MAX_ATTACHMENT_BYTES=${MAX_ATTACHMENT_BYTES}`,
          });
        }
        const attachment = await uploadAttachment(transfer, {file, patientId});
        if (attachment.mimeType !== PDF_MIME_TYPE) {
          throw new ApiError({
            code: 'unsupported_media_type',
            message: `mimeType=${attachment.mimeType} is not ${PDF_MIME_TYPE}`,
          });
        }
        return attachment;
      } finally {
        await files.remove(file);
      }
    },
  });
}
