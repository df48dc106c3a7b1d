import {
  getIntroductionQueue,
  introduceInitialPeople,
  introduceNextPerson,
  isReadyForNewFace,
  prioritizeIntroduction,
} from '@/domain/schedulers/introductions';
import { buildDeckRecord, buildStudiedRecord } from '@test/fixtures/buildDeckRecord';

function getPendingIds({ people }) {
  return people.filter((person) => person.isIntroductionPending).map(({ id }) => id);
}

describe('introduceInitialPeople', () => {
  it('puts three people in play at once, each with an introduction and no quiz', () => {
    const { people } = introduceInitialPeople(buildDeckRecord({ personCount: 4 }));

    const introduced = { introducedAt: 0, isIntroductionPending: true, pendingQuizAt: null };
    expect(people).toMatchObject([introduced, introduced, introduced, { introducedAt: null }]);
  });

  it('follows sortIndex and skips excluded people', () => {
    const record = buildDeckRecord({
      personCount: 5,
      people: [{ sortIndex: 9 }, { excluded: true }],
    });

    expect(getPendingIds(introduceInitialPeople(record))).toEqual([
      'person-3',
      'person-4',
      'person-5',
    ]);
  });

  it('adds nobody while someone is in play', () => {
    const record = buildStudiedRecord({ personCount: 4, people: [{}] });

    expect(introduceInitialPeople(record)).toBe(record);
  });

  it('starts again if everyone in play was excluded', () => {
    const record = buildStudiedRecord({ personCount: 3, people: [{ excluded: true }] });

    expect(getPendingIds(introduceInitialPeople(record))).toEqual(['person-2', 'person-3']);
  });
});

describe('introduceNextPerson', () => {
  it('schedules the quiz three cards after the introduction', () => {
    const record = buildStudiedRecord({ personCount: 4, cardCounter: 7 });

    const { people } = introduceNextPerson(record);

    expect(people[3]).toMatchObject({ introducedAt: 7, pendingQuizAt: 10 });
  });

  it('changes nothing once everyone is introduced', () => {
    const record = buildStudiedRecord();

    expect(introduceNextPerson(record)).toBe(record);
  });
});

describe('prioritizeIntroduction', () => {
  it('moves the person to the front and keeps the order of the others', () => {
    const record = buildStudiedRecord({ personCount: 5, people: [{}] });

    const { people } = prioritizeIntroduction(record, 'person-4');

    expect(getIntroductionQueue(people).map(({ id }) => id)).toEqual([
      'person-4',
      'person-2',
      'person-3',
      'person-5',
    ]);
  });
});

describe('isReadyForNewFace', () => {
  it.each([
    [true, 'everyone in play has left box 0', [{ box: 1 }, { excluded: true }], 3],
    [false, 'someone in play is in box 0', [{ box: 1 }, { box: 0 }], 3],
    [false, 'nobody is left to introduce', [{ box: 1 }], 1],
  ])('is %s if %s', (expectedResult, _, people, personCount) => {
    const record = buildStudiedRecord({ people, personCount });

    expect(isReadyForNewFace(record.people)).toBe(expectedResult);
  });
});
