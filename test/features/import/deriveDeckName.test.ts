import { deriveDeckName } from '@/features/import/deriveDeckName';

it.each([
  ['drops the extension and the underscores', 'Spring_cast__v1.2.PDF', 'Spring cast v1.2'],
  ['keeps 60 characters', `${'a'.repeat(70)}.pdf`, 'a'.repeat(60)],
  ['has a default for an empty name', '.pdf', 'Imported deck'],
  ['has a default without a file', null, 'Imported deck'],
])('%s', (_, fileName, expectedName) => {
  expect(deriveDeckName(fileName)).toBe(expectedName);
});
