import { MAX_THUMBNAIL_SIDE } from '@/constants/limits';
import { FULL_RECT } from '@/domain/entities/geometry';
import type { PersonImages } from '@/domain/entities/person';
import type { PhotoDraft } from '@/domain/entities/photoDraft';
import { getImagePath, type ImageCopy } from '@/domain/repositories/DeckStore';
import type { Services } from '@/domain/services/Services';

type PreparedImages = { images: PersonImages; imageCopies: ImageCopy[] };

/** Returns a person's image fields, and the files that the store must copy for them. */
export async function prepareImages(
  deckId: string,
  photo: PhotoDraft,
  services: Services,
): Promise<PreparedImages> {
  const thumbnailUri = photo.thumbnailUri ?? (await createThumbnail(photo, services));
  const thumbnailPath = getImagePath(deckId, services.system.createId());
  const originalImagePath =
    photo.storedOriginalPath ?? getImagePath(deckId, services.system.createId());

  const imageCopies = [{ sourceUri: thumbnailUri, path: thumbnailPath }];
  if (photo.storedOriginalPath === null) {
    imageCopies.push({ sourceUri: photo.originalUri, path: originalImagePath });
  }
  return {
    images: {
      originalImagePath,
      thumbnailPath,
      originalImageSize: photo.originalSize,
      crop: photo.crop,
    },
    imageCopies,
  };
}

async function createThumbnail(photo: PhotoDraft, { imageEditor }: Services): Promise<string> {
  const request = { rect: photo.crop ?? FULL_RECT, maxSide: MAX_THUMBNAIL_SIDE };
  const [thumbnail] = await imageEditor.cropImages(photo.originalUri, [request]);
  if (!thumbnail) throw new Error(`cropImages returned no file for uri=${photo.originalUri}`);
  return thumbnail.uri;
}
