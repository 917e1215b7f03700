import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MINUTE, RULES_VERSION } from '#rules';

import { ok, startServer } from '../../server/test/support/server.js';
import { signedInPhone } from './support.js';

const server = await startServer();

const profileOf = (phone) => phone.engine.getState().profile;

test('a pull that finds nothing new is one call, and changes no state', async () => {
  const { phone, finish, tap, siteIds } = await signedInPhone(server);
  await tap('clock_in', { siteId: siteIds[0] });
  const before = phone.engine.getState();
  phone.requests.length = 0;
  await finish(phone.engine.sync());
  assert.equal(phone.requests.length, 1);
  assert.equal(phone.engine.getState(), before);
  assert.equal(before.profile.rulesVersion, RULES_VERSION);
});

test('a renamed site comes as a change to the saved list', async () => {
  const { phone, finish, owner, siteIds } = await signedInPhone(server);
  const untouched = profileOf(phone).sites.find(({ id }) => id === siteIds[1]);
  await ok(owner.post(`/sites/${siteIds[0]}`, { name: 'Yard' }));
  await finish(phone.engine.sync());
  const { sites } = profileOf(phone);
  assert.deepEqual(sites.map(({ name }) => name).sort(), ['Harbour', 'Yard']);
  assert.ok(sites.includes(untouched));
});

test('saved settings show with no signal, and a pull answered before them does not undo them', async () => {
  const { phone, finish, owner, signal } = await signedInPhone(server);
  await ok(owner.post('/sites', { name: 'Quarry' }));
  let answer;
  signal(new Promise((resolve) => (answer = resolve)));
  await finish(void phone.engine.pull());
  signal('lost_request');
  const org = await ok(owner.post('/settings', { travelEnabled: false }));
  await finish(phone.engine.confirmProfile({ org }));
  await finish(answer());
  await finish(phone.launch());
  assert.equal(profileOf(phone).org.travelEnabled, false);
});

test('a site typed with no signal reaches the server by its name, on a tap and on a relabelling', async () => {
  const { phone, finish, tap, signal, wait, ...world } = await signedInPhone(server);
  signal('lost_request');
  const named = (siteName) => ({ siteId: crypto.randomUUID(), siteName });
  await tap('clock_in', named('Quarry'));
  const [{ id }] = (await tap('site_switch', { siteId: world.siteIds[0] })).punches;
  await finish(phone.engine.relabel(id, named('Mill')));
  assert.equal(phone.ownLog.replay.punches[1].siteName, 'Mill');
  signal('ok');
  await wait(MINUTE);
  const nameOf = ({ siteId }) => profileOf(phone).sites.find((site) => site.id === siteId).name;
  assert.deepEqual((await world.punchesOnServer(world.person)).map(nameOf), ['Quarry', 'Mill']);
});

test("a newer app's entries are kept as they are, listed, and hold up nothing", async () => {
  const { phone, finish, tap, person, typesOnServer } = await signedInPhone(server);
  const head = { order: 1, memberId: person.memberId };
  const stored = [
    { ...head, format: 1, kind: 'expense' },
    { ...head, format: 2, kind: 'punches' },
  ].map((entry, id) => [`outbox/${person.userId}/${id}`, JSON.stringify(entry)]);
  for (const [key, text] of stored) phone.disk.set(key, text);
  await finish(phone.launch());
  await tap('clock_in');
  await finish(phone.engine.syncEverything());
  assert.deepEqual(await typesOnServer(), ['clock_in']);
  assert.deepEqual(
    phone.entries.map(({ problem }) => problem.code),
    ['newer_app', 'newer_app'],
  );
  for (const [key, text] of stored) assert.equal(phone.disk.get(key), text);
});

test("the first release's saved copy works with no signal, and is then fetched whole", async () => {
  const { phone, finish, tap, signal, wait, status, person } = await signedInPhone(server);
  await tap('clock_in');
  const keepOnly = (part, names) => {
    const key = `saved/${person.userId}/${part}`;
    phone.disk.set(key, JSON.stringify(names(JSON.parse(phone.disk.get(key)))));
  };
  keepOnly('log', ({ memberId, version, fromDate, punches, dayExtras, revision }) => ({
    ...{ memberId, version, fromDate, dayExtras, revision },
    punches: punches.map((punch) => ({ ...punch, heldLabels: undefined })),
  }));
  keepOnly('profile', ({ member, org, sites, vehicles, workTypes, catalogVersion }) => ({
    ...{ org, vehicles, workTypes, catalogVersion },
    member: { ...member, hoursHistory: undefined },
    sites: sites.map((site) => ({ ...site, version: undefined })),
  }));
  signal('lost_request');
  await finish(phone.launch());
  await tap('break_start');
  assert.equal(status(), 'on_break');
  signal('ok');
  await wait(MINUTE);
  const { log, entries } = phone.engine.getState();
  assert.deepEqual([log.punches.map((punch) => punch.heldLabels), entries], [[[], []], []]);
});
