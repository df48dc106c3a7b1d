import * as fc from 'fast-check';

import { isInPlay } from '@/domain/decks/progress';
import { findPerson } from '@/domain/decks/records';
import { deckRecordSchema } from '@/domain/entities/deck';
import {
  acknowledgeIntroduction,
  addFace,
  predictNextCard,
  type StudySession,
  undoAnswer,
} from '@/domain/schedulers/studySession';
import { buildDeckRecord, buildStudiedRecord } from '@test/fixtures/buildDeckRecord';

import { getAskedIds, playAnswers, revealAndAnswer, startSeededSession } from './sessionSteps';

fc.configureGlobal({ seed: 1, numRuns: 200 });

const randomNumbers = fc.nat(999).map((thousandths) => thousandths / 1_000);
const boxes = fc.nat(5);

const people = fc.oneof(
  fc.record({ excluded: fc.boolean() }),
  fc.record({ introducedAt: fc.constant(0), box: boxes, everKnown: fc.boolean() }),
  fc.record({ introducedAt: fc.constant(0), excluded: fc.boolean(), pendingQuizAt: fc.nat(5) }),
);

/** At least the first person is included. */
const records = fc
  .array(people, { maxLength: 10 })
  .map((otherPeople) => buildDeckRecord({ people: [{}, ...otherPeople] }));

const steps = fc.tuple(
  fc.constantFrom('right', 'right', 'wrong', 'addFace', 'undo'),
  randomNumbers,
);

function applyStep(session: StudySession, [action, randomNumber]: [string, number]) {
  if (action === 'addFace') return addFace(session, randomNumber);
  if (action === 'undo') return undoAnswer(session);
  if (session.card?.kind === 'introduction') return acknowledgeIntroduction(session, randomNumber);
  return revealAndAnswer(session, action === 'right', randomNumber);
}

/** Sessions after any sequence of the user's actions. */
const sessions = fc
  .tuple(records, fc.nat(), fc.array(steps, { maxLength: 40, size: 'max' }))
  .map(([record, seed, stepList]) =>
    stepList.reduce(applyStep, startSeededSession(record, 'learn', seed)),
  );

const questionSessions = sessions.filter(({ card }) => card?.kind === 'question');

function checkEachAnswer(check: (session: StudySession, nextSession: StudySession) => void) {
  fc.assert(
    fc.property(questionSessions, fc.boolean(), randomNumbers, (session, isCorrect, number) =>
      check(session, revealAndAnswer(session, isCorrect, number)),
    ),
  );
}

describe('every session', () => {
  it.each<[string, (session: StudySession) => void]>([
    [
      'shows a person who is in play',
      ({ record, card }) => expect(isInPlay(findPerson(record, card!.personId)!)).toBe(true),
    ],
    [
      'has a record that can be stored',
      ({ record }) => expect(deckRecordSchema.parse(record)).toEqual(record),
    ],
    [
      'has counted exactly its answers',
      ({ record, answers }) => expect(record.deck.cardCounter).toBe(answers.length),
    ],
    [
      'asks a question only when no introduction is pending',
      ({ record, card }) => {
        const isPending = record.people.some((person) => person.isIntroductionPending);
        expect(card?.kind).toBe(isPending ? 'introduction' : 'question');
      },
    ],
  ])('%s', (_, check) => {
    fc.assert(fc.property(sessions, check));
  });
});

describe('every answer', () => {
  it('is followed by the card that predictNextCard gave', () => {
    checkEachAnswer((session, { card }) => expect(card).toEqual(predictNextCard(session)));
  });

  it('is followed by another person, unless only one is in play', () => {
    checkEachAnswer((session, { card, record }) => {
      const isRepeated = card?.personId === session.card?.personId;
      expect(isRepeated).toBe(record.people.filter(isInPlay).length === 1);
    });
  });

  it('changes only its own person', () => {
    checkEachAnswer((session, { record }) => {
      const changedPeople = record.people.filter(
        (person) => !session.record.people.includes(person),
      );
      expect(changedPeople.map(({ id }) => id)).toEqual([session.card?.personId]);
    });
  });

  it('is reverted by Undo', () => {
    checkEachAnswer(({ record, card, answers }, nextSession) =>
      expect(undoAnswer(nextSession)).toMatchObject({ record, card, answers, undoTarget: null }),
    );
  });
});

it('follows every introduction with the card that predictNextCard gave', () => {
  const introductionSessions = sessions.filter(({ card }) => card?.kind === 'introduction');

  fc.assert(
    fc.property(introductionSessions, randomNumbers, (session, number) => {
      expect(acknowledgeIntroduction(session, number).card).toEqual(predictNextCard(session));
    }),
  );
});

it('asks about a new face on the fourth card, whatever the answers', () => {
  const peopleInPlay = fc.array(fc.record({ box: boxes }), { minLength: 2 });
  const answerLists = fc.array(fc.boolean(), { minLength: 4, maxLength: 4 });

  fc.assert(
    fc.property(peopleInPlay, answerLists, fc.nat(), (people, answers, seed) => {
      const personCount = people.length + 1;
      const session = startSeededSession(
        buildStudiedRecord({ people, personCount }),
        'learn',
        seed,
      );

      const played = playAnswers(acknowledgeIntroduction(addFace(session, 0), 0), answers, seed);

      expect(getAskedIds(played).indexOf(`person-${personCount}`)).toBe(3);
    }),
  );
});

it('asks about each person in play exactly once in a check', () => {
  fc.assert(
    fc.property(records, fc.nat(), fc.boolean(), (record, seed, isCorrect) => {
      const answers = Array(record.people.length + 1).fill(isCorrect);

      const played = playAnswers(startSeededSession(record, 'check', seed), answers);

      const expectedIds = record.people.filter(isInPlay).map(({ id }) => id);
      expect(getAskedIds(played).sort()).toEqual(expectedIds.sort());
    }),
  );
});
