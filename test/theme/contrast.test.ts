import { TONES } from '@/components/common/tones';
import { type PaletteToken, PALETTES } from '@/theme/tokens';

const SURFACES = ['screenBackground', 'cardBackground', 'elevatedBackground'];
const SURFACE_TEXT_COLORS = ['foreground', 'foregroundMuted', 'accent', 'statusError'];

/** Each pair is a text color and its background. */
const COLOR_PAIRS = [
  ...SURFACE_TEXT_COLORS.flatMap((color) => SURFACES.map((surface) => [color, surface])),
  ...Object.values(TONES).map((tone) => [tone.color, /bg-(\w+)/.exec(tone.backgroundClass)![1]]),
  ...['accent', 'statusSuccess', 'statusError'].map((fill) => ['onAccent', fill]),
  ['screenBackground', 'foreground'],
  ['onScrim', 'scrim'],
] as [PaletteToken, PaletteToken][];

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linearChannel = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linearChannel;
  }, 0);
}

function getContrast(...hexColors: string[]) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('measures 21 between black and white', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

it.each(Object.entries(PALETTES))(
  'gives text a contrast of 4.5 in the %s palette',
  (_, palette) => {
    const weakPairs = COLOR_PAIRS.filter(
      ([color, background]) => getContrast(palette[color], palette[background]) < 4.5,
    );

    expect(weakPairs).toEqual([]);
  },
);
