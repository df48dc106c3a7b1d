import { detectNameStyle, formatName } from '@/domain/importers/names/formatName';
import { parseName } from '@/domain/importers/names/parseName';

/** Formats `lines` as the names of one document. */
function formatNames(...lines: string[]) {
  const names = lines.map((line) => parseName(line));
  const style = detectNameStyle(names);
  return names.map((name) => formatName(name, style));
}

const speakNames = (...lines: string[]) => formatNames(...lines).map(({ nameText }) => nameText);

describe('the name within a line', () => {
  it('takes an acronym after a comma for an organization, not for a given name', () => {
    expect(speakNames('Dr. Okafor, UNESCO', 'Ben Silva, CERN')).toEqual([
      'Dr. Okafor',
      'Ben Silva',
    ]);
  });

  it.each([
    'Name: Ada Okafor',
    '20481 Ada Okafor',
    '#7 Ada Okafor',
    'Ada Okafor ada@example.org',
    'Ada Okafor (she/her)',
    'Ada Okafor, PhD',
    'Ada Okafor MD MPH',
    'Ada Okafor, Stage Manager',
    'Ada Okafor, Violin',
    'Ada Okafor | Kestrel Mill',
    'Ada Okafor (MIT)',
    'Past Vice Chair: Ada Okafor',
    'Ada Okafor (University of Lagos)',
    'Ada Okafor*',
    'Ada Okafor1,2*',
    'Ada Okafor²',
    'Ada Okafor[1]',
    'Ada Okafor’19',
    'Ada Okafor\u200b',
    'Ada Okafor/Kestrel Mill',
    'Treasurer: Ada Okafor',
    'Vice President Ada Okafor',
    'Prof. Dr. med. Ada Okafor',
    'Dr.Ada Okafor',
    'Ada Okafor as Miranda',
    'Ada Okafor received her degree in Lagos',
    'Ada Okafor (Miranda) is glad to return',
    'ADA OKAFOR (Miranda) Regional credits include',
    'Ada Okafor. Ada leads the choir',
  ])('finds it in "%s"', (line) => {
    expect(speakNames(line)).toEqual(['Ada Okafor']);
  });

  it.each([
    'Margaret (Peggy) Doyle',
    'Robert “Bo” Nakamura',
    'Wilhelmina Park (Billie)',
    'Samuel Adeyemi Jr.',
    'Samuel Adeyemi, Jr.',
    'Henry Ford II',
    'Anouk van den Berg',
    'Samir al-Rashid',
    'J. R. Castillo',
    'AJ Castillo',
    'Amartya Sen',
    'Yo-Yo Ma',
    'Ms. Rivera',
    'Teller',
  ])('keeps all of "%s"', (line) => {
    expect(speakNames(line)).toEqual([line]);
  });

  it('leaves out final brackets that every name of the document has', () => {
    expect(speakNames('Ada Okafor (Miranda)', 'Dev Malhotra (Ariel)')).toEqual([
      'Ada Okafor',
      'Dev Malhotra',
    ]);
  });

  it('cuts a name at 80 code points', () => {
    const [name] = speakNames(`Ada ${'𠮷'.repeat(100)}`);
    expect(name).toBe(`Ada ${'𠮷'.repeat(76)}`);
  });
});

describe('spoken form', () => {
  it('reorders "Family, Given" names', () => {
    expect(speakNames('Okafor, Ada', 'van den Berg, Anouk M.', 'Adeyemi, Samuel, Jr.')).toEqual([
      'Ada Okafor',
      'Anouk M. van den Berg',
      'Samuel Adeyemi Jr.',
    ]);
  });

  it('reorders "FAMILY Given" names', () => {
    expect(speakNames('OKAFOR Ada', 'DE LA TOUR Anne Sophie')).toEqual([
      'Ada Okafor',
      'Anne Sophie de la Tour',
    ]);
  });

  it('keeps the order of one name that differs from the document', () => {
    expect(speakNames('ZHANG Wei', 'Ada Okafor', 'Dev Malhotra')[0]).toBe('Zhang Wei');
  });

  it('never moves a degree to the front', () => {
    expect(speakNames('Okafor, Ada', 'Novak, Chiara', 'Dev Malhotra, PhD')[2]).toBe('Dev Malhotra');
  });

  it.each([
    ['FIONA MCALLISTER', 'Fiona McAllister'],
    ["SEAN O'HALLORAN III", "Sean O'Halloran III"],
    ['ANNE-LAURE MÜLLER', 'Anne-Laure Müller'],
    ['JACK MA', 'Jack Ma'],
    ['İPEK ŞAHİN', 'İpek Şahin'],
  ])('writes "%s" as "%s"', (line, expectedName) => {
    expect(speakNames(line)).toEqual([expectedName]);
  });

  it('also returns the name as printed', () => {
    expect(formatNames('OKAFOR, Ada, PhD')).toEqual([
      { nameText: 'Ada Okafor', printedName: 'OKAFOR, Ada' },
    ]);
  });
});
