import { summarizeSession } from '@/domain/schedulers/sessionSummary';
import { buildStudiedRecord } from '@test/fixtures/buildDeckRecord';

import { playAnswers, startSeededSession } from './sessionSteps';

describe('summarizeSession', () => {
  const session = startSeededSession(buildStudiedRecord({ people: Array(5).fill({}) }));

  it('gives nothing for four answers', () => {
    expect(summarizeSession(playAnswers(session, Array(4).fill(true)))).toBeNull();
  });

  it('rounds the share of right answers', () => {
    const summary = summarizeSession(playAnswers(session, [true, true, true, true, false, false]));

    expect(summary).toMatchObject({ answerCount: 6, correctPercent: 67 });
  });

  it('counts only the people who became known in this session', () => {
    const people = [{ box: 3 }, { box: 2, correctStreak: 1 }];
    const check = startSeededSession(buildStudiedRecord({ people }), 'check');

    expect(summarizeSession(playAnswers(check, [true, true]))?.newlyKnownCount).toBe(1);
  });

  it('lists the three most missed people, the most missed first', () => {
    const answers = [1, 2, 2, 2, 3, 3, 4, 4, 4, 4].map((number) => ({
      personId: `person-${number}`,
      isCorrect: false,
    }));

    const summary = summarizeSession({ ...session, answers });

    expect(summary?.missedPeople.map(({ id }) => id)).toEqual(['person-4', 'person-2', 'person-3']);
  });
});
