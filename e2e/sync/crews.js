import assert from 'node:assert/strict';

import { HOUR, isReplayVerdict, toInstant } from '#rules';

import { crewViewOf } from '../../mobile/src/taps/crewView.js';
import { ok } from '../../server/test/support/server.js';
import { ignore, personOn } from './events.js';
import { createWorld } from './world.js';

export async function addWithoutAccount({ owner }, displayName) {
  const { id } = await ok(owner.post('/members', { displayName }));
  return { memberId: id };
}

export const setLeading = ({ owner }, { memberId }, leadsCrew) =>
  ok(owner.post(`/members/${memberId}`, { leadsCrew }));

/** Makes leads of a world's two people, and adds one more with a phone and two without. Resolves with a bystander. */
export async function addCrews(world) {
  for (const lead of world.people) await setLeading(world, lead, true);
  const noor = await world.addMember('Noor');
  world.people.push(noor);
  world.everybody.push(
    noor,
    await addWithoutAccount(world, 'Omar'),
    await addWithoutAccount(world, 'Pia'),
  );
  return addWithoutAccount(world, 'Quinn');
}

/** What else can happen where there are crews. Each lead may take anyone, the other lead too. */
export function createCrewEvents(world, { taps }, tap) {
  const { chance, scheduler, people, everybody } = world;
  const anyIds = () => everybody.filter(() => chance.odds(0.5)).map(({ memberId }) => memberId);
  const oneId = () => chance.pick(everybody).memberId;
  const anyTime = (phone) => (chance.odds(0.3) ? phone.now() - chance.below(2 * HOUR) : undefined);

  /** `event(phone, crew)` happens only on the phone of someone whom it shows as a lead. */
  const asLead = (event) => (phone) => {
    const state = phone.engine?.getState();
    if (state?.profile.member.leadsCrew) event(phone, crewViewOf(state, phone.now()));
  };

  function record(phone, namedIds, saving) {
    const made = { phone, person: personOn(phone, people), outcome: 'cut short' };
    taps.push(made);
    saving.then(
      (plan) =>
        Object.assign(
          made,
          plan ? { outcome: 'shown', namedIds, ...plan } : { outcome: 'refused' },
        ),
      () => (made.outcome = 'refused'),
    );
  }

  function gather(phone, { isUnderWay, startedAt }) {
    const memberIds = anyIds();
    if (!isUnderWay) {
      const others = memberIds.filter((id) => id !== personOn(phone, people).memberId);
      return phone.engine
        .chooseCrew(others, { withMe: chance.odds(0.7) })
        .then(() => tap(phone), ignore);
    }
    const at = chance.odds(0.3) ? startedAt : anyTime(phone);
    return record(phone, memberIds, phone.engine.joinCrew(memberIds, { at }));
  }

  function leave(phone) {
    const memberIds = [oneId()];
    record(phone, memberIds, phone.engine.leaveCrew(memberIds, { at: anyTime(phone) }));
  }

  const release = (phone) => phone.engine.releaseFromCrew([oneId()]).catch(ignore);

  function takeOff(phone, { companions }) {
    const { memberId } = chance.pick(companions) ?? {};
    if (memberId) phone.engine.takeOffCrew(memberId, 'Chosen by mistake').catch(ignore);
  }

  const changeRight = () => scheduler.park(() => setLeading(world, people[0], chance.odds(0.6)));

  const tapSoon = (phone) => (scheduler.advance(chance.below(HOUR)), tap(phone));

  return [
    ...Array(6).fill(asLead(tapSoon)),
    ...Array(6).fill(asLead(gather)),
    ...[leave, release, takeOff].map(asLead),
    changeRight,
  ];
}

const figuresOf = (days) =>
  days
    .filter(({ segments }) => segments.length > 0)
    .map(({ date, status, workedMin, breakMin, travelMin }) => [
      date,
      status,
      workedMin,
      breakMin,
      travelMin,
    ]);

/** Sends what a world's server holds to another team, one punch at a time in any order, and compares the days. */
export async function checkOrderOfArrival(server, world, seed) {
  const now = toInstant(server.clock());
  const twin = await createWorld(server, { seed });
  await addCrews(twin);
  server.clock.set(now);
  const twinOf = (memberId) =>
    twin.everybody[world.everybody.findIndex((each) => each.memberId === memberId)];

  const stored = (await Promise.all(world.everybody.map(world.punchesOnServer))).flat();
  const unsent = stored.filter(
    ({ rejectReason }) => !rejectReason || isReplayVerdict(rejectReason),
  );
  while (unsent.length > 0) {
    const [{ id, type, deviceTime, memberId, byMemberId }] = unsent.splice(
      world.chance.below(unsent.length),
      1,
    );
    // The ids keep their order, which settles ties.
    const punch = {
      id: `f${id.slice(1)}`,
      type,
      deviceTime,
      forMemberId: twinOf(memberId).memberId,
    };
    await ok(twinOf(byMemberId ?? memberId).post('/punches', { punches: [punch] }));
  }
  for (const person of world.everybody) {
    assert.deepEqual(
      figuresOf(await twin.daysOnServer(twinOf(person.memberId))),
      figuresOf(await world.daysOnServer(person)),
      'the days depend on the order of arrival',
    );
  }
}
