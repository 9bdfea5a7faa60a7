import {formatDuration} from './formatDuration';

it.each([
  [-2_000, '0:00'],
  [999, '0:00'],
  [425_000, '7:05'],
  [3_730_000, '62:10'],
])('formats %d ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});
