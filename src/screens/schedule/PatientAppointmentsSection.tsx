import {useNavigation} from '@react-navigation/native';
import {Fragment, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentPeriod} from '../../api/appointments';
import {
  AppText,
  Button,
  Divider,
  ListSkeleton,
  QueryView,
  SectionCard,
} from '../../components';
import {useAppointments} from '../../hooks/appointments';
import {AppointmentRow} from '../appointments/AppointmentRow';
import {PeriodControl} from '../appointments/PeriodControl';

/** One patient's appointments, for assistants and GPs. */
export function PatientAppointmentsSection({
  patientId,
}: {
  patientId: string;
}): ReactElement {
  const {t} = useTranslation(['schedule', 'appointments']);
  const navigation = useNavigation();
  const [period, setPeriod] = useState<AppointmentPeriod>('upcoming');
  const {query, items, loadMore} = useAppointments(patientId, period);
  return (
    <SectionCard
      title={t('appointments:title')}
      icon="calendar-month-outline"
      action={
        <Button
          isCompact
          variant="text"
          icon="plus"
          label={t('patientSection.book')}
          accessibilityLabel={t('appointments:book')}
          onPress={() => navigation.navigate('StaffBooking', {patientId})}
        />
      }>
      <PeriodControl value={period} onChange={setPeriod} />
      <QueryView query={query} skeleton={<ListSkeleton rowCount={1} />}>
        {() =>
          items.length === 0 ? (
            <AppText color="secondaryText">
              {t(`appointments:list.empty.${period}.title`)}
            </AppText>
          ) : (
            items.map((appointment, index) => (
              <Fragment key={appointment.id}>
                {index > 0 && <Divider />}
                <AppointmentRow appointment={appointment} hasDate />
              </Fragment>
            ))
          )
        }
      </QueryView>
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('patientSection.showMore')}
          isLoading={query.isFetchingNextPage}
          onPress={loadMore}
        />
      )}
    </SectionCard>
  );
}
