import type {HttpClient} from './httpClient';
import type {Schemas} from './schemaTypes';

export type ReplyTemplate = Schemas['ReplyTemplate'];
export type ReplyTemplateFields = Schemas['ReplyTemplateFieldsRequest'];

export const MAX_TEMPLATE_TITLE_LENGTH = 60;

export async function fetchTemplates(
  api: HttpClient,
): Promise<ReplyTemplate[]> {
  return (await api.get('/reply-templates')).results;
}

/** Creates a template when `templateId` is undefined. */
export function saveTemplate(
  api: HttpClient,
  templateId: string | undefined,
  body: ReplyTemplateFields,
): Promise<ReplyTemplate> {
  return templateId
    ? api.put('/reply-templates/{templateId}', {path: {templateId}, body})
    : api.post('/reply-templates', {body});
}

export function deleteTemplate(
  api: HttpClient,
  templateId: string,
): Promise<void> {
  return api.delete('/reply-templates/{templateId}', {path: {templateId}});
}
