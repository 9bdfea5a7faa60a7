import {useNavigation} from '@react-navigation/native';
import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {WaitingPatient} from '../../api/calls';
import {MenuGroup, MenuRow, Notice} from '../../components';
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
export function WaitingPatientList({
  patients,
}: {
  patients: WaitingPatient[];
}): ReactElement | null {
  const {t} = useTranslation('video');
  const navigation = useNavigation();
  const {formatTime} = useDateFormatter();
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

export function WaitingPatientNotice({
  patient,
}: {
  patient: WaitingPatient;
}): ReactElement {
  const {t} = useTranslation('video');
  const {formatTime} = useDateFormatter();
  return (
    <Notice
      tone="success"
      icon="video-account"
      message={t('waitingList.notice', {
        name: formatName(patient, t),
        since: formatTime(patient.joinedAt),
      })}
    />
  );
}
