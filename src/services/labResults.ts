import type {EntryContent} from '../api/record';

const TYPED_NUMBER = /^[<>]?\s*-?\d{1,9}([.,]\d{1,4})?$/;
/** The share of the plot's height that is left free above and below the data. */
const PLOT_PADDING = 0.16;

export interface LabSeries<Entry> {
  key: string;
  latest: Entry;
  /** Newest first. */
  earlier: Entry[];
}

/** Offsets run from 0 at the top of the plot to 1 at its bottom. */
interface TrendLayout {
  pointOffsets: number[];
  rangeBand: {top: number; bottom: number} | null;
}

/** Accepts a decimal comma or point and a leading `<` or `>`. Returns null for other text. */
export function parseLabNumber(text: string): number | null {
  return TYPED_NUMBER.test(text.trim())
    ? Number(text.replace(/[<>\s]/g, '').replace(',', '.'))
    : null;
}

function isOutOfRange({rangeStatus}: EntryContent): boolean {
  return rangeStatus === 'above' || rangeStatus === 'below';
}

/**
 * Groups `entries` (newest first) by test. Values in different units are never one series.
 * Among the tests of one day, those out of range come first.
 */
export function groupLabSeries<Entry extends EntryContent>(
  entries: readonly Entry[],
): LabSeries<Entry>[] {
  const seriesByKey = new Map<string, LabSeries<Entry>>();
  for (const entry of entries) {
    const key = JSON.stringify([entry.title, entry.labUnit])
      .toLowerCase()
      .replace(/\s/g, '');
    const series = seriesByKey.get(key);
    if (series) {
      series.earlier.push(entry);
    } else {
      seriesByKey.set(key, {key, latest: entry, earlier: []});
    }
  }
  return [...seriesByKey.values()].sort(
    ({latest: first}, {latest: second}) =>
      Date.parse(second.date) - Date.parse(first.date) ||
      Number(isOutOfRange(second)) - Number(isOutOfRange(first)) ||
      first.title.localeCompare(second.title),
  );
}

/** When all values lie on one side of the range, the far bound is left out of the scale. */
export function layOutTrend(
  values: number[],
  low: number | null,
  high: number | null,
): TrendLayout {
  const scaleValues = [...values];
  if (low !== null && Math.min(...values) <= (high ?? Infinity)) {
    scaleValues.push(low);
  }
  if (high !== null && Math.max(...values) >= (low ?? -Infinity)) {
    scaleValues.push(high);
  }
  const max = Math.max(...scaleValues);
  const span = max - Math.min(...scaleValues);

  function getOffset(value: number): number {
    const fraction = span ? (max - value) / span : 0.5 + Math.sign(max - value);
    const offset = PLOT_PADDING + fraction * (1 - 2 * PLOT_PADDING);
    return Math.min(1, Math.max(0, offset));
  }

  return {
    pointOffsets: values.map(getOffset),
    rangeBand:
      low === null && high === null
        ? null
        : {
            top: getOffset(high ?? Infinity),
            bottom: getOffset(low ?? -Infinity),
          },
  };
}
