import { ADMIN_ROLES, replayLog, segmentOfPunch } from '#rules';

import { preparedQuery } from '../../db/prepared.js';
import { notFound } from '../../input/refusals.js';
import { calendarOf, hoursOf } from '../../queries/calendars.js';
import { createLabels } from '../../queries/catalog.js';
import { readPunches } from '../../queries/punches.js';

const VERBS = { clock_in: 'clocked in', clock_out: 'clocked out' };

const selectListeners = preparedQuery((db, { orgId }) =>
  db
    .selectFrom('members')
    .select('id')
    .where('orgId', '=', orgId)
    // A literal, since a partial index is not used for a parameter.
    .where((eb) => eb('notifyTeamPunches', '=', eb.lit(1)))
    .where('active', '=', 1)
    .where('role', 'in', ADMIN_ROLES),
);

/** "Mia clocked in at Site A, 07:30", with the date if the punch is not from today. */
function describe({ member, punch, segment, site, calendar, now }) {
  const place = site ? `${segment.kind === 'travel' ? ' on the way to' : ' at'} ${site.name}` : '';
  const [date, time] = calendar.dateTimeOf(Date.parse(punch.deviceTime)).split(' ');
  const when = date === calendar.dateOf(now) ? time : `${date} ${time}`;
  return `${member.displayName} ${VERBS[punch.type]}${place}, ${when}`;
}

async function eventsFor({ db, clock }, { org, member, punches }, labels) {
  const calendar = calendarOf(org);
  const dates = punches.map(({ date }) => date).sort();
  // A clock-out names no site: its shift does.
  const stored = await readPunches(db, member.id, { from: dates[0], to: dates.at(-1) });
  const replay = replayLog(stored, hoursOf(org, member));
  const events = [];
  for (const punch of punches) {
    const segment = segmentOfPunch(punch, replay);
    const site = await labels.find('site', segment?.siteId);
    const text = describe({ member, punch, segment, site, calendar, now: clock() });
    const { id: punchId, type, deviceTime } = punch;
    events.push({ punchId, memberId: member.id, type, deviceTime, text });
  }
  return events;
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
  for (const { org, member, accepted } of outcomes) {
    const punches = accepted.filter(({ type }) => type in VERBS);
    if (punches.length === 0) continue;
    if (!teams.has(org.id)) {
      const listeners = await selectListeners(context.db, { orgId: org.id });
      teams.set(org.id, { listeners, labels: createLabels(context.db, org.id) });
    }
    const { listeners, labels } = teams.get(org.id);
    const recipientIds = listeners.map(({ id }) => id).filter((id) => id !== member.id);
    if (recipientIds.length === 0) continue;
    for (const event of await eventsFor(context, { org, member, punches }, labels)) {
      // Not awaited: a slow gateway must not hold up the punch's reply.
      logFailure(context, () => context.push.notifyTeam({ ...event, recipientIds }));
    }
  }
}

/**
 * Runs after a commit with `[{org, member, accepted}]`: the punches that it made accepted, whether
 * new or rejected until now. Admins with alerts on hear of each clock-in and clock-out but their
 * own. A failure is logged and costs no punch.
 */
export const alertAdmins = (context, outcomes) =>
  logFailure(context, () => announce(context, outcomes));

export async function collectAlerts({ pushLog }, token, memberId) {
  const backlog = await pushLog.collect(token, memberId);
  if (!backlog) throw notFound('device');
  return backlog;
}
