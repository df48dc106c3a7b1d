import { MAX_ORIGINAL_SIDE, MAX_THUMBNAIL_SIDE } from '@/constants/limits';
import { mapToRegion, normalizeRect } from '@/domain/entities/geometry';
import type { ImportCandidate } from '@/domain/entities/rosterImport';
import type { PageAnalysis } from '@/domain/importers/analyzePage';
import { framePortraits, planPortraitRender } from '@/domain/importers/framePortraits';

import type { ImportSession } from './createImportSession';
import { withRender } from './withRender';

export type Portrait = Pick<
  ImportCandidate,
  'faceRect' | 'imagePath' | 'imageRect' | 'imageSize' | 'crop' | 'thumbnailPath'
>;

/** Returns one portrait per face of the page, in order, all cut from one render. */
export async function cutPortraits(
  analysis: PageAnalysis,
  session: ImportSession,
): Promise<Portrait[]> {
  const { scan } = analysis;
  const frames = framePortraits(analysis);
  if (frames.length === 0) return [];

  const render = planPortraitRender(frames);
  const requests = frames.flatMap(({ original, crop }) => [
    { rect: mapToRegion(original, render.box), maxSide: MAX_ORIGINAL_SIDE },
    { rect: mapToRegion(crop, render.box), maxSide: MAX_THUMBNAIL_SIDE },
  ]);
  const images = await withRender(session, scan, render, (imageUri) =>
    session.cropImages(imageUri, requests),
  );

  return frames.map(({ face, original, crop }, index) => {
    const [image, thumbnail] = images.slice(2 * index, 2 * index + 2);
    if (!image || !thumbnail) throw new Error(`cropImages returned no image: index=${index}`);
    return {
      faceRect: normalizeRect(face, scan.pageSize),
      imagePath: image.uri,
      imageRect: normalizeRect(original, scan.pageSize),
      imageSize: image.size,
      crop: mapToRegion(crop, original),
      thumbnailPath: thumbnail.uri,
    };
  });
}
