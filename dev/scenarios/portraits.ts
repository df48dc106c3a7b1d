import { Asset } from 'expo-asset';

import { MAX_THUMBNAIL_SIDE } from '@/constants/limits';
import type { Rect, Size } from '@/domain/entities/geometry';
import { SAMPLE_PEOPLE } from '@/features/decks/samplePeople';

import { createCanvasContext } from '../engines/canvas';

const bitmapsByModule = new Map<number, Promise<ImageBitmap>>();

/** `personIndex` wraps around, so scenarios can have any number of people. */
export function getSamplePerson(personIndex: number): (typeof SAMPLE_PEOPLE)[number] {
  const person = SAMPLE_PEOPLE[personIndex % SAMPLE_PEOPLE.length];
  if (!person) throw new RangeError(`Invalid personIndex=${personIndex}`);
  return person;
}

/** Past the sample people, recombines their given and family names, so that no name repeats. */
export function getPersonName(personIndex: number): string {
  const familyNameIndex = personIndex + Math.floor(personIndex / SAMPLE_PEOPLE.length);
  const [givenName] = getSamplePerson(personIndex).name.split(' ');
  const [, familyName] = getSamplePerson(familyNameIndex).name.split(' ');
  return `${givenName} ${familyName}`;
}

/** Decodes each sample portrait once. */
export function loadPortrait(personIndex: number): Promise<ImageBitmap> {
  const { imageModule } = getSamplePerson(personIndex);
  const bitmap =
    bitmapsByModule.get(imageModule) ?? fetchBundledImage(imageModule).then(createImageBitmap);
  bitmapsByModule.set(imageModule, bitmap);
  return bitmap;
}

async function fetchBundledImage(imageModule: number): Promise<Blob> {
  const response = await fetch(Asset.fromModule(imageModule).uri);
  return response.blob();
}

/** Returns the largest square at the bottom center of a photo, in pixels. */
export function getPortraitRect({ width, height }: Size): Rect {
  const side = Math.min(width, height);
  return { x: (width - side) / 2, y: height - side, w: side, h: side };
}

/** Returns a JPEG with the aspect ratio of `size`, and the portrait at `getPortraitRect(size)`. */
export async function drawPhoto(personIndex: number, size: Size): Promise<Blob> {
  // Encoding every square photo again would take most of a scenario's start.
  if (size.width === size.height) {
    const { imageModule, thumbnailModule } = getSamplePerson(personIndex);
    return fetchBundledImage(size.width > MAX_THUMBNAIL_SIDE ? imageModule : thumbnailModule);
  }

  const portrait = await loadPortrait(personIndex);
  const context = createCanvasContext(size);
  const { x, y, w, h } = getPortraitRect(size);
  // The corner pixel extends the portrait's background over the whole photo.
  context.drawImage(portrait, 0, 0, 1, 1, 0, 0, size.width, size.height);
  context.drawImage(portrait, x, y, w, h);
  return context.canvas.convertToBlob({ type: 'image/jpeg' });
}
