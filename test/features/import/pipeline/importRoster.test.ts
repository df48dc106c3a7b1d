import { MAX_PDF_BYTES, MAX_RENDER_PIXELS } from '@/constants/limits';
import { FULL_RECT } from '@/domain/entities/geometry';
import { PdfImportError } from '@/domain/errors';

import { buildRoster, setUpImport } from './setUpImport';
import { buildRosterFixture } from '../../../../dev/fakes/buildRosterFixture';
import { NAMES } from '../../../domain/importers/pageFixtures';

const EMPTY_PAGE = { size: { width: 612, height: 792 }, faces: [], words: [], embeddedText: null };

describe('a successful import', () => {
  it.each(['below', 'above', 'beside'] as const)(
    'returns names %s in order of page, row and column',
    async (arrangement) => {
      const roster = buildRosterFixture(NAMES, { arrangement, peoplePerPage: 8 });
      roster.pages.forEach(({ faces }) => faces.reverse());
      const { candidates } = await setUpImport(roster).startImport();
      expect(candidates.map(({ nameText }) => nameText)).toEqual(NAMES);
    },
  );

  it('keeps everybody when there are more people than a deck holds', async () => {
    const [page] = buildRosterFixture(NAMES).pages;
    const { candidates } = await setUpImport({ pages: Array(42).fill(page) }).startImport();
    expect(candidates.filter(({ included }) => included)).toHaveLength(504);
  });

  it('detects, reads and decodes a plain page once', async () => {
    const { services, startImport } = setUpImport(buildRoster(1));
    const spies = [
      jest.spyOn(services.faceService, 'detectFaces'),
      jest.spyOn(services.textService, 'readText'),
      jest.spyOn(services.imageEditor, 'cropImages'),
    ];
    await startImport();
    expect(spies.map((spy) => spy.mock.calls.length)).toEqual([1, 1, 1]);
  });

  it('finds a face in a tile that the first pass missed', async () => {
    const { services, startImport } = setUpImport(buildRosterFixture(NAMES));
    const { faces } = buildRosterFixture(NAMES).pages[0]!;
    jest.spyOn(services.faceService, 'detectFaces').mockResolvedValueOnce(faces.slice(1));
    expect((await startImport()).candidates.map(({ nameText }) => nameText)).toEqual(NAMES);
  });

  it('works when the embedded text cannot be read', async () => {
    const { services, startImport } = setUpImport(buildRoster(1));
    jest.spyOn(services.pageRenderer, 'readEmbeddedText').mockRejectedValue(new Error('No text'));
    expect((await startImport()).candidates.map(({ nameText }) => nameText)).toEqual(
      NAMES.slice(0, 3),
    );
  });

  it("leaves only the PDF and the candidates' images", async () => {
    const { services, pdfUri, startImport } = setUpImport();
    const { candidates } = await startImport();
    const imageUris = candidates.flatMap(({ imagePath, thumbnailPath }) => [
      imagePath,
      thumbnailPath,
    ]);
    expect(services.storage.listCacheFiles().sort()).toEqual([pdfUri, ...imageUris].sort());
  });

  it('has at most 3 renders at a time', async () => {
    const { services, startImport, listImportFiles } = setUpImport(buildRoster(4));
    const { renderPage } = services.pageRenderer;
    const renderUris: string[] = [];
    const renderCounts: number[] = [];
    jest.spyOn(services.pageRenderer, 'renderPage').mockImplementation(async (...args) => {
      renderUris.push(await renderPage(...args));
      renderCounts.push(listImportFiles().filter((uri) => renderUris.includes(uri)).length);
      return renderUris.at(-1)!;
    });
    await startImport();
    expect(Math.max(...renderCounts)).toBeLessThanOrEqual(3);
  });

  it('holds the wake lock until it ends', async () => {
    const { services, startImport } = setUpImport();
    const result = startImport();
    expect(services.system.getWakeLockCount()).toBe(1);
    await result;
    expect(services.system.getWakeLockCount()).toBe(0);
  });
});

describe('progress', () => {
  it('counts pages and faces', async () => {
    const { onProgress, startImport } = setUpImport();
    await startImport();
    expect(onProgress).toHaveBeenNthCalledWith(1, {
      pageCount: 2,
      pageIndex: 0,
      faceCount: 0,
      preview: null,
    });
    expect(onProgress).toHaveBeenLastCalledWith({
      pageCount: 2,
      pageIndex: 1,
      faceCount: 6,
      preview: null,
    });
  });

  it('reports previews whose files exist', async () => {
    const { onProgress, startImport, listImportFiles } = setUpImport(buildRoster(4));
    const previewStates = new Set<boolean>();
    onProgress.mockImplementation(({ preview }) => {
      if (preview) previewStates.add(listImportFiles().includes(preview.imageUri));
    });
    await startImport();
    expect([...previewStates]).toEqual([true]);
  });
});

describe('a refused import', () => {
  it.each(['', 'GIF89a', `${' '.repeat(1024)}%PDF-1.7`])(
    'reports a file without the signature, case %#',
    async (content) => {
      const { startImport } = setUpImport(undefined, { content, byteCount: 1000 });
      await expect(startImport()).rejects.toMatchObject({ failure: { code: 'not_pdf' } });
    },
  );

  it('reports the size of a file over the limit', async () => {
    const byteCount = MAX_PDF_BYTES + 1;
    const { startImport } = setUpImport(undefined, { content: '%PDF-1.7', byteCount });
    await expect(startImport()).rejects.toMatchObject({
      failure: { code: 'too_large', byteCount },
    });
  });

  it('reports the count of over 100 pages before it renders any', async () => {
    const { services, startImport } = setUpImport({ pages: Array(101).fill(EMPTY_PAGE) });
    const renderPage = jest.spyOn(services.pageRenderer, 'renderPage');
    await expect(startImport()).rejects.toMatchObject({
      failure: { code: 'too_many_pages', pageCount: 101 },
    });
    expect(renderPage).not.toHaveBeenCalled();
  });

  it.each([
    ['encrypted', new PdfImportError({ code: 'encrypted' })],
    ['unreadable', new Error('Renderer failure')],
  ])('reports a PDF that is %s', async (code, error) => {
    const { services, startImport } = setUpImport();
    jest.spyOn(services.pageRenderer, 'getPageCount').mockRejectedValue(error);
    await expect(startImport()).rejects.toMatchObject({ failure: { code } });
  });

  it('reports low storage', async () => {
    const { services, startImport } = setUpImport();
    services.storage.setFreeSpace(1000);
    await expect(startImport()).rejects.toMatchObject({ failure: { code: 'low_storage' } });
  });

  it('reports storage that runs out midway, and deletes its files', async () => {
    const { services, startImport, listImportFiles } = setUpImport(buildRoster(4));
    const { cropImages } = services.imageEditor;
    jest
      .spyOn(services.imageEditor, 'cropImages')
      .mockImplementationOnce(cropImages)
      .mockImplementation(async () => {
        services.storage.setFreeSpace(0);
        throw new Error('No space left on device');
      });
    await expect(startImport()).rejects.toMatchObject({ failure: { code: 'low_storage' } });
    expect(listImportFiles()).toEqual([]);
  });

  it('reports a PDF without faces', async () => {
    await expect(setUpImport({ pages: [EMPTY_PAGE] }).startImport()).rejects.toMatchObject({
      failure: { code: 'no_faces' },
    });
  });

  it('keeps the render of a 200-inch page within the pixel cap', async () => {
    const side = 200 * 72;
    const { services, startImport } = setUpImport({
      pages: [{ ...EMPTY_PAGE, size: { width: side, height: side } }],
    });
    const renderPage = jest.spyOn(services.pageRenderer, 'renderPage');
    await expect(startImport()).rejects.toThrow(PdfImportError);
    const [, , scale, region = FULL_RECT] = renderPage.mock.calls[0]!;
    expect(
      Math.ceil(side * region.w * scale) * Math.ceil(side * region.h * scale),
    ).toBeLessThanOrEqual(MAX_RENDER_PIXELS);
  });
});
