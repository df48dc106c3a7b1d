import type { Size } from '@/domain/entities/geometry';

/** Returns the context of a white canvas. JPEG would show transparent pixels as black. */
export function createCanvasContext({ width, height }: Size): OffscreenCanvasRenderingContext2D {
  // `willReadFrequently` keeps the pixels in main memory, where the encoder and detector read them.
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`Cannot create a canvas: width=${width}, height=${height}`);
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  return context;
}

/** Decodes `blob` upright, and frees its pixels when `readBitmap` has finished. */
export async function withBitmap<Result>(
  blob: Blob,
  readBitmap: (bitmap: ImageBitmap) => Result | Promise<Result>,
): Promise<Result> {
  const bitmap = await createImageBitmap(blob, { imageOrientation: 'from-image' });
  try {
    return await readBitmap(bitmap);
  } finally {
    bitmap.close();
  }
}

export function scaleSize({ width, height }: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
