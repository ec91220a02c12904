/** Returns `items` itself when it is already in ascending order, which store results normally are. */
export function sortByTime<Key extends string, Item extends Record<Key, number>>(
  items: readonly Item[],
  timeKey: Key
): readonly Item[] {
  for (let index = 1; index < items.length; index++) {
    if (items[index][timeKey] < items[index - 1][timeKey]) {
      return [...items].sort((first, second) => first[timeKey] - second[timeKey])
    }
  }
  return items
}
