import { KNOWN_BOX } from '../decks/progress';
import { patchPerson } from '../decks/records';
import type { DeckRecord } from '../entities/deck';
import { MAX_BOX, type PersonProgress } from '../entities/person';

const PROMOTION_STREAK = 2;

export type Answer = { personId: string; isCorrect: boolean };

export function applyAnswer(record: DeckRecord, answer: Answer, answeredAt: Date): DeckRecord {
  const cardCounter = record.deck.cardCounter + 1;
  const { people } = patchPerson(record, answer.personId, (person) => ({
    ...(answer.isCorrect ? getCorrectEffects(person) : getMissedEffects(person)),
    lastShownAt: cardCounter,
  }));
  return { deck: { ...record.deck, cardCounter, lastStudiedAt: answeredAt.toISOString() }, people };
}

function getCorrectEffects(progress: PersonProgress): Partial<PersonProgress> {
  const correctStreak = progress.correctStreak + 1;
  if (correctStreak < PROMOTION_STREAK) return { correctStreak, pendingQuizAt: null };

  const box = Math.min(progress.box + 1, MAX_BOX);
  const everKnown = progress.everKnown || box >= KNOWN_BOX;
  return { box, everKnown, correctStreak: 0, pendingQuizAt: null };
}

function getMissedEffects(progress: PersonProgress): Partial<PersonProgress> {
  return { box: progress.everKnown ? 0 : Math.max(progress.box - 1, 0), correctStreak: 0 };
}
