import { appendPeople, findLastStudied, patchPerson } from '@/domain/decks/records';
import { buildDeckRecord } from '@test/fixtures/buildDeckRecord';
import { buildPerson } from '@test/fixtures/buildPerson';

describe('appendPeople', () => {
  it('continues after the highest sortIndex', () => {
    const record = buildDeckRecord({ people: [{ sortIndex: 7 }, { sortIndex: 2 }] });

    const { people } = appendPeople(record, [buildPerson({ id: 'a' }), buildPerson({ id: 'b' })]);

    expect(people.map(({ sortIndex }) => sortIndex)).toEqual([7, 2, 8, 9]);
  });
});

describe('patchPerson', () => {
  it('throws for a person who is not in the deck', () => {
    expect(() => patchPerson(buildDeckRecord(), 'deleted', () => ({}))).toThrow('personId=deleted');
  });
});

describe('findLastStudied', () => {
  const earlier = buildDeckRecord({ lastStudiedAt: '2026-09-10T09:00:00.000Z' });
  const later = buildDeckRecord({ lastStudiedAt: '2026-09-12T09:00:00.000Z' });

  it('returns the deck that was studied last', () => {
    expect(findLastStudied([earlier, later, buildDeckRecord()])).toBe(later);
  });

  it('skips a deck that has nobody left to study', () => {
    expect(findLastStudied([earlier, { ...later, people: [] }])).toBe(earlier);
  });
});
