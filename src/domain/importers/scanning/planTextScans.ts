import { getFirstPassScale, limitRenderScale } from './renderScale';
import type { PageAnalysis } from '../analyzePage';
import { getCenterX, getCenterY, getPageBox, intersectBoxes, padBox, uniteBoxes } from '../boxes';
import { getMinWordConfidence, isReadingDoubtful } from '../confidence';
import { listLinesBelow } from '../names/captionLines';
import type { Box, RenderRequest } from '../pageScan';
import type { Pairing } from '../pairing/pairFaces';
import { isSameOffset } from '../pairing/placement';
import { getMedian, getShare } from '../statistics';

/** Pixels per em: recognizers need the first, and gain nothing beyond the second. */
const MIN_EM_PIXELS = 15;
const TARGET_EM_PIXELS = 32;
const SMALL_PRINT_SCALE = 4;
/** The whole page is read again if this share of its faces has no well-read name. */
const MIN_UNREAD_SHARE = { smallPrint: 0.15, anyPrint: 0.6 };
/** Bounds the extra readings of one page. */
const MAX_CAPTION_SCAN_COUNT = 16;
/** In ems: the margin around a caption, for words that the first reading missed. */
const CAPTION_MARGIN = { x: 2.5, y: 0.7 };
/** A name can wrap, so the line after it is read too. */
const FOLLOWING_LINE_COUNT = 1;

/** Returns the faces that have no name or a doubtful one. */
function findUnreadFaces({ scan, pairings }: PageAnalysis): Box[] {
  const minWordConfidence = getMinWordConfidence(scan.words);
  const readFaces = new Set(
    pairings
      .filter(({ line, isDoubtful }) => !isDoubtful && !isReadingDoubtful(line, minWordConfidence))
      .map(({ face }) => face),
  );
  return scan.faces.filter((face) => !readFaces.has(face));
}

/** Returns a sharper render of the whole page if its print is too small or mostly unread. */
export function planSmallPrintScans(analysis: PageAnalysis): RenderRequest[] {
  const { scan, pairings } = analysis;
  const firstPassScale = getFirstPassScale(scan.pageSize);
  const emPixels = firstPassScale * getMedian(pairings.map(({ line }) => line.fontSize));
  const unreadFaces = new Set(findUnreadFaces(analysis));
  const minUnreadShare = MIN_UNREAD_SHARE[emPixels < MIN_EM_PIXELS ? 'smallPrint' : 'anyPrint'];
  const isUnread = getShare(scan.faces, (face) => unreadFaces.has(face)) >= minUnreadShare;

  const box = getPageBox(scan.pageSize);
  const scale = limitRenderScale(SMALL_PRINT_SCALE, box);
  return isUnread && emPixels < TARGET_EM_PIXELS && scale > firstPassScale ? [{ box, scale }] : [];
}

/** Returns the area that the captions of `pairings` cover, with each face's center as the origin. */
function getCaptionArea(pairings: Pairing[]): Box {
  const boxes = pairings.map(({ face, line }) => {
    const lines = [line, ...listLinesBelow(line).slice(0, FOLLOWING_LINE_COUNT)];
    const box = uniteBoxes(lines.map((captionLine) => captionLine.box));
    return { ...box, x: box.x - getCenterX(face), y: box.y - getCenterY(face) };
  });
  return uniteBoxes(boxes);
}

/** Returns a sharp render of each caption that is missing or doubtful. */
export function planCaptionScans(analysis: PageAnalysis): RenderRequest[] {
  const { scan, pairings } = analysis;
  const [model] = pairings;
  if (!model) return [];
  const usualPairings = pairings.filter((pairing) => isSameOffset(pairing, model));
  const usualArea = getCaptionArea(usualPairings);
  const fontSize = getMedian(usualPairings.map(({ line }) => line.fontSize));

  return findUnreadFaces(analysis)
    .slice(0, MAX_CAPTION_SCAN_COUNT)
    .map((face) => {
      const pairing = pairings.find(
        (candidate) => candidate.face === face && !candidate.isDoubtful,
      );
      const ownArea = pairing ? getCaptionArea([pairing]) : usualArea;
      // The first reading may have found only a part of the line.
      const isUsual = pairing && usualPairings.includes(pairing);
      const { x, w } = isUsual ? usualArea : ownArea;
      const area = { ...ownArea, x, w };
      const box = { ...area, x: area.x + getCenterX(face), y: area.y + getCenterY(face) };
      const paddedBox = padBox(box, CAPTION_MARGIN.x * fontSize, CAPTION_MARGIN.y * fontSize);
      return intersectBoxes(paddedBox, getPageBox(scan.pageSize));
    })
    .filter((box) => Math.min(box.w, box.h) >= fontSize)
    .map((box) => ({ box, scale: limitRenderScale(TARGET_EM_PIXELS / fontSize, box) }));
}
