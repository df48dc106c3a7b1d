import { type DocumentLayout, pairFaces, type Pairing } from './pairFaces';
import { pairListedNames } from './pairListedNames';
import { pairSharedCaption } from './pairSharedCaption';
import type { PageAnalysis } from '../analyzePage';

/** If a smaller share of a page's faces has a name, its arrangement was probably not understood. */
const MIN_NAMED_SHARE = 0.5;

/** Pairs by a caption that lists everyone, by each face's caption, or by lists beside the rows. */
export function pairPage(
  { scan: { faces }, lines, captionTable }: Omit<PageAnalysis, 'pairings'>,
  layout: DocumentLayout | null,
): Pairing[] {
  const sharedPairings = pairSharedCaption(faces, lines);
  if (sharedPairings.length > 0) return sharedPairings;

  const pairings = pairFaces(captionTable, layout);
  if (pairings.length >= MIN_NAMED_SHARE * faces.length) return pairings;

  const listedPairings = pairListedNames(faces, lines);
  if (listedPairings.length > pairings.length) return listedPairings;
  return pairings.map((pairing) => ({ ...pairing, isDoubtful: true }));
}
