import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Appointment} from '../../api/appointments';
import {MenuGroup, MenuRow} from '../../components';

/** What a clinician reads before a consult, and where they write it up afterwards. */
export function AppointmentLinks({
  appointment: {patientId, triageSessionId},
}: {
  appointment: Appointment;
}): ReactElement {
  const {t} = useTranslation(['schedule', 'summary']);
  const navigation = useNavigation();
  return (
    <MenuGroup>
      <MenuRow
        icon="folder-heart-outline"
        label={t('summary:openRecord')}
        onPress={() => navigation.navigate('StaffRecord', {patientId})}
      />
      {triageSessionId && (
        <MenuRow
          icon="clipboard-pulse-outline"
          label={t('appointment.openTriage')}
          onPress={() =>
            navigation.navigate('TriageSession', {sessionId: triageSessionId})
          }
        />
      )}
    </MenuGroup>
  );
}
