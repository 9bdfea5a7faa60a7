import fc from 'fast-check';
import {buildEntry} from '../../test/recordData';
import {groupLabSeries, layOutTrend, parseLabNumber} from './labResults';

describe('parseLabNumber', () => {
  it.each([
    ['8.4', 8.4],
    ['8,4', 8.4],
    [' < 5 ', 5],
    ['-2,5', -2.5],
  ])('reads "%s" as %d', (text, expected) => {
    expect(parseLabNumber(text)).toBe(expected);
  });

  it.each(['', '1.200,5', '1 200', '1e3', 'negative'])('refuses "%s"', text => {
    expect(parseLabNumber(text)).toBeNull();
  });
});

describe('groupLabSeries', () => {
  it('joins titles that differ in case or spacing', () => {
    const entries = [
      buildEntry({title: 'HbA1c'}),
      buildEntry({title: 'hba 1c'}),
    ];

    expect(groupLabSeries(entries)).toMatchObject([
      {latest: entries[0], earlier: [entries[1]]},
    ]);
  });

  it('lists the tests of one day that are out of range first', () => {
    const entries = [
      buildEntry({title: 'A', rangeStatus: 'within'}),
      buildEntry({title: 'B', rangeStatus: 'above'}),
    ];

    expect(groupLabSeries(entries)[0].latest.title).toBe('B');
  });

  it('separates values in different units', () => {
    const entries = ['mmol/mol', '%'].map(labUnit => buildEntry({labUnit}));

    expect(groupLabSeries(entries)).toHaveLength(2);
  });
});

describe('layOutTrend', () => {
  const numbers = fc.integer({min: -5, max: 12});

  it('draws a point inside the plot, and inside the band exactly when it is in range', () => {
    fc.assert(
      fc.property(
        fc.array(numbers, {minLength: 2, maxLength: 5}),
        fc.option(numbers),
        fc.option(numbers),
        (values, low, high) => {
          fc.pre((low ?? -Infinity) <= (high ?? Infinity));
          const {pointOffsets, rangeBand} = layOutTrend(values, low, high);
          const {top, bottom} = rangeBand ?? {top: 0, bottom: 1};

          values.forEach((value, index) => {
            const offset = pointOffsets[index];
            expect(offset).toBeGreaterThan(0);
            expect(offset).toBeLessThan(1);
            expect(offset >= top && offset <= bottom).toBe(
              value >= (low ?? -Infinity) && value <= (high ?? Infinity),
            );
          });
        },
      ),
    );
  });
});
