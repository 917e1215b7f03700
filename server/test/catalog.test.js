import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { catalogAfter, DAY, MAX_NAMED_SITES, MAX_VEHICLES } from '#rules';

import { addCrew, at, nameSites, punch, TODAY } from './support/log.js';
import { ok, refused, startServer } from './support/server.js';

const server = await startServer();
const named = (siteName, siteId = randomUUID()) => ({ siteId, siteName });
const sitesOf = async (person) => (await ok(person.get('/sites'))).sites;
const storedSiteIds = (results) => results.map((result) => result.punch.siteId);

test('a punch that names an unlisted site makes it, provisional until an admin keeps it', async () => {
  const { admin, send, days } = await addCrew(server);
  const elm = named('  14 Elm   Road ');
  const clockIn = punch('clock_in', at('08:00'), elm);
  await send(clockIn, punch('clock_out', at('12:00')));
  await send(clockIn);
  const [, , site, ...others] = await sitesOf(admin);
  assert.deepEqual([site.id, site.name, site.provisional], [elm.siteId, '14 Elm Road', true]);
  assert.deepEqual(others, []);
  assert.deepEqual((await days())[0].sites, [{ siteId: site.id, onSiteMin: 240, travelMin: 0 }]);

  const kept = await ok(admin.post(`/sites/${site.id}`, { name: 'Elm House', provisional: false }));
  assert.deepEqual([kept.name, kept.provisional], ['Elm House', false]);
  await refused(admin.post(`/sites/${site.id}`, { provisional: true }), 400, 'invalid_input');
});

test('a name reaches the active site that has it, and its id still does after a rename', async () => {
  const { admin, send } = await addCrew(server);
  await ok(admin.post('/sites', { name: 'Café Nord', archived: true }));
  const { id } = await ok(admin.post('/sites', { name: 'Café Nord' }));
  const typed = named('ＣＡＦＥ nord');
  assert.deepEqual(storedSiteIds(await send(punch('clock_in', at('08:00'), typed))), [id]);
  await ok(admin.post(`/sites/${id}`, { name: 'North Café' }));
  const later = await send(
    punch('site_switch', at('09:00'), typed),
    punch('site_switch', at('10:00'), { siteId: typed.siteId }),
  );
  assert.deepEqual(storedSiteIds(later), [id, id]);
  assert.equal((await sitesOf(admin)).length, 4);
});

test("another team's site is never reached, by its id or its name", async () => {
  const [ours, theirs] = [await addCrew(server), await addCrew(server)];
  const { id } = await ok(theirs.admin.post('/sites', { name: 'Quay' }));
  const results = await ours.send(
    punch('clock_in', at('08:00'), named('Quay', id)),
    punch('site_switch', at('09:00'), { siteId: id }),
    punch('site_switch', at('10:00'), { siteId: theirs.A }),
  );
  const quay = (await sitesOf(ours.admin)).at(-1);
  assert.notEqual(quay.id, id);
  assert.deepEqual(storedSiteIds(results), [quay.id, quay.id, null]);
  assert.equal((await sitesOf(theirs.admin)).length, 3);
});

test('members who name one site at once get one site', async () => {
  const crew = await addCrew(server);
  const people = [crew.owner, crew.admin, crew.member];
  const replies = await Promise.all(
    people.map((person) =>
      ok(person.post('/punches', { punches: [punch('clock_in', at('08:00'), named('Quay'))] })),
    ),
  );
  const [, , quay, ...others] = await sitesOf(crew.admin);
  assert.deepEqual(others, []);
  assert.deepEqual(
    storedSiteIds(replies.flatMap(({ results }) => results)),
    people.map(() => quay.id),
  );
});

test('the name of a merged or an archived site reaches it, and makes no twin', async () => {
  const { admin, send, A, B } = await addCrew(server);
  const mill = await ok(admin.post('/sites', { name: 'Mill', archived: true }));
  await ok(admin.post(`/sites/${A}/merge`, { intoId: B }));
  const results = await send(
    punch('clock_in', at('08:00'), named('a')),
    punch('site_switch', at('09:00'), named('MILL')),
  );
  assert.deepEqual(storedSiteIds(results), [B, mill.id]);
  assert.deepEqual((await sitesOf(admin)).slice(1), [mill]);
});

test('six new addresses on each of four days with no signal are all kept', async () => {
  const { admin, member, send } = await addCrew(server);
  const roundOn = (day) => [
    ...[0, 1, 2, 3, 4, 5].map((stop) =>
      punch(stop ? 'site_switch' : 'clock_in', at(`1${stop}:00`, day), named(`${day}-${stop} Elm`)),
    ),
    punch('clock_out', at('16:30', day)),
  ];
  await send(...[6, 7, 8, 9].flatMap(roundOn));
  const { sites } = await ok(admin.get('/sites/new'));
  assert.equal(sites.length, 24);
  const facts = { namedBy: member.memberId, namedByName: 'Mia', namedOn: '2026-03-09' };
  assert.deepEqual(sites.at(-1), { id: sites.at(-1).id, ...facts, minutes: 90 });
});

test("past the limit of new sites the punch counts with no site, and the day's history keeps the name", async () => {
  const own = await startServer();
  const { admin, member, send, A } = await addCrew(own);
  await nameSites(own, member, MAX_NAMED_SITES - 1);
  const last = named('Lot 1');
  const late = punch('site_switch', at('10:00'), named('Lot 2'));
  const results = await send(
    punch('clock_in', at('08:00'), named('x'.repeat(101))),
    punch('site_switch', at('09:00'), last),
    late,
    punch('site_switch', at('11:00'), named('a')),
  );
  await send(late);
  assert.ok(results.every(({ syncState }) => syncState === 'synced'));
  assert.deepEqual(storedSiteIds(results), [null, last.siteId, null, A]);
  const { entries } = await ok(admin.get(`/days/${TODAY}/history?memberId=${member.memberId}`));
  assert.deepEqual(
    entries.map(({ op, facts }) => [op, facts.siteName]),
    [['site_not_added', 'Lot 2']],
  );

  own.clock.advance(30 * DAY);
  const monthLater = named('Lot 2');
  await ok(member.post(`/punches/${late.id}/details`, monthLater));
  assert.equal((await sitesOf(admin)).at(-1).id, monthLater.siteId);
});

test('a new site with no time leaves the pickers, and comes back with time', async () => {
  const { admin, member, send, A } = await addCrew(server);
  async function pickable() {
    const { sites } = await ok(member.get('/sync'));
    return sites.filter(({ archived }) => !archived).map(({ name }) => name);
  }
  const [slip, shared] = [named('Elm Raod'), named('Quay')];
  const clockIn = punch('clock_in', at('08:00'), slip);
  await send(clockIn);
  assert.deepEqual(await pickable(), ['A', 'B', 'Elm Raod']);
  await ok(member.post(`/punches/${clockIn.id}/details`, shared));
  await ok(admin.post('/punches', { punches: [punch('clock_in', at('08:00'), shared)] }));
  await ok(member.post(`/punches/${clockIn.id}/details`, { siteId: A }));
  await send(
    punch('site_switch', at('09:00'), named('Oak Stret')),
    punch('site_switch', at('09:00').replace('00.000', '20.000'), { siteId: A }),
  );
  assert.deepEqual(await pickable(), ['A', 'B', 'Quay']);

  await send(
    punch('site_switch', at('10:00'), { siteId: slip.siteId }),
    punch('site_switch', at('11:00'), named('oak stret')),
  );
  assert.deepEqual(await pickable(), ['A', 'B', 'Elm Raod', 'Quay', 'Oak Stret']);
  await ok(admin.post(`/sites/${slip.siteId}`, { archived: true }));
  assert.deepEqual(await pickable(), ['A', 'B', 'Quay', 'Oak Stret']);
});

test('a relabelling can name a site too', async () => {
  const { member, send, days } = await addCrew(server);
  const clockIn = punch('clock_in', at('08:00'));
  await send(clockIn, punch('clock_out', at('09:00')));
  const quay = named('Quay');
  await ok(member.post(`/punches/${clockIn.id}/details`, quay));
  assert.deepEqual((await days())[0].sites, [{ siteId: quay.siteId, onSiteMin: 60, travelMin: 0 }]);
});

test('a full list refuses another, and its items can still be changed', async () => {
  const { admin, org } = await server.addTeam();
  const last = { id: randomUUID(), name: 'Van', archived: 0, ordinal: MAX_VEHICLES - 1 };
  await server.db
    .insertInto('vehicles')
    .values({ ...last, orgId: org.id })
    .execute();
  const { message } = await refused(admin.post('/vehicles', { name: 'Truck' }), 409, 'conflict');
  assert.match(message, /2,000 vehicles/);
  await ok(admin.post(`/vehicles/${last.id}`, { name: 'Truck' }));
});

test('a phone pulls only what changed in the catalog, and ends up with the whole of it', async () => {
  const { owner, admin, member, send, A, B } = await addCrew(server, { scheduleEnabled: true });
  let saved = await ok(member.get('/sync'));
  const pull = () => ok(member.get(`/sync?catalogSince=${saved.catalogVersion}`));
  async function changedSitesAfter(pending) {
    await pending;
    const reply = await pull();
    saved = { ...saved, ...catalogAfter(saved, reply) };
    assert.deepEqual(catalogAfter({}, saved), catalogAfter({}, await ok(member.get('/sync'))));
    return reply.catalogChanges.sites.map(({ name }) => name);
  }
  const post = (path, body) => ok(admin.post(path, body));
  const item = { id: randomUUID(), siteId: A, workType: 'Roof' };
  const dates = { startDate: '2026-03-02', endDate: '2026-03-02' };

  assert.deepEqual(await changedSitesAfter(post(`/sites/${B}`, { address: 'Mill Lane' })), ['B']);
  assert.deepEqual(await changedSitesAfter(post('/vehicles', { name: 'Van' })), []);
  assert.deepEqual(await changedSitesAfter(send(punch('clock_in', at('08:00'), named('C')))), [
    'C',
  ]);
  assert.deepEqual(await changedSitesAfter(post('/schedule-items', { ...item, ...dates })), ['A']);
  const path = `/schedule-items/${item.id}`;
  assert.deepEqual(await changedSitesAfter(post(path, { siteId: B })), ['A', 'B']);
  assert.deepEqual(await changedSitesAfter(post(`/sites/${B}/merge`, { intoId: A })), ['A', 'B']);
  assert.deepEqual(saved.workTypes, { [A]: ['Roof'] });
  assert.deepEqual(await changedSitesAfter(post(`${path}/remove`)), ['A']);
  assert.equal((await pull()).catalogChanges, undefined);

  await ok(owner.post('/settings', { scheduleEnabled: false }));
  assert.equal(catalogAfter(saved, await pull()), null);
});

test('a phone that holds an edit which the server has lost asks for the whole catalog', async () => {
  const { admin, member, A, B } = await addCrew(server);
  const backup = await server.db
    .selectFrom('sites')
    .select(['name', 'version'])
    .where('id', '=', A)
    .executeTakeFirst();
  await ok(admin.post(`/sites/${A}`, { name: 'Lost name' }));
  const saved = await ok(member.get('/sync'));
  await server.db.updateTable('sites').set(backup).where('id', '=', A).execute();
  await ok(admin.post(`/sites/${B}`, { name: 'New name' }));
  const reply = await ok(member.get(`/sync?catalogSince=${saved.catalogVersion}`));
  assert.equal(catalogAfter(saved, reply), null);
});

test("a site's pin starts where its crew clocks in, and past punches are measured again on request", async () => {
  const { admin, send, punches, days } = await addCrew(server, { locationEnabled: true });
  const { id: siteId } = await ok(admin.post('/sites', { name: 'Quay' }));
  const fixes = () => ok(admin.get(`/sites/${siteId}/fixes`));
  assert.deepEqual(await fixes(), { count: 0, position: null });
  const clockIns = [{ lat: 53.0001 }, { lat: 53 }, { lat: 52.9 }, { lat: 54, accuracyM: 3000 }];
  for (const [day, fix] of [...clockIns, { lat: 54 }].entries()) {
    const start = at('08:00', day + 1);
    const trip = day === clockIns.length ? [punch('travel_start', start, { siteId })] : [];
    const clockIn = punch('clock_in', start, { siteId, lng: 10, ...fix });
    await send(clockIn, ...trip, punch('clock_out', at('09:00', day + 1)));
  }
  assert.deepEqual(await fixes(), { count: 5, position: { lat: 53, lng: 10 } });

  const firstDistance = async () => (await days())[0].segments[0].clockInFix.distanceM;
  await ok(admin.post(`/sites/${siteId}`, { lat: 53, lng: 10 }));
  assert.equal(await firstDistance(), null);
  await ok(admin.post(`/sites/${siteId}/measure`));
  assert.equal(await firstDistance(), 11);
  await ok(admin.post(`/sites/${siteId}`, { lat: 54, lng: 10 }));
  await ok(admin.post(`/sites/${siteId}/measure`));
  const located = (await punches()).filter(({ type }) => type === 'clock_in');
  assert.deepEqual(located.map(({ distanceM }) => distanceM).slice(-2), [null, 0]);
});
