import { fireEvent, screen } from 'expo-router/testing-library';
import { getAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { buildDeckRecord, buildStudiedRecord } from '@test/fixtures/buildDeckRecord';
import { readStoredDeck, readStoredPeople } from '@test/fixtures/storeDeck';
import {
  advanceTime,
  doublePressButton,
  getButton,
  getHeading,
  pressButton,
  queryButton,
  waitUntilIdle,
} from '@test/support/interactions';
import { launchApp, relaunchApp } from '@test/support/launchApp';
import { answerCards, fireSwipe, getShownPersonId, swipeCard } from '@test/support/studyActions';

const STUDY_URL = '/decks/deck-1/study';

/** The due quiz makes person-1 the first card. */
const firstPerson = { box: 2, note: 'Plays Hamlet', pendingQuizAt: 0 };
const studiedRecord = buildStudiedRecord({ personCount: 5, people: [firstPerson, {}, {}] });

/** No other screen with names is mounted beneath it. */
function launchStudy(record = studiedRecord) {
  return launchApp({ url: STUDY_URL, decks: [record] });
}

async function launchWithNameRevealed() {
  const services = await launchStudy();
  await pressButton('Show name');
  return services;
}

function queryNamesAndNotes() {
  const options = { includeHiddenElements: true };
  const pattern = /Person \d|Hamlet/;
  return [
    ...screen.queryAllByText(pattern, options),
    ...screen.queryAllByLabelText(pattern, options),
  ];
}

describe('introductions', () => {
  it('name the first three people in order, before the first question', async () => {
    await launchStudy(buildDeckRecord({ personCount: 5 }));

    for (const name of ['Person 1', 'Person 2', 'Person 3']) {
      expect(screen.getByText(name)).toBeOnTheScreen();
      await pressButton('Got it');
    }

    expect(screen.getByText('Who is this?')).toBeOnTheScreen();
    expect(screen.getByText('0 this session')).toBeOnTheScreen();
  });

  it('continue at the next launch with the first one that was not acknowledged', async () => {
    const services = await launchStudy(buildDeckRecord());
    await pressButton('Got it');

    await relaunchApp(services, STUDY_URL);

    expect(screen.getByText('Person 2')).toBeOnTheScreen();
  });

  it('end when everyone is in play', async () => {
    await launchStudy(buildStudiedRecord({ personCount: 4 }));

    await pressButton('Add Face', 'Got it');

    expect(screen.getByText('4 in play')).toBeOnTheScreen();
    expect(getButton('Add Face')).toBeDisabled();
  });
});

describe('a question', () => {
  it('has no name or note anywhere in the tree', async () => {
    await launchStudy();

    expect(screen.getByText('Who is this?')).toBeOnTheScreen();
    expect(queryNamesAndNotes()).toHaveLength(0);
  });

  it('has no name in the tree while it enters', async () => {
    await launchWithNameRevealed();

    fireEvent.press(getButton('Right'));

    expect(screen.getByText('Who is this?')).toBeOnTheScreen();
    expect(queryNamesAndNotes()).toHaveLength(0);
    await waitUntilIdle();
  });

  it('shows the name and the note beside the face after a tap on the card', async () => {
    await launchStudy();

    fireEvent.press(screen.getByTestId('card-flip', { includeHiddenElements: true }));
    await waitUntilIdle();

    expect(screen.getByText('Person 1')).not.toHaveProp('numberOfLines');
    expect(screen.getByText('Plays Hamlet')).toBeOnTheScreen();
    expect(getShownPersonId()).toBe('person-1');
  });

  it('cannot be answered before the name is shown', async () => {
    await launchStudy();

    await swipeCard(200);

    expect(queryButton('Right')).toBeNull();
    expect(screen.getByText('0 this session')).toBeOnTheScreen();
  });

  it.each(['Right', 'Wrong'] as const)('preloads the portrait that follows %s', async (answer) => {
    await launchStudy();
    const preloadedPersonId = getShownPersonId('next-portrait');

    await answerCards(answer);

    expect(getShownPersonId()).toBe(preloadedPersonId);
  });
});

describe('an answer', () => {
  const knownEffect = { box: 2, correctStreak: 1 };
  const missedEffect = { box: 1, correctStreak: 0 };

  it.each([
    ['a swipe to the right', () => swipeCard(200), knownEffect],
    ['a short flick to the right', () => swipeCard(50, 1200), knownEffect],
    ['Right', () => pressButton('Right'), knownEffect],
    ['a swipe to the left', () => swipeCard(-200), missedEffect],
    ['Wrong', () => pressButton('Wrong'), missedEffect],
  ])('is stored after %s', async (_, giveAnswer, expectedEffect) => {
    const services = await launchWithNameRevealed();

    await giveAnswer();

    expect((await readStoredPeople(services))[0]).toMatchObject(expectedEffect);
  });

  it('is not given by a short drag, which springs back', async () => {
    await launchWithNameRevealed();

    await swipeCard(50);
    await advanceTime(2_000);

    expect(screen.getByText('0 this session')).toBeOnTheScreen();
    expect(getAnimatedStyle(screen.getByTestId('study-card')).transform).toContainEqual({
      translateX: 0,
    });
  });

  it('counts once on a double tap', async () => {
    const services = await launchWithNameRevealed();

    await doublePressButton('Right');

    expect((await readStoredDeck(services)).deck.cardCounter).toBe(1);
  });

  it('counts once, with one haptic, on a swipe plus a tap', async () => {
    const services = await launchWithNameRevealed();

    fireSwipe(200);
    await pressButton('Wrong');

    expect((await readStoredDeck(services)).deck.cardCounter).toBe(1);
    expect(services.system.playedHaptics).toHaveLength(1);
  });

  it('is not given by the second tap of a double tap on Show name', async () => {
    await launchStudy();

    fireEvent.press(getButton('Show name'));
    await pressButton('Right');

    expect(screen.getByText('0 this session')).toBeOnTheScreen();
  });
});

describe('under Reduce Motion', () => {
  beforeEach(() => jest.mocked(useReducedMotion).mockReturnValue(true));
  afterEach(() => jest.mocked(useReducedMotion).mockReturnValue(false));

  it('the card fades instead of moving', async () => {
    await launchWithNameRevealed();

    fireSwipe(200);
    await advanceTime(50);

    const style = getAnimatedStyle(screen.getByTestId('study-card'));
    expect(style.opacity).toBeLessThan(1);
    expect(style.transform).toBeUndefined();
    await waitUntilIdle();
  });
});

describe('without anyone to study', () => {
  it.each([
    ['an empty deck', []],
    ['a deck whose people are all excluded', [{ excluded: true }]],
  ])('%s asks for people', async (_, people) => {
    await launchStudy(buildDeckRecord({ people }));

    expect(getHeading('Add people to study')).toBeOnTheScreen();
  });
});
