import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentPeriod} from '../../api/appointments';
import {Button, EmptyState, ListScreen} from '../../components';
import {useAppointments} from '../../hooks/appointments';
import {useActivePatient} from '../../hooks/useActivePatient';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import type {ScreenProps} from '../../types/routes';
import {AppointmentCard} from './AppointmentCard';
import {PeriodControl} from './PeriodControl';

export function AppointmentListScreen({
  navigation,
}: ScreenProps<'Appointments'>): ReactElement {
  const {t} = useTranslation('appointments');
  const {formatDayHeading} = useDateFormatter();
  const [period, setPeriod] = useState<AppointmentPeriod>('upcoming');
  const {query, items} = useAppointments(useActivePatient().id, period);
  return (
    <ListScreen
      title={t('title')}
      background="brand"
      query={query}
      items={items}
      getKey={appointment => appointment.id}
      getSectionTitle={appointment => formatDayHeading(appointment.start)}
      renderItem={appointment => <AppointmentCard appointment={appointment} />}
      toolbar={<PeriodControl value={period} onChange={setPeriod} />}
      errorTitle={t('list.loadFailed')}
      empty={
        <EmptyState
          icon={period === 'past' ? 'history' : 'calendar-blank-outline'}
          title={t(`list.empty.${period}.title`)}
          message={t(`list.empty.${period}.message`)}
        />
      }
      footer={
        <Button
          variant="onBrand"
          icon="plus"
          label={t('book')}
          onPress={() => navigation.navigate('BookAppointment')}
        />
      }
    />
  );
}
