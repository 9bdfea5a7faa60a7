import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import type {Appointment} from '../../api/appointments';
import {Button} from '../../components';
import {useAccount} from '../../hooks/useAccount';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useNowWithDeadlines} from '../../hooks/useNowWithDeadlines';
import {getRoomAvailability} from '../video/roomAvailability';
import {useOpeningFormatter} from '../video/useOpeningFormatter';

interface VideoButtonProps {
  appointment: Appointment;
  /** Hides the button until the day on which the room opens. */
  isSameDayOnly?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Enables itself when the room opens. Renders nothing if the user has no call to join. */
export function VideoButton({
  appointment,
  isSameDayOnly,
  style,
}: VideoButtonProps): ReactElement | null {
  const {t} = useTranslation('appointments');
  const navigation = useNavigation();
  const {user, isStaff} = useAccount();
  const {formatIsoDate} = useDateFormatter();
  const {id, videoOpensAt, videoClosesAt} = appointment;
  const now = useNowWithDeadlines([videoOpensAt, videoClosesAt]);
  const formatOpening = useOpeningFormatter(now);
  const availability = getRoomAvailability(appointment, user, now);
  const isOpen = availability === 'open';
  if (!videoOpensAt || (!isOpen && availability !== 'early')) {
    return null;
  }
  const opensToday = formatIsoDate(videoOpensAt) === formatIsoDate(now);
  if (isSameDayOnly && !isOpen && !opensToday) {
    return null;
  }
  return (
    <Button
      icon="video"
      label={t(isStaff ? 'video.start' : 'video.join')}
      disabledReason={isOpen ? undefined : formatOpening(videoOpensAt)}
      onPress={() => navigation.navigate('VideoCall', {appointmentId: id})}
      style={style}
    />
  );
}
