import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { test } from 'node:test';

import Database from 'better-sqlite3';

import { DAY, HOUR, toInstant } from '#rules';

import { SQLITE_FILE } from '../db/connect.js';
import { copyReleasedData, openReleasedData, readAnswers, RELEASES } from './support/release.js';
import { ok } from './support/server.js';

const LONG_DAY = [{ since: null, timeZone: 'UTC', stdStart: '06:00', stdEnd: '18:00' }];

/** A release's data for a team of 12-hour days, in which a member also has `[type, ms, columns]` punches. */
async function upgradeWith(version, punchesUpTo) {
  const now = Date.parse((await readAnswers(version)).now);
  const midnight = now - (now % DAY);
  const storage = await copyReleasedData(version);
  const file = new Database(join(storage.dataDir, SQLITE_FILE));
  file.prepare('update orgs set hoursHistory = ?').run(JSON.stringify(LONG_DAY));
  const model = file.prepare('select * from punches where distanceM is not null').get();
  for (const [type, time, columns] of punchesUpTo(midnight)) {
    const date = toInstant(time).slice(0, 10);
    const row = { ...model, id: randomUUID(), type, deviceTime: time, date, ...columns };
    const names = Object.keys(row);
    const values = names.map((name) => `@${name}`);
    file.prepare(`insert into punches (${names}) values (${values})`).run(row);
  }
  file.close();

  const server = await openReleasedData(version, storage);
  async function dayAt(time) {
    const date = toInstant(time).slice(0, 10);
    const url = `/days?from=${date}&to=${date}&memberId=${model.memberId}`;
    return (await ok(server.owner.get(url))).days[0];
  }
  return { ...server, midnight, dayAt };
}

for (const version of RELEASES) {
  test(`an upgrade from ${version} raises a new flag on no day over 31 days old`, async () => {
    const AGES = [31, 32];
    const { dayAt, midnight } = await upgradeWith(version, (today) =>
      AGES.flatMap((age) => [
        ['clock_in', today - age * DAY + 8 * HOUR, { distanceM: 2500 }],
        ['clock_out', today - age * DAY + 12 * HOUR],
      ]),
    );
    const days = await Promise.all(AGES.map((age) => dayAt(midnight - age * DAY)));
    assert.deepEqual(
      days.map(({ flags }) => flags),
      [['far_from_site'], []],
    );
  });

  test(`an upgrade from ${version} leaves a forgotten shift overdue when it was`, async () => {
    // The second clock-in comes after the old limit of 16 hours, and before the new one of 18.
    const forgotten = (midnight) => [
      ['clock_in', midnight + 5 * HOUR],
      ['clock_in', midnight + 22 * HOUR],
      ['clock_out', midnight + 23 * HOUR],
    ];
    const server = await upgradeWith(version, (today) => forgotten(today - 20 * DAY));
    const { dayAt, midnight, owner } = server;
    assert.equal((await dayAt(midnight - 20 * DAY)).workedMin, 60);

    const { upgrades } = await ok(owner.get('/settings'));
    assert.deepEqual(upgrades, [{ at: server.clock(), from: RELEASES.indexOf(version) + 1 }]);
  });
}
