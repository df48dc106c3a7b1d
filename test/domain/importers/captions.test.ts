import { NAMES, readGrid } from './pageFixtures';

const SIX_NAMES = NAMES.slice(0, 6);
const EMPLOYERS = [
  'Kestrel Mill',
  'Juniper Row',
  'Harrow Lane',
  'Tidewater Kiln',
  'Copper Finch',
  'Oaken Vale',
];
const BIOGRAPHY = [
  'Works on rivers and has written with',
  'Marion Vale and Quentin Ashby about the',
  'Lower Danube',
];

describe('the name among the lines of a caption', () => {
  it('leaves out an employer in the same style', () => {
    expect(readGrid(SIX_NAMES.map((name, index) => [name, EMPLOYERS[index]!]))).toEqual(SIX_NAMES);
  });

  it('leaves out a job title above the name', () => {
    const titles = [
      'Chair',
      'Vice Chair',
      'Treasurer',
      'Head Gardener',
      'Beekeeper',
      'Site Manager',
    ];
    expect(readGrid(SIX_NAMES.map((name, index) => [titles[index]!, name]))).toEqual(SIX_NAMES);
  });

  it('leaves out a job title that wraps above the name', () => {
    const captions = SIX_NAMES.map((name) => ['Stage Manager', name]);
    expect(readGrid([['Head of', 'Wardrobe', 'Imani Brooks'], ...captions])[0]).toBe(
      'Imani Brooks',
    );
  });

  it('joins a name that its label has pushed onto the next line', () => {
    const captions = SIX_NAMES.map((name) => name.split(' ')).map(([given, family], index) => [
      `Trustee: ${given}`,
      `${family}, University of`,
      EMPLOYERS[index]!,
    ]);
    expect(readGrid(captions)).toEqual(SIX_NAMES);
  });

  it('joins a wrapped name that ends in a footnote mark', () => {
    expect(readGrid(SIX_NAMES.map((name) => `${name}*`.split(' ')))).toEqual(SIX_NAMES);
  });

  it('leaves out a character above a larger name', () => {
    const characters = ['Prospero', 'Miranda', 'King Alonso', 'Ariel', 'Old Gonzalo', 'Caliban'];
    const captions = SIX_NAMES.map((text, index) => [characters[index]!, { text, fontSize: 10.5 }]);
    expect(readGrid(captions)).toEqual(SIX_NAMES);
  });

  it('leaves out an ID, an email address and pronouns', () => {
    const captions = SIX_NAMES.map((name) => ['A1234567', name, 'they/them', 'user@example.org']);
    expect(readGrid(captions, { rowPitch: 190 })).toEqual(SIX_NAMES);
  });

  it('takes the field that is labelled as the name', () => {
    const captions = SIX_NAMES.map((name, index) => [`Host: ${NAMES[index + 6]}`, `Name: ${name}`]);
    expect(readGrid(captions, { direction: 'right' })).toEqual(SIX_NAMES);
  });

  it('joins labelled first and last names', () => {
    const captions = SIX_NAMES.map((name) => name.split(' ')).map(([given, family]) => [
      `Last name: ${family}`,
      `First name: ${given}`,
    ]);
    expect(readGrid(captions, { direction: 'right' })).toEqual(SIX_NAMES);
  });

  it('ignores people who are mentioned in a biography', () => {
    const captions = SIX_NAMES.map((name) => [name, ...BIOGRAPHY]);
    expect(readGrid(captions, { direction: 'right' })).toEqual(SIX_NAMES);
  });

  it('takes a name that opens a paragraph', () => {
    const captions = SIX_NAMES.map((name) => [`${name} is known for her work`, ...BIOGRAPHY]);
    expect(readGrid(captions, { direction: 'right' })).toEqual(SIX_NAMES);
  });

  it('keeps a one-word name that has a two-word employer under it', () => {
    const names = ['Teller', ...SIX_NAMES.slice(1)];
    expect(readGrid(names.map((name, index) => [name, EMPLOYERS[index]!]))).toEqual(names);
  });

  it('takes the same part of every line', () => {
    const characters = ['Prospero', 'Miranda', 'King Alonso', 'Ariel', 'Ferdinand', 'Caliban'];
    expect(readGrid(SIX_NAMES.map((name, index) => `${characters[index]} – ${name}`))).toEqual(
      SIX_NAMES,
    );
  });

  it('lets two people share a name', () => {
    const names = [...SIX_NAMES, 'Ada Okafor'];
    expect(readGrid(names)).toEqual(names);
  });

  it.each([
    ['Chinese', ['王小明', '李华', '张伟']],
    ['Cyrillic', ['Анна Иванова', 'Пётр Орлов', 'Мария Белова']],
  ])('reads %s names', (_, names) => {
    expect(readGrid(names)).toEqual(names);
  });

  it('reads right-to-left names in their own order', () => {
    expect(readGrid(['כהן שרה', 'לוי דוד'])).toEqual(['שרה כהן', 'דוד לוי']);
  });
});

describe('a wrapped name', () => {
  it('is joined', () => {
    const names = readGrid([['Maria Fernanda', 'Castellanos Ruiz'], ...SIX_NAMES]);
    expect(names[0]).toBe('Maria Fernanda Castellanos Ruiz');
  });

  it('is joined over three lines', () => {
    const names = readGrid([['Maria Fernanda', 'Castellanos de', 'Villanueva'], ...SIX_NAMES]);
    expect(names[0]).toBe('Maria Fernanda Castellanos de Villanueva');
  });

  it('is joined without a space after a hyphen', () => {
    expect(readGrid([['Ada Okafor-', 'Lindgren'], ...SIX_NAMES])[0]).toBe('Ada Okafor-Lindgren');
  });

  it('is joined without the employer under it', () => {
    const captions = SIX_NAMES.map((name, index) => [name, EMPLOYERS[index]!]);
    const names = readGrid([['Maria Fernanda', 'Castellanos', 'Birch Hollow'], ...captions]);
    expect(names).toEqual(['Maria Fernanda Castellanos', ...SIX_NAMES]);
  });

  it('is joined where the detail that ends the other lines follows its last word', () => {
    const captions = SIX_NAMES.map((name) => `${name}, Viola`);
    expect(readGrid([['Maria Fernanda', 'Castellanos, Cello'], ...captions])[0]).toBe(
      'Maria Fernanda Castellanos',
    );
  });

  it('is joined where given and family names have a line each', () => {
    const captions = SIX_NAMES.map((name, index) => [...name.split(' '), EMPLOYERS[index]!]);
    expect(readGrid(captions)).toEqual(SIX_NAMES);
  });

  it.each(['Stage Manager', 'B2290417', 'ada@example.org', '(she/her)'])(
    'never includes "%s"',
    (detail) => {
      expect(readGrid([['Maria Fernanda', detail], ...SIX_NAMES])[0]).toBe('Maria Fernanda');
    },
  );
});
