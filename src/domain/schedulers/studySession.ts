import { type Answer, applyAnswer } from './answerEffects';
import { completeIntroduction, introduceInitialPeople, introduceNextPerson } from './introductions';
import { selectNextCard, type StudyCard } from './selectNextCard';
import { copyProgress, isInPlay, isKnown } from '../decks/progress';
import { findPerson } from '../decks/records';
import type { DeckRecord } from '../entities/deck';

/** `learn` follows the scheduler. `check` asks about each person in play once. */
export type StudyMode = 'learn' | 'check';

export type StudySession = {
  mode: StudyMode;
  record: DeckRecord;
  /** Null when there is nobody to study, or when a check is complete. */
  card: StudyCard | null;
  /** Increases with every card, also when the same person is shown again. */
  cardSequence: number;
  isRevealed: boolean;
  /** The person whom the next draw must not repeat. */
  previousPersonId: string | null;
  /** Drawn one card ahead, so that the next card is known and its portrait can be loaded. */
  nextRandomNumber: number;
  /** In `check` mode, the ids of the people who are not yet answered, in order. */
  checkQueue: string[];
  answers: Answer[];
  initiallyKnownIds: string[];
  /** The session before the last answer, while that answer can be undone. */
  undoTarget: StudySession | null;
};

type GetRandomNumber = () => number;

export function startSession(
  record: DeckRecord,
  mode: StudyMode,
  getRandomNumber: GetRandomNumber,
): StudySession {
  const { deck, people } = record;
  const session: StudySession = {
    mode,
    record: mode === 'learn' ? introduceInitialPeople(record) : record,
    card: null,
    cardSequence: 0,
    isRevealed: false,
    previousPersonId: people.find((person) => person.lastShownAt === deck.cardCounter)?.id ?? null,
    nextRandomNumber: getRandomNumber(),
    checkQueue: mode === 'check' ? shuffleIdsInPlay(record, getRandomNumber) : [],
    answers: [],
    initiallyKnownIds: people.filter(isKnown).map((person) => person.id),
    undoTarget: null,
  };
  return showNextCard(session, getRandomNumber());
}

export function revealName(session: StudySession): StudySession {
  return session.card?.kind === 'question' ? { ...session, isRevealed: true } : session;
}

/** Ignored unless a question is showing with its name revealed. */
export function answerCard(
  session: StudySession,
  isCorrect: boolean,
  answeredAt: Date,
  randomNumber: number,
): StudySession {
  if (!session.card || !session.isRevealed) return session;
  const answer = { personId: session.card.personId, isCorrect };
  const answeredSession: StudySession = {
    ...session,
    record: applyAnswer(session.record, answer, answeredAt),
    previousPersonId: answer.personId,
    checkQueue: session.checkQueue.slice(1),
    answers: [...session.answers, answer],
    undoTarget: { ...session, undoTarget: null },
  };
  return showNextCard(answeredSession, randomNumber);
}

export function undoAnswer(session: StudySession): StudySession {
  if (!session.undoTarget) return session;
  return { ...session.undoTarget, cardSequence: session.cardSequence + 1 };
}

export function acknowledgeIntroduction(session: StudySession, randomNumber: number): StudySession {
  if (session.card?.kind !== 'introduction') return session;
  const { personId } = session.card;
  // A scheduled quiz already keeps this person out of the draw. The no-repeat rule then stays
  // with the person whose question Add Face dropped.
  const hasScheduledQuiz = findPerson(session.record, personId)?.pendingQuizAt !== null;
  const acknowledgedSession: StudySession = {
    ...session,
    record: completeIntroduction(session.record, personId),
    previousPersonId: hasScheduledQuiz ? session.previousPersonId : personId,
    undoTarget: null,
  };
  return showNextCard(acknowledgedSession, randomNumber);
}

/** Drops a showing question without an answer. During an introduction, queues behind it. */
export function addFace(session: StudySession, randomNumber: number): StudySession {
  const record = introduceNextPerson(session.record);
  if (record === session.record) return session;
  const extendedSession = { ...session, record, undoTarget: null };
  if (session.card?.kind !== 'question') return extendedSession;
  return showNextCard(
    { ...extendedSession, previousPersonId: session.card.personId },
    randomNumber,
  );
}

/** Continues after people were edited, added, excluded or deleted in `editedRecord`. */
export function resumeSession(
  session: StudySession,
  editedRecord: DeckRecord,
  randomNumber: number,
): StudySession {
  const record = copyProgress(session.record, editedRecord);
  const idsInPlay = new Set(record.people.filter(isInPlay).map((person) => person.id));
  const resumedSession: StudySession = {
    ...session,
    record: session.mode === 'learn' ? introduceInitialPeople(record) : record,
    checkQueue: session.checkQueue.filter((personId) => idsInPlay.has(personId)),
    undoTarget: null,
  };
  const isCardValid = session.card !== null && idsInPlay.has(session.card.personId);
  return isCardValid ? resumedSession : showNextCard(resumedSession, randomNumber);
}

/** An answer changes only its own person, who cannot be next, so either answer gives this card. */
export function predictNextCard(session: StudySession): StudyCard | null {
  const nextSession =
    session.card?.kind === 'introduction'
      ? acknowledgeIntroduction(session, 0)
      : answerCard(revealName(session), true, new Date(0), 0);
  return nextSession.card;
}

function showNextCard(session: StudySession, nextRandomNumber: number): StudySession {
  return {
    ...session,
    card: selectCard(session),
    cardSequence: session.cardSequence + 1,
    isRevealed: false,
    nextRandomNumber,
  };
}

function selectCard(session: StudySession): StudyCard | null {
  if (session.mode === 'learn') {
    return selectNextCard(session.record, session.previousPersonId, session.nextRandomNumber);
  }
  const [personId] = session.checkQueue;
  return personId === undefined ? null : { kind: 'question', personId };
}

function shuffleIdsInPlay(record: DeckRecord, getRandomNumber: GetRandomNumber): string[] {
  return record.people
    .filter(isInPlay)
    .map((person) => ({ id: person.id, sortKey: getRandomNumber() }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ id }) => id);
}
