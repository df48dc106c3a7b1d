// No compiler checks that the Swift, the Kotlin and the TypeScript declarations agree.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PageVision, PageVisionErrorCode } from '@modules/page-vision';

jest.mock('expo', () => jest.requireActual('./mocks/pageVision'));

const MODULE_DIRECTORY = path.resolve(__dirname, '../../../modules/page-vision');
const SWIFT_DIRECTORY = path.join(MODULE_DIRECTORY, 'ios');
const KOTLIN_DIRECTORY = path.join(MODULE_DIRECTORY, 'android/src/main/java/com/byname/pagevision');

function listSourceFiles(directory: string) {
  return readdirSync(directory).filter((fileName) => /\.(swift|kt)$/.test(fileName));
}

/** Returns the first capture group of each match in the directory's sources, sorted. */
function findInSources(directory: string, pattern: RegExp) {
  return listSourceFiles(directory)
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .flatMap((source) => [...source.matchAll(pattern)].map((match) => match[1]))
    .sort();
}

describe.each([
  ['Swift', SWIFT_DIRECTORY],
  ['Kotlin', KOTLIN_DIRECTORY],
])('the %s module', (_, directory) => {
  it('defines the functions of the TypeScript interface', () => {
    expect(findInSources(directory, /AsyncFunction\("(\w+)"\)/g)).toEqual(
      Object.keys(PageVision).sort(),
    );
  });

  it('uses the error codes that TypeScript declares', () => {
    expect(findInSources(directory, /"(ERR_\w+)"/g)).toEqual(
      Object.values(PageVisionErrorCode).sort(),
    );
  });
});

it('has the same record fields in Swift and Kotlin', () => {
  const fieldPattern = /@Field va[lr] (\w+: \w+)/g;

  expect(findInSources(KOTLIN_DIRECTORY, fieldPattern)).toEqual(
    findInSources(SWIFT_DIRECTORY, fieldPattern),
  );
});

it('has the same file names in Swift and Kotlin', () => {
  const listBaseNames = (directory: string) =>
    listSourceFiles(directory).map((fileName) => path.parse(fileName).name);

  expect(listBaseNames(KOTLIN_DIRECTORY)).toEqual(listBaseNames(SWIFT_DIRECTORY));
});
