import type { Caption } from './collectCaptions';
import { getGap, getSideGap, type Placement } from './placement';
import { clampNumber } from '../../entities/geometry';
import { getFaceSize } from '../boxes';
import type { CaptionLine } from '../names/captionLines';
import { getMedian, getSum } from '../statistics';
import { getSizeRatio } from '../text/fontSize';

/** A possible name of a face. A typical name next to its face scores about 1. */
export type NameOption = Placement & {
  score: number;
  /** Whether the line has the index and size of the other captions' names. */
  isInStyle: boolean;
  captionLines: CaptionLine[];
};

/** Which line of a caption holds the name, learned from captions that share a direction. */
export type LineStyle = {
  /** By line index, relative to the best index. */
  indexScores: number[];
  nameIndex: number;
  /** The number of lines in a typical caption. */
  lineCount: number;
  fontSize: number;
};

/** A line with this `nameScore` can be a name without support from the page's arrangement. */
export const MIN_PLAUSIBLE_SCORE = 0.35;
/** A line with this `nameScore` has several name words, and nothing that speaks against it. */
export const MIN_FULL_NAME_SCORE = 0.85;
/** A name comes before the details, so a full name earlier in the caption lowers a line by this. */
const EARLIER_NAME_DISCOUNT = 0.28;
/** A name is seldom smaller than the details. The factor for small type stops at this. */
const MIN_PROMINENCE = 0.65;
/** The factors for a line at an index, and of a size, that the other captions' names do not have. */
const MIN_INDEX_FACTOR = 0.4;
const MIN_SIZE_FACTOR = 0.5;
/** A title, degree or label marks a name at any index. */
const MIN_TITLED_INDEX_FACTOR = 0.72;
const SHIFTED_INDEX_SCORE = 0.92;
/** Sharpens the small lead that the name's index has when every line looks like a name. */
const INDEX_EXPONENT = 4;
const MIN_IN_STYLE_FACTOR = 0.75;
/** Measured sizes of the same type differ by up to this ratio. */
const SIZE_TOLERANCE = 1.1;
/** The share of the score that one face size of distance costs, along and across the direction. */
const GAP_COST = 0.05;
const SIDE_GAP_COST = 0.25;

function getProximity(placement: Placement): number {
  const cost = GAP_COST * Math.max(0, getGap(placement)) + SIDE_GAP_COST * getSideGap(placement);
  return 1 / (1 + cost / getFaceSize(placement.face));
}

/** Scores each line by its wording, its order and its size within the caption. */
function scoreLines({ face, direction, lines }: Caption): number[] {
  const plausibleLines = lines.filter((line) => line.nameScore >= MIN_PLAUSIBLE_SCORE);
  const maxFontSize = Math.max(0, ...plausibleLines.map((line) => line.fontSize));
  let orderFactor = 1;
  return lines.map((line) => {
    const prominence = clampNumber(line.fontSize / maxFontSize, MIN_PROMINENCE, 1);
    const score =
      line.nameScore * orderFactor * prominence * getProximity({ face, line, direction });
    orderFactor *= 1 - EARLIER_NAME_DISCOUNT * Math.min(1, line.nameScore) ** 2;
    return score;
  });
}

export function learnLineStyle(captions: Caption[]): LineStyle {
  const scoresByCaption = captions.map(scoreLines);
  const lineCount = Math.max(0, ...captions.map(({ lines }) => lines.length));
  const totals = Array.from({ length: lineCount }, (_, index) =>
    getSum(scoresByCaption.map((scores) => scores[index] ?? 0)),
  );
  const bestTotal = Math.max(Number.EPSILON, ...totals);
  const bestIndex = totals.indexOf(bestTotal);
  const nameLines = captions.flatMap(({ lines }) => lines[bestIndex] ?? []);
  return {
    indexScores: totals.map((total) => total / bestTotal),
    nameIndex: bestIndex,
    lineCount: getMedian(captions.map(({ lines }) => lines.length)),
    fontSize: getMedian(nameLines.map((line) => line.fontSize)),
  };
}

function getIndexScore({ lines }: Caption, index: number, style: LineStyle): number {
  const indexScore = style.indexScores[index] ?? 0;
  // In a caption with extra lines, a role above the name may have wrapped and moved it down.
  const shift = index - style.nameIndex;
  const mayBeShifted = style.nameIndex > 0 && shift > 0 && shift <= lines.length - style.lineCount;
  return mayBeShifted ? Math.max(indexScore, SHIFTED_INDEX_SCORE) : indexScore;
}

function getStyleFactor(line: CaptionLine, indexScore: number, style: LineStyle): number {
  const sizeAgreement = SIZE_TOLERANCE / getSizeRatio(line.fontSize, style.fontSize);
  const minIndexFactor = line.name.score > 1 ? MIN_TITLED_INDEX_FACTOR : MIN_INDEX_FACTOR;
  return (
    (minIndexFactor + (1 - minIndexFactor) * indexScore ** INDEX_EXPONENT) *
    clampNumber(sizeAgreement ** 2, MIN_SIZE_FACTOR, 1)
  );
}

/**
 * Returns the caption's possible names, best first. The square root weakens a line's own wording
 * against the page's style, so that a one-word name beats the two-word role under it.
 */
export function rankNameLines(caption: Caption, style: LineStyle): NameOption[] {
  const { face, direction } = caption;
  return caption.lines
    .map((line, index) => {
      const placement = { face, line, direction };
      const styleFactor = getStyleFactor(line, getIndexScore(caption, index, style), style);
      const score = Math.sqrt(line.nameScore) * styleFactor * getProximity(placement);
      const isInStyle = styleFactor >= MIN_IN_STYLE_FACTOR;
      return { ...placement, score, isInStyle, captionLines: caption.lines };
    })
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score);
}
