import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import type {Appointment} from '../../api/appointments';
import {Button} from '../../components';
import {useAccount} from '../../hooks/useAccount';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useNowWithDeadlines} from '../../hooks/useNowWithDeadlines';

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
  const {formatIsoDate, formatTime, formatWeekdayDate} = useDateFormatter();
  const {id, state, staffId, videoOpensAt, videoClosesAt} = appointment;
  const now = useNowWithDeadlines([videoOpensAt, videoClosesAt]);
  const mayJoin = !isStaff || user.id === staffId;
  if (
    !mayJoin ||
    state !== 'booked' ||
    !videoOpensAt ||
    !videoClosesAt ||
    now >= Date.parse(videoClosesAt)
  ) {
    return null;
  }
  const isOpen = now >= Date.parse(videoOpensAt);
  const opensToday = formatIsoDate(videoOpensAt) === formatIsoDate(now);
  if (isSameDayOnly && !isOpen && !opensToday) {
    return null;
  }
  const openingText = t(opensToday ? 'video.opensAt' : 'video.opensOn', {
    date: formatWeekdayDate(videoOpensAt),
    time: formatTime(videoOpensAt),
  });
  return (
    <Button
      icon="video"
      label={t(isStaff ? 'video.start' : 'video.join')}
      disabledReason={isOpen ? undefined : openingText}
      onPress={() => navigation.navigate('VideoCall', {appointmentId: id})}
      style={style}
    />
  );
}
