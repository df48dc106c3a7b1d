import { clearProgress, copyProgress, getMastery } from '@/domain/decks/progress';
import { buildDeckRecord, buildStudiedRecord } from '@test/fixtures/buildDeckRecord';

const progress = {
  introducedAt: 2,
  isIntroductionPending: true,
  box: 4,
  correctStreak: 1,
  everKnown: true,
  lastShownAt: 8,
  pendingQuizAt: 5,
};
const deckProgress = { cardCounter: 9, lastStudiedAt: '2026-09-10T09:00:00.000Z' };
const edits = { name: 'Siobhán', note: 'shiv-AWN', crop: null, excluded: true };

describe('getMastery', () => {
  it('counts box 3 and above as known, and leaves out excluded people', () => {
    const people = [{ box: 2 }, { box: 3 }, { box: 5, excluded: true }];

    const mastery = getMastery(buildStudiedRecord({ personCount: 4, people }).people);

    expect(mastery).toEqual({ includedCount: 3, inPlayCount: 2, knownCount: 1 });
  });
});

describe('clearProgress', () => {
  it('clears all progress, pending introductions too, and keeps every edit', () => {
    const record = buildDeckRecord({ ...deckProgress, people: [{ ...progress, ...edits }] });

    expect(clearProgress(record)).toEqual(buildDeckRecord({ people: [edits] }));
  });
});

describe('copyProgress', () => {
  const source = buildDeckRecord({ ...deckProgress, people: [progress, progress] });

  it('copies the progress and keeps the edits of the target', () => {
    const target = buildDeckRecord({ name: 'Renamed', people: [edits, {}] });

    expect(copyProgress(source, target)).toEqual(
      buildDeckRecord({
        ...deckProgress,
        name: 'Renamed',
        people: [{ ...progress, ...edits }, progress],
      }),
    );
  });

  it.each([1, 3])('keeps the %i people of the target', (personCount) => {
    expect(copyProgress(source, buildDeckRecord({ personCount })).people).toHaveLength(personCount);
  });
});
