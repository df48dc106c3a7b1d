import { FULL_RECT } from '@/domain/entities/geometry';
import { getContextRegion } from '@/domain/review/pageRegions';

describe('getContextRegion', () => {
  it('surrounds the face and its caption with a margin of 1.2 face sizes', () => {
    const faceRect = { x: 0.3, y: 0.3, w: 0.1, h: 0.1 };
    const captionRect = { x: 0.45, y: 0.34, w: 0.2, h: 0.02 };

    expect(getContextRegion(faceRect, captionRect)).toEqual({
      x: expect.closeTo(0.18),
      y: expect.closeTo(0.18),
      w: expect.closeTo(0.59),
      h: expect.closeTo(0.34),
    });
  });

  it('stops at the edges of the page', () => {
    expect(getContextRegion({ x: 0.25, y: 0.25, w: 0.5, h: 0.5 }, null)).toEqual(FULL_RECT);
  });
});
