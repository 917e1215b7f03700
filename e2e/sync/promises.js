import assert from 'node:assert/strict';

// A restore may end sign-ins, leaves out what was voided, and takes a corrected time for the tap's own.
const mayBeGone = (id, { backups, voided }) => Boolean(backups) && voided.has(id);

/** What must hold at every moment. */
export function checkView(phone, people, story) {
  const { taps, backups } = story;
  const { user, engine, signInExpired } = phone.device.getState();
  assert.ok(backups || !signInExpired, 'someone was wrongly signed out');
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
    made
      .flatMap((tap) => tap.punches ?? [])
      .every(({ id }) => inView.has(id) || mayBeGone(id, story)),
    'a tap that showed success was lost from view',
  );
}

export function checkTaps(person, stored, story) {
  const taps = story.taps.filter((tap) => tap.person === person);
  const unexplained = new Map(stored.map((punch) => [punch.id, punch]));
  assert.equal(unexplained.size, stored.length, 'a punch is stored twice');
  for (const { id, type, deviceTime } of taps.flatMap((tap) => tap.punches ?? [])) {
    const punch = unexplained.get(id);
    if (!punch && mayBeGone(id, story)) continue;
    assert.ok(punch, `a ${type} that showed success was lost`);
    const sentTime = punch.originalDeviceTime ?? punch.deviceTime;
    const isAsCorrected = punch.receiptFlags.includes('restored') && story.times.has(sentTime);
    assert.deepEqual([punch.type, isAsCorrected ? deviceTime : sentTime], [type, deviceTime]);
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

export function checkRequests(person, stored, story) {
  const asked = story.requests.filter((request) => request.person === person);
  const own = stored.filter(({ reason }) => !story.backups || !reason.includes('restored'));
  assert.ok(own.length <= asked.length, 'a request is stored twice');
  assert.ok(
    own
      .flatMap(({ reason }) => reason.split(' · '))
      .every((reason) => asked.some((request) => request.reason === reason)),
    'a request that this person never made was stored',
  );
  const waitingOn = stored.filter(({ state }) => state === 'waiting').map(({ date }) => date);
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
