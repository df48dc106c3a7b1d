import {
  type Direction,
  DIRECTIONS,
  isNearFace,
  isSameOffset,
  isVertical,
  type Placement,
} from './placement';
import { MIN_PLAUSIBLE_SCORE, type NameOption } from './rankNameLines';
import { type CaptionLine, getFirstLine } from '../names/captionLines';
import type { Box } from '../pageScan';
import { findBest, getMean, getMedian, getSum, sampleEvenly } from '../statistics';

/** Faces whose names are printed at the same offset. */
export type Section = { direction: Direction; options: NameOption[]; score: number };

/** For each direction and face, the possible names, best first. */
export type OptionTable = Record<Direction, NameOption[][]>;

/** How many options are tried as the model of a section. It bounds the work on a dense page. */
const MAX_MODEL_COUNT = 16;
/** A line with this share of the best line's score wins if only it has the section's offset. */
const MIN_CONTENDER_SHARE = 0.65;
/** A section of this many faces supports a name whose wording is unlikely. */
const MIN_SUPPORTING_SECTION_SIZE = 3;
/** Each later direction loses this share: little among many faces, and decisively for one. */
const PREFERENCE_STEP = 0.01;
const SINGLE_FACE_PREFERENCE_STEP = 0.17;
/** The factor for a direction that the rest of the document does not use. */
const UNUSUAL_DIRECTION_FACTOR = 0.93;
/** Subtracted once per section, so that one arrangement beats several that explain as much. */
const SECTION_COST = 0.15;
/** The factors for a section in another direction than the first. Few pages mix above and below. */
const OTHER_DIRECTION_FACTOR = 0.9;
const OPPOSITE_DIRECTION_FACTOR = 0.65;

/** From this size in points, twice the size makes a section about 15% better. */
const SMALL_FONT_SIZE = 7;
const SIZE_EXPONENT = 0.2;

/** Drops options that neither their wording and distance nor a repeated offset justify. */
function selectJustified(options: NameOption[], usual: Placement | null): NameOption[] {
  const isSupported =
    options.length >= MIN_SUPPORTING_SECTION_SIZE &&
    getMean(options.map(({ line }) => line.nameScore)) >= MIN_PLAUSIBLE_SCORE;
  if (isSupported) return options;

  const plausibleOptions = options.filter(({ line }) => line.name.score >= MIN_PLAUSIBLE_SCORE);
  return plausibleOptions.filter(
    (option) =>
      plausibleOptions.length > 1 || isNearFace(option) || (usual && isSameOffset(option, usual)),
  );
}

function getDirectionFactor(
  direction: Direction,
  faceCount: number,
  usual: Placement | null,
): number {
  if (usual) return usual.direction === direction ? 1 : UNUSUAL_DIRECTION_FACTOR;
  const step = faceCount === 1 ? SINGLE_FACE_PREFERENCE_STEP : PREFERENCE_STEP;
  return 1 - step * Math.min(DIRECTIONS.indexOf(direction), DIRECTIONS.indexOf('right'));
}

/** Names are set larger than the details around them. A lone large line is a heading instead. */
function getSizeFactor(options: NameOption[]): number {
  if (options.length < MIN_SUPPORTING_SECTION_SIZE) return 1;
  const fontSize = getMedian(options.map(({ line }) => line.fontSize));
  return Math.max(1, fontSize / SMALL_FONT_SIZE) ** SIZE_EXPONENT;
}

/** Returns a face's free options that are nearly as good as the best of them. */
function listContenders(options: NameOption[], taken: Set<Box | CaptionLine>): NameOption[] {
  const freeOptions = options.filter(({ face, line }) => !taken.has(face) && !taken.has(line));
  const minScore = MIN_CONTENDER_SHARE * (freeOptions[0]?.score ?? 0);
  return freeOptions.filter(({ score }) => score >= minScore);
}

/** Returns the best section in one direction among the faces and stacks that are still free. */
function findSection(
  table: OptionTable,
  direction: Direction,
  taken: Set<Box | CaptionLine>,
  usual: Placement | null,
): Section | undefined {
  const optionsByFace = table[direction].map((options) => listContenders(options, taken));
  const bestOptions = optionsByFace.flatMap((options) => options.slice(0, 1));
  const factor = getDirectionFactor(direction, table[direction].length, usual);
  const sections = sampleEvenly(bestOptions, MAX_MODEL_COUNT)
    .map((model) =>
      optionsByFace.flatMap(
        (options) => options.find((option) => isSameOffset(option, model)) ?? [],
      ),
    )
    .map((options) => selectJustified(options, usual))
    .filter((options) => options.length > 0)
    .map((options) => {
      const total = getSum(options.map((option) => option.score));
      const score = factor * getSizeFactor(options) * total - SECTION_COST;
      return { direction, options, score };
    });
  return findBest(sections, ({ score }) => score);
}

function discountSection(section: Section, firstDirection: Direction): Section {
  if (section.direction === firstDirection) return section;
  const isOpposite = isVertical(section.direction) && isVertical(firstDirection);
  const factor = isOpposite ? OPPOSITE_DIRECTION_FACTOR : OTHER_DIRECTION_FACTOR;
  return { ...section, score: factor * section.score };
}

/** Takes the face, and the lines that are stacked with its name: they are that person's details. */
function takeOption({ face, line, captionLines }: NameOption, taken: Set<Box | CaptionLine>): void {
  taken.add(face);
  for (const other of captionLines) {
    if (getFirstLine(other) === getFirstLine(line)) taken.add(other);
  }
}

/**
 * Explains a page by starting with the best section in `firstDirection`, and then adding the best
 * remaining section until none is left. Each face and each caption is used once.
 */
export function findSections(
  table: OptionTable,
  firstDirection: Direction,
  usual: Placement | null,
): Section[] {
  const taken = new Set<Box | CaptionLine>();
  const sections: Section[] = [];
  let section = findSection(table, firstDirection, taken, usual);
  while (section && section.score > 0) {
    sections.push(section);
    section.options.forEach((option) => takeOption(option, taken));
    section = findBest(
      DIRECTIONS.flatMap((direction) => findSection(table, direction, taken, usual) ?? []).map(
        (next) => discountSection(next, firstDirection),
      ),
      ({ score }) => score,
    );
  }
  return sections;
}
