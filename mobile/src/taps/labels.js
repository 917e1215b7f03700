import {
  minutesBetween,
  siteDirectoryOf,
  siteHabitsOf,
  stretchesOf,
  TAPS,
  withTypedSites,
} from '@team-attendance/rules';

import { latestTimeOf, madeForOthersOf } from '../sync/crewLogs.js';
import { ownLogOf } from '../sync/ownLog.js';
import { savedCrewOf } from '../sync/savedCopy.js';
import { leadingLogOf } from './crew.js';

// Labels are `{siteId, siteName?, vehicleId, workType}`. `siteName` goes with a site that was typed in.

/** A clock-in this soon after a clock-out has the same vehicle, and at the same site the same work. */
const CARRIES_ON_WITHIN_MIN = 15;

/** The labels of a shift's last stretch. */
function lastLabelsOf(shift) {
  const { siteId, opener } = stretchesOf(shift).at(-1);
  const { siteName, vehicleId = null, workType = null } = opener;
  return { siteId, ...(siteName && { siteName }), vehicleId, workType };
}

const usableVehicleId = ({ vehicles }, id) =>
  vehicles.some((vehicle) => vehicle.id === id && !vehicle.archived) ? id : null;

/** `labels` with the member's `chosen` ones. A site's typed name and its work do not pass to another. */
export function withChoice({ siteName, ...labels }, choice) {
  // Babel miscompiles a parameter's default that reads another parameter's rest.
  const { siteId = labels.siteId, ...chosen } = choice;
  const ofSite = siteId === labels.siteId ? siteName && { siteName } : { workType: null };
  return { ...labels, siteId, ...ofSite, ...chosen };
}

const allMadeForOthers = (state) => [...madeForOthersOf(state).values()].flat();

/** The time of the member's last punch: their own, or while they are off the clock, one for others. */
export function lastPunchAtOf(state) {
  const { standing } = ownLogOf(state);
  if (standing && standing.state !== 'done') return standing.lastPunchAt;
  return (
    Math.max(standing?.lastPunchAt ?? 0, Date.parse(latestTimeOf(allMadeForOthers(state))) || 0) ||
    null
  );
}

/** What the member has chosen since their last punch, under this name in `prefs`. */
function choiceIn(state, name) {
  const { afterPunchAt, ...choice } = state.prefs[name] ?? {};
  return afterPunchAt !== undefined && afterPunchAt === lastPunchAtOf(state) ? choice : null;
}

function typedSitesIn(state) {
  const { profile, log } = state;
  const { find } = siteDirectoryOf(profile.sites);
  const own = log.memberId === profile.member.id && log.siteNames;
  const names = new Map(Object.entries({ ...savedCrewOf(state).siteNames, ...own }));
  for (const labels of [
    ...ownLogOf(state).replay.punches,
    ...allMadeForOthers(state),
    choiceIn(state, 'choice'),
  ]) {
    if (labels?.siteId && labels.siteName) names.set(labels.siteId, labels.siteName);
  }
  return [...names].filter(([id, name]) => name && !find(id));
}

const lastKnown = new WeakMap();

/** The team's sites with those typed on this phone. The list is the same one until either changes. */
export function knownSitesOf(state) {
  const { sites } = state.profile;
  const last = lastKnown.get(sites);
  if (last?.state === state) return last.known;
  const typed = typedSitesIn(state);
  const key = JSON.stringify(typed);
  const known = last?.key === key ? last.known : withTypedSites(sites, typed);
  lastKnown.set(sites, { state, key, known });
  return known;
}

/** The work type that will begin when the running break ends, as `{workType}`, or null. */
export const choiceAfterBreak = (state) => choiceIn(state, 'afterBreak');

/** What Clock in will use: the member's choice, or else where they usually start that shift. */
export function nextShiftLabels(state, now) {
  const { replay, standing, calendar } = leadingLogOf(state, now);
  const { find, usableId } = siteDirectoryOf(knownSitesOf(state));
  const hasJustLeft =
    standing?.state === 'done' &&
    minutesBetween(standing.lastPunchAt, now) <= CARRIES_ON_WITHIN_MIN;
  const usual = () =>
    withChoice(hasJustLeft ? lastLabelsOf(replay.shifts.at(-1)) : {}, {
      siteId: siteHabitsOf(replay.shifts, calendar.dateOf(now), usableId).usualStart(),
    });
  const { siteId, vehicleId, workType = null } = choiceIn(state, 'choice') ?? usual();
  const site = find(usableId(siteId));
  return {
    siteId: site?.id ?? null,
    ...(site?.isTyped && { siteName: site.name }),
    vehicleId: usableVehicleId(state.profile, vehicleId),
    workType,
  };
}

const chosenIn = (tap) =>
  Object.fromEntries(
    ['siteId', 'siteName', 'vehicleId', 'workType']
      .filter((name) => tap[name] !== undefined)
      .map((name) => [name, tap[name]]),
  );

/** The labels of a `tap` that continues `shift`, with any that the tap names. */
export function labelsWithin(shift, tap, profile) {
  const last = lastLabelsOf(shift);
  const carried = {
    ...last,
    vehicleId: usableVehicleId(profile, last.vehicleId),
    workType: TAPS[tap.action].keepsWorkType ? last.workType : null,
  };
  return withChoice(carried, chosenIn(tap));
}

/** The labels of a `tap` made at `now`, with any that it names, and `opensStretch` (see `planTap`). */
export function labelsForTap(state, tap, now) {
  const { replay, standing } = leadingLogOf(state, now);
  if (TAPS[tap.action].opensShift || !standing || standing.state === 'done') {
    return withChoice(nextShiftLabels(state, now), chosenIn(tap));
  }
  const afterBreak = tap.action === 'break_end' && choiceAfterBreak(state);
  const labels = labelsWithin(replay.shifts.at(-1), tap, state.profile);
  return { ...labels, ...(afterBreak && { ...afterBreak, opensStretch: true }) };
}
