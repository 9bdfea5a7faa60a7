import {computeLayout} from './layout';

it.each([
  [1, 'standard', 1],
  [1, 'extraLarge', 2],
  [1.25, 'large', 1.75],
  [1.5, 'extraLarge', 2],
  [3, 'extraLarge', 3],
])(
  'combines system scale %d and size %s into %d',
  (systemFontScale, textSize, expected) => {
    expect(computeLayout(390, systemFontScale, textSize).fontScale).toBeCloseTo(
      expected,
    );
  },
);

it('is wide from 768 points', () => {
  expect(computeLayout(767, 1, 'standard').isWide).toBe(false);
  expect(computeLayout(768, 1, 'standard').isWide).toBe(true);
});
