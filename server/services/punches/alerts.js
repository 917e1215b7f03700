import { ADMIN_ROLES, replayLog, segmentOfPunch, tapTimeOf } from '#rules';

import { preparedQuery } from '../../db/prepared.js';
import { notFound } from '../../input/refusals.js';
import { calendarOf, hoursOf } from '../../queries/calendars.js';
import { createLabels } from '../../queries/catalog.js';
import { readPunches } from '../../queries/punches.js';
import { readOrg } from '../../queries/teams.js';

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

/** Gives `segmentOf({punch, memberRow})`. A clock-out names no site: its shift does. */
function createSegmentFinder(db, org) {
  const replays = new Map();
  return async ({ punch, memberRow }) => {
    const key = memberRow.id + punch.date;
    if (!replays.has(key)) {
      const stored = await readPunches(db, memberRow.id, { from: punch.date, to: punch.date });
      replays.set(key, replayLog(stored, hoursOf(org, memberRow)));
    }
    return segmentOfPunch(punch, replays.get(key));
  };
}

function alertOf(tap, segment, site) {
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
    siteName: site?.name ?? null,
    onTheWay: segment?.kind === 'travel',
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
  const listeners = await selectListeners(db, { orgId: org.id });
  if (listeners.length === 0) return;
  const [labels, segmentOf] = [createLabels(db, org.id), createSegmentFinder(db, org)];
  for (const tap of taps) {
    const recipientIds = listeners
      .map(({ id }) => id)
      .filter((id) => id !== makerIdOf(tap[0].punch));
    if (recipientIds.length === 0) continue;
    const segment = await segmentOf(tap[0]);
    const alert = alertOf(tap, segment, await labels.find('site', segment?.siteId));
    const [event] = worded([alert], org, clock());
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

export async function listAlerts({ db, clock, pushLog }, membership) {
  return worded(await pushLog.list(membership.id), await readOrg(db, membership.orgId), clock());
}

export async function collectAlerts({ db, clock, pushLog }, token, membership) {
  const backlog = await pushLog.collect(token, membership.id);
  if (!backlog) throw notFound('device');
  if (backlog.count === 0) return backlog;
  const org = await readOrg(db, membership.orgId);
  return { ...backlog, newest: worded(backlog.newest, org, clock()) };
}
