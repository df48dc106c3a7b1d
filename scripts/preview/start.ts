import path from 'node:path';
import { parseArgs } from 'node:util';

import { PREVIEW_ROOT, runExpo } from './runExpo';

const { port } = parseArgs({ options: { port: { type: 'string', default: '8081' } } }).values;

console.log(`
Byname preview:  http://localhost:${port}
A PDF to import: ${path.join(PREVIEW_ROOT, 'demo-roster.pdf')}
Example decks:   http://localhost:${port}/?scenario=decks

The first page load builds the bundle, which takes a minute or two.
`);

void runExpo(['start', PREVIEW_ROOT, '--web', '--port', String(port)]);
