import { createFakeServices } from './createFakeServices';
import { createFakeStorage } from './createFakeStorage';

describe('the fake storage', () => {
  it('rejects a copy into a missing directory', async () => {
    const storage = createFakeStorage();

    const copy = storage.copyFile(storage.writeCacheFile('jpg', 'photo'), 'missing/a.jpg');

    await expect(copy).rejects.toThrow('Parent directory does not exist');
  });

  it('rejects a move onto an existing file', async () => {
    const storage = createFakeStorage();
    storage.writeFile('a.jpg', 'first');
    storage.writeFile('b.jpg', 'second');

    await expect(storage.moveFile('a.jpg', 'b.jpg')).rejects.toThrow('Destination exists');
  });

  it('rejects a URI from before the document directory moved', async () => {
    const storage = createFakeStorage();
    storage.writeFile('a.jpg', 'photo');
    const staleUri = storage.getFileUri('a.jpg');

    storage.moveDocumentDirectory();

    await expect(storage.getFileSize(staleUri)).rejects.toThrow('File does not exist');
  });

  it('loses the backup exclusion of a deleted directory', async () => {
    const storage = createFakeStorage();
    await storage.createDirectory('decks');
    await storage.excludeFromBackup('decks');

    await storage.deletePath('decks');
    await storage.createDirectory('decks');

    expect(storage.isExcludedFromBackup('decks')).toBe(false);
  });
});

describe('the fixture engines', () => {
  it('return only what a rendered region contains, normalized to it', async () => {
    const rects = [0.125, 0.625].map((x) => ({ x, y: 0.25, w: 0.25, h: 0.25 }));
    const page = {
      size: { width: 612, height: 792 },
      faces: rects,
      words: rects.map((rect) => ({ ...rect, text: 'Ada', confidence: 1 })),
      embeddedText: null,
    };
    const services = createFakeServices({ roster: { pages: [page] } });
    const rightHalf = { x: 0.5, y: 0, w: 0.5, h: 1 };

    const imageUri = await services.pageRenderer.renderPage('roster.pdf', 0, 2, rightHalf);

    const expectedRect = { x: 0.25, y: 0.25, w: 0.5, h: 0.25 };
    expect(await services.faceService.detectFaces(imageUri)).toEqual([expectedRect]);
    expect(await services.textService.readText(imageUri)).toMatchObject([expectedRect]);
  });
});
