import assert from 'node:assert/strict';
import { test } from 'node:test';

import { linesOf } from './support/pay.js';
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
  for (const [url, { changes }] of histories) {
    const { entries } = await ok(owner.get(url));
    assert.deepEqual(
      entries.flatMap((entry) => entry.changes),
      changes,
    );
  }
});

test("the second release's unsettled changes are adjustments in the first run", async () => {
  const { owner } = await openReleasedData('0.2.0');
  const { days, count } = await ok(owner.get('/review'));
  assert.equal(count, days.length);
  assert.ok(days.every(({ flags }) => flags.length > 0 && !flags.includes('changed_after_export')));
  assert.equal((await ok(owner.get('/pay-runs'))).paidThrough, '2026-03-09');

  const run = await ok(owner.post('/pay-runs', { from: '2026-03-10', through: '2026-03-10' }));
  const adjustments = run.members.flatMap(({ displayName, lines }) =>
    lines.filter((line) => line.isAdjustment).map((line) => [displayName, ...Object.values(line)]),
  );
  assert.deepEqual(adjustments, [['Noor', '2026-03-09', 60, 60, 0, true]]);
});

test('a first run pays its whole period, as a file of the second release may have been to look at', async () => {
  const { owner } = await openReleasedData('0.2.0');
  const preview = await ok(owner.get('/pay-runs/next?through=2026-03-10'));
  assert.equal(preview.from, (await ok(owner.get('/periods?date=2026-03-10'))).from);
  const exported = linesOf(preview).filter(
    ([date]) => date >= preview.from && date <= '2026-03-09',
  );
  assert.ok(exported.length > 0 && exported.every(([, , isAdjustment]) => !isAdjustment));
});

test('a day that the second release exported, and that changes before the first run, is an adjustment too', async () => {
  const { owner } = await openReleasedData('0.2.0');
  const { members } = await ok(owner.get('/members'));
  const { id: memberId } = members.find(({ displayName }) => displayName === 'Mia');
  const changes = [
    { op: 'add', type: 'clock_in', deviceTime: '2026-03-01T10:00:00Z' },
    { op: 'add', type: 'clock_out', deviceTime: '2026-03-01T10:45:00Z' },
  ];
  await ok(owner.post('/corrections', { memberId, reason: 'Called out', changes }));
  const request = { from: '2026-03-10', through: '2026-03-10', memberIds: [memberId] };
  const lines = linesOf(await ok(owner.post('/pay-runs', request)));
  assert.deepEqual(
    lines.filter(([, , isAdjustment]) => isAdjustment),
    [['2026-03-01', 45, true]],
  );
});
