import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Appointment} from '../../api/appointments';
import {Button, QueryView, ScrollScreen} from '../../components';
import {useAppointment} from '../../hooks/appointments';
import {useNowWithDeadlines} from '../../hooks/useNowWithDeadlines';
import type {ScreenProps} from '../../types/routes';
import {AppointmentSummary} from './AppointmentSummary';
import {ChangeActions} from './ChangeActions';
import {ChangeDeadlineNotice} from './ChangeDeadlineNotice';

function PatientActions({
  appointment,
}: {
  appointment: Appointment;
}): ReactElement {
  const {t} = useTranslation('appointments');
  const navigation = useNavigation();
  const {state, start, reason, changeDeadline} = appointment;
  const now = useNowWithDeadlines([changeDeadline, start]);
  const isFuture = now < Date.parse(start);
  return (
    <>
      {state === 'booked' && isFuture && (
        <ChangeDeadlineNotice
          deadline={changeDeadline}
          passedMessage={t('detail.changeByPhone')}
        />
      )}
      {isFuture && (
        <ChangeActions
          appointment={appointment}
          isPhoneOnly={now > Date.parse(changeDeadline)}
        />
      )}
      {(state === 'cancelled' || state === 'noShow') && (
        <Button
          icon="plus"
          label={t('detail.bookAgain')}
          onPress={() => navigation.navigate('BookAppointment', {reason})}
        />
      )}
    </>
  );
}

export function AppointmentDetailScreen({
  navigation,
  route,
}: ScreenProps<'AppointmentDetail'>): ReactElement {
  const {t} = useTranslation('appointments');
  const query = useAppointment(route.params.appointmentId);
  return (
    <ScrollScreen
      title={t('detail.title')}
      onBack={navigation.goBack}
      onRefresh={query.refetch}>
      <QueryView query={query} errorTitle={t('detail.loadFailed')}>
        {appointment => (
          <>
            <AppointmentSummary appointment={appointment} />
            {/* A tap on a notification can change the appointment while a dialog is open. */}
            <PatientActions key={appointment.id} appointment={appointment} />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
