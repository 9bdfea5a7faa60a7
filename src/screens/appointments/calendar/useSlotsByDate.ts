import {useMemo} from 'react';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {groupBy} from '../../../utils/groupBy';

/** Groups slots by their calendar date in the practice's timezone. */
export function useSlotsByDate<Item extends {start: string}>(
  slots: Item[] | undefined,
): Map<string, Item[]> {
  const {formatIsoDate} = useDateFormatter();
  return useMemo(
    () => groupBy(slots ?? [], slot => formatIsoDate(slot.start)),
    [slots, formatIsoDate],
  );
}
