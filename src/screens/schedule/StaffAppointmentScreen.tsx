import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, QueryView, ScrollScreen} from '../../components';
import {useAppointment} from '../../hooks/appointments';
import type {ScreenProps} from '../../types/routes';
import {AppointmentSummary} from '../appointments/AppointmentSummary';
import {ChangeActions} from '../appointments/ChangeActions';
import {WaitingPatientNotice} from '../video/WaitingPatients';
import {AppointmentLinks} from './AppointmentLinks';
import {OutcomeCard} from './OutcomeCard';
import {PatientIdentityCard} from './PatientIdentityCard';

export function StaffAppointmentScreen({
  navigation,
  route,
}: ScreenProps<'StaffAppointment'>): ReactElement {
  const {t} = useTranslation(['schedule', 'appointments']);
  const query = useAppointment(route.params.appointmentId);
  return (
    <ScrollScreen
      title={t('appointments:detail.title')}
      onBack={navigation.goBack}
      onRefresh={query.refetch}>
      <QueryView query={query} errorTitle={t('appointments:detail.loadFailed')}>
        {appointment => (
          <>
            <PatientIdentityCard
              name={appointment.patientName}
              birthDate={appointment.patientBirthDate}
              actionIcon="chevron-right"
              action={{
                label: t('appointment.openPatient'),
                onPress: () =>
                  navigation.navigate('PatientDetail', {
                    patientId: appointment.patientId,
                  }),
              }}
            />
            {appointment.waitingPatient && (
              <WaitingPatientNotice patient={appointment.waitingPatient} />
            )}
            <AppointmentSummary appointment={appointment} />
            <AppointmentLinks appointment={appointment} />
            <OutcomeCard appointment={appointment} />
            <ChangeActions appointment={appointment} />
            <AppText variant="small" color="secondaryText" align="center">
              {t('appointment.bookedBy', {name: appointment.bookedByName})}
            </AppText>
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
