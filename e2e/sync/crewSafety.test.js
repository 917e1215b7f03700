import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { daysOf, HOUR, MINUTE, replayLog } from '#rules';

import { hoursOf } from '../../mobile/src/sync/ownLog.js';
import { ok, startServer } from '../../server/test/support/server.js';
import { setLeading } from './crews.js';
import { leadsPhone } from './crewSupport.js';

const server = await startServer({ postgres: false });

test('a crew tap that cannot be saved is saved for nobody', async () => {
  const { tap, choose, phone, omar, crew, status } = await leadsPhone(server);
  await choose([omar]);
  phone.writeFails = () => true;
  await assert.rejects(tap('clock_in'), { code: 'no_space' });
  assert.deepEqual(
    [status(), crew().companions[0].status, phone.entries],
    ['not_started', 'not_started', []],
  );
});

test('a server that is put back to an older release gets no crew tap, and the lead’s own still go', async () => {
  const { tap, wait, choose, phone, omar, person, typesOnServer, ...van } =
    await leadsPhone(server);
  phone.fateOf = ({ url }) => (url.startsWith('/crew') ? 'no_such_route' : 'ok');
  await choose([omar], { withMe: false });
  await tap('clock_in');
  await wait(HOUR);
  await tap('clock_out');
  await tap('clock_in');
  assert.deepEqual([await typesOnServer(), await typesOnServer(omar)], [['clock_in'], []]);
  assert.equal(phone.engine.getState().waitReason.code, 'older_server');
  const naming = phone.requests.filter(({ payload }) => /forMemberId/.test(payload));
  assert.deepEqual([...new Set(naming.map(({ url }) => url))], ['/crew/punches']);
  await van.reconnect();
  assert.deepEqual(await van.workedOf([omar, person]), [[60], [1]]);
});

test('signing out removes all of the crew but what is pending, which goes at the next sign-in', async () => {
  const { tap, wait, choose, names, phone, finish, omar, person, ...van } =
    await leadsPhone(server);
  await choose([omar]);
  await tap('clock_in');
  await wait(HOUR);
  van.signal('lost_request');
  await tap('break_start');
  await finish(phone.device.signOut());
  const naming = [...phone.disk].filter(
    ([, text]) => text.includes(omar.memberId) || /Omar|Pia/.test(text),
  );
  assert.deepEqual(
    naming.map(([key]) => key.split('/')[0]),
    ['outbox'],
  );
  van.signal('ok');
  await finish(van.signIn(phone, person));
  assert.deepEqual(
    [await van.typesOnServer(omar), names()],
    [['clock_in', 'break_start'], ['Omar']],
  );
});

test('taps made before the right ended count, and the phone then forgets the list of members', async () => {
  const { tap, wait, choose, phone, omar, person, ...van } = await leadsPhone(server);
  van.signal('lost_request');
  await choose([omar]);
  await tap('clock_in');
  await wait(HOUR);
  await setLeading(van, person, false);
  await wait(HOUR);
  await tap('clock_out');
  await van.reconnect();
  const verdicts = (await van.punchesOnServer(omar)).map(({ rejectReason }) => rejectReason);
  assert.deepEqual([verdicts, phone.engine.getState().crew.members], [[null, 'not_leading'], []]);
});

test('someone who has left the team is no longer with the lead', async () => {
  const { tap, wait, choose, crew, noor, noorTaps, ...van } = await leadsPhone(server);
  await choose([noor]);
  await tap('clock_in');
  await wait(HOUR);
  await noorTaps('clock_out');
  await ok(van.owner.post(`/members/${noor.memberId}`, { active: false }));
  await van.reconnect();
  assert.deepEqual([crew().count, (await tap('clock_out')).punches.length], [1, 1]);
});

test('the lead’s phone gives a restored server the punches of people with no phone', async () => {
  const { tap, wait, choose, phone, finish, omar, ...van } = await leadsPhone(server);
  await choose([omar]);
  const [{ id }] = (await tap('clock_in', { siteId: van.siteIds[0] })).punches;
  const restore = await van.backUp();
  await finish(phone.engine.relabel(id, { siteId: van.siteIds[1] }));
  await wait(30 * MINUTE);
  await tap('clock_out');
  await restore();
  await finish(phone.engine.sync());
  assert.equal(phone.device.getState().signInExpired, true);
  await finish(van.signIn(phone, van.person));
  const [{ workedMin, sites, flags }] = await van.daysOnServer(omar);
  assert.deepEqual([workedMin, sites[0].siteId, flags], [30, van.siteIds[1], ['restored']]);
});

test('someone whom a restore erased is set aside, and the rest of the tap counts', async () => {
  const { tap, choose, phone, finish, omar, ...van } = await leadsPhone(server);
  const restore = await van.backUp();
  const late = await van.addMember('Rui');
  await finish(phone.engine.sync());
  await restore();
  await choose([omar, late]);
  await tap('clock_in');
  assert.deepEqual(
    [await van.typesOnServer(), await van.typesOnServer(omar)],
    [['clock_in'], ['clock_in']],
  );
  const [{ punches, problem }] = phone.entries;
  assert.deepEqual(
    [punches.map((punch) => punch.forMemberId), problem.code],
    [[late.memberId], 'invalid'],
  );
});

test('a lead whom a restore erased is offered the crew’s punches only as the crew’s', async () => {
  const { wait, finish, omar, addPhone, signIn, ...van } = await leadsPhone(server);
  const restore = await van.backUp();
  const phone = await addPhone();
  async function joinAsLead(email) {
    const account = await server.addPerson(email);
    const { code } = (await van.owner.post('/invites')).body;
    const { member } = (await account.post('/invites/join', { code, displayName: 'Rui' })).body;
    await setLeading(van, { memberId: member.id }, true);
    await finish(signIn(phone, account));
    return { ...account, memberId: member.id };
  }
  const { email } = await joinAsLead();
  await finish(phone.engine.chooseCrew([omar.memberId], { withMe: false }));
  for (const action of ['clock_in', 'clock_out']) {
    await finish(phone.engine.tap({ action }));
    await wait(HOUR);
  }
  await restore();
  await finish(phone.engine.sync());
  const rui = await joinAsLead(email);
  await finish(phone.engine.sendOffered());
  assert.deepEqual([await van.workedOf([omar, rui]), phone.entries], [[[60], []], []]);
});

test('a 0.2.0 app on the lead’s phone finds no kind of entry that it would send as the lead’s', async () => {
  const { tap, wait, choose, phone, finish, omar, ...van } = await leadsPhone(server);
  const { kinds } = JSON.parse(readFileSync(new URL('releases/0.2.0.json', import.meta.url)));
  van.signal('lost_request');
  await choose([omar], { withMe: false });
  const [{ id }] = (await tap('clock_in')).punches;
  await finish(phone.engine.relabel(id, { workType: 'Paving' }));
  await tap('break_start');
  await finish(phone.engine.undo());
  await wait(HOUR);
  await finish(phone.engine.takeOffCrew(omar.memberId, 'Off sick'));
  assert.equal(phone.entries.length, 5);
  assert.deepEqual(
    phone.entries.filter(({ kind }) => kinds.includes(kind)),
    [],
  );
  // It offers any `…/log` that it finds as "Send as mine".
  assert.equal([...phone.disk.keys()].filter((key) => key.endsWith('/log')).length, 1);
});

test('a 0.2.0 app on a member’s phone counts the same minutes, and is asked to update', async () => {
  const { tap, wait, choose, noor, noorTaps, ...van } = await leadsPhone(server);
  await choose([noor]);
  await tap('clock_in');
  await wait(2 * MINUTE);
  await noorTaps('clock_in');
  await wait(HOUR);
  await noorTaps('clock_out');
  van.signal('lost_request');
  await wait(HOUR);
  await tap('clock_out');
  await van.reconnect();
  // It knows of no makers, and lets every verdict stand but `sequence`.
  const { punches, rulesVersion, org } = await ok(noor.get('/sync'));
  const counted = punches
    .filter(({ rejectReason }) => [null, 'sequence'].includes(rejectReason))
    .map((punch) => ({ ...punch, byMemberId: null }));
  const hours = hoursOf(org, {});
  const [day] = daysOf(replayLog(counted, hours), hours, server.clock());
  assert.deepEqual([counted.length, [[day.workedMin]]], [2, await van.workedOf([noor])]);
  assert.ok(rulesVersion > 2);
});
