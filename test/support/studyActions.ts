import { screen, within } from 'expo-router/testing-library';

import type { DeckRecord } from '@/domain/entities/deck';

import { fireGesture, getImageUri, pressButton, waitUntilIdle } from './interactions';
import { openDeck } from './launchApp';

/** Launches on Deck detail and presses Study, so that Close returns to the deck. */
export async function openStudy(record: DeckRecord) {
  const services = await openDeck(record);
  await pressButton('Study');
  return services;
}

/** Identifies a person from `buildDeckRecord` by their portrait, as the user does. */
export function getShownPersonId(testId = 'study-card') {
  const container = screen.getByTestId(testId, { includeHiddenElements: true });
  const portrait = within(container).getByTestId('portrait', { includeHiddenElements: true });
  return getImageUri(portrait).match(/(person-\d+)-original/)?.[1];
}

/** Reveals and answers one card per answer. Returns the ids of the people who were asked. */
export async function answerCards(...answers: ('Right' | 'Wrong')[]) {
  const personIds: (string | undefined)[] = [];
  for (const answer of answers) {
    personIds.push(getShownPersonId());
    await pressButton('Show name', answer);
  }
  return personIds;
}

export function fireSwipe(translationX: number, velocityX = 0) {
  fireGesture('study-swipe', [{ translationX: 0 }, { translationX, velocityX }]);
}

/** A positive `translationX` is to the right. */
export async function swipeCard(translationX: number, velocityX = 0) {
  fireSwipe(translationX, velocityX);
  await waitUntilIdle();
}
