export function moveMatchToFront<Item>(
  items: readonly Item[],
  isMatch: (item: Item) => boolean,
): Item[] {
  return [...items.filter(isMatch), ...items.filter(item => !isMatch(item))];
}
