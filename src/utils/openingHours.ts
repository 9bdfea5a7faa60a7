import {formatInTimeZone} from 'date-fns-tz/formatInTimeZone';
import type {Practice} from '../api/account';
import {DAYS_PER_WEEK} from './calendarDates';

/** ISO weekdays: 1 is Monday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export type PracticeContact = Pick<
  Practice,
  'name' | 'phone' | 'outOfHoursPhone' | 'openingHours' | 'timezone'
>;

type OpeningPeriod = Practice['openingHours'][number];

/** Times are HH:mm in the practice's timezone. `unknown` means that it has no opening hours. */
export type OpeningState =
  | {status: 'open'; closes: string}
  | {status: 'closed'; opens: string; weekday: Weekday; dayOffset: number}
  | {status: 'unknown'};

export function getWeekday(now: Date, timezone: string): Weekday {
  return Number(formatInTimeZone(now, timezone, 'i')) as Weekday;
}

export function getPeriodsOnWeekday(
  periods: OpeningPeriod[],
  weekday: Weekday,
): OpeningPeriod[] {
  return periods
    .filter(period => period.weekday === weekday)
    .sort((first, second) => first.opens.localeCompare(second.opens));
}

export function getOpeningState(
  {openingHours, timezone}: Pick<Practice, 'openingHours' | 'timezone'>,
  now: Date,
): OpeningState {
  const today = getWeekday(now, timezone);
  const time = formatInTimeZone(now, timezone, 'HH:mm');
  for (let dayOffset = 0; dayOffset <= DAYS_PER_WEEK; dayOffset++) {
    const weekday = (((today - 1 + dayOffset) % DAYS_PER_WEEK) + 1) as Weekday;
    const period = getPeriodsOnWeekday(openingHours, weekday).find(
      ({closes}) => dayOffset > 0 || time < closes,
    );
    if (period) {
      return dayOffset === 0 && period.opens <= time
        ? {status: 'open', closes: period.closes}
        : {status: 'closed', opens: period.opens, weekday, dayOffset};
    }
  }
  return {status: 'unknown'};
}
