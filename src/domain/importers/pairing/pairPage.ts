import { type DocumentLayout, pairFaces, type Pairing } from './pairFaces';
import { pairListedNames } from './pairListedNames';
import type { PageAnalysis } from '../analyzePage';

/** If a smaller share of a page's faces has a name, its arrangement was probably not understood. */
const MIN_NAMED_SHARE = 0.5;

/** Pairs by captions, or by lists beside the rows where that names many more faces. */
export function pairPage(
  { scan: { faces }, lines, captionTable }: Omit<PageAnalysis, 'pairings'>,
  layout: DocumentLayout | null,
): Pairing[] {
  const pairings = pairFaces(captionTable, layout);
  if (pairings.length >= MIN_NAMED_SHARE * faces.length) return pairings;

  const listedPairings = pairListedNames(faces, lines);
  if (listedPairings.length > pairings.length) return listedPairings;
  return pairings.map((pairing) => ({ ...pairing, isDoubtful: true }));
}
