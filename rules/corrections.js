import { disputedBreaksIn, isReplayVerdict, repeats } from './makers.js';
import { Refusal } from './refusal.js';
import { LABELS } from './relabelling.js';
import { replayLog } from './replay.js';
import { timeInItsMinute } from './sameMinute.js';
import { SHIFT_OPENERS } from './statusFlow.js';

export const MAX_REQUEST_CHANGES = 20;

export function refuseFuture(deviceTime, now) {
  if (Date.parse(deviceTime) > now) {
    throw new Refusal('future_time', 'tap:future');
  }
}

function findEditable(byId, punchId) {
  const punch = byId.get(punchId);
  if (!punch) throw new Refusal('not_found', 'call:not_found', { thing: 'punch' });
  if (punch.rejectReason === 'voided') {
    throw new Refusal('conflict', 'correction:already_voided');
  }
  return punch;
}

/** The other half of a "Clock in with travel", whether or not the two were accepted. */
function travelPartnerOf(punch, judged) {
  if (!SHIFT_OPENERS.includes(punch.type)) return undefined;
  return judged.find(
    (other) =>
      other.rejectReason !== 'voided' &&
      other.deviceTime === punch.deviceTime &&
      other.type !== punch.type &&
      SHIFT_OPENERS.includes(other.type),
  );
}

const retimed = (punch, deviceTime) => ({
  ...punch,
  deviceTime,
  rejectReason: null,
  originalDeviceTime: punch.originalDeviceTime ?? punch.deviceTime,
  acceptedFlags: punch.acceptedFlags?.filter((flag) => flag === 'own_edit') ?? [],
});

const labelsIn = (change) =>
  Object.fromEntries(
    LABELS.filter((name) => change[name] !== undefined).map((name) => [name, change[name]]),
  );

const countedBesides = (byId, punches) =>
  [...byId.values()].filter(
    ({ id, rejectReason }) => !rejectReason && !punches.some((punch) => punch.id === id),
  );

const toStep = (punch) => ({ punch, time: Date.parse(punch.deviceTime) });

/** Those that only repeat one of these punches, and would take its place once it has moved. */
const duplicatesOf = (punches, byId) =>
  [...byId.values()].filter(
    (other) =>
      other.rejectReason === 'duplicate' &&
      punches.some((punch) => repeats(toStep(other), toStep(punch))),
  );

const voided = (punch) => ({ ...punch, rejectReason: 'voided' });

function edit(change, { byId, judged, now }) {
  const { punchId, deviceTime } = change;
  const punch = { ...findEditable(byId, punchId), ...labelsIn(change) };
  const partner = byId.get(travelPartnerOf(punch, judged)?.id);
  if (deviceTime || punch.rejectReason === 'future')
    refuseFuture(deviceTime ?? punch.deviceTime, now);
  if (!deviceTime) return [{ ...punch, rejectReason: null }];
  const moving = partner && partner.rejectReason !== 'voided' ? [punch, partner] : [punch];
  const typed = { type: moving.length > 1 ? 'clock_in' : punch.type, deviceTime };
  const time = timeInItsMinute(typed, countedBesides(byId, moving), { isNew: false });
  return [...moving.map((each) => retimed(each, time)), ...duplicatesOf(moving, byId).map(voided)];
}

function add(change, { byId, now, newId }) {
  const { id, type, deviceTime } = change;
  if (byId.has(id)) throw new Refusal('conflict', 'correction:already_added');
  refuseFuture(deviceTime, now);
  return [
    {
      id: id ?? newId(),
      type,
      deviceTime: timeInItsMinute(change, countedBesides(byId, []), { isNew: true }),
      siteId: null,
      vehicleId: null,
      ...labelsIn(change),
      source: 'correction',
      rejectReason: null,
    },
  ];
}

const OPERATIONS = {
  edit,
  add,
  void: ({ punchId }, { byId }) => [voided(findEditable(byId, punchId))],
};

function refuseNewRejections(replay, mustStand, calendar) {
  const broken = replay.punches.find(
    ({ id, rejectReason }) => isReplayVerdict(rejectReason) && mustStand.has(id),
  );
  if (!broken) return;
  const earlier = replay.punches.slice(0, replay.punches.indexOf(broken));
  const before = earlier.findLast(({ rejectReason }) => !rejectReason);
  const values = {
    type: broken.type,
    dateTime: calendar.dateTimeOf(Date.parse(broken.deviceTime)),
  };
  if (before?.type !== 'break_start') {
    throw new Refusal('conflict', 'correction:out_of_sequence', values);
  }
  const time = calendar.dateTimeOf(Date.parse(before.deviceTime)).split(' ')[1];
  throw new Refusal('conflict', 'correction:inside_break', { ...values, time });
}

const isOtherFlag = (flag) => flag !== 'own_edit';

/** Each own edit needs a second person afresh. */
const flaggedAsOwnEdit = (punch) => ({
  ...punch,
  receiptFlags: [...(punch.receiptFlags ?? []).filter(isOtherFlag), 'own_edit'],
  acceptedFlags: (punch.acceptedFlags ?? []).filter(isOtherFlag),
});

/** That second person has seen the days that they correct, and need not accept them as well. */
function withOwnEditsVouchedFor(replay, changed, hours) {
  const ids = new Set(changed.map(({ after }) => after.id));
  const dates = new Set(replay.punches.filter(({ id }) => ids.has(id)).map(({ date }) => date));
  const waits = ({ date, receiptFlags, acceptedFlags }) =>
    dates.has(date) && receiptFlags?.includes('own_edit') && !acceptedFlags?.includes('own_edit');
  if (!replay.punches.some(waits)) return replay;
  const vouched = (punch) =>
    ids.has(punch.id)
      ? { ...punch, receiptFlags: punch.receiptFlags.filter(isOtherFlag) }
      : { ...punch, acceptedFlags: [...punch.acceptedFlags, 'own_edit'] };
  return replayLog(
    replay.punches.map((punch) => (waits(punch) ? vouched(punch) : punch)),
    hours,
  );
}

/** A break that a correction puts beside another maker's is a second break, not a second version. */
function withBreaksVouchedFor(replay, changed, hours) {
  const ids = new Set(changed.map(({ after }) => after.id));
  const meant = replay.shifts.flatMap(disputedBreaksIn).filter(({ id }) => ids.has(id));
  if (meant.length === 0) return replay;
  const vouched = (punch) =>
    meant.includes(punch)
      ? { ...punch, acceptedFlags: [...new Set(punch.acceptedFlags).add('two_versions')] }
      : punch;
  return replayLog(replay.punches.map(vouched), hours);
}

/**
 * Applies an admin's changes to a member's punches, all or none; instants are UTC. One who
 * `vouches` also accepts the own edits of those days.
 * Returns the new `replay`, and `changed`: `[{op, before, after}]` for the history.
 * Throws a `Refusal` coded `future_time`, `not_found` or `conflict`.
 */
export function applyCorrection(punches, changes, terms) {
  const { hours, now, newId, editedBy, reason, isOwnEdit, vouches } = terms;
  const judged = replayLog(punches, hours).punches;
  const byId = new Map(judged.map((punch) => [punch.id, punch]));
  const changed = [];
  for (const change of changes) {
    for (const punch of OPERATIONS[change.op](change, { byId, judged, now, newId })) {
      const after = {
        ...(isOwnEdit ? flaggedAsOwnEdit(punch) : punch),
        editedBy,
        editReason: reason,
      };
      changed.push({
        op: punch.rejectReason === 'voided' ? 'void' : change.op,
        before: byId.get(punch.id) ?? null,
        after,
      });
      byId.set(punch.id, after);
    }
  }
  const corrected = withBreaksVouchedFor(replayLog([...byId.values()], hours), changed, hours);
  const replay = vouches ? withOwnEditsVouchedFor(corrected, changed, hours) : corrected;
  const mustStand = [
    ...judged.filter((punch) => !punch.rejectReason),
    ...changed.map((c) => c.after),
  ];
  refuseNewRejections(replay, new Set(mustStand.map(({ id }) => id)), hours.calendar);
  return { replay, changed };
}
