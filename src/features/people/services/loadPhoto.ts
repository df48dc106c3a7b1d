import { MAX_ORIGINAL_SIDE } from '@/constants/limits';
import type { PhotoDraft } from '@/domain/entities/photoDraft';
import { proposeCrop } from '@/domain/photos/cropSquare';
import type { Services } from '@/domain/services/Services';

/**
 * Turns a picked or captured image into a draft with a proposed crop. The picker's copy, which can
 * hold location data, is deleted.
 */
export async function loadPhoto(pickedUri: string, services: Services): Promise<PhotoDraft> {
  const { imageEditor, faceService, storage } = services;
  try {
    const original = await imageEditor.normalizeImage(pickedUri, MAX_ORIGINAL_SIDE);
    // The crop is only a proposal, so a detector failure gives the whole image.
    const faceRects = await faceService.detectFaces(original.uri).catch(() => []);
    return {
      originalUri: original.uri,
      originalSize: original.size,
      storedOriginalPath: null,
      crop: proposeCrop(faceRects, original.size),
      thumbnailUri: null,
    };
  } finally {
    await storage.deleteCacheFile(pickedUri);
  }
}
