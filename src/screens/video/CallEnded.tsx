import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Appointment} from '../../api/appointments';
import {
  Button,
  EmptyState,
  type IconName,
  useAnnouncement,
} from '../../components';
import {useCallPermissionsGranted} from '../../hooks/calls';
import {useAccount} from '../../hooks/useAccount';
import {useAdapters} from '../../hooks/useAdapters';
import {useNowWithDeadlines} from '../../hooks/useNowWithDeadlines';
import type {EndedCallState, EndReason} from '../../services/call/callState';
import {AppointmentLinks} from '../schedule/AppointmentLinks';
import {OutcomeCard} from '../schedule/OutcomeCard';
import {CallPage} from './CallPage';
import {CallPracticeButton} from './CallPracticeButton';
import {getRoomAvailability} from './roomAvailability';

interface Ending {
  icon: IconName;
  /** After a failure the main action is to try again; otherwise it is to leave the screen. */
  isFailure?: boolean;
  /** Rules out joining again, whatever the cached appointment says. */
  isFinal?: boolean;
}

const ENDINGS: Record<EndReason, Ending> = {
  hungUp: {icon: 'phone-hangup-outline'},
  peerLeft: {icon: 'phone-hangup-outline'},
  replaced: {icon: 'cellphone-link'},
  roomClosed: {icon: 'clock-outline', isFinal: true},
  appointmentChanged: {icon: 'calendar-check-outline'},
  accessEnded: {icon: 'lock-outline', isFinal: true},
  connectionLost: {icon: 'wifi-off', isFailure: true},
  permissionDenied: {icon: 'camera-off-outline', isFailure: true},
  deviceUnavailable: {icon: 'camera-off-outline', isFailure: true},
  occupied: {icon: 'account-multiple-outline', isFailure: true},
};

function SettingsButton({onGranted}: {onGranted: () => void}): ReactElement {
  const {t} = useTranslation('common');
  const {device} = useAdapters();
  useCallPermissionsGranted(onGranted);
  return (
    <Button
      icon="cog-outline"
      label={t('actions.openSettings')}
      onPress={() => device.openSettings()}
    />
  );
}

interface CallEndedProps {
  appointment: Appointment;
  state: EndedCallState;
  onRejoin: () => void;
}

export function CallEnded({
  appointment,
  state: {reason, wasConnected},
  onRejoin,
}: CallEndedProps): ReactElement {
  const {t} = useTranslation(['video', 'common']);
  const navigation = useNavigation();
  const {user, isStaff} = useAccount();
  const now = useNowWithDeadlines([appointment.videoClosesAt]);
  const {icon, isFailure, isFinal} = ENDINGS[reason];
  const isDenied = reason === 'permissionDenied';
  const canRejoin =
    !isFinal && getRoomAvailability(appointment, user, now) === 'open';
  const textKey =
    reason === 'hungUp' && !wasConnected ? 'leftWaitingRoom' : reason;
  const title = t(`ended.${textKey}.title`);
  useAnnouncement(title);
  return (
    <CallPage>
      <EmptyState
        icon={icon}
        tone={isFailure ? 'warning' : 'info'}
        title={title}
        message={t(`ended.${textKey}.message`, {
          name: isStaff ? appointment.patientName : appointment.staffName,
        })}
      />
      {isDenied && <SettingsButton onGranted={onRejoin} />}
      {isFailure && canRejoin && (
        <Button
          variant={isDenied ? 'outline' : 'primary'}
          label={t('common:actions.retry')}
          onPress={onRejoin}
        />
      )}
      {isStaff && (wasConnected || !isFailure) && (
        <OutcomeCard appointment={appointment} />
      )}
      {isStaff && wasConnected && (
        <AppointmentLinks appointment={appointment} />
      )}
      {!isFailure && (
        <Button label={t('common:actions.done')} onPress={navigation.goBack} />
      )}
      {!isFailure && canRejoin && (
        <Button variant="outline" label={t('rejoin')} onPress={onRejoin} />
      )}
      {(isFailure || !canRejoin) && <CallPracticeButton />}
    </CallPage>
  );
}
