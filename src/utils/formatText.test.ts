import {formatDigitsForSpeech, formatFileSize, getInitials} from './formatText';

it.each([
  [1, 'en', '1 KB'],
  [245_760, 'en', '240 KB'],
  [1_048_575, 'en', '1 MB'],
  [2_621_440, 'nl', '2,5 MB'],
])('formats %d bytes in %s as %s', (sizeBytes, language, expected) => {
  expect(formatFileSize(sizeBytes, language)).toBe(expected);
});

it.each([
  ['Anna de Vries', 'AV'],
  ['Dr M. Visser', 'MV'],
  ['Dries', 'D'],
  [' noor  çelik ', 'NÇ'],
  ['', ''],
])('gives %p the initials %p', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

it('separates the digits of a phone number', () => {
  expect(formatDigitsForSpeech('020-123 45')).toBe('0 2 0 1 2 3 4 5');
});
