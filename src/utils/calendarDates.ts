/** Arithmetic on calendar dates (YYYY-MM-DD), which no timezone shifts. */
import {fromZonedTime} from 'date-fns-tz/fromZonedTime';
import {addDays} from 'date-fns/addDays';
import {formatISO} from 'date-fns/formatISO';
import {getISODay} from 'date-fns/getISODay';
import {parseISO} from 'date-fns/parseISO';

export const DAYS_PER_WEEK = 7;
const WORKING_DAYS_PER_WEEK = 5;

export function addCalendarDays(date: string, dayCount: number): string {
  return formatISO(addDays(parseISO(date), dayCount), {representation: 'date'});
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: string): string {
  return addCalendarDays(date, 1 - getISODay(parseISO(date)));
}

export function listWeekDates(weekStart: string): string[] {
  return Array.from({length: DAYS_PER_WEEK}, (_day, index) =>
    addCalendarDays(weekStart, index),
  );
}

/** Returns Monday to Friday, and those weekend days that are in `usedDates`. */
export function listVisibleDates(
  weekStart: string,
  usedDates: string[],
): string[] {
  return listWeekDates(weekStart).filter(
    (date, index) => index < WORKING_DAYS_PER_WEEK || usedDates.includes(date),
  );
}

/** Returns the ISO instant at which clocks in `timeZone` show `time` (HH:mm) on `date`. */
export function toInstant(
  date: string,
  time: string,
  timeZone: string,
): string {
  return fromZonedTime(`${date}T${time}`, timeZone).toISOString();
}
