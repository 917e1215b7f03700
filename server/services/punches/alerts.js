import { ADMIN_ROLES, replayLog, segmentOfPunch, tapTimeOf } from '#rules';

import { giveWay } from '../../db/giveWay.js';
import { preparedQuery } from '../../db/prepared.js';
import { notFound } from '../../input/refusals.js';
import { calendarOf, readHours } from '../../queries/calendars.js';
import { createLabels } from '../../queries/catalog.js';
import { findPunches, readPunches } from '../../queries/punches.js';
import { readOrg } from '../../queries/teams.js';

const ALERTS_PER_SLICE = 25;
const VERBS = { clock_in: 'clocked in', clock_out: 'clocked out' };

// An admin's punch, or one sent again after a restore, is not the member punching now.
const isNews = ({ type, editedBy, receiptFlags }) =>
  type in VERBS && !editedBy && !receiptFlags.includes('restored');

const selectListeners = preparedQuery((db, { orgId }) =>
  db
    .selectFrom('members')
    .select('id')
    .where('orgId', '=', orgId)
    // Literals, since SQLite plans again at each call where a parameter might match a partial index.
    .where((eb) => eb.and({ notifyTeamPunches: eb.lit(1), active: eb.lit(1) }))
    .where('role', 'in', ADMIN_ROLES),
);

// The calls that shared a commit share its `org`, and so one read.
const listenersByOrg = new WeakMap();

function listenersOf(db, org) {
  if (!listenersByOrg.has(org)) listenersByOrg.set(org, selectListeners(db, { orgId: org.id }));
  return listenersByOrg.get(org);
}

function whoDid({ memberName, byName, members }, verb) {
  if (!byName) return `${memberName} ${verb}`;
  return `${byName} ${verb} ${members.length > 1 ? `${members.length} people` : memberName}`;
}

/** "Mia clocked in at Site A, 07:30", with the date if the punch is not from today. */
function describe(alert, calendar, now) {
  const { type, deviceTime, siteName, onTheWay } = alert;
  const place = siteName ? `${onTheWay ? ' on the way to' : ' at'} ${siteName}` : '';
  const [date, time] = calendar.dateTimeOf(Date.parse(deviceTime)).split(' ');
  const when = date === calendar.dateOf(now) ? time : `${date} ${time}`;
  return `${whoDid(alert, VERBS[type])}${place}, ${when}`;
}

const worded = (alerts, org, now) =>
  alerts.map((alert) => ({ ...alert, text: alert.text ?? describe(alert, calendarOf(org), now) }));

const makerIdOf = (punch) => punch.byMemberId ?? punch.memberId;

/** The news among `outcomes`, as lists of `{punch, memberRow}`: one list a tap, however many it went for. */
function tapsIn(outcomes) {
  const taps = new Map();
  for (const { memberRow, accepted } of outcomes) {
    for (const punch of accepted.filter(isNews)) {
      const key = `${makerIdOf(punch)} ${punch.type} ${tapTimeOf(punch)} ${punch.deviceTime.slice(0, 16)}`;
      taps.set(key, [...(taps.get(key) ?? []), { punch, memberRow }]);
    }
  }
  return [...taps.values()];
}

/** Gives `placeOf(punch)`, null for a punch in no shift. A clock-out names no site: its shift does. */
function createPlaceFinder(db, orgId) {
  const [labels, hours, replays] = [createLabels(db, orgId), new Map(), new Map()];
  return async (punch) => {
    const { memberId, date } = punch;
    const key = memberId + date;
    if (!replays.has(key)) {
      const stored = await readPunches(db, memberId, { from: date, to: date });
      if (!hours.has(memberId)) hours.set(memberId, await readHours(db, { id: memberId, orgId }));
      replays.set(key, replayLog(stored, hours.get(memberId)));
    }
    const segment = segmentOfPunch(punch, replays.get(key));
    if (!segment) return null;
    const site = await labels.find('site', segment.siteId);
    return { siteName: site?.name ?? null, onTheWay: segment.kind === 'travel' };
  };
}

/** Stored alerts in words, each with the site that its punch has now, which may have been put right. */
async function upToDate({ db, clock }, orgId, alerts) {
  if (alerts.length === 0) return [];
  const org = await readOrg(db, orgId);
  const punches = await findPunches(
    db,
    alerts.map(({ punchId }) => punchId),
  );
  const placeOf = createPlaceFinder(db, orgId);
  const current = [];
  for (const [at, alert] of alerts.entries()) {
    const punch = punches.get(alert.punchId);
    current.push({ ...alert, ...(punch && !alert.text && (await placeOf(punch))) });
    if (at % ALERTS_PER_SLICE === ALERTS_PER_SLICE - 1) await giveWay();
  }
  return worded(current, org, clock());
}

function alertOf(tap, place) {
  const members = tap.map(({ punch, memberRow }) => ({
    punchId: punch.id,
    memberId: memberRow.id,
    memberName: memberRow.displayName,
  }));
  const { type, deviceTime } = tap[0].punch;
  const led = tap.find(({ punch }) => punch.byMemberId)?.punch;
  return {
    ...members[0],
    type,
    deviceTime,
    ...(place ?? { siteName: null, onTheWay: false }),
    ...(led && { byMemberId: led.byMemberId, byName: led.byName, members }),
  };
}

async function logFailure({ logger }, work) {
  try {
    await work();
  } catch (error) {
    logger.error({ stack: error.stack }, 'Could not send an alert');
  }
}

async function announce(context, outcomes) {
  const { db, clock, push } = context;
  const taps = tapsIn(outcomes);
  if (taps.length === 0) return;
  const { org } = outcomes[0];
  const listeners = await listenersOf(db, org);
  if (listeners.length === 0) return;
  const placeOf = createPlaceFinder(db, org.id);
  for (const tap of taps) {
    const recipientIds = listeners
      .map(({ id }) => id)
      .filter((id) => id !== makerIdOf(tap[0].punch));
    if (recipientIds.length === 0) continue;
    const [event] = worded([alertOf(tap, await placeOf(tap[0].punch))], org, clock());
    // Not awaited: a slow gateway must not hold up the punch's reply.
    logFailure(context, () => push.notifyTeam({ ...event, recipientIds }));
  }
}

/**
 * Runs after a call's commits with one team's `[{org, memberRow, accepted}]`: the punches that they
 * made accepted, whether new or rejected until now. Admins with alerts on hear once of each clock-in
 * and clock-out that they did not tap themselves. A failure is logged and costs no punch.
 */
export const alertAdmins = (context, outcomes) =>
  logFailure(context, () => announce(context, outcomes));

export const listAlerts = async (context, { id, orgId }) =>
  upToDate(context, orgId, await context.pushLog.list(id));

export async function collectAlerts(context, token, { id, orgId }) {
  const backlog = await context.pushLog.collect(token, id);
  if (!backlog) throw notFound('device');
  return { ...backlog, newest: await upToDate(context, orgId, backlog.newest) };
}
