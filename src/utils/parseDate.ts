import {isExists} from 'date-fns/isExists';

const ISO_DATE_PATTERN = /^(\d{4})-(\d{1,2})-(\d{1,2})$/;
const DAY_FIRST_PATTERN = /^(\d{1,2})[-/. ]+(\d{1,2})[-/. ]+(\d{4})$/;
const COMPACT_DAY_FIRST_PATTERN = /^(\d{2})(\d{2})(\d{4})$/;
const TIME_PATTERN = /^([01]?\d|2[0-3])(?:[:.,]?([0-5]\d))?$/;
const MIN_YEAR = 1900;

/** Returns YYYY-MM-DD for an existing ISO or day-first date, otherwise null. */
export function parseTypedDate(text: string): string | null {
  const trimmedText = text.trim();
  const dayFirstMatch =
    DAY_FIRST_PATTERN.exec(trimmedText) ??
    COMPACT_DAY_FIRST_PATTERN.exec(trimmedText);
  const parts =
    dayFirstMatch?.slice(1).reverse() ??
    ISO_DATE_PATTERN.exec(trimmedText)?.slice(1);
  if (!parts) {
    return null;
  }
  const [year, month, day] = parts.map(Number);
  return year >= MIN_YEAR && isExists(year, month - 1, day)
    ? parts.map(part => part.padStart(2, '0')).join('-')
    : null;
}

/** Returns HH:mm for input such as 8, 830, 8.30 or 08:30, otherwise null. */
export function parseTypedTime(text: string): string | null {
  const match = TIME_PATTERN.exec(text.trim());
  return match && `${match[1].padStart(2, '0')}:${match[2] ?? '00'}`;
}
