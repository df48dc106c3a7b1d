import { Directory, File, Paths } from 'expo-file-system';

import { fileStorage } from '@/infrastructure/device/fileStorage';
import { PageVision } from '@modules/page-vision';

import { createFile, emptyFileSystem } from './mocks/fileSystem';

jest.mock('expo', () => jest.requireActual('./mocks/pageVision'));

beforeEach(emptyFileSystem);
afterEach(() => jest.restoreAllMocks());

describe('getFileUri', () => {
  it.each(['decks/a/photo.jpg', 'decks/50% #1?.jpg'])(
    "returns the library's URI for %s",
    (path) => {
      expect(fileStorage.getFileUri(path)).toBe(new File(Paths.document, path).uri);
    },
  );
});

describe('listDirectory', () => {
  it('returns the names of files and subdirectories', async () => {
    createFile(Paths.document, 'decks/a/photo.jpg');
    createFile(Paths.document, 'decks/b.jpg');

    expect((await fileStorage.listDirectory('decks')).sort()).toEqual(['a', 'b.jpg']);
  });

  it('returns no names for a missing directory', async () => {
    expect(await fileStorage.listDirectory('decks')).toEqual([]);
  });
});

describe('createDirectory', () => {
  it('creates missing parents', async () => {
    await fileStorage.createDirectory('decks/a');

    expect(new Directory(Paths.document, 'decks/a').exists).toBe(true);
  });

  it('keeps the contents of an existing directory', async () => {
    const file = createFile(Paths.document, 'decks/photo.jpg');

    await fileStorage.createDirectory('decks');

    expect(file.exists).toBe(true);
  });
});

describe('copyFile', () => {
  it('copies a cache file and keeps the source', async () => {
    const source = createFile(Paths.cache, 'source.jpg', 'pixels');

    await fileStorage.copyFile(source.uri, 'copy.jpg');

    expect(await new File(Paths.document, 'copy.jpg').text()).toBe('pixels');
    expect(source.exists).toBe(true);
  });

  it('rejects instead of overwriting a file', async () => {
    const source = createFile(Paths.cache, 'source.jpg');
    createFile(Paths.document, 'copy.jpg');

    await expect(fileStorage.copyFile(source.uri, 'copy.jpg')).rejects.toThrow('already exists');
  });
});

describe('moveFile', () => {
  it('moves a file within the document directory', async () => {
    const source = createFile(Paths.document, 'staging/0.jpg', 'pixels');

    await fileStorage.moveFile('staging/0.jpg', 'photo.jpg');

    expect(await new File(Paths.document, 'photo.jpg').text()).toBe('pixels');
    expect(source.exists).toBe(false);
  });

  it('rejects if the source is missing', async () => {
    await expect(fileStorage.moveFile('missing.jpg', 'photo.jpg')).rejects.toThrow('not exist');
  });
});

describe('deletePath', () => {
  it.each(['decks/a/photo.jpg', 'decks'])('deletes %s', async (path) => {
    const file = createFile(Paths.document, 'decks/a/photo.jpg');

    await fileStorage.deletePath(path);

    expect(file.exists).toBe(false);
  });

  it('accepts a missing path', async () => {
    await expect(fileStorage.deletePath('decks')).resolves.toBeUndefined();
  });
});

describe('getFileSize', () => {
  it('returns bytes', async () => {
    const file = createFile(Paths.cache, 'roster.pdf', '12345');

    expect(await fileStorage.getFileSize(file.uri)).toBe(5);
  });

  it('rejects for a missing file', async () => {
    const { uri } = new File(Paths.cache, 'missing.pdf');

    await expect(fileStorage.getFileSize(uri)).rejects.toThrow('File does not exist');
  });
});

describe('readFileHeader', () => {
  it.each([
    [5, '%PDF-'],
    [1024, '%PDF-1.7'],
  ])('returns at most %i bytes', async (byteCount, expectedHeader) => {
    const file = createFile(Paths.cache, 'roster.pdf', '%PDF-1.7');

    const header = await fileStorage.readFileHeader(file.uri, byteCount);

    expect(String.fromCharCode(...header)).toBe(expectedHeader);
  });

  it('closes the file', async () => {
    const file = createFile(Paths.cache, 'roster.pdf');
    const open = jest.spyOn(File.prototype, 'open');

    await fileStorage.readFileHeader(file.uri, 5);

    expect(() => open.mock.results[0]?.value.readBytes(1)).toThrow('closed');
  });
});

describe('getFreeSpace', () => {
  it('returns the bytes that the platform reports', async () => {
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(1234);

    expect(await fileStorage.getFreeSpace()).toBe(1234);
  });

  it('returns null if the platform reports nothing', async () => {
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockImplementation(jest.fn());

    expect(await fileStorage.getFreeSpace()).toBeNull();
  });
});

describe('excludeFromBackup', () => {
  it('passes the absolute URI to the native module', async () => {
    await fileStorage.excludeFromBackup('decks');

    expect(PageVision.excludeFromBackup).toHaveBeenCalledWith(`${Paths.document.uri}decks`);
  });
});
