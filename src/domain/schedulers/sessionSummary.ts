import type { StudySession } from './studySession';
import { isInPlay, isKnown } from '../decks/progress';
import type { Person } from '../entities/person';

const MIN_SUMMARY_ANSWER_COUNT = 5;
const MAX_MISSED_PERSON_COUNT = 3;

export type SessionSummary = {
  answerCount: number;
  correctPercent: number;
  /** People who are known now and were not when the session started. */
  newlyKnownCount: number;
  /** The most missed first. */
  missedPeople: Person[];
};

/** Returns null for a session of fewer than five answers, unless it is a complete check. */
export function summarizeSession(session: StudySession): SessionSummary | null {
  const { answers, record } = session;
  const isCompleteCheck = session.mode === 'check' && session.card === null;
  if (answers.length < (isCompleteCheck ? 1 : MIN_SUMMARY_ANSWER_COUNT)) return null;

  const correctCount = answers.filter((answer) => answer.isCorrect).length;
  const initiallyKnownIds = new Set(session.initiallyKnownIds);
  return {
    answerCount: answers.length,
    correctPercent: Math.round((100 * correctCount) / answers.length),
    newlyKnownCount: record.people.filter(
      (person) => isKnown(person) && !initiallyKnownIds.has(person.id),
    ).length,
    missedPeople: findMostMissedPeople(session),
  };
}

function findMostMissedPeople({ answers, record }: StudySession): Person[] {
  const missCountById = new Map<string, number>();
  const getMissCount = (personId: string): number => missCountById.get(personId) ?? 0;
  for (const { personId, isCorrect } of answers) {
    if (!isCorrect) missCountById.set(personId, getMissCount(personId) + 1);
  }
  return record.people
    .filter((person) => isInPlay(person) && getMissCount(person.id) > 0)
    .sort((left, right) => getMissCount(right.id) - getMissCount(left.id))
    .slice(0, MAX_MISSED_PERSON_COUNT);
}
