import type { Size } from '../../entities/geometry';
import { getBottom, getRight } from '../boxes';
import type { Box } from '../pageScan';

/** In points. An edge of a region that is this close to the page's edge cuts nothing. */
const PAGE_EDGE_TOLERANCE = 0.5;

/** Returns whether `box` reaches an edge at which `region` cuts through the page. */
export function touchesCutEdge(box: Box, region: Box, { width, height }: Size): boolean {
  return (
    (box.x < region.x && region.x > PAGE_EDGE_TOLERANCE) ||
    (box.y < region.y && region.y > PAGE_EDGE_TOLERANCE) ||
    (getRight(box) > getRight(region) && getRight(region) < width - PAGE_EDGE_TOLERANCE) ||
    (getBottom(box) > getBottom(region) && getBottom(region) < height - PAGE_EDGE_TOLERANCE)
  );
}
