import {toZonedTime} from 'date-fns-tz/toZonedTime';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {differenceInYears} from 'date-fns/differenceInYears';
import {format} from 'date-fns/format';
import {enGB} from 'date-fns/locale/en-GB';
import {nl} from 'date-fns/locale/nl';
import {parseISO} from 'date-fns/parseISO';
import {i18n} from '../i18n';
import type {Language} from '../i18n';

/** An instant, or a calendar date (YYYY-MM-DD) that no timezone shifts. */
type DateInput = Date | string | number;

export interface DateFormatter {
  timeZone: string;
  /** Formats with any date-fns pattern that has no timezone token. */
  formatPattern: (value: DateInput, pattern: string) => string;
  /** 09:10 */
  formatTime: (value: DateInput) => string;
  /** 2027-01-21 */
  formatIsoDate: (value: DateInput) => string;
  /** 14 March 1968 */
  formatLongDate: (value: DateInput) => string;
  /** 21 January, with the year when it is not the current one */
  formatDayMonth: (value: DateInput) => string;
  /** Thursday 21 January */
  formatWeekdayDate: (value: DateInput) => string;
  /** Today, Tomorrow, Yesterday or Thursday 21 January */
  formatDayHeading: (value: DateInput) => string;
  /** Today, 09:10 or Thursday 21 January, 09:10 */
  formatDateTime: (value: DateInput) => string;
  /** 09:42, Yesterday, 18 Nov or 18 Nov 2025 */
  formatListTimestamp: (value: DateInput) => string;
  /** 40 min, 19 h or 3 days */
  formatWaitingTime: (since: DateInput) => string;
  /** 14 March 1968 · 58 */
  formatBirthDate: (birthDate: string) => string;
  getAge: (birthDate: string) => number;
}

const DATE_LOCALES = {en: enGB, nl};
const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;
const MAX_WAITING_HOURS = 48;

export function createDateFormatter(
  timeZone: string,
  language: Language,
): DateFormatter {
  const t = i18n.getFixedT(language, 'common');
  const relativeDayNames: Record<number, string | undefined> = {
    [-1]: t('dates.yesterday'),
    0: t('dates.today'),
    1: t('dates.tomorrow'),
  };

  function toWallClock(value: DateInput): Date {
    return typeof value === 'string' && CALENDAR_DATE_PATTERN.test(value)
      ? parseISO(value)
      : toZonedTime(new Date(value), timeZone);
  }

  function formatPattern(value: DateInput, pattern: string): string {
    return format(toWallClock(value), pattern, {
      locale: DATE_LOCALES[language],
    });
  }

  function formatWithOtherYear(value: DateInput, pattern: string): string {
    const isCurrentYear =
      toWallClock(value).getFullYear() ===
      toWallClock(Date.now()).getFullYear();
    return formatPattern(value, isCurrentYear ? pattern : `${pattern} yyyy`);
  }

  function getDayOffset(value: DateInput): number {
    return differenceInCalendarDays(
      toWallClock(value),
      toWallClock(Date.now()),
    );
  }

  function formatTime(value: DateInput): string {
    return formatPattern(value, 'HH:mm');
  }

  function formatLongDate(value: DateInput): string {
    return formatPattern(value, 'd MMMM yyyy');
  }

  function formatWeekdayDate(value: DateInput): string {
    return formatWithOtherYear(value, 'EEEE d MMMM');
  }

  function formatDayHeading(value: DateInput): string {
    const heading =
      relativeDayNames[getDayOffset(value)] ?? formatWeekdayDate(value);
    return heading.charAt(0).toUpperCase() + heading.slice(1);
  }

  function formatListTimestamp(value: DateInput): string {
    const dayOffset = getDayOffset(value);
    if (dayOffset === 0) {
      return formatTime(value);
    }
    return relativeDayNames[dayOffset] ?? formatWithOtherYear(value, 'd MMM');
  }

  function formatWaitingTime(since: DateInput): string {
    const minutes = Math.max(1, differenceInMinutes(Date.now(), since));
    const hours = Math.floor(minutes / MINUTES_PER_HOUR);
    if (hours === 0) {
      return t('dates.minutes', {count: minutes});
    }
    return hours < MAX_WAITING_HOURS
      ? t('dates.hours', {count: hours})
      : t('dates.days', {count: Math.floor(hours / HOURS_PER_DAY)});
  }

  function getAge(birthDate: string): number {
    return differenceInYears(toWallClock(Date.now()), toWallClock(birthDate));
  }

  return {
    timeZone,
    formatPattern,
    formatTime,
    formatIsoDate: value => formatPattern(value, 'yyyy-MM-dd'),
    formatLongDate,
    formatDayMonth: value => formatWithOtherYear(value, 'd MMMM'),
    formatWeekdayDate,
    formatDayHeading,
    formatDateTime: value => `${formatDayHeading(value)}, ${formatTime(value)}`,
    formatListTimestamp,
    formatWaitingTime,
    formatBirthDate: birthDate =>
      `${formatLongDate(birthDate)} · ${getAge(birthDate)}`,
    getAge,
  };
}
