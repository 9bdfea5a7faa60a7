import type {UseMutationResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {
  type AccessDay,
  type AccessLogEntry,
  type AccessLogFilter,
  downloadAccessLog,
  fetchAccessDays,
  fetchAccessLog,
} from '../api/accessLog';
import type {Page} from '../api/schemaTypes';
import {showConfirmationToast} from '../components';
import {getLanguage} from '../i18n';
import {saveExport} from '../services/saveExport';
import {useActionMutation} from './useActionMutation';
import {useActivePatient} from './useActivePatient';
import {useAdapters} from './useAdapters';
import {useApi} from './useApi';
import {useFileTransfer} from './useFileTransfer';
import {type PagedQuery, usePagedQuery} from './usePagedQuery';

export function useAccessDays(): PagedQuery<Page<AccessDay>> {
  const api = useApi();
  const {id} = useActivePatient();
  return usePagedQuery({
    queryKey: ['accessLog', id],
    fetchPage: (cursor, signal) => fetchAccessDays(api, id, cursor, signal),
    staleTime: 0,
  });
}

export function useAccessLog(
  filter: AccessLogFilter,
): PagedQuery<Page<AccessLogEntry>> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['accessLog', 'practice', filter],
    fetchPage: (cursor, signal) => fetchAccessLog(api, filter, cursor, signal),
    staleTime: 0,
  });
}

export function useExportAccessLog(): UseMutationResult<
  void,
  Error,
  AccessLogFilter
> {
  const {t} = useTranslation('accessLog');
  const {files} = useAdapters();
  const transfer = useFileTransfer();
  return useActionMutation({
    async mutationFn(filter: AccessLogFilter) {
      const file = await downloadAccessLog(
        transfer,
        filter,
        getLanguage(),
        t('export.fileName'),
      );
      if ((await saveExport(files, file)) === 'saved') {
        showConfirmationToast(t('export.done'));
      }
    },
  });
}
