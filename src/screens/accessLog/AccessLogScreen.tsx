import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {AccessLogFilter} from '../../api/accessLog';
import {ButtonRow, EmptyState, ListScreen} from '../../components';
import {useAccessLog, useExportAccessLog} from '../../hooks/accessLog';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import type {AccessLogFilterValues} from '../../types/accessLog';
import type {ScreenProps} from '../../types/routes';
import {AccessCard} from './AccessCard';

function buildFilter(values: AccessLogFilterValues = {}): AccessLogFilter {
  return {
    patientId: values.patient?.id,
    actorId: values.actorId || undefined,
    subject: values.subject || undefined,
    fromDate: values.fromDate || undefined,
    toDate: values.toDate || undefined,
  };
}

export function AccessLogScreen({
  navigation,
  route,
}: ScreenProps<'AccessLog'>): ReactElement {
  const {t} = useTranslation(['accessLog', 'common']);
  const {formatDayHeading, formatLongDate} = useDateFormatter();
  const filter = buildFilter(route.params);
  const filterCount = Object.values(filter).filter(Boolean).length;
  const {query, items} = useAccessLog(filter);
  const exportLog = useExportAccessLog();
  const clearAction = {
    label: t('filter.clear'),
    onPress: () => navigation.replaceParams({}),
  };
  return (
    <ListScreen
      title={t('title')}
      subtitle={route.params?.patient?.name}
      onBack={navigation.goBack}
      query={query}
      items={items}
      getKey={entry => String(entry.id)}
      getSectionTitle={entry => formatDayHeading(entry.createdAt)}
      toolbar={
        <ButtonRow
          buttons={[
            {
              variant: filterCount > 0 ? 'primary' : 'outline',
              icon: 'filter-variant',
              isCompact: true,
              label:
                filterCount > 0
                  ? t('filter.activeCount', {count: filterCount})
                  : t('filter.title'),
              onPress: () =>
                navigation.navigate('AccessLogFilter', route.params),
            },
            {
              variant: 'outline',
              icon: 'download-outline',
              isCompact: true,
              label: t('export.label'),
              isLoading: exportLog.isPending,
              onPress: () => exportLog.mutate(filter),
            },
          ]}
        />
      }
      renderItem={entry => (
        <AccessCard
          actorName={entry.actorName}
          roleLabel={t(`common:roles.${entry.actorRole}`)}
          accessedAt={entry.createdAt}
          lines={[
            t(entry.action, {
              subjects: t(`subjects.${entry.subject}`).toLowerCase(),
            }),
            `${entry.patientName} · ${formatLongDate(entry.patientBirthDate)}`,
          ]}
        />
      )}
      empty={
        <EmptyState
          icon="text-box-search-outline"
          title={t('empty.title')}
          message={t(
            filterCount > 0 ? 'empty.filteredMessage' : 'empty.message',
          )}
          action={filterCount > 0 ? clearAction : undefined}
        />
      }
    />
  );
}
