import {MAX_ATTACHMENT_BYTES, MAX_ATTACHMENT_COUNT} from '../api/attachments';
import type {FileMetadata} from '../types/adapters';

// The server decides by content, so a file of unknown type is left to it.
const ACCEPTED_MIME_TYPES = [
  'image/jpeg',
  'image/png',
  'application/pdf',
  'application/octet-stream',
];

export interface FileRejection {
  reason: 'tooLarge' | 'unsupportedType' | 'tooMany';
  fileName: string;
}

function findRejectionReason(
  {sizeBytes, mimeType}: FileMetadata,
  attachedCount: number,
): FileRejection['reason'] | null {
  if (!ACCEPTED_MIME_TYPES.includes(mimeType)) {
    return 'unsupportedType';
  }
  if (sizeBytes > MAX_ATTACHMENT_BYTES) {
    return 'tooLarge';
  }
  return attachedCount < MAX_ATTACHMENT_COUNT ? null : 'tooMany';
}

/** Splits `files` for a message that already has `attachedCount` attachments. */
export function applyAttachmentLimits<File extends FileMetadata>(
  files: File[],
  attachedCount: number,
): {accepted: File[]; rejections: FileRejection[]} {
  const accepted: File[] = [];
  const rejections: FileRejection[] = [];
  for (const file of files) {
    const reason = findRejectionReason(file, attachedCount + accepted.length);
    if (reason) {
      rejections.push({reason, fileName: file.name});
    } else {
      accepted.push(file);
    }
  }
  return {accepted, rejections};
}
