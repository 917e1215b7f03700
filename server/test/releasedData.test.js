import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertAnswersAsReleased, openReleasedData, RELEASES } from './support/release.js';
import { ok } from './support/server.js';

for (const version of RELEASES) {
  test(`the data folder of ${version} opens with every figure unchanged`, async () => {
    await assertAnswersAsReleased(await openReleasedData(version));
  });
}

test("the upgrade raises this release's flags on the days that were stored", async () => {
  const { owner } = await openReleasedData('0.1.0');
  const { days, count } = await ok(owner.get('/review'));
  const longBreaks = days.filter(({ flags }) => flags.includes('long_break'));
  assert.deepEqual(
    [longBreaks.map(({ displayName }) => displayName), count],
    [['Noor'], days.length],
  );
  const [{ memberId, date }] = longBreaks;
  const [day] = (await ok(owner.get(`/days?from=${date}&to=${date}&memberId=${memberId}`))).days;
  assert.ok(day.flags.includes('long_break'));
});

test("the first release's history reads as entries", async () => {
  const { owner, released } = await openReleasedData('0.1.0');
  const histories = Object.entries(released.answers).filter(([, { changes }]) => changes?.length);
  assert.ok(histories.length > 0);
  for (const [url] of histories) {
    const { entries, changes } = await ok(owner.get(url));
    assert.deepEqual(
      entries.flatMap((entry) => entry.changes),
      changes,
    );
  }
});
