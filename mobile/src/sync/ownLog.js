import { createCalendar, createHours, replayLog, standingOf } from '@team-attendance/rules';

import { withExtras } from './savedCopy.js';
import { CHANGES_TO_DAY } from './sendChanges.js';

const calendars = new WeakMap();

export function calendarOf(org) {
  if (!calendars.has(org)) calendars.set(org, createCalendar(org.hoursHistory));
  return calendars.get(org);
}

/** A member whom the first release saved has no history of their own. */
export const hoursOf = (org, member) => createHours(calendarOf(org), member.hoursHistory ?? []);

function build({ profile: { member, org }, log, entries }) {
  const isOwn = log.memberId === member.id;
  const byId = new Map(isOwn ? log.punches.map((punch) => [punch.id, punch]) : []);
  let dayExtras = isOwn ? log.dayExtras : [];

  for (const entry of entries) {
    if (entry.problem || entry.memberId !== member.id) continue;
    if (entry.kind === 'punches') {
      const unconfirmed = entry.punches.filter(({ id }) => !byId.has(id));
      unconfirmed.forEach((punch) => byId.set(punch.id, { ...punch, pending: true }));
    } else if (entry.kind === 'details') {
      const punch = byId.get(entry.punchId);
      if (punch && !punch.editedBy)
        byId.set(punch.id, { ...punch, ...entry.details, pending: true });
    } else {
      dayExtras = withExtras(dayExtras, entry.date, (day) => ({
        ...CHANGES_TO_DAY[entry.kind](entry, day, 'pending'),
        pending: true,
      }));
    }
  }

  const calendar = calendarOf(org);
  const hours = hoursOf(org, member);
  const replay = replayLog([...byId.values()], hours);
  return { calendar, hours, replay, standing: standingOf(replay, calendar), dayExtras };
}

const lastBuilt = new WeakMap();

/**
 * The member's saved log with their outbox laid over it, replayed: `{calendar, hours, replay, standing,
 * dayExtras}`. What has not reached the server is marked `pending`.
 */
export function ownLogOf(state) {
  const last = lastBuilt.get(state.entries);
  if (last?.log === state.log && last.profile === state.profile) return last.ownLog;
  const ownLog = build(state);
  lastBuilt.set(state.entries, { log: state.log, profile: state.profile, ownLog });
  return ownLog;
}
