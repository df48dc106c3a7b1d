import { applyAnswer } from '@/domain/schedulers/answerEffects';
import { buildStudiedRecord } from '@test/fixtures/buildDeckRecord';

import { ANSWER_TIME } from './sessionSteps';

function answerFirstPerson(progress, isCorrect) {
  const record = buildStudiedRecord({ cardCounter: 7, people: [progress, {}] });
  return applyAnswer(record, { personId: 'person-1', isCorrect }, ANSWER_TIME);
}

describe('a right answer', () => {
  it.each([
    ['starts a streak', { box: 1 }, { box: 1, correctStreak: 1 }],
    ['raises the box at a streak of 2', { correctStreak: 1 }, { box: 1, correctStreak: 0 }],
    ['does not set everKnown at box 2', { box: 1, correctStreak: 1 }, { everKnown: false }],
    ['sets everKnown at box 3', { box: 2, correctStreak: 1 }, { box: 3, everKnown: true }],
    ['keeps everKnown below box 3', { everKnown: true, correctStreak: 1 }, { everKnown: true }],
    ['stops at box 5', { box: 5, correctStreak: 1 }, { box: 5, correctStreak: 0 }],
    ['clears the pending quiz', { pendingQuizAt: 3 }, { pendingQuizAt: null }],
  ])('%s', (_, progress, expectedProgress) => {
    expect(answerFirstPerson(progress, true).people[0]).toMatchObject(expectedProgress);
  });
});

describe('a miss', () => {
  it.each([
    ['lowers the box by one', { box: 2 }, { box: 1 }],
    ['stops at box 0', { box: 0 }, { box: 0 }],
    ['sends a once known person to box 0', { box: 4, everKnown: true }, { box: 0 }],
    ['ends the streak', { correctStreak: 1 }, { correctStreak: 0 }],
    ['keeps the pending quiz', { pendingQuizAt: 3 }, { pendingQuizAt: 3 }],
  ])('%s', (_, progress, expectedProgress) => {
    expect(answerFirstPerson(progress, false).people[0]).toMatchObject(expectedProgress);
  });
});

it('counts the card, and records when the deck and the person were last studied', () => {
  const { deck, people } = answerFirstPerson({}, true);

  expect(deck).toMatchObject({ cardCounter: 8, lastStudiedAt: ANSWER_TIME.toISOString() });
  expect(people.map(({ lastShownAt }) => lastShownAt)).toEqual([8, null]);
});
