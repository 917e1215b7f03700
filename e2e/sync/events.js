import assert from 'node:assert/strict';

import { HOUR, MINUTE, toInstant } from '#rules';

import { leadingLogOf } from '../../mobile/src/taps/crew.js';
import { allowedTaps } from '../../rules/test/allowedTaps.js';
import { FAULTS } from './network.js';

const WAITS = [200, 1000, 5000, MINUTE, 20 * MINUTE, 3 * HOUR, 3 * HOUR, 17 * HOUR];
const CLOCK_ERRORS = [0, 0, 3 * MINUTE, -3 * MINUTE, 2 * HOUR, -2 * HOUR, 30 * HOUR, -30 * HOUR];

export const ignore = () => {};

const leadingOf = (phone) => leadingLogOf(phone.engine.getState(), phone.now());

export const personOn = (phone, people) =>
  people.find(({ userId }) => userId === phone.device.getState().user?.id);

/**
 * What can happen next. None waits for its outcome: the scheduler decides how far each gets.
 * `moreWith(tap)` gives further events.
 */
export function createEvents(world, { taps, undos, requests, voided, times, backups }, moreWith) {
  const { chance, scheduler, people, siteIds } = world;

  function tap(phone) {
    if (!phone.engine) return changeUser(phone);
    const action = chance.pick(allowedTaps(leadingOf(phone).standing, phone.now()));
    const record = {
      phone,
      person: personOn(phone, people),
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

  function undo(phone) {
    const latest = () => phone.attempts.findLast(({ kind }) => kind === 'undo').punchIds;
    phone.engine?.undo().then((isDone) => isDone && undos.push(...latest()), ignore);
  }

  async function changeUser(phone) {
    const { device } = phone;
    if (phone.changingUser === device || !device.getState().loaded) return;
    // Signing out wipes the log that a restore needs.
    if (backups && phone.engine) return;
    phone.changingUser = device;
    const signedOut = phone.engine ? device.signOut() : Promise.resolve();
    await signedOut.then(() => world.signIn({ device }, chance.pick(people))).catch(ignore);
    if (phone.changingUser === device) phone.changingUser = null;
  }

  function relabel(phone) {
    const opener = phone.engine && leadingOf(phone).replay.shifts.at(-1)?.steps[0].punch;
    if (opener) phone.engine.relabel(opener.id, { siteId: chance.pick(siteIds) }).catch(ignore);
  }

  function correct() {
    const person = chance.pick(world.everybody);
    scheduler.park(async () => {
      const punch = chance.pick(await world.punchesOnServer(person));
      if (!punch) return;
      const deviceTime = toInstant(Date.parse(punch.deviceTime) - chance.below(HOUR));
      const change = chance.pick([{ op: 'void' }, { op: 'edit', deviceTime }]);
      if (change.op === 'void') voided.add(punch.id);
      else times.add(deviceTime);
      const changes = [{ ...change, punchId: punch.id }];
      const { status } = await world.owner.post('/corrections', {
        memberId: person.memberId,
        reason: 'Check',
        changes,
      });
      assert.ok(status < 500);
    });
  }

  function ask(phone) {
    const punch = phone.engine && phone.ownLog.replay.punches.at(-1);
    if (!punch) return;
    const record = { person: personOn(phone, people), reason: `request ${requests.length}` };
    requests.push(record);
    const changes = [{ op: 'edit', punchId: punch.id, siteId: chance.pick(siteIds) }];
    const asking = phone.engine.askForFix({ date: punch.date, reason: record.reason, changes });
    asking.then((id) => Object.assign(record, { id }), ignore);
  }

  function withdraw(phone) {
    const request = phone.engine && phone.ownLog.requests.find(({ state }) => state === 'waiting');
    const record = requests.find(({ id }) => id && id === request?.id);
    if (!record) return;
    phone.engine.withdrawRequest(request.id).then(() => (record.isWithdrawn = true), ignore);
  }

  function answer() {
    scheduler.park(async () => {
      const request = chance.pick(await world.requestsOnServer(chance.pick(people)));
      if (!request) return;
      const [verb, body] = chance.pick([['approve'], ['decline', { reason: 'No' }]]);
      assert.ok((await world.owner.post(`/requests/${request.id}/${verb}`, body)).status < 500);
    });
  }

  const backUp = () => scheduler.park(async () => backups.push(await world.backUp()));
  const restore = () => scheduler.park(() => chance.pick(backups)());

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
    (phone) => (waitThenTap(phone), undo(phone)),
    undo,
    wait,
    relabel,
    correct,
    ask,
    (phone) => chance.pick([withdraw, answer])(phone),
    ...(backups ? [() => chance.pick([backUp, restore, restore])()] : []),
    changeUser,
    changeSignal,
    changeSignal,
    (phone) => phone.launch(),
    (phone) => phone.engine?.sync(),
    (phone) => (phone.clockError = chance.pick(CLOCK_ERRORS)),
    ...(moreWith?.(tap) ?? []),
  ];
}
