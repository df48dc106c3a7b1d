export function getSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns 0 for no values. */
export function getMean(values: number[]): number {
  return values.length === 0 ? 0 : getSum(values) / values.length;
}

/** Returns the lower of the two middle values for an even count, and 0 for no values. */
export function getMedian(values: number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.floor((values.length - 1) / 2)] ?? 0;
}

/** Returns the share of `items` that satisfy `predicate`, and 0 for no items. */
export function getShare<Item>(items: Item[], predicate: (item: Item) => boolean): number {
  return items.length === 0 ? 0 : items.filter(predicate).length / items.length;
}

/** Returns the first item with the highest score. */
export function findBest<Item>(items: Item[], getScore: (item: Item) => number): Item | undefined {
  let bestItem: Item | undefined;
  let bestScore = -Infinity;
  for (const item of items) {
    const score = getScore(item);
    if (score > bestScore) {
      bestItem = item;
      bestScore = score;
    }
  }
  return bestItem;
}

export function groupItems<Item, Key>(
  items: Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Returns at most `maxCount` items, spread over the whole array. */
export function sampleEvenly<Item>(items: Item[], maxCount: number): Item[] {
  const step = Math.ceil(items.length / maxCount);
  return items.filter((_, index) => index % step === 0);
}
