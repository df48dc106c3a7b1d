import { MAX_RENDER_PIXELS } from '@/constants/limits';

import type { Size } from '../../entities/geometry';
import { getArea, getPageBox } from '../boxes';
import type { Box } from '../pageScan';

const FIRST_PASS_SCALE = 2;
/** A renderer may round each side up. */
const ROUNDING_PIXELS = 1;

/** Lowers `scale` until a render of `box` has at most `MAX_RENDER_PIXELS`. */
export function limitRenderScale(scale: number, box: Box): number {
  const exactScale = Math.sqrt(MAX_RENDER_PIXELS / getArea(box));
  return Math.min(scale, exactScale - ROUNDING_PIXELS / Math.min(box.w, box.h));
}

export function getFirstPassScale(pageSize: Size): number {
  return limitRenderScale(FIRST_PASS_SCALE, getPageBox(pageSize));
}
