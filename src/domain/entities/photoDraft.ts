import type { Rect, Size } from './geometry';

/** A person's photo while it is being edited, before a save. */
export type PhotoDraft = {
  originalUri: string;
  originalSize: Size;
  /** The path of the original if the deck already stores it, or null for a cache file. */
  storedOriginalPath: string | null;
  crop: Rect | null;
  /** A small image that shows `crop`, or null if the save must create one. */
  thumbnailUri: string | null;
};

export function applyCrop(photo: PhotoDraft, crop: Rect | null): PhotoDraft {
  return { ...photo, crop, thumbnailUri: null };
}
