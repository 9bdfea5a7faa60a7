import {useTranslation} from 'react-i18next';
import type {Appointment} from '../../api/appointments';
import {useNowWithDeadlines} from '../../hooks/useNowWithDeadlines';
import type {Tone} from '../../theme';

const MS_PER_MINUTE = 60_000;
const COUNTDOWN_MINUTES = 60;

const STATE_TONES: Record<Appointment['state'], Tone> = {
  booked: 'info',
  cancelled: 'danger',
  completed: 'neutral',
  noShow: 'warning',
};

/** The props of the appointment's status Pill. */
export function useAppointmentStatus({
  state,
  start,
  end,
  videoClosesAt,
}: Appointment): {label: string; tone: Tone} {
  const {t} = useTranslation('appointments');
  const overAt = videoClosesAt ?? end;
  const now = useNowWithDeadlines([start, overAt]);
  const minutesLeft = Math.ceil((Date.parse(start) - now) / MS_PER_MINUTE);
  if (state !== 'booked' || minutesLeft > COUNTDOWN_MINUTES) {
    return {label: t(`states.${state}`), tone: STATE_TONES[state]};
  }
  if (now >= Date.parse(overAt)) {
    return {label: t('calendar.passed'), tone: 'neutral'};
  }
  return {
    label: minutesLeft > 0 ? t('startsIn', {count: minutesLeft}) : t('now'),
    tone: 'success',
  };
}
