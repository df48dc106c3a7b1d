import type { DeckRecord } from '@/domain/entities/deck';
import {
  answerCard,
  revealName,
  startSession,
  type StudyMode,
  type StudySession,
} from '@/domain/schedulers/studySession';
import { createSeededRandom, INITIAL_TIME } from '@test/fakes/createFakeSystem';

export const ANSWER_TIME = new Date(INITIAL_TIME);

export function startSeededSession(record: DeckRecord, mode: StudyMode = 'learn', seed = 1) {
  return startSession(record, mode, createSeededRandom(seed));
}

export function revealAndAnswer(session: StudySession, isCorrect: boolean, randomNumber = 0.5) {
  return answerCard(revealName(session), isCorrect, ANSWER_TIME, randomNumber);
}

/** Gives each of `answers` in turn. */
export function playAnswers(session: StudySession, answers: boolean[], seed = 1) {
  const getRandomNumber = createSeededRandom(seed);
  return answers.reduce(
    (current, isCorrect) => revealAndAnswer(current, isCorrect, getRandomNumber()),
    session,
  );
}

export function getAskedIds({ answers }: StudySession) {
  return answers.map(({ personId }) => personId);
}
