import { fireEvent, screen } from 'expo-router/testing-library';

import type { Person } from '@/domain/entities/person';
import { buildDeckRecord, buildStudiedRecord } from '@test/fixtures/buildDeckRecord';
import { readStoredDeck, readStoredNames, readStoredPeople } from '@test/fixtures/storeDeck';
import { failRecordWrites } from '@test/support/failRecordWrites';
import {
  getCandidateNames,
  importPdf,
  openReview,
  ROSTER_NAMES,
} from '@test/support/importActions';
import {
  advanceTime,
  enterText,
  getButton,
  getHeading,
  pressButton,
  pressControl,
  queryButton,
} from '@test/support/interactions';
import { getPathname, launchApp, openDeck } from '@test/support/launchApp';

import { buildRosterFixture } from '../../dev/fakes/buildRosterFixture';

describe('a person whom the import missed', () => {
  const rosterWithSilhouette = {
    pages: buildRosterFixture(ROSTER_NAMES).pages.map((page) => ({
      ...page,
      faces: page.faces.filter((_, index) => index !== 4),
    })),
  };

  it('is added under their printed name once the square is placed', async () => {
    const services = await openReview(rosterWithSilhouette);

    await pressButton('1 name without a face', 'Elena Petrova', 'Done');
    expect(queryButton('1 name without a face')).toBeNull();
    await pressButton(/^Save deck/);

    expect(await readStoredNames(services)).toContain('Elena Petrova');
  });

  it('stays listed when the user closes the page without placing the square', async () => {
    await openReview(rosterWithSilhouette);

    await pressButton('1 name without a face', 'Elena Petrova', 'Close');

    expect(getButton('1 name without a face')).toBeOnTheScreen();
  });

  it('can be added from a page that failed', async () => {
    const services = await launchApp();
    jest.spyOn(services.faceService, 'detectFaces').mockRejectedValueOnce(new Error('Failed'));
    await importPdf(services);

    await pressButton('Page 1 couldn’t be read', 'Page 1', 'Done');
    await enterText('Name of face 4', 'Ada Okafor');
    await pressButton(/^Save deck/);

    expect(await readStoredNames(services)).toEqual([...ROSTER_NAMES.slice(3), 'Ada Okafor']);
  });

  it('can be added from any page, and is listed first', async () => {
    await openReview();

    await pressButton('More actions', 'Add a missed person', 'Page 2', 'Done');
    await pressButton('Show on page: face 7');

    expect(screen.getByText('Page 2')).toBeOnTheScreen();
  });

  it('no longer blocks Save once the render of their page has timed out', async () => {
    const { pageRenderer, pageTimeoutMs } = await openReview(rosterWithSilhouette);
    jest.spyOn(pageRenderer, 'renderPage').mockReturnValue(new Promise(() => {}));
    await pressButton('1 name without a face', 'Elena Petrova');

    await advanceTime(pageTimeoutMs);

    expect(getButton(/^Save deck/)).toBeEnabled();
  });

  it('is reported when their page cannot be rendered', async () => {
    const { pageRenderer } = await openReview(rosterWithSilhouette);
    jest.spyOn(pageRenderer, 'renderPage').mockRejectedValue(new Error('Render failed'));

    await pressButton('1 name without a face', 'Elena Petrova');

    expect(screen.getByRole('alert')).toHaveTextContent(/page couldn’t be shown/);
  });
});

describe('Update from PDF', () => {
  const ada = { name: 'Ada Okafor', importedName: 'Ada Okafor', box: 4, note: 'AH-da' };
  const zoe = { name: 'Zoe Adler', importedName: 'Zoe Adler', box: 2 };

  async function openUpdate(people: Partial<Person>[], rosterNames: string[]) {
    const services = await openDeck(buildStudiedRecord({ people }));
    services.setRoster(buildRosterFixture(rosterNames));
    services.mediaPicker.queuePdf();
    await pressButton('More actions', 'Update from PDF');
    return services;
  }

  it('adds the new people and leaves the others unchanged', async () => {
    const services = await openUpdate([ada], ['Ada Okafor', 'Bruno Silva']);
    const { people } = await readStoredDeck(services);
    expect(screen.getByText('Already in deck')).toBeOnTheScreen();

    await pressButton('Update deck · 1 new');

    expect(getButton(/^Bruno Silva, Not yet introduced/)).toBeOnTheScreen();
    expect(await readStoredPeople(services)).toMatchObject([...people, { name: 'Bruno Silva' }]);
  });

  it('recognizes a person who was renamed after the first import', async () => {
    const services = await openReview(buildRosterFixture(['Ada Okafor']));
    await pressButton(/^Save deck/, /^Ada Okafor/);
    await enterText('Name', 'Dr. O');
    await pressButton('Save');

    services.mediaPicker.queuePdf();
    await pressButton('More actions', 'Update from PDF', 'Update deck');

    expect(await readStoredNames(services)).toEqual(['Dr. O']);
  });

  it('asks instead of saving when the last edit repeats a name in the deck', async () => {
    const services = await openUpdate([ada], ['Ada Okafor', 'Ada Okator']);
    await enterText('Name of face 2', 'Ada Okafor');

    await pressButton(/^Update deck/);

    expect(screen.getAllByText('Same name in deck')).toHaveLength(2);
    expect(await readStoredNames(services)).toEqual(['Ada Okafor']);
  });

  it('recognizes a person once their misread name is corrected', async () => {
    await openUpdate([ada], ['Ada Okator']);

    await enterText('Name of face 1', 'Ada Okafor');
    fireEvent(screen.getByLabelText('Name of face 1'), 'blur');

    expect(screen.getByText('Already in deck')).toBeOnTheScreen();
  });

  it('filters the new people', async () => {
    await openUpdate([ada], ['Ada Okafor', 'Bruno Silva']);

    await pressControl('radio', 'New 1');

    expect(getCandidateNames()).toEqual(['Bruno Silva']);
  });

  it('keeps a person who is no longer listed in study by default', async () => {
    const services = await openUpdate([ada, zoe], ['Ada Okafor']);
    expect(getButton('1 person no longer listed')).toBeOnTheScreen();

    await pressButton('Update deck');

    expect((await readStoredPeople(services))[1]).toMatchObject({ ...zoe, excluded: false });
  });

  it('excludes a person who is no longer listed if the user says so', async () => {
    const services = await openUpdate([ada, zoe], ['Ada Okafor']);

    await pressButton('1 person no longer listed');
    await pressControl('switch', 'Exclude Zoe Adler');
    await pressButton('Done', 'Update deck');

    expect((await readStoredPeople(services))[1]).toMatchObject({ ...zoe, excluded: true });
  });

  it('leaves the decision about a repeated name to the user', async () => {
    const services = await openUpdate([ada], ['Ada Okafor', 'Ada Okafor']);
    expect(screen.getAllByText('Same name in deck')).toHaveLength(2);

    fireEvent.press(screen.getAllByRole('checkbox', { checked: false })[1]!);
    await pressButton('Update deck · 1 new');

    expect(await readStoredPeople(services)).toMatchObject([ada, { name: ada.name, box: 0 }]);
  });

  it('counts the people in the deck toward the limit', async () => {
    await openUpdate(Array(499).fill({}), ['Ada Okafor', 'Bruno Silva']);

    await pressButton('Update deck · 2 new');

    expect(screen.getByText(/Leave out 1 person to save/)).toBeOnTheScreen();
  });

  it('stays in Review when the save fails', async () => {
    failRecordWrites(await openUpdate([ada], ['Bruno Silva']));

    await pressButton('Update deck · 1 new');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
    expect(getCandidateNames()).toEqual(['Bruno Silva']);
  });

  it('offers to add people to the same deck if the PDF has no faces', async () => {
    await openUpdate([ada], []);

    await pressButton('Add people manually');

    expect(getPathname()).toBe('/decks/deck-1/people/new');
  });

  it('fills an empty deck', async () => {
    const services = await openDeck(buildDeckRecord({ personCount: 0 }));
    services.mediaPicker.queuePdf();

    await pressButton('Add from PDF', 'Update deck · 6 new');

    expect(getHeading('Biology 101')).toBeOnTheScreen();
    expect(await readStoredNames(services)).toEqual(ROSTER_NAMES);
  });
});
