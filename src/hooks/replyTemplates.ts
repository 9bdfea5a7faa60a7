import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  deleteTemplate,
  fetchTemplates,
  type ReplyTemplate,
  type ReplyTemplateFields,
  saveTemplate,
} from '../api/replyTemplates';
import {useApi} from './useApi';

const TEMPLATES_KEY = ['templates'];

export function useTemplates(): UseQueryResult<ReplyTemplate[]> {
  const api = useApi();
  return useQuery({
    queryKey: TEMPLATES_KEY,
    queryFn: () => fetchTemplates(api),
  });
}

export function useSaveTemplate(
  templateId?: string,
): UseMutationResult<ReplyTemplate, Error, ReplyTemplateFields> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (fields: ReplyTemplateFields) =>
      saveTemplate(api, templateId, fields),
    onSuccess: () => queryClient.invalidateQueries({queryKey: TEMPLATES_KEY}),
  });
}

export function useDeleteTemplate(): UseMutationResult<void, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (templateId: string) => deleteTemplate(api, templateId),
    onSettled: () => queryClient.invalidateQueries({queryKey: TEMPLATES_KEY}),
  });
}
