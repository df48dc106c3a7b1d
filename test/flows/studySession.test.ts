import { fireEvent, screen } from 'expo-router/testing-library';

import { buildDeckRecord, buildStudiedRecord } from '@test/fixtures/buildDeckRecord';
import { readStoredDeck, readStoredPeople } from '@test/fixtures/storeDeck';
import { failRecordWrites } from '@test/support/failRecordWrites';
import {
  advanceTime,
  enterText,
  getButton,
  getHeading,
  pressButton,
  queryButton,
  suspendCalls,
} from '@test/support/interactions';
import { getPathname, openDeck } from '@test/support/launchApp';
import { answerCards, getShownPersonId, openStudy } from '@test/support/studyActions';

const UNDO = 'Undo last answer';

const record = buildStudiedRecord({ personCount: 4 });

describe('Undo', () => {
  it('reverts the last answer and shows its card again', async () => {
    const services = await openStudy(record);
    const [personId] = await answerCards('Right');

    await pressButton(UNDO);

    expect(getShownPersonId()).toBe(personId);
    expect(screen.getByText('0 this session')).toBeOnTheScreen();
    expect(await readStoredDeck(services)).toEqual(record);
  });

  it.each([
    ['another Undo', [UNDO]],
    ['Add Face', ['Add Face']],
    ['leaving', ['Close', 'Study']],
  ])('is disabled after %s', async (_, buttonNames) => {
    await openStudy(record);
    await answerCards('Right', 'Wrong');

    await pressButton(...buttonNames);

    expect(getButton(UNDO)).toBeDisabled();
  });

  it('is disabled after an edit', async () => {
    await openStudy(record);
    await answerCards('Right');

    await pressButton('Show name', 'Edit person');
    await enterText('Name', 'Siobhán');
    await pressButton('Save');

    expect(getButton(UNDO)).toBeDisabled();
  });
});

describe('Add Face', () => {
  it('is suggested, and adds nobody, once everyone in play has left box 0', async () => {
    const people = [{ correctStreak: 1, pendingQuizAt: 0 }, { box: 1 }, { box: 1 }];
    await openStudy(buildStudiedRecord({ personCount: 4, people }));
    expect(screen.queryByHintText('You’re ready for a new face')).toBeNull();

    await answerCards('Right');

    expect(screen.getByHintText('You’re ready for a new face')).toBe(getButton('Add Face'));
    expect(screen.getByText('3 in play')).toBeOnTheScreen();
  });

  it('ignores the second tap of a double tap on Study', async () => {
    await openDeck(record);

    fireEvent.press(getButton('Study'));
    await advanceTime(0);
    await pressButton('Add Face');

    expect(screen.getByText('3 in play')).toBeOnTheScreen();
  });
});

describe('Edit person from a revealed card', () => {
  it('resumes the session on the same card, with the new name', async () => {
    const services = await openStudy(record);
    await answerCards('Right');

    await pressButton('Show name', 'Edit person');
    await enterText('Name', 'Siobhán');
    await pressButton('Save');

    expect(screen.getByText('Siobhán')).toBeOnTheScreen();
    await pressButton('Right');
    expect(screen.getByText('2 this session')).toBeOnTheScreen();
    expect(await readStoredPeople(services)).toContainEqual(
      expect.objectContaining({ name: 'Siobhán', correctStreak: 1 }),
    );
  });

  it('resumes with someone else after the person is deleted', async () => {
    await openStudy(record);
    const deletedPersonId = getShownPersonId();

    await pressButton('Show name', 'Edit person', 'Delete person', 'Delete');

    expect(screen.getByText('2 in play')).toBeOnTheScreen();
    expect(getShownPersonId()).not.toBe(deletedPersonId);
  });
});

it('starts once a person is added from the empty state', async () => {
  const services = await openStudy(buildDeckRecord({ personCount: 0 }));
  services.mediaPicker.queuePhoto();

  await pressButton('Add person', 'Library');
  await enterText('Name', 'Ada Okafor');
  await pressButton('Save');

  expect(screen.getByText('Ada Okafor')).toBeOnTheScreen();
  expect(getButton('Got it')).toBeEnabled();
});

describe('leaving', () => {
  it('shows the summary after five answers', async () => {
    await openStudy(buildStudiedRecord({ people: [{ box: 2 }] }));
    await answerCards('Wrong', 'Right', 'Right', 'Right', 'Right');

    await pressButton('Close');

    for (const label of ['5 cards', '80% right', '+1 known']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
    expect(screen.getByText('Person 1')).toBeOnTheScreen();
  });

  it('shows the new progress, without a summary, after four answers', async () => {
    await openStudy(buildStudiedRecord({ people: [{}] }));
    await answerCards('Right', 'Right', 'Right', 'Right');

    await pressButton('Close');

    expect(getButton('Person 1, In play, level 2 of 5')).toBeOnTheScreen();
    await pressButton('Back');
    expect(getButton(/^Biology 101.*Studied today/)).toBeOnTheScreen();
  });
});

describe('Check everyone', () => {
  async function openCheck(deckRecord = record) {
    const services = await openDeck(deckRecord);
    await pressButton('More actions', 'Check everyone');
    return services;
  }

  it('asks about each person in play once, and ends in the summary', async () => {
    await openCheck();

    const personIds = await answerCards('Wrong', 'Right', 'Wrong');

    expect(personIds.sort()).toEqual(['person-1', 'person-2', 'person-3']);
    expect(screen.getByLabelText('33% right')).toBeOnTheScreen();
    await pressButton('Done');
    expect(getPathname()).toBe('/decks/deck-1');
  });

  it('stores the last answer too', async () => {
    const services = await openCheck(buildStudiedRecord({ people: [{ box: 4, everKnown: true }] }));

    await answerCards('Wrong');

    expect(await readStoredPeople(services)).toMatchObject([{ box: 0 }]);
  });

  it('counts down, and has no Add Face', async () => {
    await openCheck();

    await answerCards('Right');

    expect(screen.getByText('2 to go')).toBeOnTheScreen();
    expect(queryButton('Add Face')).toBeNull();
  });

  it('leads to Study while nobody is in play', async () => {
    await openCheck(buildDeckRecord());
    expect(getHeading('No one is in play yet')).toBeOnTheScreen();

    await pressButton('Study');

    expect(getButton('Got it')).toBeEnabled();
  });
});

describe('saving answers', () => {
  it('does not delay the next card', async () => {
    const services = await openStudy(record);
    const resumeWrites = suspendCalls(services.storage, 'writeRecord');

    await answerCards('Right', 'Right');
    expect(screen.getByText('2 this session')).toBeOnTheScreen();

    await resumeWrites();
    expect((await readStoredDeck(services)).deck.cardCounter).toBe(2);
  });

  it.each([
    ['Try again', ['Try again'], 1],
    ['the next answer', ['Not now', 'Show name', 'Right'], 2],
  ])('reports a failure, which %s repairs', async (_, buttonNames, expectedCardCounter) => {
    const services = await openStudy(record);
    const restoreWrites = failRecordWrites(services);
    await answerCards('Right');
    expect(getHeading('Progress not saved')).toBeOnTheScreen();

    restoreWrites();
    await pressButton(...buttonNames);

    expect(screen.queryByText('Progress not saved')).toBeNull();
    expect((await readStoredDeck(services)).deck.cardCounter).toBe(expectedCardCounter);
  });

  it('reports a failure that comes after the user has left', async () => {
    const services = await openStudy(record);
    failRecordWrites(services);
    const resumeWrites = suspendCalls(services.storage, 'writeRecord');
    await answerCards('Right');
    await pressButton('Close');

    await resumeWrites();

    expect(getHeading('Progress not saved')).toBeOnTheScreen();
  });
});
