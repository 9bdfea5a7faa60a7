import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TriageSession} from '../../../api/triage';
import {MenuGroup, MenuRow} from '../../../components';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {isUrgentOutcome} from '../outcomeStyles';

/** The thread and appointment that followed from a session, and the patient. */
export function SessionLinks({
  session,
}: {
  session: TriageSession;
}): ReactElement {
  const {t} = useTranslation('triage');
  const {navigate} = useNavigation();
  const {formatDateTime} = useDateFormatter();
  const {threadId, appointment, patientId} = session;
  const lacksFollowUp =
    !threadId && !appointment && !isUrgentOutcome(session.outcome);
  return (
    <MenuGroup footer={lacksFollowUp ? t('session.noFollowUp') : undefined}>
      {threadId ? (
        <MenuRow
          icon="message-text-outline"
          label={t('session.openThread')}
          onPress={() => navigate('StaffThread', {threadId})}
        />
      ) : null}
      {appointment && (
        <MenuRow
          icon="calendar-check-outline"
          label={t(
            appointment.isCancelled
              ? 'session.openCancelledAppointment'
              : 'session.openAppointment',
          )}
          description={formatDateTime(appointment.start)}
          onPress={() =>
            navigate('StaffAppointment', {appointmentId: appointment.id})
          }
        />
      )}
      <MenuRow
        icon="account-outline"
        label={t('session.openPatient')}
        onPress={() => navigate('PatientDetail', {patientId})}
      />
    </MenuGroup>
  );
}
