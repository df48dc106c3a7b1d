import path from 'node:path';

import { writeDemoRoster } from './writeDemoRoster';
import { writeIcons } from './writeIcons';
import { writeSamplePortraits } from './writeSamplePortraits';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

void Promise.all([
  writeIcons(path.join(REPOSITORY_ROOT, 'assets')),
  writeSamplePortraits(path.join(REPOSITORY_ROOT, 'assets/sample')),
  writeDemoRoster(path.join(REPOSITORY_ROOT, 'dev/demo-roster.pdf')),
]);
