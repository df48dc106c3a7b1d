import { DIRECTIONS } from '@/domain/importers/pairing/placement';

import {
  buildPage,
  NAMES,
  printGrid,
  printLine,
  printLines,
  printPerson,
  readGrid,
  readNames,
  resolveFaces,
  resolvePages,
} from './pageFixtures';

const FACE = { x: 280, y: 300, w: 40, h: 50 };
const SIX_NAMES = NAMES.slice(0, 6);

describe('a single face', () => {
  const below = printLine('Ada Okafor', 300, 400, 'center');
  const above = printLine('Bruno Lindgren', 300, 280, 'center');
  const beside = printLine('Chiara Novak', 335, 320);

  it('prefers the name below to nearer names above and beside', () => {
    expect(readNames(buildPage({ faces: [FACE] }, below, above, beside))).toEqual(['Ada Okafor']);
  });

  it('prefers the name above to the name beside', () => {
    expect(readNames(buildPage({ faces: [FACE] }, above, beside))).toEqual(['Bruno Lindgren']);
  });

  it('takes the name beside it if there is no other', () => {
    expect(readNames(buildPage({ faces: [FACE] }, beside))).toEqual(['Chiara Novak']);
  });

  it('stays empty and excluded if the name is more than 1.5 face heights away', () => {
    const page = buildPage({ faces: [FACE] }, printLine('Ada Okafor', 300, 430, 'center'));
    expect(resolveFaces(page)).toMatchObject([
      { nameText: '', captionRect: null, included: false },
    ]);
  });

  it('does not take a heading as its name', () => {
    const page = buildPage({ faces: [FACE] }, printLine('Meet the Team', 300, 280, 'center'));
    expect(readNames(page)).toEqual(['']);
  });
});

describe('a page of several faces', () => {
  it.each(DIRECTIONS)('pairs names printed %s', (direction) => {
    expect(readGrid(NAMES, { direction })).toEqual(NAMES);
  });

  it("keeps names above with their own row when the next row's name is nearer", () => {
    expect(readGrid(NAMES, { direction: 'above', rowPitch: 98 })).toEqual(NAMES);
  });

  it('exceeds 1.5 face heights where half-length photos repeat the offset', () => {
    expect(readGrid(SIX_NAMES, { photoHeight: 160, rowPitch: 260 })).toEqual(SIX_NAMES);
  });

  it('pairs names printed over the bottom of the photos', () => {
    expect(readGrid(SIX_NAMES, { photoHeight: 58 })).toEqual(SIX_NAMES);
  });

  it('allows sections with different arrangements', () => {
    const page = buildPage(
      printGrid(NAMES.slice(0, 3), { direction: 'above' }),
      printGrid(NAMES.slice(3, 9), { direction: 'right', top: 320 }),
    );
    expect(readNames(page)).toEqual(NAMES.slice(0, 9));
  });

  it('follows photos that alternate between the left and the right', () => {
    const people = NAMES.slice(0, 4).map((name, index) =>
      index % 2 === 0
        ? printPerson(name, 60, 120 + index * 130, { direction: 'right' })
        : printPerson(name, 460, 120 + index * 130, { direction: 'left' }),
    );
    expect(readNames(buildPage(...people))).toEqual(NAMES.slice(0, 4));
  });

  it('splits neighboring captions that nearly touch', () => {
    const names = ['Annalena Van Hoogen', 'Bartholomew Nandar', 'Cassandra Thompson'];
    expect(readGrid(names, { columnPitch: 91 })).toEqual(names);
  });

  it('keeps a long left-aligned name with its own photo', () => {
    const names = ['Jo Wu', 'Maximiliana Featherstonehaugh', 'Ada Okafor'];
    expect(readGrid(names, { isLeftAligned: true, columnPitch: 140 })).toEqual(names);
  });

  it('leaves a face without a caption empty, and shifts no other name', () => {
    const captions = NAMES.map((name, index) => (index === 4 ? [] : name));
    expect(readGrid(captions)).toEqual(NAMES.map((name, index) => (index === 4 ? '' : name)));
  });

  it('shifts no name when a photo has no face', () => {
    expect(readGrid(NAMES, { facelessIndexes: [4] })).toEqual(
      NAMES.filter((_, index) => index !== 4),
    );
  });

  it('does not take the slightly higher name of a neighbor whose face was missed', () => {
    const page = buildPage(
      printGrid(NAMES.slice(0, 2), { columnPitch: 90 }),
      printPerson(NAMES[2]!, 240, 129, { hasFace: false }),
    );
    expect(readNames(page)).toEqual(NAMES.slice(0, 2));
  });

  it('lists a name without a face, with the position of its photo', () => {
    const [page] = resolvePages(buildPage(printGrid(NAMES, { facelessIndexes: [4] })));
    const { x, y } = printGrid(NAMES).faces![4]!;
    expect(page!.unmatchedNames).toMatchObject([
      {
        nameText: NAMES[4],
        expectedFaceRect: { x: expect.closeTo(x / 612), y: expect.closeTo(y / 792) },
      },
    ]);
  });

  it('ignores a title and a footer that name people', () => {
    const page = buildPage(
      printLine({ text: 'Marion Vale', fontSize: 18 }, 60, 90),
      printGrid(SIX_NAMES),
      printLine('Quentin Ashby', 60, 750),
    );
    expect(readNames(page)).toEqual(SIX_NAMES);
  });

  it('ignores text inside a photo', () => {
    const page = buildPage(
      printGrid(SIX_NAMES),
      printLine({ text: 'Go Bears', fontSize: 5 }, 100, 195, 'center'),
    );
    expect(readNames(page)).toEqual(SIX_NAMES);
  });
});

describe('tables and lists', () => {
  const printTable = (header: string[], rows: string[][]) =>
    buildPage(
      ...[header, ...rows].flatMap((cells, rowIndex) =>
        cells.map((cell, index) => printLine(cell, 160 + index * 120, 80 + rowIndex * 90)),
      ),
      ...rows.map((_, rowIndex) => printPerson([], 60, 135 + rowIndex * 90)),
    );

  it('finds the name column between an ID and a subject', () => {
    const rows = SIX_NAMES.map((name, index) => [`4410${index}7`, name, 'Modern Dance']);
    expect(readNames(printTable(['ID', 'Name', 'Course'], rows))).toEqual(SIX_NAMES);
  });

  it('joins the columns of last and first names', () => {
    const rows = SIX_NAMES.map((name) => name.split(' ').reverse());
    expect(readNames(printTable(['Last name', 'First name'], rows))).toEqual(SIX_NAMES);
  });

  it('pairs each row of a yearbook page with the list beside it', () => {
    const page = buildPage(
      printGrid(Array(8).fill([]), { columnCount: 4, columnPitch: 90 }),
      printLines(NAMES.slice(0, 4), 430, 140),
      printLines(NAMES.slice(4, 8), 430, 290),
    );
    expect(readNames(page)).toEqual(NAMES.slice(0, 8));
  });
});

describe('one caption for several photos', () => {
  const printPage = (faceCount: number, captionLines: string[], captionY = 215) =>
    buildPage(
      printGrid(Array(faceCount).fill([]), { columnPitch: 90, rowPitch: 90 }),
      printLines(captionLines, 60, captionY),
    );

  it.each(['From left to right:', 'The trustees (L-R):', 'Pictured from left,'])(
    'names a row in order after "%s"',
    (announcement) => {
      const page = printPage(3, [`${announcement} Ada Okafor, Ben`, 'Silva and Mei Tanaka.']);
      expect(readNames(page)).toEqual(['Ada Okafor', 'Ben Silva', 'Mei Tanaka']);
    },
  );

  it('gives the badge to several rows, whose order is a guess', () => {
    const page = printPage(6, ['Left to right:', `${SIX_NAMES.join(', ')}`], 310);
    expect(resolveFaces(page).map(({ confidence }) => confidence < 0.6)).toEqual(
      Array(6).fill(true),
    );
  });

  it('is not followed when it has fewer names than there are faces', () => {
    const page = printPage(3, ['From left to right: Ada Okafor and', 'Mei Tanaka']);
    const trustedNames = resolveFaces(page).filter(({ confidence }) => confidence >= 0.6);
    expect(trustedNames).toEqual([]);
  });
});

describe('a document of several pages', () => {
  it('exceeds 1.5 face heights where single portraits repeat the offset', () => {
    const pages = NAMES.slice(0, 3).map((name) =>
      buildPage(printPerson(name, 260, 200, { photoHeight: 160 })),
    );
    expect(readNames(...pages)).toEqual(NAMES.slice(0, 3));
  });

  it('does not take a running header as a name', () => {
    const header = printLine('Harlow Pennington', 100, 60, 'center');
    const pages = [
      buildPage(header, printPerson('Ada Okafor', 60, 80)),
      buildPage(header, printPerson([], 60, 80)),
    ];
    expect(readNames(...pages)).toEqual(['Ada Okafor', '']);
  });
});
