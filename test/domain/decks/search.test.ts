import { searchPeople } from '@/domain/decks/search';
import { buildDeckRecord } from '@test/fixtures/buildDeckRecord';

const { people } = buildDeckRecord({
  people: [{ name: 'José Núñez' }, { name: 'Ada Okafor', note: 'Plays Hamlet' }],
});

describe('searchPeople', () => {
  it.each([
    ['ignores case and accents', 'JOSE', ['José Núñez']],
    ['takes the words in any order', 'oka ad', ['Ada Okafor']],
    ['requires every word', 'ada nunez', []],
    ['searches the note', 'hamlet', ['Ada Okafor']],
    ['treats a pattern as text', '.*', []],
    ['keeps everyone for a blank query', '  ', ['José Núñez', 'Ada Okafor']],
  ])('%s', (_, query, expectedNames) => {
    expect(searchPeople(people, query).map(({ name }) => name)).toEqual(expectedNames);
  });
});
