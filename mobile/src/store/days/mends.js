import { t } from '@lingui/core/macro';
import {
  flagKindOf,
  punchesOfCause,
  REFUSED_ON_ARRIVAL,
  SHIFT_OPENERS,
} from '@team-attendance/rules';

import { wordsOfFlag } from '../../words/flagKinds';
import { describePunch, titleToChange } from '../../words/flags';

const timeOf = ({ deviceTime }) => Date.parse(deviceTime);

/** The edits that count the punches which were refused only for their time, now that it has come. */
const editsThatCount = (punches, now) =>
  punches
    .filter((punch) => REFUSED_ON_ARRIVAL.includes(punch.rejectReason) && timeOf(punch) <= now)
    .map(({ id }) => ({ op: 'edit', punchId: id }));

const countedBefore = (punch, punches) =>
  punches.slice(0, punches.indexOf(punch)).findLast((each) => !each.rejectReason);

/** The mend of a punch that came off the clock: the shift was not begun, or was ended too soon. */
function mendOffTheClock(punch, punches) {
  if (punch.rejectReason !== 'sequence' || SHIFT_OPENERS.includes(punch.type)) return null;
  const before = countedBefore(punch, punches);
  if (!before) {
    const start = { type: 'clock_in', reason: t`The clock-in was not punched` };
    return { title: t`Add the clock-in`, start };
  }
  if (before.type !== 'clock_out') return null;
  const changes = [{ op: 'void', punchId: before.id }];
  const start = { changes, reason: t`The first clock-out was a mistake` };
  return { title: t`Void the first clock-out`, start };
}

/** The likeliest mend of one cause of a day's flags: a button's `title`, and the Correction screen's `start`. */
export function mendOf(cause, day, calendar) {
  const { punch, first, last } = punchesOfCause(cause, day);
  // Of two versions, one is chosen on the day itself.
  if (!punch || punch.rejectReason === 'voided' || cause.flag === 'two_versions') return null;
  const { lacks, about } = flagKindOf(cause.flag);
  const { mend, reason } = wordsOfFlag(cause.flag);

  if (first && lacks && punch.type !== lacks) {
    const after = about === 'shift' ? last : first;
    const previous = describePunch(after, calendar, day.date);
    const detail = t`The punch before it: ${previous}.`;
    return { title: mend, start: { type: lacks, reason, afterId: after.id, detail } };
  }
  const changes = editsThatCount(day.punches, Date.now());
  if (changes.some(({ punchId }) => punchId === punch.id)) {
    return { title: changes.length > 1 ? t`Count them` : t`Count it`, start: { changes, reason } };
  }
  const title = titleToChange(punch.type);
  return mendOffTheClock(punch, day.punches) ?? { title, start: { punchId: punch.id, reason } };
}
