import { getFirstPassScale, limitRenderScale } from './renderScale';
import type { PageAnalysis } from '../analyzePage';
import {
  getCenterX,
  getCenterY,
  getGapY,
  getPageBox,
  intersectBoxes,
  padBox,
  uniteBoxes,
} from '../boxes';
import { getMinWordConfidence, isReadingDoubtful } from '../confidence';
import type { CaptionLine } from '../names/captionLines';
import type { Box, RenderRequest } from '../pageScan';
import type { Pairing } from '../pairing/pairFaces';
import { isSameOffset } from '../pairing/placement';
import { MIN_FULL_NAME_SCORE } from '../pairing/rankNameLines';
import { getMedian, getShare } from '../statistics';
import { getSizeRatio } from '../text/fontSize';

/** Pixels per em: recognizers need the first, and gain nothing beyond the second. */
const MIN_EM_PIXELS = 15;
const TARGET_EM_PIXELS = 32;
const SMALL_PRINT_SCALE = 4;
/** The whole page is read again if this share of its faces has no well-read name. */
const MIN_UNREAD_SHARE = { smallPrint: 0.15, anyPrint: 0.6 };
/** Bounds the extra readings of one page. */
const MAX_CAPTION_SCAN_COUNT = 16;
/** In ems: the margin around a caption, for words that the first reading missed. */
const CAPTION_MARGIN = { x: 2.5, y: 0.6 };
/** A name can wrap, so the line after it is read too if their sizes are within this ratio. */
const MAX_WRAP_SIZE_RATIO = 1.2;

/** Returns the faces whose name is missing, badly read, or perhaps a detail under an unread name. */
function findUnreadFaces({ scan, pairings }: PageAnalysis): Box[] {
  const minWordConfidence = getMinWordConfidence(scan.words);
  const readFaces = new Set(
    pairings
      .filter(({ line, isDoubtful }) => !isDoubtful || line.nameScore >= MIN_FULL_NAME_SCORE)
      .filter(({ line }) => !isReadingDoubtful(line, minWordConfidence))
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

function getNameBox({ box, next, fontSize }: CaptionLine): Box {
  const mayWrap = next && getSizeRatio(next.fontSize, fontSize) <= MAX_WRAP_SIZE_RATIO;
  return mayWrap ? uniteBoxes([box, next.box]) : box;
}

/** Returns the area in which `face` has its name if it is placed like any of `models`. */
function predictNameBox(face: Box, models: Pairing[]): Box {
  const area = uniteBoxes(
    models.map((model) => {
      const box = getNameBox(model.line);
      return {
        ...box,
        x: box.x + getCenterX(face) - getCenterX(model.face),
        y: box.y + getCenterY(face) - getCenterY(model.face),
      };
    }),
  );
  // The captions of one row are level, wherever their faces sit in the photos.
  const rowModels = models.filter((model) => getGapY(model.face, face) < 0);
  if (rowModels.length === 0) return area;
  const { y, h } = uniteBoxes(rowModels.map(({ line }) => getNameBox(line)));
  return { ...area, y, h };
}

/** Returns a sharp render of each caption that is missing or doubtful. */
export function planCaptionScans(analysis: PageAnalysis): RenderRequest[] {
  const { scan, pairings } = analysis;
  const certainPairings = pairings.filter(({ isDoubtful }) => !isDoubtful);
  const models = certainPairings.length > 0 ? certainPairings : pairings;
  const [mainPairing] = models;
  if (!mainPairing) return [];

  return findUnreadFaces(analysis)
    .slice(0, MAX_CAPTION_SCAN_COUNT)
    .flatMap((face) => {
      const model = models.find((pairing) => pairing.face === face) ?? mainPairing;
      const { fontSize } = model.line;
      // The first reading may have found only a part of the name, so the neighbors set the area.
      const nameBox = predictNameBox(
        face,
        models.filter((other) => isSameOffset(other, model)),
      );
      const box = intersectBoxes(
        padBox(nameBox, CAPTION_MARGIN.x * fontSize, CAPTION_MARGIN.y * fontSize),
        getPageBox(scan.pageSize),
      );
      if (Math.min(box.w, box.h) < fontSize) return [];
      return [{ box, scale: limitRenderScale(TARGET_EM_PIXELS / fontSize, box) }];
    });
}
