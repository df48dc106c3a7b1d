import type { Size } from '../../entities/geometry';
import { getBottom, getRight } from '../boxes';
import type { Box } from '../pageScan';

/** In points. An edge of a region that is this close to the page's edge cuts nothing. */
const PAGE_EDGE_TOLERANCE = 0.5;

/** Returns whether `box` is within `margin` of an edge at which `region` cuts through the page. */
export function touchesCutEdge(box: Box, region: Box, pageSize: Size, margin: number): boolean {
  const edges = [
    { distance: box.x - region.x, remainder: region.x },
    { distance: box.y - region.y, remainder: region.y },
    { distance: getRight(region) - getRight(box), remainder: pageSize.width - getRight(region) },
    {
      distance: getBottom(region) - getBottom(box),
      remainder: pageSize.height - getBottom(region),
    },
  ];
  return edges.some(
    ({ distance, remainder }) => remainder > PAGE_EDGE_TOLERANCE && distance < margin,
  );
}
