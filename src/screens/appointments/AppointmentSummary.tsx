import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Appointment} from '../../api/appointments';
import {Notice, Pill} from '../../components';
import {AppointmentFacts} from './AppointmentFacts';
import {useAppointmentStatus} from './useAppointmentStatus';
import {VideoButton} from './VideoButton';

/** The facts of a saved appointment, with its status and the way into its video call. */
export function AppointmentSummary({
  appointment,
}: {
  appointment: Appointment;
}): ReactElement {
  const {t} = useTranslation('appointments');
  const status = useAppointmentStatus(appointment);
  return (
    <AppointmentFacts appointment={appointment} status={<Pill {...status} />}>
      {appointment.cancelledBy && (
        <Notice
          tone="warning"
          message={t(`detail.cancelledBy.${appointment.cancelledBy}`)}
        />
      )}
      <VideoButton appointment={appointment} />
    </AppointmentFacts>
  );
}
