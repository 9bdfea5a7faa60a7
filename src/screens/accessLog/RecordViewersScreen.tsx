import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {AccessDay} from '../../api/accessLog';
import {EmptyState, ListScreen, Notice} from '../../components';
import {useAccessDays} from '../../hooks/accessLog';
import {useActivePatient} from '../../hooks/useActivePatient';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import type {ScreenProps} from '../../types/routes';
import {AccessCard} from './AccessCard';

const ACTIONS = ['opened', 'changed'] as const;

export function RecordViewersScreen({
  navigation,
}: ScreenProps<'RecordViewers'>): ReactElement {
  const {t} = useTranslation(['accessLog', 'common']);
  const {formatDayHeading} = useDateFormatter();
  const {isSelf} = useActivePatient();
  const {query, items} = useAccessDays();

  function describeActions(day: AccessDay): string[] {
    return ACTIONS.filter(action => day[action].length > 0).map(action =>
      t(action, {
        subjects: day[action]
          .map(subject => t(`subjects.${subject}`).toLowerCase())
          .join(', '),
      }),
    );
  }

  return (
    <ListScreen
      title={t(isSelf ? 'viewers.title' : 'viewers.proxyTitle')}
      onBack={navigation.goBack}
      query={query}
      items={items}
      getKey={day => `${day.date}/${day.actorId}/${day.actorRole}`}
      getSectionTitle={day => formatDayHeading(day.date)}
      header={
        items.length > 0 && (
          <Notice icon="shield-check-outline" message={t('viewers.intro')} />
        )
      }
      renderItem={day => (
        <AccessCard
          actorName={day.actorName}
          roleLabel={
            day.actorRole === 'patient'
              ? t('proxyRole')
              : t(`common:roles.${day.actorRole}`)
          }
          accessedAt={day.lastAccessAt}
          lines={describeActions(day)}
        />
      )}
      empty={
        <EmptyState
          icon="shield-check-outline"
          title={t('viewers.emptyTitle')}
          message={t('viewers.emptyMessage')}
        />
      }
    />
  );
}
