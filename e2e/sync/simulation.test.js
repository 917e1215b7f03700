import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startServer } from '../../server/test/support/server.js';
import { simulate } from './simulation.js';

const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const SEEDS = Number(process.env.SEEDS ?? 300);

async function runSeeds(first, count, options) {
  const server = await startServer(options?.withRestores && { postgres: false });
  let shownTaps = 0;
  for (let seed = first; seed < first + count; seed++) {
    shownTaps += await simulate(server, { seed, ...options }).catch((error) => {
      error.message = `Seed ${seed}: ${error.message}`;
      throw error;
    });
  }
  return shownTaps;
}

test(`no fault loses, doubles or misattributes a tap in ${SEEDS} seeded runs`, async (t) => {
  const shownTaps = await runSeeds(FIRST_SEED, SEEDS);
  t.diagnostic(`${shownTaps} taps showed success`);
  assert.ok(shownTaps > SEEDS, 'the runs made too few taps to prove anything');
});

// A backup copies the whole database, so each server takes only a few runs.
const RUNS_PER_SERVER = 10;
const RESTORE_SEEDS = Math.ceil(SEEDS / 3 / RUNS_PER_SERVER) * RUNS_PER_SERVER;

test(`nor does a restore from a backup, in ${RESTORE_SEEDS} more`, async (t) => {
  for (let seed = FIRST_SEED; seed < FIRST_SEED + RESTORE_SEEDS; seed += RUNS_PER_SERVER) {
    await t.test(`from seed ${seed}`, async () => {
      const shownTaps = await runSeeds(seed, RUNS_PER_SERVER, { withRestores: true });
      assert.ok(shownTaps > RUNS_PER_SERVER, 'the runs made too few taps to prove anything');
    });
  }
});

const withSender = (change) => (parts) => ({
  ...parts,
  calls: {
    ...parts.calls,
    as(userId) {
      const calls = parts.calls.as(userId);
      return { ...calls, sendPunches: (batch) => change(batch, calls.sendPunches, parts) };
    },
  },
});

test('it catches a planted bug: success shown before the write is on disk', async () => {
  const tamper = ({ storage, ...parts }) => ({
    ...parts,
    storage: {
      ...storage,
      async set(key, text) {
        const writing = storage.set(key, text);
        if (key.startsWith('outbox/')) writing.catch(() => {});
        else await writing;
      },
    },
  });
  await assert.rejects(runSeeds(1, 100, { tamper }), /showed success was lost/);
});

test('it catches a planted bug: a retry under new ids', async () => {
  const tamper = withSender((batch, send, { newId }) =>
    send(batch).catch(async (error) => {
      await send({ ...batch, punches: batch.punches.map((punch) => ({ ...punch, id: newId() })) });
      throw error;
    }),
  );
  await assert.rejects(runSeeds(1, 100, { tamper }), /never made|half a tap/);
});
