import { fireEvent, screen } from 'expo-router/testing-library';

import { SAMPLE_PEOPLE } from '@/features/decks/samplePeople';
import * as candidatePhotoModule from '@/features/review/components/CandidatePhoto';
import { readStoredDecks, readStoredNames } from '@test/fixtures/storeDeck';
import { failRecordWrites } from '@test/support/failRecordWrites';
import { getCandidateNames, openReview } from '@test/support/importActions';
import {
  doublePressButton,
  enterText,
  getButton,
  getFocusedLabels,
  getHeading,
  pressButton,
  pressControl,
  suspendCalls,
  waitUntilIdle,
} from '@test/support/interactions';
import { getPathname } from '@test/support/launchApp';

import { buildRosterFixture } from '../../dev/fakes/buildRosterFixture';

/** Bruno Silva is read with low confidence, and the third face has no caption. */
const flawedRoster = {
  pages: buildRosterFixture(['Ada Okafor', 'Bruno Silva', null]).pages.map((page) => ({
    ...page,
    embeddedText: null,
    words: page.words.map((word) =>
      /Bruno|Silva/.test(word.text) ? { ...word, confidence: 0.45 } : word,
    ),
  })),
};

function getFilter(name: string) {
  return screen.getByRole('radio', { name });
}

describe('filters', () => {
  it.each([
    ['All 3', ['Ada Okafor', 'Bruno Silva', '']],
    ['To check 1', ['Bruno Silva']],
    ['Left out 1', ['']],
  ])('"%s" lists those people', async (filter, expectedNames) => {
    await openReview(flawedRoster);

    await pressControl('radio', filter);

    expect(getCandidateNames()).toEqual(expectedNames);
  });

  it('keep a person listed while their name is corrected', async () => {
    await openReview(flawedRoster);
    await pressControl('radio', 'To check 1');

    await enterText('Name of face 2', 'Bruna Silva');

    expect(getCandidateNames()).toEqual(['Bruna Silva']);
    expect(getFilter('To check 0')).toBeChecked();
  });
});

describe('a name', () => {
  it('has a badge while it is doubtful and unedited', async () => {
    await openReview(flawedRoster);
    expect(screen.getByText('Check name')).toBeOnTheScreen();

    await enterText('Name of face 2', 'Bruna Silva');

    expect(screen.queryByText('Check name')).toBeNull();
  });

  it('includes a face that had none', async () => {
    await openReview(flawedRoster);
    expect(screen.getByRole('checkbox', { name: 'Include face 3' })).not.toBeChecked();

    await enterText('Name of face 3', 'Chloe');

    expect(screen.getByRole('checkbox', { name: 'Include Chloe' })).toBeChecked();
  });

  it('passes the focus to the next name on the next key', async () => {
    await openReview(flawedRoster);

    fireEvent(screen.getByLabelText('Name of face 1'), 'submitEditing');
    await waitUntilIdle();

    expect(getFocusedLabels()).toEqual(['Name of face 2']);
  });

  it('renders no other cell on a keystroke', async () => {
    const renderSpy = jest.spyOn(candidatePhotoModule, 'CandidatePhoto');
    await openReview();
    renderSpy.mockClear();

    await enterText('Name of face 1', 'Adae');

    expect(renderSpy.mock.calls.map(([{ subject }]) => subject)).toEqual(['Adae']);
  });
});

describe('Names as printed', () => {
  it('saves the printed form of every name that was not edited', async () => {
    const services = await openReview(buildRosterFixture(['OKAFOR, Ada', 'SILVA, Bruno']));
    expect(getCandidateNames()).toEqual(['Ada Okafor', 'Bruno Silva']);
    await enterText('Name of face 2', 'Bru');

    await pressButton('More actions');
    await pressControl('switch', 'Names as printed');
    await pressButton('Dismiss', /^Save deck/);

    expect(await readStoredNames(services)).toEqual(['OKAFOR, Ada', 'Bru']);
  });
});

describe('Show on page', () => {
  it('shows the photo with its caption', async () => {
    await openReview();

    await pressButton('Show on page: Dev Patel');

    expect(screen.getByText('Page 2')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /photo and its caption/ })).toBeOnTheScreen();
  });

  it('lets the user confirm a doubtful name', async () => {
    await openReview(flawedRoster);

    await pressButton('Show on page: Bruno Silva', 'Name is right');

    expect(getFilter('To check 0')).toBeOnTheScreen();
  });

  it('leads to the name field', async () => {
    await openReview(flawedRoster);

    await pressButton('Show on page: Bruno Silva', 'Edit name');

    expect(getFocusedLabels()).toEqual(['Name of face 2']);
  });

  it('reports a page that cannot be rendered', async () => {
    const { pageRenderer } = await openReview(flawedRoster);
    jest.spyOn(pageRenderer, 'renderPage').mockRejectedValue(new Error('Render failed'));

    await pressButton('Show on page: Ada Okafor');

    expect(screen.getByRole('alert')).toHaveTextContent(/page couldn’t be shown/);
  });
});

describe('Save deck', () => {
  it('is disabled until an included face has a name', async () => {
    await openReview(buildRosterFixture([null]));
    await pressControl('checkbox', 'Include face 1');
    expect(getButton('Save deck')).toBeDisabled();

    await enterText('Name of face 1', 'Ada');

    expect(getButton('Save deck · 1 person')).toBeEnabled();
  });

  it('asks for a deck name', async () => {
    await openReview(flawedRoster);
    await enterText('Deck name', '');

    await pressButton(/^Save deck/);

    expect(screen.getByRole('alert')).toHaveTextContent('Give the deck a name.');
  });

  it('asks before it leaves out an included face without a name', async () => {
    const services = await openReview(flawedRoster);
    await pressControl('checkbox', 'Include face 3');
    await pressButton(/^Save deck/);
    expect(getHeading('1 face has no name')).toBeOnTheScreen();

    await pressButton('Save without them');

    expect(await readStoredNames(services)).toEqual(['Ada Okafor', 'Bruno Silva']);
  });

  it('says how many of 502 people to leave out', async () => {
    const sampleNames = SAMPLE_PEOPLE.map(({ name }) => name.split(' '));
    const names = sampleNames
      .flatMap(([givenName]) => sampleNames.map(([, familyName]) => `${givenName} ${familyName}`))
      .slice(0, 502);
    const services = await openReview(buildRosterFixture(names, { peoplePerPage: 20 }));

    await pressButton('Save deck · 502 people');

    expect(screen.getByText(/Leave out 2 people to save/)).toBeOnTheScreen();
    expect(await readStoredDecks(services)).toEqual([]);
  });

  it('creates one deck on a double tap', async () => {
    const services = await openReview(flawedRoster);

    await doublePressButton(/^Save deck/);

    expect(await readStoredNames(services)).toEqual(['Ada Okafor', 'Bruno Silva']);
  });

  it('keeps the corrections after a failure, for another try', async () => {
    const services = await openReview(flawedRoster);
    const restoreWrites = failRecordWrites(services);
    await enterText('Name of face 2', 'Bruna Silva');
    await pressButton(/^Save deck/);
    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);

    restoreWrites();
    await pressButton(/^Save deck/);

    expect(await readStoredNames(services)).toEqual(['Ada Okafor', 'Bruna Silva']);
  });

  it('keeps Review open until the save has ended', async () => {
    const services = await openReview(flawedRoster);
    const resumeSave = suspendCalls(services.deckStore, 'insertDeck');

    await pressButton(/^Save deck/, 'Close');
    expect(getPathname()).toBe('/import');

    await resumeSave();
    expect(getHeading('Roster')).toBeOnTheScreen();
  });
});

describe('Close', () => {
  it('keeps the corrections when the user goes on reviewing', async () => {
    await openReview(flawedRoster);
    await enterText('Name of face 1', 'Adaeze');

    await pressButton('Close', 'Keep reviewing');

    expect(getCandidateNames()).toContain('Adaeze');
  });

  it('deletes the temporary files when the user discards the import', async () => {
    const { storage } = await openReview(flawedRoster);

    await pressButton('Close', 'Discard');

    expect(getHeading('Know everyone by name')).toBeOnTheScreen();
    expect(storage.listCacheFiles()).toEqual([]);
  });
});
