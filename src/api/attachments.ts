import type {LocalFile, UploadRequest} from '../types/adapters';
import type {FileTransfer} from './fileTransfer';
import type {Schemas} from './schemaTypes';

export type Attachment = Schemas['Attachment'];

export const MAX_ATTACHMENT_BYTES = 10 * 1024 * 1024;
export const MAX_ATTACHMENT_COUNT = 5;

export interface AttachmentUpload extends Pick<
  UploadRequest,
  'file' | 'onProgress' | 'signal'
> {
  patientId: string;
}

export function isImageType(mimeType: string): boolean {
  return mimeType.startsWith('image/');
}

export function uploadAttachment(
  transfer: FileTransfer,
  {patientId, ...request}: AttachmentUpload,
): Promise<Attachment> {
  return transfer.upload('/attachments', {
    ...request,
    fields: {patientId, fileName: request.file.name},
  });
}

export function downloadAttachment(
  transfer: FileTransfer,
  attachmentId: string,
  fileName: string,
): Promise<LocalFile> {
  return transfer.download('/attachments/{attachmentId}', {
    path: {attachmentId},
    fileName,
  });
}

export function downloadThumbnail(
  transfer: FileTransfer,
  attachmentId: string,
): Promise<LocalFile> {
  return transfer.download('/attachments/{attachmentId}/thumbnail', {
    path: {attachmentId},
    fileName: 'thumbnail.jpg',
  });
}
