import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { DAY, readInstant } from '#rules';

import { addCrew, at, punch, TODAY, verdictsOf } from './support/log.js';
import { ok, refused, startServer } from './support/server.js';

const server = await startServer();
const cases = JSON.parse(readFileSync(new URL('../../rules/test/days.json', import.meta.url)));

for (const { name, settings, punches: rows, rejected, days: expected } of cases) {
  test(`worked case: ${name}`, async () => {
    const { admin, send, days, punches } = await addCrew(server, settings);
    const siteIds = {};
    for (const site of new Set(rows.map((row) => row[2]).filter(Boolean))) {
      siteIds[site] = (await ok(admin.post('/sites', { name: site }))).id;
    }
    const log = rows.map(([time, type, site], index) => {
      const sent = punch(type, time, { siteId: siteIds[site] });
      // Ids settle ties, so they rise as the case's indexes do.
      return { ...sent, id: String(index).padStart(2, '0') + sent.id.slice(2) };
    });
    for (const each of log) {
      server.clock.set(readInstant(each.deviceTime));
      await send(each);
    }
    server.clock.advance(30 * DAY);

    const range = [expected[0].date, expected.at(-1).date];
    const rejectedIds = (await punches(...range)).filter((p) => p.rejectReason).map((p) => p.id);
    assert.deepEqual(
      rejectedIds,
      rejected.map((index) => log[index].id),
    );
    const nameOf = (id) => Object.keys(siteIds).find((site) => siteIds[site] === id) ?? 'none';
    const asInCases = ({
      date,
      workedMin,
      breakMin,
      travelMin,
      earlyMin,
      overtimeMin,
      ...day
    }) => ({
      ...{ date, workedMin, breakMin, travelMin, earlyMin, overtimeMin, flags: day.flags },
      sites: Object.fromEntries(
        day.sites.map((s) => [nameOf(s.siteId), [s.onSiteMin, s.travelMin]]),
      ),
    });
    assert.deepEqual((await days(...range)).map(asInCases), expected);
  });
}

test('an open shift counts up to now everywhere, until it is overdue', async () => {
  const { admin, send, days, boardRow, review, A } = await addCrew(server);
  await send(punch('clock_in', at('18:00'), { siteId: A }), punch('break_start', at('19:00')));
  await send(punch('break_end', at('19:30')));
  async function seenAt(time) {
    server.clock.set(at(time, 11));
    const [[day], row] = [await days(), await boardRow()];
    const { sites } = await ok(admin.get(`/team/site-time?from=${TODAY}&to=${TODAY}`));
    assert.deepEqual(
      [sites[0].onSiteMin, row.status, row.flags],
      [day.workedMin, day.status, day.flags],
    );
    return [
      day.workedMin,
      day.status,
      day.flags,
      row.date,
      row.overdueSince,
      (await review()).count,
    ];
  }
  assert.deepEqual(await seenAt('09:59'), [929, 'working', [], TODAY, null, 0]);
  assert.deepEqual(await seenAt('10:00'), [
    ...[60, 'not_started', ['missing_clock_out'], '2026-03-11', at('18:00'), 1],
  ]);

  server.clock.set(at('10:30', 11));
  assert.deepEqual(verdictsOf(await send(punch('clock_out', at('10:30', 11)))), [null]);
  assert.deepEqual(await seenAt('23:59'), [960, 'done', ['long_shift'], TODAY, null, 1]);
  server.clock.set(at('00:00', 12));
  assert.equal((await boardRow()).status, 'not_started');
});

test('new standard hours apply from today on, and a new zone only to later shifts', async () => {
  const { owner, send, days, boardRow } = await addCrew(server);
  for (const day of [9, 10]) {
    await send(punch('clock_in', at('07:00', day)), punch('clock_out', at('18:00', day)));
  }
  await send(punch('clock_in', at('19:00')));
  const read = async () => (await days()).map((day) => [day.date, day.earlyMin, day.overtimeMin]);

  await ok(owner.post('/settings', { stdStart: '09:00', stdEnd: '21:00' }));
  assert.deepEqual(await read(), [
    ['2026-03-09', 60, 60],
    [TODAY, 120, 0],
  ]);
  await ok(owner.post('/settings', { timeZone: 'Asia/Tokyo' }));
  assert.deepEqual(await read(), [
    ['2026-03-09', 60, 60],
    [TODAY, 120, 0],
  ]);
  assert.equal((await boardRow()).date, TODAY);
  await send(punch('clock_out', at('19:30')), punch('clock_in', at('20:00')));
  assert.equal((await boardRow()).date, '2026-03-11');
});

test('a range is two real dates, in order, of up to 366 days', async () => {
  const { admin } = await addCrew(server);
  for (const path of ['/days', '/punches', '/team/site-time']) {
    await ok(admin.get(`${path}?from=2028-01-01&to=2028-12-31`));
    const bad = [
      '2028-01-01&to=2029-01-01',
      '2026-03-02&to=2026-03-01',
      '2026-02-30&to=2026-03-01',
      TODAY,
    ];
    for (const range of bad)
      await refused(admin.get(`${path}?from=${range}`), 400, 'invalid_input');
  }
});

test("a member cannot read a colleague's days, punches or history", async () => {
  const { admin, member } = await addCrew(server);
  const query = `from=${TODAY}&to=${TODAY}&memberId=${admin.memberId}`;
  for (const path of ['/days', '/punches', `/days/${TODAY}/history`]) {
    await refused(member.get(`${path}?${query}`), 403, 'forbidden');
  }
});

test('a note can come before the punches, and a long one is refused whole', async () => {
  const { member, send, days } = await addCrew(server);
  const write = (note) => member.post(`/days/${TODAY}/note`, { note });
  const day = await ok(write(' "Rain" <b>\r\n雨 '));
  assert.deepEqual([day.date, day.note, day.workedMin], [TODAY, '"Rain" <b>\n雨', 0]);
  await refused(write('x'.repeat(1001)), 400, 'invalid_input');
  await send(punch('clock_in', at('08:00')), punch('clock_out', at('09:00')));
  assert.deepEqual(
    (await days()).map(({ note, photos }) => [note, photos]),
    [[day.note, []]],
  );
  assert.equal((await ok(write(''))).note, null);
});

test('time by site adds up members and days, with "No site" listed', async () => {
  const { admin, memberId, send, A, B } = await addCrew(server);
  await send(
    punch('travel_start', at('07:00', 9), { siteId: B }),
    punch('arrive', at('07:30', 9), { siteId: A }),
    punch('site_switch', at('10:00', 9)),
    punch('site_switch', at('11:00', 9), { siteId: A }),
    punch('clock_out', at('12:00', 9)),
    punch('clock_in', at('19:00'), { siteId: A }),
  );
  await ok(admin.post('/punches', { punches: [punch('clock_in', at('19:50'), { siteId: A })] }));
  const mia = { memberId, displayName: 'Mia' };
  const adam = { memberId: admin.memberId, displayName: 'Adam' };
  const time = (onSiteMin, travelMin, personDays) => ({ onSiteMin, travelMin, personDays });
  assert.deepEqual((await ok(admin.get(`/team/site-time?from=2026-03-01&to=${TODAY}`))).sites, [
    {
      siteId: A,
      ...time(280, 30, 3),
      members: [
        { ...mia, ...time(270, 30, 2) },
        { ...adam, ...time(10, 0, 1) },
      ],
    },
    { siteId: null, ...time(60, 0, 1), members: [{ ...mia, ...time(60, 0, 1) }] },
  ]);
});

test('the board shows the site and when a phone was heard from, and tells namesakes apart', async () => {
  const { admin, member, addMember, send, boardRow, A, B } = await addCrew(server);
  assert.equal((await boardRow()).lastSeenAt, null);
  await send(
    punch('clock_in', at('08:00'), { siteId: A }),
    punch('site_switch', at('09:00'), { siteId: B }),
  );
  const { status, siteId, clockInAt, lastSeenAt, email } = await boardRow();
  assert.deepEqual(
    [status, siteId, clockInAt, lastSeenAt, email],
    ['working', B, at('08:00'), at('20:00'), undefined],
  );

  server.clock.set(at('20:05'));
  await ok(member.get('/sync'));
  assert.equal((await boardRow()).lastSeenAt, at('20:05'));
  const namesake = await addMember('mía');
  const { members } = await ok(admin.get('/team/status'));
  assert.deepEqual(
    members.flatMap((row) => row.email ?? []).sort(),
    [member.email, namesake.email].sort(),
  );
});
