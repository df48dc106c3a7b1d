import type { Rect, Size } from '@/domain/entities/geometry';

/** The content of an image file in tests. `label` names the picture, and survives every edit. */
export type FakeImage = { label: string; size: Size; faces: Rect[] };

export function encodeImage({
  label = 'image',
  size = { width: 800, height: 800 },
  faces = [],
}: Partial<FakeImage> = {}): string {
  return JSON.stringify({ label, size, faces });
}

/** Throws on a truncated file, and on one that is not an image. */
export function decodeImage(content: string): FakeImage {
  return JSON.parse(content);
}
