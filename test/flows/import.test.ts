import { screen } from 'expo-router/testing-library';

import { PdfImportError } from '@/domain/errors';
import type { FakeServices } from '@test/fakes/createFakeServices';
import { decodeImage } from '@test/fakes/fakeImages';
import { readStoredDecks } from '@test/fixtures/storeDeck';
import { UNUSUAL_NAMES } from '@test/fixtures/unusualNames';
import {
  getCandidateNames,
  importPdf,
  openReview,
  ROSTER_NAMES,
} from '@test/support/importActions';
import {
  advanceTime,
  getHeading,
  pressButton,
  suspendCalls,
  waitUntilIdle,
} from '@test/support/interactions';
import { getPathname, launchApp } from '@test/support/launchApp';

import { buildRosterFixture } from '../../dev/fakes/buildRosterFixture';

describe('an import that stalls on its second page', () => {
  async function startImport() {
    const services = await launchApp();
    const { storage, imageEditor } = services;
    const isSecondPage = (imageUri) => decodeImage(storage.readFile(imageUri)).label === 'page 2';
    const resumePage = suspendCalls(imageEditor, 'cropImages', isSecondPage);
    await importPdf(services);
    return { services, resumePage };
  }

  it('shows the page and the number of faces found', async () => {
    await startImport();

    expect(screen.getByText('Page 2 of 2')).toBeOnTheScreen();
    expect(screen.getByText('3 faces found')).toBeOnTheScreen();
  });

  it('returns to the decks on Cancel, also when the page then finishes', async () => {
    const { resumePage } = await startImport();

    await pressButton('Cancel');
    await resumePage();

    expect(getHeading('Know everyone by name')).toBeOnTheScreen();
  });

  it('leaves no file and no wake lock after Cancel', async () => {
    const { services, resumePage } = await startImport();

    await pressButton('Cancel');
    await resumePage();

    expect(services.storage.listCacheFiles()).toEqual([]);
    expect(services.system.getWakeLockCount()).toBe(0);
  });

  it('opens Review after the timeout, and names the page', async () => {
    const { services } = await startImport();

    await advanceTime(services.pageTimeoutMs);
    await waitUntilIdle();

    expect(getCandidateNames()).toEqual(ROSTER_NAMES.slice(0, 3));
    expect(screen.getByText('Page 2 couldn’t be read')).toBeOnTheScreen();
  });
});

describe('a refused PDF', () => {
  function rejectPdf({ pageRenderer }: FakeServices, code: 'encrypted' | 'unreadable') {
    jest.spyOn(pageRenderer, 'getPageCount').mockRejectedValue(new PdfImportError({ code }));
  }

  it.each<{ message: RegExp; pdf?: object; prepare?: (services: FakeServices) => unknown }>([
    { message: /isn’t a PDF/, pdf: { content: 'PK' } },
    { message: /has a password/, prepare: (services) => rejectPdf(services, 'encrypted') },
    { message: /can’t be read/, prepare: (services) => rejectPdf(services, 'unreadable') },
    { message: /It is 250 MB, and the limit is 200 MB/, pdf: { byteCount: 250_000_000 } },
    {
      message: /It has 101 pages, and the limit is 100/,
      prepare: ({ pageRenderer }) =>
        jest.spyOn(pageRenderer, 'getPageCount').mockResolvedValue(101),
    },
    { message: /Not enough storage/, prepare: ({ storage }) => storage.setFreeSpace(1_000) },
    {
      message: /No faces found/,
      prepare: (services) => services.setRoster(buildRosterFixture([])),
    },
  ])('is explained with $message over the decks, and leaves no file', async (refusal) => {
    const services = await launchApp();
    refusal.prepare?.(services);

    await importPdf(services, refusal.pdf);

    expect(screen.getByText(refusal.message)).toBeOnTheScreen();
    expect(getPathname()).toBe('/');
    expect(services.storage.listCacheFiles()).toEqual([]);
  });

  it('can be replaced with another', async () => {
    const services = await openReview(undefined, { content: '' });
    services.mediaPicker.queuePdf();

    await pressButton('Choose another PDF');

    expect(getCandidateNames()).toEqual(ROSTER_NAMES);
  });

  it('leads to Add person in a new deck if every page fails', async () => {
    const services = await launchApp();
    jest.spyOn(services.faceService, 'detectFaces').mockRejectedValue(new Error('Engine failed'));
    await importPdf(services, { name: 'Spring cast.pdf' });

    await pressButton('Add people manually');

    expect(getHeading('Add person')).toBeOnTheScreen();
    expect(await readStoredDecks(services)).toMatchObject([{ deck: { name: 'Spring cast' } }]);
  });
});

describe('the picker', () => {
  it('changes nothing when it is canceled', async () => {
    await launchApp();

    await pressButton('Import PDF');

    expect(getHeading('Know everyone by name')).toBeOnTheScreen();
  });

  it('reports a file that it cannot copy', async () => {
    const { mediaPicker } = await launchApp();
    jest.spyOn(mediaPicker, 'pickPdf').mockRejectedValue(new Error('Copy failed'));

    await pressButton('Import PDF');

    expect(getHeading('This PDF can’t be read')).toBeOnTheScreen();
  });
});

describe('a saved import', () => {
  const roster = buildRosterFixture(['Ada Okafor']);

  it('leaves no temporary file', async () => {
    const { storage } = await openReview(roster);

    await pressButton(/^Save deck/);

    expect(storage.listFiles()).toHaveLength(2);
    expect(storage.listCacheFiles()).toEqual([]);
  });

  it('does not collide with an earlier one of the same file name', async () => {
    const services = await openReview(roster);
    await pressButton(/^Save deck/, 'Back');

    await importPdf(services);
    await pressButton(/^Save deck/);

    expect(await readStoredDecks(services)).toHaveLength(2);
    expect(services.storage.listFiles()).toHaveLength(4);
  });

  it.each(UNUSUAL_NAMES)('is named after a file name with %s', async (_, name) => {
    const services = await openReview(roster, { name: `${name}.pdf` });

    await pressButton(/^Save deck/);

    expect(getHeading(name)).toBeOnTheScreen();
    expect(await readStoredDecks(services)).toMatchObject([{ deck: { name } }]);
  });
});
