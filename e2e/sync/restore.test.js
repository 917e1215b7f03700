import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR, MINUTE, toInstant } from '#rules';

import { ok, PASSWORD, startServer } from '../../server/test/support/server.js';
import { signedInPhone } from './support.js';

const server = await startServer({ postgres: false });
const TODAY = '2026-03-06';

/** A phone whose server has just been backed up, with the steps that these tests share. */
async function backedUpPhone(before = () => {}) {
  const world = await signedInPhone(server);
  const { tap, wait, phone, finish, owner, person, signIn } = world;

  async function workShift(labels) {
    const [clockIn] = (await tap('clock_in', labels)).punches;
    await wait(8 * HOUR - 1000);
    return [clockIn, (await tap('clock_out')).punches[0]];
  }
  async function correct(...changes) {
    await ok(owner.post('/corrections', { memberId: person.memberId, reason: 'Check', changes }));
    await finish(phone.engine.sync());
  }
  async function addSite(name) {
    const { id } = await ok(owner.post('/sites', { name }));
    await finish(phone.engine.sync());
    return id;
  }
  const steps = { ...world, workShift, correct, addSite };
  const earlier = await before(steps);
  const putBack = await world.backUp();

  async function restore() {
    await putBack();
    phone.fateOf = () => 'ok';
    await finish(phone.engine.sync());
  }
  async function restoreAndSignIn() {
    await restore();
    if (!phone.engine) await finish(signIn(phone, person));
  }
  /** Gives the new member's `{memberId}`. */
  async function join(displayName) {
    const { code } = await ok(owner.post('/invites'));
    await finish(phone.device.joinTeam({ code, displayName }));
    return { memberId: phone.engine.getState().profile.member.id };
  }
  async function signUp(email) {
    if (phone.engine) await finish(phone.device.signOut());
    await finish(phone.device.signUp({ email, password: PASSWORD }));
  }
  const siteNamesOf = async ({ sites }) => {
    const all = (await ok(owner.get('/sites'))).sites;
    return sites.map(({ siteId }) => all.find(({ id }) => id === siteId)?.name);
  };
  return { ...steps, earlier, restore, restoreAndSignIn, join, signUp, siteNamesOf };
}

const retimed = ({ id, deviceTime }, ms) => ({
  op: 'edit',
  punchId: id,
  deviceTime: toInstant(Date.parse(deviceTime) + ms),
});
const voided = ({ id }) => ({ op: 'void', punchId: id });
const newAddress = () => `${crypto.randomUUID()}@example.com`;

test('a lost shift comes back at its corrected time and its new site, flagged, with its note', async () => {
  const { phone, finish, person, owner, ...world } = await backedUpPhone();
  const [, clockOut] = await world.workShift({ siteId: await world.addSite('Quarry') });
  await world.correct(retimed(clockOut, -HOUR));
  await finish(phone.engine.setNote(TODAY, 'Rain'));
  await world.restoreAndSignIn();

  const range = `from=${TODAY}&to=${TODAY}&memberId=${person.memberId}`;
  const [day] = (await ok(owner.get(`/days?${range}`))).days;
  assert.deepEqual(
    [day.workedMin, day.flags, day.note, await world.siteNamesOf(day), phone.entries],
    [420, ['restored'], 'Rain', ['Quarry'], []],
  );
});

test('a lost shift that was voided stays void', async () => {
  const { workShift, correct, restoreAndSignIn, typesOnServer, phone } = await backedUpPhone();
  await correct(...(await workShift()).map(voided));
  await restoreAndSignIn();
  assert.deepEqual([await typesOnServer(), phone.ownLog.replay.punches], [[], []]);
});

test('a punch that an admin added comes back', async () => {
  const { tap, wait, correct, phone, ...world } = await backedUpPhone();
  const [{ deviceTime }] = (await tap('clock_in')).punches;
  await wait(9 * HOUR);
  const end = toInstant(Date.parse(deviceTime) + 8 * HOUR);
  await correct({ op: 'add', type: 'clock_out', deviceTime: end });
  await world.restoreAndSignIn();
  const [day] = await world.daysOnServer(world.person);
  assert.deepEqual([day.workedMin, day.flags, phone.entries], [480, ['restored'], []]);
});

for (const [name, changesOf, workedMin] of [
  ['a changed time', ([, clockOut]) => [retimed(clockOut, -HOUR)], 420],
  ['a void', (shift) => shift.map(voided), 0],
]) {
  test(`${name} of a shift that the backup holds is asked for again, once`, async () => {
    const { phone, finish, owner, ...world } = await backedUpPhone((steps) => steps.workShift());
    await world.correct(...changesOf(world.earlier));
    await world.restoreAndSignIn();
    await finish(phone.launch());
    assert.deepEqual((await world.daysOnServer(world.person))[0].flags, ['fix_requested']);

    const { requests } = await ok(owner.get('/requests'));
    assert.equal(requests.length, 1);
    await ok(owner.post(`/requests/${requests[0].id}/approve`));
    assert.equal((await world.daysOnServer(world.person))[0]?.workedMin ?? 0, workedMin);
  });
}

test('a relabelling, a request and a withdrawal that the backup lacks are made again', async () => {
  const { phone, finish, owner, siteIds, ...world } = await backedUpPhone(async (steps) => ({
    shift: await steps.workShift(),
    askedId: await steps.finish(steps.phone.engine.askForFix({ date: TODAY, reason: 'Old' })),
  }));
  await finish(phone.engine.relabel(world.earlier.shift[0].id, { siteId: siteIds[1] }));
  await finish(phone.engine.withdrawRequest(world.earlier.askedId));
  await world.wait(MINUTE);
  await finish(phone.engine.askForFix({ date: TODAY, reason: 'New' }));
  await world.restoreAndSignIn();

  const { requests } = await ok(owner.get('/requests'));
  assert.deepEqual(
    requests.map(({ reason, state }) => `${reason} ${state}`),
    ['New waiting', 'Old withdrawn'],
  );
  assert.equal((await world.punchesOnServer(world.person))[0].siteId, siteIds[1]);
});

test('a pending shift keeps the name of a site that the backup lacks', async () => {
  const world = await backedUpPhone();
  const siteId = await world.addSite('Quarry');
  world.signal('lost_request');
  await world.workShift({ siteId });
  await world.restoreAndSignIn();
  const [day] = await world.daysOnServer(world.person);
  assert.deepEqual([await world.siteNamesOf(day), world.phone.entries], [['Quarry'], []]);
});

/** Someone joins after the backup, sends a clock-in and is left with a pending clock-out. */
async function joinAndWork(world) {
  await world.join('Noa');
  await world.tap('clock_in', { siteId: await world.addSite('Quarry') });
  await world.wait(8 * HOUR - 1000);
  world.signal('lost_request');
  await world.tap('clock_out');
}

async function expectOfferThenShift(world) {
  const { phone, finish } = world;
  const noa = await world.join('Noa');
  await finish(phone.engine.syncEverything());
  await finish(phone.launch());
  assert.deepEqual(
    [phone.entries.map(({ problem }) => problem.code), await world.typesOnServer(noa)],
    [['offered', 'offered'], []],
  );
  await finish(phone.engine.sendOffered());
  const [day] = await world.daysOnServer(noa);
  assert.deepEqual(
    [day.workedMin, day.flags, await world.siteNamesOf(day)],
    [480, ['restored'], ['Quarry']],
  );
  assert.deepEqual(
    [...phone.disk.keys()].filter((key) => /^outbox|log$/.test(key)),
    [`saved/${phone.device.getState().user.id}/log`],
  );
}

test('someone whose account is not in the backup is offered their punches, and nobody else is', async () => {
  const world = await backedUpPhone();
  const email = newAddress();
  await world.signUp(email);
  await joinAndWork(world);
  await world.restore();
  assert.equal(world.phone.device.getState().signInExpired, true);

  await world.signUp(newAddress());
  await world.join('Noa');
  assert.deepEqual(world.phone.entries, []);

  await world.signUp(email);
  await expectOfferThenShift(world);
});

test('so is someone whose account is in it but not their membership, though they sign out between', async () => {
  const email = newAddress();
  const world = await backedUpPhone(() => server.addPerson(email));
  const signInAfresh = async () => {
    await world.finish(world.phone.device.signOut());
    await world.finish(world.signIn(world.phone, { email }));
  };
  await signInAfresh();
  await joinAndWork(world);
  await world.restore();
  await signInAfresh();
  await signInAfresh();
  await expectOfferThenShift(world);
});

test('nothing is offered in another team', async () => {
  const { phone, finish, ...world } = await backedUpPhone();
  const email = newAddress();
  await world.signUp(email);
  await joinAndWork({ phone, ...world });
  await world.restore();
  await world.signUp(email);
  await finish(phone.device.createTeam({ name: 'Own', displayName: 'Noa', timeZone: 'UTC' }));
  assert.deepEqual([phone.entries, phone.ownLog.replay.punches], [[], []]);
});

test('a voided punch stays void though its reply never reached the phone', async () => {
  const { phone, tap, correct, restoreAndSignIn, typesOnServer } = await backedUpPhone();
  phone.fateOf = ({ url }) => (url === '/punches' ? 'lost_reply' : 'ok');
  await correct(...(await tap('clock_in')).punches.map(voided));
  await restoreAndSignIn();
  assert.deepEqual([await typesOnServer(), phone.entries], [[], []]);
});
