import {useNavigation} from '@react-navigation/native';
import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {WaitingPatient} from '../../api/calls';
import {MenuGroup, MenuRow, Notice} from '../../components';
import {useWaitingPatients} from '../../hooks/calls';
import {useDateFormatter} from '../../hooks/useDateFormatter';

function formatName(
  {isProxy, participantName, patientName}: WaitingPatient,
  t: TFunction<'video'>,
): string {
  return isProxy
    ? t('onBehalfOf', {name: participantName, patientName})
    : patientName;
}

/** Everyone in the practice's waiting rooms. Renders nothing when they are empty. */
export function WaitingPatientList(): ReactElement | null {
  const {t} = useTranslation('video');
  const navigation = useNavigation();
  const {formatTime} = useDateFormatter();
  const patients = useWaitingPatients();
  return patients.length > 0 ? (
    <MenuGroup title={t('waitingList.title')}>
      {patients.map(patient => (
        <MenuRow
          key={patient.appointmentId}
          icon="video-account"
          label={formatName(patient, t)}
          description={t('waitingList.row', {
            time: formatTime(patient.start),
            staffName: patient.staffName,
            since: formatTime(patient.joinedAt),
          })}
          onPress={() =>
            navigation.navigate('StaffAppointment', {
              appointmentId: patient.appointmentId,
            })
          }
        />
      ))}
    </MenuGroup>
  ) : null;
}

/** Renders nothing unless someone is in this appointment's waiting room. */
export function WaitingPatientNotice({
  appointmentId,
}: {
  appointmentId: string;
}): ReactElement | null {
  const {t} = useTranslation('video');
  const {formatTime} = useDateFormatter();
  const patient = useWaitingPatients().find(
    row => row.appointmentId === appointmentId,
  );
  return patient ? (
    <Notice
      tone="success"
      icon="video-account"
      message={t('waitingList.notice', {
        name: formatName(patient, t),
        since: formatTime(patient.joinedAt),
      })}
    />
  ) : null;
}
