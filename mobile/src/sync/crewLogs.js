import { replayLog, SHIFT_LAPSES_AFTER, standingOf, toInstant } from '@team-attendance/rules';

import { ENTRY_KINDS } from './entryKinds.js';
import { hoursOf, ownLogOf } from './ownLog.js';
import { byMember, savedCrewOf } from './savedCopy.js';
import { isStanding, withStandIns } from './standIns.js';

const lastBuilt = new WeakMap();

function build(state) {
  const { member, org } = state.profile;
  const saved = savedCrewOf(state);
  const crew = { punches: new Map(saved.punches.map((punch) => [punch.id, punch])) };
  for (const entry of state.entries) {
    if (!entry.problem && entry.memberId === member.id) {
      ENTRY_KINDS[entry.kind].layOverCrew?.(crew, entry);
    }
  }
  return {
    ...{ saved, profile: state.profile, logs: new Map() },
    made: byMember([...crew.punches.values()]),
    // A lead is not told of anyone's own hours.
    hours: hoursOf(org, {}),
  };
}

function crewRecordsOf(state) {
  const last = lastBuilt.get(state.entries);
  if (last?.saved === savedCrewOf(state) && last.profile === state.profile) return last;
  lastBuilt.set(state.entries, build(state));
  return lastBuilt.get(state.entries);
}

/** The punches that the signed-in member has made for others, sent or not, by member id. */
export const madeForOthersOf = (state) => crewRecordsOf(state).made;

export const latestTimeOf = (punches) =>
  punches
    .filter(isStanding)
    .reduce((time, { deviceTime }) => (deviceTime > time ? deviceTime : time), '');

/** As far back as their latest shift can reach. Nothing earlier bears on a tap. */
function recentOf(punches) {
  const latest = latestTimeOf(punches);
  const from = latest && toInstant(Date.parse(latest) - SHIFT_LAPSES_AFTER);
  return punches.filter(({ deviceTime }) => deviceTime >= from);
}

function buildLog({ saved, made, hours }, memberId) {
  const { heard = null } = saved.members.find((row) => row.memberId === memberId) ?? {};
  const punches = withStandIns(recentOf(made.get(memberId) ?? []), heard, hours);
  const replay = replayLog(
    punches.map((punch) => ({ ...punch, byMemberId: saved.leadId })),
    hours,
  );
  const { calendar } = hours;
  const standing = standingOf(replay, calendar);
  return { calendar, hours, replay, standing, dayExtras: [], requests: [], marks: [] };
}

/**
 * A member's log as this phone knows it, in the shape of `ownLogOf`. Another member's has only their
 * latest shifts, made of the lead's punches and stand-ins (see `withStandIns`).
 */
export function logOf(state, memberId) {
  if (memberId === state.profile.member.id) return ownLogOf(state);
  const records = crewRecordsOf(state);
  if (!records.logs.has(memberId)) records.logs.set(memberId, buildLog(records, memberId));
  return records.logs.get(memberId);
}
