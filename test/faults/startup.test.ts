import { describeInterruptedStartup } from './faultHarness';
import { SCENARIOS } from './scenarios';

// One write for each kind of unfinished change that startup can find.
const SCENARIO_NAMES = [
  'save an import',
  'replace a photo',
  'delete a deck',
  'delete all data',
] as const;

for (const name of SCENARIO_NAMES) describeInterruptedStartup(name, SCENARIOS[name]);
