import assert from 'node:assert/strict';

import { allowedTaps, HOUR, MINUTE, toInstant } from '#rules';

import { FAULTS } from './network.js';
import { createWorld } from './world.js';

const EVENTS_PER_RUN = 60;
const WAITS = [200, 1000, 5000, MINUTE, 20 * MINUTE, 3 * HOUR, 3 * HOUR, 17 * HOUR];
const CLOCK_ERRORS = [0, 0, 3 * MINUTE, -3 * MINUTE, 2 * HOUR, -2 * HOUR, 30 * HOUR, -30 * HOUR];

const ignore = () => {};

/** What can happen next. None waits for its outcome: the scheduler decides how far each gets. */
function createEvents(world, taps) {
  const { chance, scheduler, people, siteIds } = world;
  const personOn = (phone) =>
    people.find(({ userId }) => userId === phone.device.getState().user?.id);

  function tap(phone) {
    if (!phone.engine) return changeUser(phone);
    const action = chance.pick(allowedTaps(phone.ownLog.standing, phone.now()));
    const record = {
      phone,
      person: personOn(phone),
      action,
      outcome: 'cut short',
      label: `tap ${taps.length}`,
    };
    taps.push(record);
    return phone.engine.tap({ action, siteId: chance.pick(siteIds), workType: record.label }).then(
      (plan) =>
        Object.assign(record, plan ? { outcome: 'shown', ...plan } : { outcome: 'refused' }),
      () => (record.outcome = 'refused'),
    );
  }

  async function changeUser(phone) {
    const { device } = phone;
    if (phone.changingUser === device || !device.getState().loaded) return;
    phone.changingUser = device;
    const signedOut = phone.engine ? device.signOut() : Promise.resolve();
    await signedOut.then(() => world.signIn({ device }, chance.pick(people))).catch(ignore);
    if (phone.changingUser === device) phone.changingUser = null;
  }

  function relabel(phone) {
    const opener = phone.engine && phone.ownLog.replay.shifts.at(-1)?.steps[0].punch;
    if (opener) phone.engine.relabel(opener.id, { siteId: chance.pick(siteIds) }).catch(ignore);
  }

  function correct() {
    const person = chance.pick(people);
    scheduler.park(async () => {
      const punch = chance.pick(await world.punchesOnServer(person));
      if (!punch) return;
      const deviceTime = toInstant(Date.parse(punch.deviceTime) - chance.below(HOUR));
      const change = chance.pick([{ op: 'void' }, { op: 'edit', deviceTime }]);
      const changes = [{ ...change, punchId: punch.id }];
      const { status } = await world.owner.post('/corrections', {
        memberId: person.memberId,
        reason: 'Check',
        changes,
      });
      assert.ok(status < 500);
    });
  }

  function changeSignal(phone) {
    const faultRate = chance.pick([0, 0.3, 0.3, 0.7]);
    phone.fateOf = chance.odds(0.25)
      ? () => 'lost_request'
      : () => (chance.odds(faultRate) ? chance.pick(FAULTS) : 'ok');
  }

  const wait = () => scheduler.advance(chance.pick(WAITS));
  const waitThenTap = (phone) => (wait(), tap(phone));

  return [
    ...Array(8).fill(waitThenTap),
    tap,
    (phone) => (waitThenTap(phone), tap(phone)),
    wait,
    relabel,
    correct,
    changeUser,
    changeSignal,
    changeSignal,
    (phone) => phone.launch(),
    (phone) => phone.engine?.sync(),
    (phone) => (phone.clockError = chance.pick(CLOCK_ERRORS)),
  ];
}

/** What must hold at every moment. */
function checkView(phone, people, taps) {
  const { user, engine, signInExpired } = phone.device.getState();
  assert.ok(!signInExpired, 'someone was wrongly signed out');
  if (!engine) return;
  const person = people.find(({ userId }) => userId === user.id);
  const { entries, log } = engine.getState();
  assert.ok(
    [...entries, ...log.punches].every(({ memberId }) => memberId === person.memberId),
    "another's punch is in view",
  );
  const inView = new Set(phone.ownLog.replay.punches.map(({ id }) => id));
  const made = taps.filter((tap) => tap.phone === phone && tap.person === person);
  assert.ok(
    made.flatMap((tap) => tap.punches ?? []).every(({ id }) => inView.has(id)),
    'a tap that showed success was lost from view',
  );
}

function checkTaps(taps, stored) {
  const unexplained = new Map(stored.map((punch) => [punch.id, punch]));
  assert.equal(unexplained.size, stored.length, 'a punch is stored twice');
  for (const { id, type, deviceTime } of taps.flatMap((tap) => tap.punches ?? [])) {
    const punch = unexplained.get(id);
    assert.ok(punch, `a ${type} that showed success was lost`);
    assert.deepEqual(
      [punch.type, punch.originalDeviceTime ?? punch.deviceTime],
      [type, deviceTime],
    );
    unexplained.delete(id);
  }
  // A tap cut short by a kill may have been saved, but only whole and only once.
  for (const { action, label } of taps.filter(({ outcome }) => outcome === 'cut short')) {
    const rest = [...unexplained.values()];
    const labelled = rest.filter(({ workType }) => workType === label);
    const saved =
      labelled.length > 0
        ? labelled
        : rest.filter((p) => p.type === action && !p.workType).slice(0, 1);
    assert.ok(
      [0, action === 'clock_in_with_travel' ? 2 : 1].includes(saved.length),
      'half a tap was saved',
    );
    saved.forEach(({ id }) => unexplained.delete(id));
  }
  assert.deepEqual([...unexplained.values()], [], 'a punch that this person never made was stored');
}

/** One seeded run of two people sharing two phones. Throws if a promise of docs/sync.md is broken. */
export async function simulate(server, { seed, tamper }) {
  const world = await createWorld(server, { seed, shuffled: true, tamper });
  const { chance, scheduler, people } = world;
  const phones = [await world.addPhone(), await world.addPhone()];
  for (const phone of phones) await scheduler.finish(world.signIn(phone, chance.pick(people)));
  const [android, iPhone] = phones;
  android.writeFails = () => chance.odds(0.05);
  iPhone.writeFails = (key) => chance.odds(0.05) && (/^outbox/.test(key) ? 'lingers' : true);

  const taps = [];
  const events = createEvents(world, taps);
  for (let count = 0; count < EVENTS_PER_RUN; count++) {
    chance.pick(events)(chance.pick(phones));
    await scheduler.runSteps(chance.pick([0, 1, 2, 5, 10, 40]));
    for (const phone of phones) checkView(phone, people, taps);
  }

  // The trouble ends. Whoever is signed in does nothing more: their phone must catch up by itself.
  for (const phone of phones) Object.assign(phone, { fateOf: () => 'ok', writeFails: () => false });
  await scheduler.runSteps();
  for (let minutes = 0; minutes < 2; minutes++) await scheduler.finish(scheduler.advance(MINUTE));
  const inUse = phones.filter((phone) => phone.engine);
  // A relabelling that an admin's correction overtook is rightly set aside.
  const isStuck = ({ problem }) => problem?.code !== 'corrected';
  for (const phone of inUse)
    assert.deepEqual(phone.entries.filter(isStuck), [], 'an entry is stuck');
  for (const phone of inUse) {
    const person = people.find(({ userId }) => userId === phone.device.getState().user.id);
    await scheduler.finish(phone.engine.pull());
    assert.deepEqual(world.daysOnPhone(phone), await world.daysOnServer(person), 'the days differ');
  }

  for (const person of people) {
    for (const phone of phones) {
      await scheduler.finish(phone.device.signOut());
      await scheduler.finish(world.signIn(phone, person));
    }
    checkTaps(
      taps.filter((tap) => tap.person === person),
      await world.punchesOnServer(person),
    );
    assert.deepEqual(
      world.daysOnPhone(phones[1]),
      await world.daysOnServer(person),
      'the days differ',
    );
  }
  return taps.filter(({ outcome }) => outcome === 'shown').length;
}
