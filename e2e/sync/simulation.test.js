import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startServer } from '../../server/test/support/server.js';
import { simulate } from './simulation.js';

const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const SEEDS = Number(process.env.SEEDS ?? 300);

async function runSeeds(first, count, options) {
  const server = await startServer(options?.withRestores && { postgres: false });
  const shown = [];
  for (let seed = first; seed < first + count; seed++) {
    const taps = await simulate(server, { seed, ...options }).catch((error) => {
      throw new Error(`Seed ${seed}: ${error.message}`, { cause: error });
    });
    shown.push(...taps);
  }
  return shown;
}

test(`no fault loses, doubles or misattributes a tap in ${SEEDS} seeded runs`, async (t) => {
  const shownTaps = (await runSeeds(FIRST_SEED, SEEDS)).length;
  t.diagnostic(`${shownTaps} taps showed success`);
  assert.ok(shownTaps > SEEDS, 'the runs made too few taps to prove anything');
});

// A backup copies the whole database, so each server takes only a few runs.
const RUNS_PER_SERVER = 10;
const RESTORE_SEEDS = Math.ceil(SEEDS / 3 / RUNS_PER_SERVER) * RUNS_PER_SERVER;

test(`nor does a restore from a backup, in ${RESTORE_SEEDS} more`, async (t) => {
  for (let seed = FIRST_SEED; seed < FIRST_SEED + RESTORE_SEEDS; seed += RUNS_PER_SERVER) {
    await t.test(`from seed ${seed}`, async () => {
      const shownTaps = (await runSeeds(seed, RUNS_PER_SERVER, { withRestores: true })).length;
      assert.ok(shownTaps > RUNS_PER_SERVER, 'the runs made too few taps to prove anything');
    });
  }
});

const CREW_SEEDS = Math.ceil(SEEDS / 3 / 2 / RUNS_PER_SERVER) * 2 * RUNS_PER_SERVER;

test(`nor do two leads who share their people, in ${CREW_SEEDS} more, half with restores`, async (t) => {
  for (let run = 0; run < CREW_SEEDS; run += RUNS_PER_SERVER) {
    await t.test(`from seed ${FIRST_SEED + run}`, async (part) => {
      const options = { withCrews: true, withRestores: run % (2 * RUNS_PER_SERVER) > 0 };
      const shown = await runSeeds(FIRST_SEED + run, RUNS_PER_SERVER, options);
      const forCrews = shown.filter(({ punches }) => punches.some((punch) => punch.forMemberId));
      part.diagnostic(`${forCrews.length} of ${shown.length} taps went for a crew`);
      assert.ok(
        forCrews.length > RUNS_PER_SERVER,
        'too few taps went for a crew to prove anything',
      );
    });
  }
});

const withSender = (name, change) => (parts) => ({
  ...parts,
  calls: {
    ...parts.calls,
    as(userId) {
      const calls = parts.calls.as(userId);
      return { ...calls, [name]: (batch) => change(batch, calls[name], parts) };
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
  const tamper = withSender('sendPunches', (batch, send, { newId }) =>
    send(batch).catch(async (error) => {
      await send({ ...batch, punches: batch.punches.map((punch) => ({ ...punch, id: newId() })) });
      throw error;
    }),
  );
  await assert.rejects(runSeeds(1, 100, { tamper }), /nobody made/);
});

test('it catches a planted bug: a crew’s punches credited to the lead', async () => {
  const tamper = withSender('sendCrewPunches', (batch, send) =>
    send({ ...batch, punches: batch.punches.map((punch) => ({ ...punch, forMemberId: null })) }),
  );
  await assert.rejects(runSeeds(1, 20, { tamper, withCrews: true }), /wrong person/);
});
