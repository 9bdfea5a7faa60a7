import type {TFunction} from 'i18next';
import type {NewThreadFields} from '../../api/threads';

/** `thread` is undefined when only its unsent messages are known. */
export function formatThreadTitle(
  thread: Pick<NewThreadFields, 'subject' | 'recipientRole'> | undefined,
  t: TFunction<'chat'>,
): string {
  const {subject, recipientRole} = thread ?? {};
  return (
    subject || t(recipientRole ? `untitled.${recipientRole}` : 'conversation')
  );
}

export function formatPreview(
  body: string,
  attachmentCount: number,
  t: TFunction<'chat'>,
): string {
  const text = body.trim().replace(/\s+/g, ' ');
  return text || attachmentCount === 0
    ? text
    : t('list.attachments', {count: attachmentCount});
}
