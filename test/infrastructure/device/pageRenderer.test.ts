import { File, Paths } from 'expo-file-system';

import { pageRenderer } from '@/infrastructure/device/pageRenderer';
import { PageVision } from '@modules/page-vision';

import { emptyFileSystem } from './mocks/fileSystem';
import { createNativeError } from './mocks/pageVision';

jest.mock('expo', () => jest.requireActual('./mocks/pageVision'));

const PDF_URI = 'file:///roster.pdf';
const nativeModule = jest.mocked(PageVision);

beforeEach(() => {
  emptyFileSystem();
  nativeModule.renderPage.mockReset();
});

describe('getPageCount', () => {
  it('returns the native page count', async () => {
    nativeModule.getPageCount.mockResolvedValue(3);

    expect(await pageRenderer.getPageCount(PDF_URI)).toBe(3);
  });

  it.each([
    ['ERR_PDF_ENCRYPTED', 'encrypted'],
    ['ERR_PDF_UNREADABLE', 'unreadable'],
    ['ERR_UNEXPECTED', 'unreadable'],
  ])('reports %s as %s', async (nativeCode, expectedCode) => {
    const cause = createNativeError(nativeCode);
    nativeModule.getPageCount.mockRejectedValue(cause);

    await expect(pageRenderer.getPageCount(PDF_URI)).rejects.toMatchObject({
      name: 'PdfImportError',
      failure: { code: expectedCode },
      cause,
    });
  });
});

describe('getPageSize', () => {
  it('returns the size of the requested page', async () => {
    nativeModule.getPageSize.mockImplementation(async (_, pageIndex) => ({
      width: 600 + pageIndex,
      height: 792,
    }));

    expect(await pageRenderer.getPageSize(PDF_URI, 12)).toEqual({ width: 612, height: 792 });
  });
});

describe('renderPage', () => {
  it('returns a cache file whose directory exists before the native call', async () => {
    nativeModule.renderPage.mockImplementation(async (_pdfUri, _pageIndex, _scale, outputUri) =>
      new File(outputUri).write('page'),
    );

    const uri = await pageRenderer.renderPage(PDF_URI, 0, 2);

    expect(uri).toContain(Paths.cache.uri);
    expect(await new File(uri).text()).toBe('page');
  });

  it('uses a new file for each render of the same page', async () => {
    const firstUri = await pageRenderer.renderPage(PDF_URI, 0, 2);

    expect(await pageRenderer.renderPage(PDF_URI, 0, 2)).not.toBe(firstUri);
  });

  it('passes a null region for the whole page', async () => {
    const uri = await pageRenderer.renderPage(PDF_URI, 1, 2);

    expect(nativeModule.renderPage).toHaveBeenCalledWith(PDF_URI, 1, 2, uri, null);
  });

  it('passes the region', async () => {
    const region = { x: 0.5, y: 0.25, w: 0.5, h: 0.25 };

    const uri = await pageRenderer.renderPage(PDF_URI, 1, 4, region);

    expect(nativeModule.renderPage).toHaveBeenCalledWith(PDF_URI, 1, 4, uri, region);
  });

  it('rejects with the native error, so that only this page fails', async () => {
    const error = createNativeError('ERR_PAGE_UNREADABLE');
    nativeModule.renderPage.mockRejectedValue(error);

    await expect(pageRenderer.renderPage(PDF_URI, 0, 2)).rejects.toBe(error);
  });
});

describe('readEmbeddedText', () => {
  it('returns the text layer', async () => {
    nativeModule.readEmbeddedText.mockResolvedValue('Zoë Adams\nLi Wei');

    expect(await pageRenderer.readEmbeddedText(PDF_URI, 0)).toBe('Zoë Adams\nLi Wei');
  });

  it.each([null, '', ' \n'])('returns null for the native text %j', async (nativeText) => {
    nativeModule.readEmbeddedText.mockResolvedValue(nativeText);

    expect(await pageRenderer.readEmbeddedText(PDF_URI, 0)).toBeNull();
  });
});
