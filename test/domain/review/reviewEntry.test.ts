import { FULL_RECT } from '@/domain/entities/geometry';
import type { ImportCandidate } from '@/domain/entities/rosterImport';
import {
  createEntry,
  FILTER_PREDICATES,
  getEntryName,
  getMatchNames,
  renameEntry,
  type ReviewEntry,
} from '@/domain/review/reviewEntry';

function buildEntry(overrides: Partial<ImportCandidate> = {}) {
  return createEntry({
    tempId: 'candidate-1',
    pageIndex: 0,
    nameText: 'Ada Okafor',
    printedName: 'OKAFOR, Ada',
    faceRect: FULL_RECT,
    captionRect: null,
    imagePath: 'file:///cache/original.jpg',
    imageRect: FULL_RECT,
    imageSize: { width: 800, height: 800 },
    crop: FULL_RECT,
    thumbnailPath: 'file:///cache/thumbnail.jpg',
    confidence: 1,
    included: true,
    ...overrides,
  });
}

const namelessEntry = buildEntry({ nameText: '', printedName: '', confidence: 0, included: false });

describe('renameEntry', () => {
  it('includes an entry that had no name', () => {
    expect(renameEntry(namelessEntry, 'A').included).toBe(true);
  });

  it('does not include it for whitespace', () => {
    expect(renameEntry(namelessEntry, ' ').included).toBe(false);
  });

  it('does not include an entry that the user left out', () => {
    expect(renameEntry(buildEntry({ included: false }), 'Adaeze').included).toBe(false);
  });

  it('keeps 80 code points', () => {
    expect(renameEntry(buildEntry(), '𠮷'.repeat(81)).editedName).toBe('𠮷'.repeat(80));
  });

  it('replaces both forms of the name', () => {
    const entry = renameEntry(buildEntry(), 'Adaeze');

    expect([getEntryName(entry, false), getEntryName(entry, true)]).toEqual(['Adaeze', 'Adaeze']);
    expect(getMatchNames(entry)).toEqual(['Adaeze']);
  });
});

describe('the filters', () => {
  it.each<[string, ReviewEntry, string[]]>([
    ['a name at confidence 0.6', buildEntry({ confidence: 0.6 }), ['all', 'added']],
    ['a name below 0.6', buildEntry({ confidence: 0.59 }), ['all', 'added', 'toCheck']],
    ['a face without a name', namelessEntry, ['all', 'leftOut']],
    ['an included face without a name', { ...namelessEntry, included: true }, ['all']],
    [
      'a person in the deck',
      { ...buildEntry({ confidence: 0 }), matchStatus: 'existing' },
      ['all'],
    ],
    [
      'a repeated name',
      { ...buildEntry({ included: false }), matchStatus: 'ambiguous' },
      ['all', 'toCheck', 'leftOut'],
    ],
  ])('place %s', (_, entry, expectedFilters) => {
    const filters = Object.entries(FILTER_PREDICATES).filter(([, isListed]) => isListed(entry));

    expect(filters.map(([filter]) => filter)).toEqual(expectedFilters);
  });
});
