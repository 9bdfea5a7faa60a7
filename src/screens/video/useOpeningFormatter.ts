import {useTranslation} from 'react-i18next';
import {useDateFormatter} from '../../hooks/useDateFormatter';

/** Words when the waiting room opens; the date is left out on the day of `now`. */
export function useOpeningFormatter(now: number): (opensAt: string) => string {
  const {t} = useTranslation('video');
  const {formatIsoDate, formatTime, formatWeekdayDate} = useDateFormatter();
  return opensAt =>
    t(
      formatIsoDate(opensAt) === formatIsoDate(now)
        ? 'lobby.opensAt'
        : 'lobby.opensOn',
      {
        date: formatWeekdayDate(opensAt),
        time: formatTime(opensAt),
      },
    );
}
