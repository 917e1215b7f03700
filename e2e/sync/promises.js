import assert from 'node:assert/strict';

import { madeForOthersOf } from '../../mobile/src/sync/crewLogs.js';

// A restore may end sign-ins, leaves out what was voided, and takes a corrected time for the tap's own.
const mayBeGone = (id, story) => Boolean(story.backups) && mayBeVoided(id, story);

const attemptsIn = ({ phones }) => phones.flatMap(({ attempts }) => attempts);

const mayBeVoided = (id, story) =>
  story.voided.has(id) ||
  attemptsIn(story).some(
    ({ kind, punchIds, requests = [] }) =>
      (kind === 'undo' && punchIds.includes(id)) ||
      requests.some(({ changes }) =>
        changes.some(({ op, punchId }) => op === 'void' && punchId === id),
      ),
  );

/** What must hold at every moment. */
export function checkView(phone, people, story) {
  const { taps, backups } = story;
  const { user, engine, signInExpired } = phone.device.getState();
  assert.ok(backups || !signInExpired, 'someone was wrongly signed out');
  if (!engine) return;
  const person = people.find(({ userId }) => userId === user.id);
  const state = engine.getState();
  const { entries, log } = state;
  assert.ok(
    [...entries, ...log.punches].every(({ memberId }) => memberId === person.memberId),
    "another's punch is in view",
  );
  const forOthers = [...madeForOthersOf(state).values()].flat();
  assert.ok(
    forOthers.every(({ pending, byMemberId }) => pending || byMemberId === person.memberId),
    'a lead sees a punch that they did not make',
  );
  const inView = new Set([...phone.ownLog.replay.punches, ...forOthers].map(({ id }) => id));
  const made = taps.filter((tap) => tap.phone === phone && tap.person === person);
  assert.ok(
    made
      .flatMap((tap) => tap.punches ?? [])
      // Someone who signs in when they no longer lead is not told of their old crew.
      .filter(({ forMemberId }) => !forMemberId || state.crew.members.length > 0)
      .every(({ id }) => inView.has(id) || mayBeGone(id, story)),
    'a tap that showed success was lost from view',
  );
}

function checkPunch({ type, deviceTime }, punch, story) {
  const sentTime = punch.originalDeviceTime ?? punch.deviceTime;
  const isAsCorrected = punch.receiptFlags.includes('restored') && story.times.has(sentTime);
  assert.deepEqual([punch.type, isAsCorrected ? deviceTime : sentTime], [type, deviceTime]);
  assert.ok(punch.rejectReason !== 'voided' || mayBeVoided(punch.id, story), 'a tap was voided');
  // An admin's correction can overtake an Undo, and a restore can bring its tap back from another phone.
  if (story.undos.includes(punch.id) && !punch.editedBy && !story.backups) {
    assert.equal(punch.rejectReason, 'voided', 'an Undo that showed success was lost');
  }
}

/** `stored` is everybody's punches. */
export function checkTaps(stored, story) {
  const unexplained = new Map(stored.map((punch) => [punch.id, punch]));
  assert.equal(unexplained.size, stored.length, 'a punch is stored twice');
  function explain(sent, makerId) {
    const punch = unexplained.get(sent.id);
    if (!punch) return;
    const whose = sent.forMemberId ? [sent.forMemberId, makerId] : [makerId, null];
    assert.deepEqual([punch.memberId, punch.byMemberId], whose, 'a punch went to the wrong person');
    checkPunch(sent, punch, story);
    unexplained.delete(sent.id);
  }
  const isAccountedFor = ({ id }) => unexplained.has(id) || mayBeGone(id, story);

  for (const { person, punches = [], memberIds, namedIds = memberIds } of story.taps) {
    for (const sent of punches) {
      assert.ok(
        namedIds.includes(sent.forMemberId ?? person.memberId),
        'a tap went for someone else too',
      );
      assert.ok(isAccountedFor(sent), `a ${sent.type} that showed success was lost`);
      explain(sent, person.memberId);
    }
  }
  // A tap cut short by a kill may have been saved, but only whole and only once.
  for (const phone of story.phones) {
    let spare = story.taps.filter(
      (tap) => tap.phone === phone && tap.outcome === 'cut short',
    ).length;
    for (const { memberId, punches = [] } of phone.attempts) {
      if (!punches.some(({ id, restored }) => !restored && unexplained.has(id))) continue;
      assert.ok(spare-- > 0, 'a tap that was refused was stored');
      assert.ok(punches.every(isAccountedFor), 'half a tap was saved');
      for (const sent of punches) explain(sent, memberId);
    }
  }
  assert.deepEqual([...unexplained.values()], [], 'a punch that nobody made was stored');
}

export function checkRequests(person, stored, story) {
  const asked = story.requests.filter((request) => request.person === person);
  const isOwn = ({ reason, byMemberId }) =>
    !byMemberId && (!story.backups || !reason.includes('restored'));
  const own = stored.filter(isOwn);
  assert.ok(own.length <= asked.length, 'a request is stored twice');
  assert.ok(
    own
      .flatMap(({ reason }) => reason.split(' · '))
      .every((reason) => asked.some((request) => request.reason === reason)),
    'a request that this person never made was stored',
  );
  const waitingOn = stored
    .filter(({ state, byMemberId }) => state === 'waiting' && !byMemberId)
    .map(({ date }) => date);
  assert.equal(new Set(waitingOn).size, waitingOn.length, 'two requests wait about one day');
  // A restore may take a request along with its answer, or bring it back from another phone.
  if (story.backups) return;
  for (const { id, reason, isWithdrawn } of asked.filter((request) => request.id)) {
    const request = own.find((each) => each.id === id);
    assert.ok(request, 'a request that showed success was lost');
    const next = own.find((each) => each.id === request.replacedBy) ?? request;
    assert.ok(next.reason.split(' · ').includes(reason), 'a mend was lost to a later one');
    assert.ok(!isWithdrawn || request.state !== 'waiting', 'a withdrawal was lost');
  }
}
