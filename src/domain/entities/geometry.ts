import { z } from 'zod';

export const rectSchema = z.object({ x: z.number(), y: z.number(), w: z.number(), h: z.number() });
export const sizeSchema = z.object({ width: z.number().positive(), height: z.number().positive() });

/** Origin at the top left. Normalized to 0–1 of its page or image unless stated otherwise. */
export type Rect = z.infer<typeof rectSchema>;
export type Size = z.infer<typeof sizeSchema>;

export const FULL_RECT: Rect = { x: 0, y: 0, w: 1, h: 1 };

export function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Converts a normalized `rect` to the units of `size`. */
export function denormalizeRect(rect: Rect, { width, height }: Size): Rect {
  return { x: rect.x * width, y: rect.y * height, w: rect.w * width, h: rect.h * height };
}

/** Converts a `rect` in the units of `size` to 0–1. */
export function normalizeRect(rect: Rect, { width, height }: Size): Rect {
  return { x: rect.x / width, y: rect.y / height, w: rect.w / width, h: rect.h / height };
}

/** Returns the largest size with the aspect ratio of `size` that fits inside `bounds`. */
export function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

/** Converts `rect` to 0–1 of `region`. Both are in the same units. */
export function mapToRegion(rect: Rect, region: Rect): Rect {
  const offsetRect = { ...rect, x: rect.x - region.x, y: rect.y - region.y };
  return normalizeRect(offsetRect, { width: region.w, height: region.h });
}

/** The inverse of `mapToRegion`. */
export function mapFromRegion(rect: Rect, region: Rect): Rect {
  const { x, y, w, h } = denormalizeRect(rect, { width: region.w, height: region.h });
  return { x: region.x + x, y: region.y + y, w, h };
}
