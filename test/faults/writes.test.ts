import { describeAtomicWrite } from './faultHarness';
import { SCENARIOS } from './scenarios';

// Run time grows with the square of the person count, and two people reach every kind of call.
jest.mock('@/features/decks/samplePeople', () => {
  const actualModule = jest.requireActual('@/features/decks/samplePeople');
  return { ...actualModule, SAMPLE_PEOPLE: actualModule.SAMPLE_PEOPLE.slice(0, 2) };
});

for (const [name, scenario] of Object.entries(SCENARIOS)) describeAtomicWrite(name, scenario);
