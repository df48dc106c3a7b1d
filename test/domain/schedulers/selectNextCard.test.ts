import type { Person } from '@/domain/entities/person';
import { selectNextCard } from '@/domain/schedulers/selectNextCard';
import { buildStudiedRecord } from '@test/fixtures/buildDeckRecord';

const DRAW_COUNT = 390;

/** Counts each person's cards over evenly spaced random numbers, at `cardCounter` 10. */
function countDraws(people: Partial<Person>[], previousPersonId: string | null = null) {
  const record = buildStudiedRecord({ cardCounter: 10, people });
  const drawnIds = Array.from(
    { length: DRAW_COUNT },
    (_, index) => selectNextCard(record, previousPersonId, (index + 0.5) / DRAW_COUNT)?.personId,
  );
  return record.people.map(({ id }) => drawnIds.filter((drawnId) => drawnId === id).length);
}

describe('the draw', () => {
  it('weighs boxes 0 to 5 as 8, 5, 3, 2, 1 and 0.5', () => {
    const people = [0, 1, 2, 3, 4, 5].map((box) => ({ box }));

    expect(countDraws(people)).toEqual([160, 100, 60, 40, 20, 10]);
  });

  it.each([
    ['is excluded', { excluded: true }],
    ['is not yet introduced', { introducedAt: null }],
    ['has a quiz that is not yet due', { pendingQuizAt: 11 }],
  ])('leaves out a person who %s', (_, person) => {
    expect(countDraws([person, { box: 5 }])).toEqual([0, DRAW_COUNT]);
  });

  it('takes a quiz early if nobody else can be shown', () => {
    expect(countDraws([{}, { pendingQuizAt: 11 }], 'person-1')).toEqual([0, DRAW_COUNT]);
  });

  it('does not repeat the previous person, even for a due quiz', () => {
    expect(countDraws([{ pendingQuizAt: 10 }, {}], 'person-1')).toEqual([0, DRAW_COUNT]);
  });

  it('repeats the only person in play', () => {
    expect(countDraws([{}], 'person-1')).toEqual([DRAW_COUNT]);
  });

  it('gives no card if nobody is in play', () => {
    expect(selectNextCard(buildStudiedRecord({ people: [] }), null, 0)).toBeNull();
  });
});

describe('a due quiz', () => {
  it.each([
    ['comes before the draw', {}, { pendingQuizAt: 10, box: 5 }],
    [
      'that was never asked comes first',
      { pendingQuizAt: 1, lastShownAt: 2 },
      { pendingQuizAt: 9 },
    ],
    [
      'that was never asked is ordered by pendingQuizAt',
      { pendingQuizAt: 9 },
      { pendingQuizAt: 8 },
    ],
    [
      'with an equal pendingQuizAt is ordered by sortIndex',
      { pendingQuizAt: 9, sortIndex: 5 },
      { pendingQuizAt: 9, sortIndex: 4 },
    ],
    [
      'that was missed is ordered by lastShownAt',
      { pendingQuizAt: 1, lastShownAt: 8 },
      { pendingQuizAt: 5, lastShownAt: 7 },
    ],
  ])('%s', (_, otherPerson, expectedPerson) => {
    expect(countDraws([otherPerson, expectedPerson])).toEqual([0, DRAW_COUNT]);
  });
});
