import type { Rect, Size } from '../entities/geometry';

/** An image in the cache, with its size in pixels. */
export type ImageFile = { uri: string; size: Size };

/** The region `rect` of an image, scaled down if its longest side exceeds `maxSide` pixels. */
export type CropRequest = { rect: Rect; maxSide: number };

/** Writes new JPEG files without metadata into the cache. It never changes the source. */
export interface ImageEditor {
  /** Returns the whole image, upright, with a longest side of at most `maxSide` pixels. */
  normalizeImage(imageUri: string, maxSide: number): Promise<ImageFile>;
  /** Decodes the image once and returns one file per request, in order. */
  cropImages(imageUri: string, requests: CropRequest[]): Promise<ImageFile[]>;
}
