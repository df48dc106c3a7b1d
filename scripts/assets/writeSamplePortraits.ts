import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { MAX_THUMBNAIL_SIDE } from '@/constants/limits';

import { type Portrait, renderPortrait } from './renderPortrait';

/** Must equal `SAMPLE_IMAGE_SIZE` in `src/features/decks/samplePeople.ts`. */
const PORTRAIT_SIDE = 900;

/** Each `head` occurs once and names the file. `samplePeople.ts` gives each file its person. */
const PORTRAITS: Portrait[] = [
  { head: 'longCurly', skinTone: 3 },
  { head: 'short4', skinTone: 1, hairColor: 'brown', glasses: 'glasses' },
  { head: 'cornrows', skinTone: 4 },
  { head: 'turban', skinTone: 3, facialHair: 'full3' },
  { head: 'bangs', skinTone: 1, hairColor: 'red' },
  { head: 'flatTop', skinTone: 5 },
  { head: 'hijab', skinTone: 2 },
  {
    head: 'noHair3',
    skinTone: 1,
    hairColor: 'gray',
    glasses: 'glasses2',
    facialHair: 'moustache9',
  },
  { head: 'bangs2', skinTone: 1 },
  { head: 'twists', skinTone: 4, facialHair: 'chin' },
  { head: 'grayBun', skinTone: 2, hairColor: 'gray', glasses: 'glasses2' },
  { head: 'pomp', skinTone: 2, facialHair: 'moustache5' },
  { head: 'long', skinTone: 3, face: 'cute' },
  { head: 'hatBeanie', skinTone: 1, hairColor: 'auburn', facialHair: 'full4' },
  { head: 'bantuKnots', skinTone: 5 },
  { head: 'short5', skinTone: 2, glasses: 'glasses3' },
  { head: 'mediumBangs2', skinTone: 1, hairColor: 'blond', face: 'calm' },
  { head: 'noHair1', skinTone: 4, facialHair: 'full2' },
  { head: 'bun', skinTone: 2 },
  { head: 'dreads2', skinTone: 3, face: 'calm' },
  { head: 'mediumStraight', skinTone: 1 },
  { head: 'grayShort', skinTone: 3, hairColor: 'gray', facialHair: 'moustache6' },
  { head: 'longAfro', skinTone: 4, glasses: 'glasses4' },
  { head: 'mohawk', skinTone: 1, hairColor: 'red', face: 'smileBig' },
  { head: 'medium2', skinTone: 2, glasses: 'glasses2' },
  { head: 'shaved2', skinTone: 3, facialHair: 'full' },
  { head: 'buns', skinTone: 4, face: 'cute' },
  { head: 'hatHip', skinTone: 1, glasses: 'glasses5', facialHair: 'goatee1' },
  { head: 'longBangs', skinTone: 2, face: 'calm' },
  { head: 'afro', skinTone: 5, glasses: 'glasses2' },
  { head: 'grayMedium', skinTone: 1, hairColor: 'gray' },
  { head: 'short2', skinTone: 3, face: 'calm' },
  { head: 'cornrows2', skinTone: 5, face: 'calm' },
  { head: 'shaved3', skinTone: 1 },
  { head: 'bun2', skinTone: 3, glasses: 'glasses' },
  { head: 'short1', skinTone: 2, facialHair: 'goatee2' },
  { head: 'medium1', skinTone: 1, glasses: 'glasses3' },
  { head: 'flatTopLong', skinTone: 4, glasses: 'glasses2' },
  { head: 'mediumBangs', skinTone: 3 },
  { head: 'noHair2', skinTone: 2, glasses: 'glasses3' },
  { head: 'dreads1', skinTone: 4 },
  { head: 'short3', skinTone: 1, facialHair: 'moustache7' },
  { head: 'medium3', skinTone: 3, face: 'calm' },
  { head: 'twists2', skinTone: 5, facialHair: 'goatee1' },
  { head: 'mediumBangs3', skinTone: 1 },
];

export async function writeSamplePortraits(outputDirectory: string): Promise<void> {
  const thumbnailDirectory = path.join(outputDirectory, 'thumbnails');
  await mkdir(thumbnailDirectory, { recursive: true });
  for (const [index, portrait] of PORTRAITS.entries()) {
    const fileName = `${portrait.head}.jpg`;
    const image = await renderPortrait(portrait, index, PORTRAIT_SIDE);
    const thumbnail = await renderPortrait(portrait, index, MAX_THUMBNAIL_SIDE);
    await writeFile(path.join(outputDirectory, fileName), image);
    await writeFile(path.join(thumbnailDirectory, fileName), thumbnail);
  }
}
