import {formatMedicationName} from './formatMedicationName';

it('joins a strength to its unit and leaves other spaces', () => {
  expect(formatMedicationName('Salbutamol inhaler 100 µg')).toBe(
    'Salbutamol inhaler 100\u00a0µg',
  );
});
