import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const ICON_SIDE = 1024;
const ACCENT = '#2563EB';

/** The launcher shows at least a central circle of 66/108 of an adaptive icon's side. */
const ADAPTIVE_MARK_SCALE = 0.66;

const BACK_CARD =
  '<rect x="282" y="206" width="470" height="612" rx="84" transform="rotate(-11 420 760)"/>';
const FRONT_CARD = '<rect x="320" y="192" width="492" height="644" rx="88"/>';

/** A head with hair and a smile, above the bar that stands for a name. */
function drawFace(color: string): string {
  return `
    <g fill="none" stroke="${color}" stroke-width="28" stroke-linecap="round" stroke-linejoin="round">
      <circle cx="566" cy="444" r="152"/>
      <path d="M416 424 A152 152 0 0 1 716 424 Q660 412 620 356 Q540 424 416 424Z" fill="${color}"/>
      <path d="M522 516 Q566 552 610 516" stroke-width="24"/>
      <path d="M510 466 v6 M622 466 v6" stroke-width="34"/>
      <path d="M440 712 H692" stroke-width="56"/>
    </g>`;
}

function drawMark(): string {
  return `
    <filter id="shadow" x="-30%" y="-30%" width="160%" height="160%">
      <feDropShadow dx="0" dy="14" stdDeviation="20" flood-color="#172554" flood-opacity="0.3"/>
    </filter>
    <g fill="#93C5FD">${BACK_CARD}</g>
    <g fill="#FFFFFF" filter="url(#shadow)">${FRONT_CARD}</g>
    ${drawFace(ACCENT)}`;
}

/** Android tints a themed icon by its alpha channel, so the face is cut out of the card. */
function drawMonochromeMark(): string {
  return `
    <mask id="mark">
      <g fill="#FFFFFF">${BACK_CARD}</g>
      <g fill="#000000" stroke="#000000" stroke-width="52">${FRONT_CARD}</g>
      <g fill="#FFFFFF">${FRONT_CARD}</g>
      ${drawFace('#000000')}
    </mask>
    <rect width="${ICON_SIDE}" height="${ICON_SIDE}" fill="#FFFFFF" mask="url(#mark)"/>`;
}

function drawBackground(cornerRadius: number): string {
  return `<rect width="${ICON_SIDE}" height="${ICON_SIDE}" rx="${cornerRadius}" fill="${ACCENT}"/>`;
}

function scaleAboutCenter(content: string, scale: number): string {
  const offset = (ICON_SIDE * (1 - scale)) / 2;
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">${content}</g>`;
}

function rasterizeSvg(content: string): ReturnType<typeof sharp> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${ICON_SIDE}" height="${ICON_SIDE}">${content}</svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 9 });
}

export async function writeIcons(outputDirectory: string): Promise<void> {
  const icons = {
    // The App Store rejects an icon with an alpha channel.
    'icon.png': rasterizeSvg(drawBackground(0) + drawMark()).removeAlpha(),
    'adaptive-icon.png': rasterizeSvg(scaleAboutCenter(drawMark(), ADAPTIVE_MARK_SCALE)),
    'monochrome-icon.png': rasterizeSvg(
      scaleAboutCenter(drawMonochromeMark(), ADAPTIVE_MARK_SCALE),
    ),
    // The tile keeps the white card visible on both the light and the dark splash screen.
    'splash-icon.png': rasterizeSvg(drawBackground(230) + drawMark()),
  };

  await mkdir(outputDirectory, { recursive: true });
  for (const [fileName, icon] of Object.entries(icons)) {
    await icon.toFile(path.join(outputDirectory, fileName));
  }
}
