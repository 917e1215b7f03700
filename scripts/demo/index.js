// Serves a filled-in sample team from a folder of its own, which is removed on exit.
import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { serve } from '../../server/commands/serve.js';
import { readConfig } from '../../server/config.js';
import { fillSampleTeam } from './sampleTeam.js';

const dataDir = mkdtempSync(join(tmpdir(), 'team-attendance-demo-'));
process.on('exit', () => rmSync(dataDir, { recursive: true, force: true }));

// Its own port keeps the browser's copy of the demo apart from that of `npm start`.
const { PORT = '3001', HOST } = process.env;
const config = readConfig({ PORT, HOST, DATA_DIR: dataDir });
const password = randomBytes(5).toString('hex');

const { people, code } = await fillSampleTeam(config, password);
console.log(`Sample team. Everyone's password is ${password}, and the invite code is ${code}.`);
for (const { role, leadsCrew, email } of people) {
  console.log(`  ${(leadsCrew ? 'lead' : role).padEnd(7)} ${email}`);
}
await serve(config);
