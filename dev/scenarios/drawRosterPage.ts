import { denormalizeRect, type Rect } from '@/domain/entities/geometry';

import { createCanvasContext, scaleSize } from '../engines/canvas';
import type { FixturePage } from '../fakes/createFixtureEngines';

/** Returns the square photo around a face of `buildRosterFixture`. */
function getPhotoRect(face: Rect): Rect {
  const side = face.w * 2;
  return { x: face.x - side * 0.26, y: face.y - side * 0.26, w: side, h: side };
}

/** Renders `region` of `page` at `scale` pixels per point, with one portrait per face, in order. */
export function drawRosterPage(
  page: FixturePage,
  portraits: ImageBitmap[],
  scale: number,
  region: Rect,
): Promise<Blob> {
  const bounds = denormalizeRect(region, page.size);
  const context = createCanvasContext(scaleSize({ width: bounds.w, height: bounds.h }, scale));
  context.scale(scale, scale);
  context.translate(-bounds.x, -bounds.y);

  for (const [index, face] of page.faces.entries()) {
    const { x, y, w, h } = getPhotoRect(denormalizeRect(face, page.size));
    const portrait = portraits[index];
    if (portrait) context.drawImage(portrait, x, y, w, h);
  }

  context.fillStyle = 'black';
  context.textAlign = 'center';
  context.textBaseline = 'top';
  for (const word of page.words) {
    const { x, y, w, h } = denormalizeRect(word, page.size);
    context.font = `${h}px sans-serif`;
    context.fillText(word.text, x + w / 2, y, w);
  }
  return context.canvas.convertToBlob({ type: 'image/jpeg' });
}
