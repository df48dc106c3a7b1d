import pLimit from 'p-limit';

import { buildRoster, delayCalls, PAGE_TIMEOUT_MS, setUpImport, waitFor } from './setUpImport';
import { buildRosterFixture } from '../../../../dev/fakes/buildRosterFixture';
import { NAMES } from '../../../domain/importers/pageFixtures';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Runs the clock until `result` and every late engine call have settled. */
async function runToEnd<Result>(result: Promise<Result>) {
  await Promise.allSettled([result, jest.runAllTimersAsync()]);
  return result;
}

describe('a page that fails', () => {
  it('is reported, and the import continues', async () => {
    const { services, startImport } = setUpImport();
    jest.spyOn(services.textService, 'readText').mockRejectedValueOnce(new Error('Engine failure'));
    const { failedPageIndexes, candidates } = await startImport();
    expect(failedPageIndexes).toEqual([0]);
    expect(candidates.map(({ nameText }) => nameText)).toEqual(NAMES.slice(3, 6));
  });

  it('gives no_faces and leaves no files if it is every page', async () => {
    const { services, startImport, listImportFiles } = setUpImport();
    jest.spyOn(services.faceService, 'detectFaces').mockRejectedValue(new Error('Engine failure'));
    await expect(startImport()).rejects.toMatchObject({ failure: { code: 'no_faces' } });
    expect(listImportFiles()).toEqual([]);
  });

  it('keeps its first pass if only a further pass fails', async () => {
    const { services, startImport } = setUpImport(buildRosterFixture([null, ...NAMES.slice(1)]));
    const { readText } = services.textService;
    jest
      .spyOn(services.textService, 'readText')
      .mockImplementationOnce(readText)
      .mockRejectedValue(new Error('Engine failure'));
    expect((await startImport()).candidates.map(({ nameText }) => nameText)).toEqual([
      '',
      ...NAMES.slice(1),
    ]);
  });
});

describe('the timeout', () => {
  it('fails a page whose result comes late', async () => {
    const { services, startImport } = setUpImport();
    delayCalls(services.faceService, 'detectFaces', (index) =>
      index === 0 ? PAGE_TIMEOUT_MS + 1 : 0,
    );
    expect((await runToEnd(startImport())).failedPageIndexes).toEqual([0]);
  });

  it('deletes a render that comes after the import has ended', async () => {
    const { services, startImport, listImportFiles } = setUpImport();
    delayCalls(services.pageRenderer, 'renderPage', (index) =>
      index === 0 ? 5 * PAGE_TIMEOUT_MS : 0,
    );
    const { candidates } = await runToEnd(startImport());
    expect(listImportFiles()).toHaveLength(2 * candidates.length);
  });

  it('does not count the time that a page waits for an engine', async () => {
    const { services, startImport } = setUpImport(buildRoster(4));
    delayCalls(services.textService, 'readText', () => PAGE_TIMEOUT_MS - 1);
    expect((await runToEnd(startImport())).failedPageIndexes).toEqual([]);
  });

  it('starts anew for each pass over a page', async () => {
    const { services, startImport } = setUpImport(
      buildRosterFixture([null, null, ...NAMES.slice(2)]),
    );
    delayCalls(services.pageRenderer, 'renderPage', () => PAGE_TIMEOUT_MS - 1);
    delayCalls(services.textService, 'readText', () => PAGE_TIMEOUT_MS - 1);
    expect((await runToEnd(startImport())).failedPageIndexes).toEqual([]);
  });

  it('gives the next page its full time while a late call occupies a serial engine', async () => {
    const { services, startImport } = setUpImport();
    delayCalls(
      services.textService,
      'readText',
      (index) => (index === 0 ? 2.5 : 0.9) * PAGE_TIMEOUT_MS,
    );
    const { readText } = services.textService;
    const enqueue = pLimit(1);
    services.textService.readText = (imageUri) => enqueue(readText, imageUri);
    expect((await runToEnd(startImport())).failedPageIndexes).toEqual([0]);
  });
});

describe('cancelling', () => {
  async function cancelDuringCrop() {
    const setup = setUpImport(buildRoster(4));
    const { cropImages } = setup.services.imageEditor;
    jest
      .spyOn(setup.services.imageEditor, 'cropImages')
      .mockImplementationOnce(cropImages)
      .mockImplementation(async (...args) => {
        const images = await cropImages(...args);
        await waitFor(1000);
        return images;
      });
    const result = setup.startImport();
    await jest.advanceTimersByTimeAsync(1);
    setup.controller.abort();
    return { ...setup, error: await result.catch((error) => error) };
  }

  it('rejects without waiting for the running call', async () => {
    expect((await cancelDuringCrop()).error).toBeInstanceOf(Error);
  });

  it('deletes every file, including those of the running call', async () => {
    const { listImportFiles } = await cancelDuringCrop();
    await jest.runAllTimersAsync();
    expect(listImportFiles()).toEqual([]);
  });

  it('starts no more work and reports no more progress', async () => {
    const { services, onProgress } = await cancelDuringCrop();
    const renderPage = jest.spyOn(services.pageRenderer, 'renderPage');
    onProgress.mockClear();
    await jest.runAllTimersAsync();
    expect(renderPage).not.toHaveBeenCalled();
    expect(onProgress).not.toHaveBeenCalled();
  });

  it('releases the wake lock', async () => {
    expect((await cancelDuringCrop()).services.system.getWakeLockCount()).toBe(0);
  });
});

describe('backgrounding', () => {
  function interruptFirstReading() {
    const setup = setUpImport(buildRoster(1));
    const readText = jest
      .spyOn(setup.services.textService, 'readText')
      .mockImplementationOnce(async () => {
        setup.services.system.moveToBackground();
        throw new Error('Interrupted');
      });
    return { ...setup, readText };
  }

  it('does not retry before the app returns', async () => {
    const { startImport, readText, controller } = interruptFirstReading();
    const result = startImport();
    await jest.advanceTimersByTimeAsync(10 * PAGE_TIMEOUT_MS);
    controller.abort();
    await expect(result).rejects.toThrow('aborted');
    expect(readText).toHaveBeenCalledTimes(1);
  });

  it('retries the interrupted page when the app returns', async () => {
    const { services, startImport } = interruptFirstReading();
    const result = startImport();
    await jest.advanceTimersByTimeAsync(10 * PAGE_TIMEOUT_MS);
    services.system.moveToForeground();
    expect((await result).candidates.map(({ nameText }) => nameText)).toEqual(NAMES.slice(0, 3));
  });
});
