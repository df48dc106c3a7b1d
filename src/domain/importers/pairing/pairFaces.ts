import type { CaptionTable } from './captionTable';
import { findSections, type OptionTable, type Section } from './findSections';
import { DIRECTIONS, isSameOffset, mapDirections, type Placement } from './placement';
import {
  learnLineStyle,
  type LineStyle,
  MIN_FULL_NAME_SCORE,
  MIN_PLAUSIBLE_SCORE,
  type NameOption,
  rankNameLines,
} from './rankNameLines';
import { getFirstLine } from '../names/captionLines';
import type { Box } from '../pageScan';
import { findBest, getSum } from '../statistics';

/** A face with the first line of its name. */
export type Pairing = Placement & { isDoubtful: boolean };

/** What the whole document shows, for pages that have too few faces to show it themselves. */
export type DocumentLayout = { usualPlacement: Placement; lineStyle: LineStyle };

/** A page with fewer faces takes its line style from the document. */
const MIN_SELF_EXPLAINING_FACE_COUNT = 4;
/** A pairing is doubtful if another explanation of the page reaches this share of its score. */
const MIN_RIVAL_PAGE_SHARE = 0.96;
/** The same, where no offset repeats, so that only the order of preference has decided. */
const MIN_UNREPEATED_RIVAL_SHARE = 0.6;
/** The same, for another line of the caption. */
const MIN_RIVAL_LINE_SHARE = 0.88;

const getTotalScore = (sections: Section[]): number => getSum(sections.map(({ score }) => score));
const listOptions = (sections: Section[]): NameOption[] =>
  sections.flatMap(({ options }) => options);

function rankOptions(captionTable: CaptionTable, layout: DocumentLayout | null): OptionTable {
  return mapDirections((direction) => {
    const captions = captionTable[direction];
    const usesDocumentStyle =
      layout?.usualPlacement.direction === direction &&
      captions.length < MIN_SELF_EXPLAINING_FACE_COUNT;
    const style = usesDocumentStyle ? layout.lineStyle : learnLineStyle(captions);
    return captions.map((caption) => rankNameLines(caption, style));
  });
}

/** Returns the faces for which an almost equally good explanation of the page has another caption. */
function findContestedFaces(
  best: Section[],
  explanations: Section[][],
  minShare: number,
): Set<Box> {
  const stacksByFace = new Map(
    listOptions(best).map(({ face, line }) => [face, getFirstLine(line)]),
  );
  const rivalOptions = explanations
    .filter((sections) => getTotalScore(sections) >= minShare * getTotalScore(best))
    .flatMap(listOptions)
    .filter(({ face, line }) => stacksByFace.get(face) !== getFirstLine(line));
  return new Set(rivalOptions.map(({ face }) => face));
}

/** Returns the faces whose caption has a second line that is almost as likely to be the name. */
function findFacesWithRivalLine(optionsByFace: NameOption[][]): Box[] {
  return optionsByFace.flatMap(([first, second]) =>
    first && second && second.score >= MIN_RIVAL_LINE_SHARE * first.score ? [first.face] : [],
  );
}

/** Pairs faces with names by the arrangement that explains the whole page best. */
export function pairFaces(captionTable: CaptionTable, layout: DocumentLayout | null): Pairing[] {
  const usual = layout?.usualPlacement ?? null;
  const table = rankOptions(captionTable, layout);
  const explanations = DIRECTIONS.map((direction) => findSections(table, direction, usual));
  const sections = findBest(explanations, getTotalScore) ?? [];
  const isRepeated = (option: NameOption, sectionSize: number): boolean =>
    sectionSize > 1 || (usual !== null && isSameOffset(option, usual));
  const hasRepeatedOffset = sections.some(({ options }) =>
    options.some((option) => isRepeated(option, options.length)),
  );
  const minRivalShare = hasRepeatedOffset ? MIN_RIVAL_PAGE_SHARE : MIN_UNREPEATED_RIVAL_SHARE;
  const contestedFaces = findContestedFaces(sections, explanations, minRivalShare);

  return sections.flatMap(({ direction, options }) => {
    const facesWithRivalLine = new Set(findFacesWithRivalLine(table[direction]));
    const isMainDirection = direction === sections[0]?.direction;
    return options.map((option) => ({
      face: option.face,
      line: option.line,
      direction,
      isDoubtful:
        contestedFaces.has(option.face) ||
        facesWithRivalLine.has(option.face) ||
        option.line.nameScore < (option.isInStyle ? MIN_PLAUSIBLE_SCORE : MIN_FULL_NAME_SCORE) ||
        (!isMainDirection && !isRepeated(option, options.length)),
    }));
  });
}
