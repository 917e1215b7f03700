import { createCalendar, createHours, replayLog, standingOf } from '@team-attendance/rules';

import { ENTRY_KINDS } from './entryKinds.js';
import { emptySavedCopy } from './savedCopy.js';

const calendars = new WeakMap();

export function calendarOf(org) {
  if (!calendars.has(org)) calendars.set(org, createCalendar(org.hoursHistory));
  return calendars.get(org);
}

/** A member whom the first release saved has no history of their own. */
export const hoursOf = (org, member) =>
  createHours(calendarOf(org), member.hoursHistory ?? [], org);

/** The server's marks, with `fix_requested` as the phone's own requests have it. */
function marksWith(marks, requests) {
  const asked = new Set(requests.filter(({ state }) => state === 'waiting').map((r) => r.date));
  return [
    ...marks.filter(({ flag }) => flag !== 'fix_requested'),
    ...[...asked].map((date) => ({ flag: 'fix_requested', date })),
  ];
}

function build({ profile: { member, org }, log, entries }) {
  const saved = log.memberId === member.id ? log : emptySavedCopy().log;
  const own = { ...saved, punches: new Map(saved.punches.map((punch) => [punch.id, punch])) };
  for (const entry of entries) {
    if (!entry.problem && entry.memberId === member.id)
      ENTRY_KINDS[entry.kind].layOver?.(own, entry);
  }

  const { dayExtras, requests } = own;
  const calendar = calendarOf(org);
  const hours = hoursOf(org, member);
  const replay = replayLog([...own.punches.values()], hours);
  const standing = standingOf(replay, calendar);
  const marks = marksWith(saved.marks, requests);
  return { calendar, hours, replay, standing, dayExtras, requests, marks };
}

const lastBuilt = new WeakMap();

/**
 * The member's saved log with their outbox laid over it, replayed: `{calendar, hours, replay, standing,
 * dayExtras, requests, marks}`. What has not reached the server is marked `pending`.
 */
export function ownLogOf(state) {
  const last = lastBuilt.get(state.entries);
  if (last?.log === state.log && last.profile === state.profile) return last.ownLog;
  const ownLog = build(state);
  lastBuilt.set(state.entries, { log: state.log, profile: state.profile, ownLog });
  return ownLog;
}
