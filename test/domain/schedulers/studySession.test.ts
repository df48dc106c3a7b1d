import { patchPerson } from '@/domain/decks/records';
import {
  acknowledgeIntroduction,
  addFace,
  answerCard,
  resumeSession,
  revealName,
  undoAnswer,
} from '@/domain/schedulers/studySession';
import { buildDeckRecord, buildStudiedRecord } from '@test/fixtures/buildDeckRecord';

import {
  ANSWER_TIME,
  getAskedIds,
  playAnswers,
  revealAndAnswer,
  startSeededSession,
} from './sessionSteps';

const studiedRecord = buildStudiedRecord({ personCount: 6 });

describe('an introduction card', () => {
  const session = startSeededSession(buildDeckRecord({ personCount: 4 }));

  it('changes neither cardCounter nor lastShownAt', () => {
    const { record } = acknowledgeIntroduction(session, 0);

    expect(record.deck.cardCounter).toBe(0);
    expect(record.people[0]).toMatchObject({ isIntroductionPending: false, lastShownAt: null });
  });

  it('cannot be answered', () => {
    expect(revealAndAnswer(session, true)).toBe(session);
  });

  it('is shown again in the next session if it was not acknowledged', () => {
    const { record } = acknowledgeIntroduction(session, 0);

    expect(startSeededSession(record).card).toEqual({ kind: 'introduction', personId: 'person-2' });
  });

  it('stays when Add Face queues another behind the pending ones', () => {
    let current = addFace(session, 0);

    for (const personId of ['person-1', 'person-2', 'person-3', 'person-4']) {
      expect(current.card).toEqual({ kind: 'introduction', personId });
      current = acknowledgeIntroduction(current, 0);
    }
  });
});

describe('a question', () => {
  const session = startSeededSession(studiedRecord);

  it('cannot be answered before the name is revealed', () => {
    expect(answerCard(session, true, ANSWER_TIME, 0)).toBe(session);
  });

  it('increases cardCounter once, when it is answered', () => {
    expect(revealName(session).record.deck.cardCounter).toBe(0);
    expect(revealAndAnswer(session, false).record.deck.cardCounter).toBe(1);
  });

  it('is dropped by Add Face without an answer', () => {
    const { answers, card, record } = addFace(revealName(session), 0);

    expect(card).toEqual({ kind: 'introduction', personId: 'person-4' });
    expect([answers.length, record.deck.cardCounter]).toEqual([0, 0]);
  });

  it.each([0, 0.5, 0.99])('that Add Face dropped is not next at random number %d', (number) => {
    const { card } = acknowledgeIntroduction(addFace(session, number), number);

    expect(card?.personId).not.toBe(session.card?.personId);
  });

  it('that was due and missed returns after one other card', () => {
    const record = buildStudiedRecord({ people: [{}, {}, { pendingQuizAt: 0 }] });

    const askedIds = getAskedIds(playAnswers(startSeededSession(record), [false, true, true]));

    expect(askedIds.map((id) => id === 'person-3')).toEqual([true, false, true]);
  });

  it('does not repeat the last person of the previous session', () => {
    const people = [{ lastShownAt: 4, pendingQuizAt: 0 }, {}];

    const { card } = startSeededSession(buildStudiedRecord({ cardCounter: 4, people }));

    expect(card?.personId).toBe('person-2');
  });
});

it('at least triples the share of cards of a known person after a miss', () => {
  const record = buildStudiedRecord({ people: Array(10).fill({ box: 4, everKnown: true }) });
  const session = startSeededSession(record);
  const personId = session.card?.personId;

  function countCards(isCorrect: boolean) {
    const answeredRecord = revealAndAnswer(session, isCorrect).record;
    // Without `lastShownAt`, the no-repeat rule does not keep the person out of the first draw.
    const drawRecord = patchPerson(answeredRecord, personId!, () => ({ lastShownAt: null }));
    return Array.from({ length: 1_000 }, (_, seed) =>
      startSeededSession(drawRecord, 'learn', seed),
    ).filter(({ card }) => card?.personId === personId).length;
  }

  expect(countCards(false)).toBeGreaterThanOrEqual(3 * countCards(true));
});

describe('resumeSession', () => {
  const session = revealAndAnswer(startSeededSession(studiedRecord), true);
  const personId = session.card!.personId;

  it('takes the edits from the stored record and the progress from the session', () => {
    const editedRecord = patchPerson(studiedRecord, personId, () => ({ name: 'Siobhán' }));

    const { record, card } = resumeSession(session, editedRecord, 0);

    expect(record).toEqual(patchPerson(session.record, personId, () => ({ name: 'Siobhán' })));
    expect(card).toEqual(session.card);
  });

  it('replaces the card of a person who was excluded', () => {
    const editedRecord = patchPerson(studiedRecord, personId, () => ({ excluded: true }));

    expect(resumeSession(session, editedRecord, 0).card?.personId).not.toBe(personId);
  });

  it('starts again if everyone in play was deleted', () => {
    const editedRecord = { ...studiedRecord, people: studiedRecord.people.slice(3) };

    const { card } = resumeSession(session, editedRecord, 0);

    expect(card).toEqual({ kind: 'introduction', personId: 'person-4' });
  });

  it('disables Undo', () => {
    const resumedSession = resumeSession(session, studiedRecord, 0);

    expect(undoAnswer(resumedSession)).toBe(resumedSession);
  });
});

describe('a check', () => {
  it('is shuffled, whatever quiz is due', () => {
    const record = buildStudiedRecord({ people: [{ pendingQuizAt: 0 }, {}, {}] });

    const firstIds = Array.from(
      { length: 20 },
      (_, seed) => startSeededSession(record, 'check', seed).card?.personId,
    );

    expect(new Set(firstIds).size).toBe(3);
  });

  it('introduces nobody', () => {
    const record = buildDeckRecord();

    expect(startSeededSession(record, 'check')).toMatchObject({ record, card: null });
  });
});
