import {getOpeningState} from './openingHours';

const PRACTICE = {
  timezone: 'Europe/Amsterdam',
  openingHours: [
    {weekday: 1, opens: '13:00', closes: '17:00'},
    {weekday: 1, opens: '08:00', closes: '12:00'},
    {weekday: 2, opens: '08:00', closes: '17:00'},
  ],
};

// 2027-01-11 and 2027-07-12 are Mondays.
it.each([
  ['2027-01-11T06:59Z', {status: 'closed', opens: '08:00', dayOffset: 0}],
  ['2027-01-11T07:00Z', {status: 'open', closes: '12:00'}],
  ['2027-01-11T11:00Z', {status: 'closed', opens: '13:00', dayOffset: 0}],
  ['2027-01-11T16:00Z', {status: 'closed', weekday: 2, dayOffset: 1}],
  ['2027-01-12T16:00Z', {status: 'closed', weekday: 1, dayOffset: 6}],
  ['2027-01-10T23:30Z', {status: 'closed', weekday: 1, dayOffset: 0}],
  ['2027-07-12T06:00Z', {status: 'open', closes: '12:00'}],
])('at %s is %j', (instant, expectedState) => {
  expect(getOpeningState(PRACTICE, new Date(instant))).toMatchObject(
    expectedState,
  );
});

it('is unknown without opening hours', () => {
  expect(getOpeningState({...PRACTICE, openingHours: []}, new Date())).toEqual({
    status: 'unknown',
  });
});
