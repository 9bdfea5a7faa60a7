import fc from 'fast-check';
import {
  addCalendarDays,
  getWeekStart,
  listVisibleDates,
  listWeekDates,
  toInstant,
} from './calendarDates';

const anyDate = fc
  .integer({min: 0, max: 1500})
  .map(dayCount => addCalendarDays('2026-12-28', dayCount));

it('puts every date in a week that starts on Monday', () => {
  fc.assert(
    fc.property(anyDate, date => {
      const weekStart = getWeekStart(date);
      expect(new Date(weekStart).getUTCDay()).toBe(1);
      expect(listWeekDates(weekStart)).toContain(date);
    }),
  );
});

it('lists a weekend day only when it is used', () => {
  expect(listVisibleDates('2027-01-18', ['2027-01-24']).slice(4)).toEqual([
    '2027-01-22',
    '2027-01-24',
  ]);
});

it.each([
  ['2027-10-29', '2027-10-29T06:00:00.000Z'],
  ['2027-11-01', '2027-11-01T07:00:00.000Z'],
])('converts 08:00 in Amsterdam on %s to %s', (date, expected) => {
  expect(toInstant(date, '08:00', 'Europe/Amsterdam')).toBe(expected);
});
