import {replaceEqualDeep} from '@tanstack/react-query';

/**
 * The `memo` comparator of list rows. The query cache keeps an item's identity only while its
 * index is unchanged, so after an insertion or a removal every later item is an equal copy.
 */
export function arePropsDeepEqual<Props>(
  previous: Props,
  next: Props,
): boolean {
  return replaceEqualDeep(previous, next) === previous;
}
