import { matchRoster } from '@/domain/decks/matchRoster';
import { buildPerson } from '@test/fixtures/buildPerson';

const jose = buildPerson({ name: 'Pepe', importedName: 'José Núñez' });

describe('matchRoster', () => {
  it.each([
    ['the imported name', ['José Núñez']],
    ['the current name', ['Pepe']],
    ['a name in another case, without accents', ['JOSE  NUNEZ']],
    ['either form of the name', ['Núñez José', 'José Núñez']],
  ])('recognizes a person by %s', (_, nameForms) => {
    expect(matchRoster([nameForms], [jose])).toEqual({
      statuses: ['existing'],
      unlistedPeople: [],
    });
  });

  it('does not match a similar name', () => {
    expect(matchRoster([['José Núñes']], [jose])).toEqual({
      statuses: ['new'],
      unlistedPeople: [jose],
    });
  });

  it('does not guess between two entries with the name of one person', () => {
    expect(matchRoster([['Pepe'], ['Pepe']], [jose]).statuses).toEqual(['ambiguous', 'ambiguous']);
  });

  it('does not guess between two people with the name of one entry', () => {
    expect(matchRoster([['Pepe']], [jose, { ...jose, id: 'other' }])).toEqual({
      statuses: ['ambiguous'],
      unlistedPeople: [],
    });
  });

  it.each([
    ['was added manually', { importedName: null }],
    ['is already excluded', { excluded: true }],
  ])('does not report a person who %s as unlisted', (_, overrides) => {
    expect(matchRoster([], [{ ...jose, ...overrides }]).unlistedPeople).toEqual([]);
  });
});
