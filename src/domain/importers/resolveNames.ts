import type { PageAnalysis } from './analyzePage';
import { getPageBox, intersectBoxes, uniteBoxes } from './boxes';
import { getMinWordConfidence, rateName } from './confidence';
import { type CaptionStyle, detectCaptionStyle } from './names/captionStyle';
import { detectNameStyle, formatName, type NameStyle } from './names/formatName';
import { type JoinedName, joinWrappedName } from './names/joinWrappedName';
import type { Box, PageScan } from './pageScan';
import { findFacelessNames } from './pairing/findFacelessNames';
import { pairDocument } from './pairing/pairDocument';
import { normalizeRect, type Rect } from '../entities/geometry';
import type { ImportCandidate, UnmatchedName } from '../entities/rosterImport';

export type FaceName = Pick<
  ImportCandidate,
  'tempId' | 'pageIndex' | 'nameText' | 'printedName' | 'captionRect' | 'confidence' | 'included'
>;

export type PageNames = {
  /** One per face of the page, in the same order. */
  faceNames: FaceName[];
  unmatchedNames: UnmatchedName[];
};

/** A page's names before the document's name style is known. */
type JoinedPage = {
  scan: PageScan;
  namesByFace: Map<Box, JoinedName & { confidence: number }>;
  facelessNames: (JoinedName & { expectedFace: Box })[];
};

/** A page with fewer names takes its caption style from the document. */
const MIN_STYLE_SAMPLE_COUNT = 6;

const NO_NAME = {
  nameText: '',
  printedName: '',
  captionRect: null,
  confidence: 0,
  included: false,
};

function joinPageNames(
  { scan, lines, pairings }: PageAnalysis,
  documentStyle: CaptionStyle,
): JoinedPage {
  const captionStyle =
    pairings.length < MIN_STYLE_SAMPLE_COUNT
      ? documentStyle
      : detectCaptionStyle(pairings.map(({ line }) => line));
  const minWordConfidence = getMinWordConfidence(scan.words);
  return {
    scan,
    namesByFace: new Map(
      pairings.map(({ face, line, isDoubtful }) => {
        const joined = joinWrappedName(line, captionStyle);
        return [face, { ...joined, confidence: rateName(joined, isDoubtful, minWordConfidence) }];
      }),
    ),
    facelessNames: findFacelessNames(scan, lines, pairings)
      .filter(({ isInGrid }) => isInGrid)
      .map(({ line, expectedFace }) => ({
        ...joinWrappedName(line, captionStyle),
        expectedFace,
      })),
  };
}

function formatPageNames(
  { scan, namesByFace, facelessNames }: JoinedPage,
  style: NameStyle,
): PageNames {
  const { pageIndex, pageSize } = scan;
  const toRect = (box: Box): Rect =>
    normalizeRect(intersectBoxes(box, getPageBox(pageSize)), pageSize);
  const getCaptionRect = ({ lines }: JoinedName): Rect =>
    toRect(uniteBoxes(lines.map(({ box }) => box)));

  return {
    faceNames: scan.faces.map((face, index) => {
      const identity = { tempId: `face-${pageIndex}-${index}`, pageIndex };
      const joined = namesByFace.get(face);
      if (!joined) return { ...identity, ...NO_NAME };
      return {
        ...identity,
        ...formatName(joined.name, style),
        captionRect: getCaptionRect(joined),
        confidence: joined.confidence,
        included: true,
      };
    }),
    unmatchedNames: facelessNames.map((joined, index) => ({
      tempId: `name-${pageIndex}-${index}`,
      pageIndex,
      ...formatName(joined.name, style),
      captionRect: getCaptionRect(joined),
      expectedFaceRect: toRect(joined.expectedFace),
    })),
  };
}

/** Settles every name with what the whole document shows. Returns one entry per page. */
export function resolveNames(analyses: PageAnalysis[]): PageNames[] {
  const pairedPages = pairDocument(analyses);
  const captionStyle = detectCaptionStyle(
    pairedPages.flatMap(({ pairings }) => pairings.map(({ line }) => line)),
  );
  const pages = pairedPages.map((page) => joinPageNames(page, captionStyle));
  const style = detectNameStyle(
    pages.flatMap(({ namesByFace }) => [...namesByFace.values()].map(({ name }) => name)),
  );
  return pages.map((page) => formatPageNames(page, style));
}
