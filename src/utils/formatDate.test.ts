import {createDateFormatter} from './formatDate';

const english = createDateFormatter('Europe/Amsterdam', 'en');
const dutch = createDateFormatter('Europe/Amsterdam', 'nl');

// 00:30 on Tuesday 12 January in Amsterdam, while it is still Monday in UTC.
beforeEach(() => jest.useFakeTimers({now: new Date('2027-01-11T23:30:00Z')}));
afterEach(() => jest.useRealTimers());

it.each(['2027-10-29T06:00:00Z', '2027-11-01T07:00:00Z'])(
  'shows %s as 08:00 across the clock change',
  instant => {
    expect(english.formatTime(instant)).toBe('08:00');
  },
);

it.each([
  ['2027-01-12T10:00:00Z', 'Today', 'Vandaag'],
  ['2027-01-11T22:59:00Z', 'Yesterday', 'Gisteren'],
  ['2027-01-13', 'Tomorrow', 'Morgen'],
  ['2027-01-21T08:10:00Z', 'Thursday 21 January', 'Donderdag 21 januari'],
  ['2026-12-01', 'Tuesday 1 December 2026', 'Dinsdag 1 december 2026'],
])('gives %s the day heading %s', (value, expectedEnglish, expectedDutch) => {
  expect(english.formatDayHeading(value)).toBe(expectedEnglish);
  expect(dutch.formatDayHeading(value)).toBe(expectedDutch);
});

it.each([
  ['2027-01-11T23:05:00Z', '00:05'],
  ['2027-01-11T12:00:00Z', 'Yesterday'],
  ['2027-01-04T12:00:00Z', '4 Jan'],
  ['2026-11-18T12:00:00Z', '18 Nov 2026'],
])('gives %s the list timestamp %s', (instant, expected) => {
  expect(english.formatListTimestamp(instant)).toBe(expected);
});

it.each([
  ['2027-01-11T23:35:00Z', '1 min'],
  ['2027-01-11T22:31:00Z', '59 min'],
  ['2027-01-10T00:00:00Z', '47 h'],
  ['2027-01-09T23:30:00Z', '2 days'],
])('gives %s the waiting time %s', (since, expected) => {
  expect(english.formatWaitingTime(since)).toBe(expected);
});

it('does not shift a calendar date in a timezone behind UTC', () => {
  expect(
    createDateFormatter('America/Curacao', 'en').formatLongDate('1968-03-14'),
  ).toBe('14 March 1968');
});

it('increments the age at midnight in the given timezone', () => {
  expect(english.getAge('2015-01-12')).toBe(12);
  expect(english.getAge('2015-01-13')).toBe(11);
});
