import { ADMIN_ROLES, replayLog, segmentOfPunch } from '#rules';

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

/** "Mia clocked in at Site A, 07:30", with the date if the punch is not from today. */
function describe({ memberName, type, deviceTime, siteName, onTheWay }, calendar, now) {
  const place = siteName ? `${onTheWay ? ' on the way to' : ' at'} ${siteName}` : '';
  const [date, time] = calendar.dateTimeOf(Date.parse(deviceTime)).split(' ');
  const when = date === calendar.dateOf(now) ? time : `${date} ${time}`;
  return `${memberName} ${VERBS[type]}${place}, ${when}`;
}

const worded = (alerts, org, now) =>
  alerts.map((alert) => ({ ...alert, text: alert.text ?? describe(alert, calendarOf(org), now) }));

async function eventsFor({ db, clock }, { org, memberRow, punches }, labels) {
  const dates = punches.map(({ date }) => date).sort();
  // A clock-out names no site: its shift does.
  const stored = await readPunches(db, memberRow.id, { from: dates[0], to: dates.at(-1) });
  const replay = replayLog(stored, hoursOf(org, memberRow));
  const alerts = [];
  for (const punch of punches) {
    const segment = segmentOfPunch(punch, replay);
    const site = await labels.find('site', segment?.siteId);
    alerts.push({
      punchId: punch.id,
      memberId: memberRow.id,
      memberName: memberRow.displayName,
      type: punch.type,
      deviceTime: punch.deviceTime,
      siteName: site?.name ?? null,
      onTheWay: segment?.kind === 'travel',
    });
  }
  return worded(alerts, org, clock());
}

async function logFailure({ logger }, work) {
  try {
    await work();
  } catch (error) {
    logger.error({ stack: error.stack }, 'Could not send an alert');
  }
}

async function announce(context, outcomes) {
  const teams = new Map();
  for (const { org, memberRow, accepted } of outcomes) {
    const punches = accepted.filter(isNews);
    if (punches.length === 0) continue;
    if (!teams.has(org.id)) {
      const listeners = await selectListeners(context.db, { orgId: org.id });
      teams.set(org.id, { listeners, labels: createLabels(context.db, org.id) });
    }
    const { listeners, labels } = teams.get(org.id);
    const recipientIds = listeners.map(({ id }) => id).filter((id) => id !== memberRow.id);
    if (recipientIds.length === 0) continue;
    for (const event of await eventsFor(context, { org, memberRow, punches }, labels)) {
      // Not awaited: a slow gateway must not hold up the punch's reply.
      logFailure(context, () => context.push.notifyTeam({ ...event, recipientIds }));
    }
  }
}

/**
 * Runs after a commit with `[{org, memberRow, accepted}]`: the punches that it made accepted, whether
 * new or rejected until now. Admins with alerts on hear of each clock-in and clock-out but their
 * own. A failure is logged and costs no punch.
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
