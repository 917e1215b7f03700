import { stretchesOf } from './segments.js';
import { SEGMENT_OPENERS } from './statusFlow.js';

const workTypeOf = ({ opener }) => opener.workType ?? null;

/** An arrival ends its trip's stretch, and a new work type begins one, without leaving the site. */
function staysOn(before, after, stayStarts) {
  if (!before || !after || before.siteId !== after.siteId || after.kind !== 'work') return false;
  if (before.kind === 'travel') return true;
  return workTypeOf(before) !== workTypeOf(after) && !stayStarts.includes(after.opener.id);
}

/**
 * The visit to one site that holds the segment of `punchId`, with the trip there. `punchIds` are those
 * of its segments. `punches` are all that name the site, so another site has to go on each of them.
 * A switch that was relabelled to the site before it looks like a new work type there, so the ids
 * of such punches are given as `stayStarts`.
 */
export function stayOf(shift, punchId, stayStarts = []) {
  const stretches = stretchesOf(shift);
  let first = stretches.findIndex(({ opener }) => opener.id === punchId);
  let last = first;
  while (staysOn(stretches[first - 1], stretches[first], stayStarts)) first -= 1;
  while (staysOn(stretches[last], stretches[last + 1], stayStarts)) last += 1;
  const isInStay = (time) => time >= stretches[first].start && time <= stretches[last].start;
  return {
    punchIds: stretches.slice(first, last + 1).map(({ opener }) => opener.id),
    punches: shift.steps
      .filter(({ punch, time }) => SEGMENT_OPENERS.includes(punch.type) && isInStay(time))
      .map(({ punch }) => punch),
  };
}
