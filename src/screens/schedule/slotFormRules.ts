import type {TFunction} from 'i18next';
import {addCalendarDays} from '../../utils/calendarDates';
import {parseTypedDate} from '../../utils/parseDate';

const MAX_RANGE_DAY_COUNT = 365;

/** Passes while `startDate` is incomplete, which its own field reports. */
export function validateEndDate(
  startDate: string,
  endDate: string,
  t: TFunction<'schedule'>,
): true | string {
  if (parseTypedDate(startDate) === null) {
    return true;
  }
  if (endDate < startDate) {
    return t('range.endsBeforeStart');
  }
  return (
    endDate < addCalendarDays(startDate, MAX_RANGE_DAY_COUNT) ||
    t('range.tooLong')
  );
}

/** Both times are HH:mm. */
export function getMinutesBetween(startTime: string, endTime: string): number {
  const toMinutes = (time: string): number =>
    Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
  return toMinutes(endTime) - toMinutes(startTime);
}
