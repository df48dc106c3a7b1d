import { createAvatar } from '@dicebear/core';
import * as openPeeps from '@dicebear/open-peeps';
import sharp from 'sharp';

type PartName<Part extends 'head' | 'face' | 'accessories' | 'facialHair'> = NonNullable<
  openPeeps.Options[Part]
>[number];

const SKIN_COLORS = { 1: 'ffdbb4', 2: 'edb98a', 3: 'd08b5b', 4: 'ae5d29', 5: '80553c' };

const HAIR_COLORS = {
  black: '2c1b18',
  brown: '724133',
  auburn: 'a55728',
  blond: 'd6b370',
  red: 'c93305',
  gray: 'e8e1e1',
};

/** Seven palettes, so that neighbors differ in a grid of any smaller width. */
const PALETTES = [
  { background: 'dbeafe', clothing: 'ffcf77' },
  { background: 'ccfbf1', clothing: '8fa7df' },
  { background: 'fef3c7', clothing: '78e185' },
  { background: 'fce7f3', clothing: '5fb8c9' },
  { background: 'dcfce7', clothing: 'e78276' },
  { background: 'ede9fe', clothing: 'e279c7' },
  { background: 'ffedd5', clothing: '6b9bf2' },
] as const;

export type Portrait = {
  head: PartName<'head'>;
  skinTone: keyof typeof SKIN_COLORS;
  /** Most heads are drawn in black and ignore it. */
  hairColor?: keyof typeof HAIR_COLORS;
  face?: PartName<'face'>;
  glasses?: PartName<'accessories'>;
  facialHair?: PartName<'facialHair'>;
};

/** Returns a square JPEG of `side` pixels. `paletteIndex` wraps around. */
export function renderPortrait(
  portrait: Portrait,
  paletteIndex: number,
  side: number,
): Promise<Buffer> {
  const { head, skinTone, hairColor = 'black', face = 'smile', glasses, facialHair } = portrait;
  const palette = PALETTES[paletteIndex % PALETTES.length] ?? PALETTES[0];
  const avatar = createAvatar(openPeeps, {
    size: side,
    // Leaves room above the tallest hair while the shoulders stay on the bottom edge.
    scale: 92,
    translateX: -2,
    translateY: 5,
    head: [head],
    face: [face],
    skinColor: [SKIN_COLORS[skinTone]],
    headContrastColor: [HAIR_COLORS[hairColor]],
    clothingColor: [palette.clothing],
    backgroundColor: [palette.background],
    accessories: glasses ? [glasses] : [],
    accessoriesProbability: 100,
    facialHair: facialHair ? [facialHair] : [],
    facialHairProbability: 100,
    maskProbability: 0,
  });
  return sharp(Buffer.from(avatar.toString())).jpeg({ quality: 80, mozjpeg: true }).toBuffer();
}
