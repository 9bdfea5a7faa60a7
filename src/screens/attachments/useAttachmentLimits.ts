import {
  MAX_ATTACHMENT_BYTES,
  MAX_ATTACHMENT_COUNT,
} from '../../api/attachments';
import {useLanguage} from '../../i18n';
import {formatFileSize} from '../../utils/formatText';

/** The values for the texts that state a limit. */
export function useAttachmentLimits(): {count: number; size: string} {
  return {
    count: MAX_ATTACHMENT_COUNT,
    size: formatFileSize(MAX_ATTACHMENT_BYTES, useLanguage()),
  };
}
