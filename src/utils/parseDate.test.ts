import fc from 'fast-check';
import {parseTypedDate, parseTypedTime} from './parseDate';

it('parses any existing date typed day first', () => {
  fc.assert(
    fc.property(
      fc.date({
        min: new Date('1900-01-01'),
        max: new Date('2100-01-01'),
        noInvalidDate: true,
      }),
      fc.constantFrom('-', '/', '.', ' '),
      (date, separator) => {
        const text = [
          date.getUTCDate(),
          date.getUTCMonth() + 1,
          date.getUTCFullYear(),
        ].join(separator);
        expect(parseTypedDate(text)).toBe(date.toISOString().slice(0, 10));
      },
    ),
  );
});

it.each(['1952-3-1', '01031952', ' 01-03-1952 '])(
  'parses the date %p',
  text => {
    expect(parseTypedDate(text)).toBe('1952-03-01');
  },
);

it.each(['', '29-02-2027', '1-13-2000', '1-3-52', '1-3-0052', 'today'])(
  'rejects the date %p',
  text => {
    expect(parseTypedDate(text)).toBeNull();
  },
);

it.each([
  ['8', '08:00'],
  ['130', '01:30'],
  ['8,30', '08:30'],
  ['2359', '23:59'],
  ['24:00', null],
  ['8:3', null],
  ['', null],
])('parses the time %p as %p', (text, expected) => {
  expect(parseTypedTime(text)).toBe(expected);
});
