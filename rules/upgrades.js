import { daysBetween } from './dates.js';

// An upgrade changes no stored day's minutes, and raises no new flag on an old day. So a team keeps
// its `upgrades`, `[{at, from}]`: until the instant `at` its server ran the rules version `from`.

const NEW_FLAGS_REACH_DAYS = 31;

/** The rules version that brought each rule or flag which the first release lacked. */
const BROUGHT_BY = {
  long_break: 2,
  long_travel: 2,
  far_from_site: 3,
  two_versions: 3,
  overdue_by_standard_day: 3,
};

/** What a team's `upgrades` leave as it was. */
export function createExemptions(upgrades, calendar) {
  const broughtAt = (name) => upgrades.findLast(({ from }) => from < BROUGHT_BY[name])?.at;
  return {
    /** Whether a rule that can move minutes holds for a shift that began at `start`. */
    holds: (rule, start) => start >= (broughtAt(rule) ?? start),
    mayRaise(flag, date) {
      const at = broughtAt(flag);
      return !at || daysBetween(date, calendar.dateOf(at)) <= NEW_FLAGS_REACH_DAYS;
    },
  };
}
