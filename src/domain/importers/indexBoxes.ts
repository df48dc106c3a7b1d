import RBush from 'rbush';

import { getBottom, getRight } from './boxes';
import type { Box } from './pageScan';

/** Returns the items whose boxes intersect `area`, in their original order. */
export type BoxSearch<Item> = (area: Box) => Item[];

type Bounds = { minX: number; minY: number; maxX: number; maxY: number };

function toBounds(box: Box): Bounds {
  return { minX: box.x, minY: box.y, maxX: getRight(box), maxY: getBottom(box) };
}

/** Indexes `items` by position, so that a rule does not compare every pair on a dense page. */
export function indexBoxes<Item>(items: Item[], getBox: (item: Item) => Box): BoxSearch<Item> {
  const tree = new RBush<Bounds & { item: Item; index: number }>();
  tree.load(items.map((item, index) => ({ ...toBounds(getBox(item)), item, index })));
  return (area) =>
    tree
      .search(toBounds(area))
      .sort((first, second) => first.index - second.index)
      .map(({ item }) => item);
}
