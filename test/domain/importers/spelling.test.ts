import { buildPage, type Line, printGrid, readGrid, readNames } from './pageFixtures';

const misread = (text: string) => ({ text, confidence: 0.5 });

function correctNames(captions: Line[], embeddedText: string) {
  return readNames({ ...buildPage(printGrid(captions)), embeddedText });
}

describe('spelling from embedded text', () => {
  it('restores accents', () => {
    expect(correctNames(['Ines Goncalves', 'Ada Okafor'], 'Inês Gonçalves Ada Okafor')).toEqual([
      'Inês Gonçalves',
      'Ada Okafor',
    ]);
  });

  it('corrects misread letters', () => {
    expect(correctNames([misread('Bjern Kjeer'), 'Ada Okafor'], 'Ada Okafor\nBjørn Kjær')[0]).toBe(
      'Bjørn Kjær',
    );
  });

  it('restores a space that the recognizer missed', () => {
    expect(correctNames(['LIWU', 'Ada Okafor'], 'LI WU\nAda Okafor')[0]).toBe('Li Wu');
  });

  it('adds a word that the recognizer missed', () => {
    expect(correctNames(['Chiara', 'Ada Okafor'], 'Chiara Novak\nAda Okafor')[0]).toBe(
      'Chiara Novak',
    );
  });

  it("never turns a name into a neighbor's similar name", () => {
    expect(correctNames(['Jon Smithers', 'Joan Smithers'], 'Joan Smithers')).toEqual([
      'Jon Smithers',
      'Joan Smithers',
    ]);
  });

  it('keeps the reading when two names are equally close', () => {
    const names = correctNames(
      [misread('Dxna Whitford'), 'Ada Okafor'],
      'Dana Whitford\nDina Whitford\nAda Okafor',
    );
    expect(names[0]).toBe('Dxna Whitford');
  });

  it('ignores a text layer that is garbled throughout', () => {
    expect(correctNames(['Ada Okafor', 'Dev Malhotra'], 'Bda Pkafpr Dew Nalhptra')).toEqual([
      'Ada Okafor',
      'Dev Malhotra',
    ]);
  });

  it('ignores a word with an unmapped glyph', () => {
    expect(correctNames(['Sofia Griffin', 'Ada Okafor'], 'Sofia Gri\ue001n\nAda Okafor')[0]).toBe(
      'Sofia Griffin',
    );
  });

  it('ignores a ligature that the text layer maps to another letter', () => {
    expect(correctNames(['Christine Berg', 'Ada Okafor'], 'ChrisƟne Berg\nAda Okafor')[0]).toBe(
      'Christine Berg',
    );
  });

  it('ignores spaces that the text layer has inside a word', () => {
    expect(correctNames(['Chiara Novak', 'Ada Okafor'], 'Chia ra Novak\nAda Okafor')[0]).toBe(
      'Chiara Novak',
    );
  });
});

describe('spelling without embedded text', () => {
  it.each([
    ['lngrid Berg', 'Ingrid Berg'],
    ['Henry Ford lll', 'Henry Ford III'],
    ["Sean 0'Halloran", "Sean O'Halloran"],
  ])('reads "%s" as "%s"', (text, expectedName) => {
    expect(readGrid([text])).toEqual([expectedName]);
  });
});
