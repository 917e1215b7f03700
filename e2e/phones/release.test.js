import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import vm from 'node:vm';

import { startServer } from '../support/server.js';
import { DEVICE_JOURNEYS } from './deviceJourneys.js';
import { JOURNEYS } from './journeys.js';
import { buildOf, exportRelease } from './rig/build.js';
import { createPhone } from './rig/phone.js';
import { createRuntime } from './rig/runtime.js';
import { spanishDay } from './spanishDay.js';
import { chooseServer, DATE } from './steps.js';

/** A new phone and a server with one team, at 08:00. */
async function setUp(t, build) {
  const server = await startServer();
  const setClock = (time) => server.setTime(`${DATE}T${time}:00Z`);
  setClock('08:00');
  const phone = createPhone(build, server);
  t.after(() => {
    phone.kill();
    return server.stop();
  });
  return { server, setClock, phone, team: await server.addTeam() };
}

// Each passes under jest, which has Node's globals and lets a View hold text.
const PLANTED_FAULTS = [
  {
    name: 'a global that phones lack',
    change: ['new Uint8Array(16)', 'Buffer.alloc(16)'],
    complaint: /Buffer is not defined/,
  },
  {
    name: 'a bare string',
    change: ['children:[', 'children:[String(0),'],
    complaint: /bare string "0"/,
  },
];

const ALL_JOURNEYS = { ...JOURNEYS, ...DEVICE_JOURNEYS, 'a working day in Spanish': spanishDay };

test('a phone has no plural rules of its own, as on Hermes', () => {
  const { context } = createRuntime({ now: Date.now, complain: assert.fail });
  assert.equal(vm.runInContext('typeof Intl.PluralRules', context), 'undefined');
});

for (const platform of ['android', 'ios']) {
  describe(`the ${platform} release bundle`, () => {
    let bundle;
    let build;
    before(async () => {
      bundle = await exportRelease(platform);
      build = buildOf(platform, bundle);
    });

    for (const [name, journey] of Object.entries(ALL_JOURNEYS)) {
      test(name, async (t) => {
        const world = await setUp(t, build);
        await journey(world);
        assert.deepEqual(world.phone.complaints, []);
      });
    }

    for (const { name, change, complaint } of PLANTED_FAULTS) {
      test(`fails once it has ${name}`, async (t) => {
        const { phone } = await setUp(t, buildOf(platform, bundle.replaceAll(...change)));
        await assert.rejects(chooseServer(phone), complaint);
      });
    }
  });
}
