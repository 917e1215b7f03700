import { flagKindOf } from '@team-attendance/rules';

import { describePunch, nameOfPunch } from './flags';
import { formatTime } from './format';

// A `context` is `{calendar, date, siteOf, vehicleName}`.

const nameAtTheTime = ({ name, formerName }) => (formerName ? `${formerName} (merged)` : name);

/** What differs between two states of a punch, a line each. */
export function differencesBetween(before, after, { calendar, date, siteOf, vehicleName }) {
  const wordings = {
    deviceTime: ['Time', ({ deviceTime }) => formatTime(deviceTime, calendar, date)],
    siteId: ['Site', ({ siteId }) => nameAtTheTime(siteOf(siteId))],
    vehicleId: ['Vehicle', ({ vehicleId }) => vehicleName(vehicleId) ?? 'None'],
    workType: ['Work type', ({ workType }) => workType ?? 'None'],
  };
  return Object.entries(wordings)
    .filter(([key]) => (before[key] ?? null) !== (after[key] ?? null))
    .map(([, [noun, word]]) => `${noun}: ${word(before)} → ${word(after)}`);
}

const WHOLE_PUNCH_VERBS = { add: 'added', void: 'voided', received: 'received' };
const EDIT_VERBS = { edit: 'corrected', details: 'relabelled', clock_mended: 'counted' };

/** What was done to one punch, in a line. */
export function describePunchChange({ op, punchType, before, after }, context) {
  const punch = describePunch({ ...after, type: punchType }, context.calendar, context.date);
  if (op === 'accept') {
    return `${punch}: ${after.flags.map((flag) => flagKindOf(flag).title).join(', ')}`;
  }
  if (WHOLE_PUNCH_VERBS[op]) {
    const site = after.siteId ? `, ${context.siteOf(after.siteId).name}` : '';
    return `${punch} ${WHOLE_PUNCH_VERBS[op]}${site}`;
  }
  const differences = before ? differencesBetween(before, after, context) : [];
  const subject = `${nameOfPunch(punchType)} ${EDIT_VERBS[op] ?? 'changed'}`;
  return [subject, ...differences].join('. ');
}

const quoted = (text) => (text ? `“${text}”` : 'none');

/** Each cause of a change to a day: its `title`, and `linesOf(facts, context)` where it has more to say. */
const ENTRY_KINDS = {
  correction: {
    title: 'Corrected',
    linesOf: ({ kept }) => kept && ['One of two versions was kept.'],
  },
  punches: { title: 'Punches arrived late' },
  undo: { title: 'Tap undone' },
  details: { title: 'Relabelled' },
  accept: { title: 'Flag accepted' },
  settled: { title: 'Difference marked as paid' },
  hours: { title: 'Standard hours changed' },
  merge: { title: 'Sites merged' },
  site_not_added: {
    title: 'Typed site not added',
    linesOf: ({ siteName, deviceTime }, { calendar, date }) => [
      `From ${formatTime(deviceTime, calendar, date)}: “${siteName}”. Too many sites had been typed, so this time has no site.`,
    ],
  },
  remeasure: { title: 'Distances measured again' },
  clock_mended: { title: "Counted once the server's clock was right" },
  rebuild: { title: 'Counted again after an upgrade' },
  note: {
    title: 'Note changed',
    linesOf: ({ from, to }) => [`Was ${quoted(from)}`, `Now ${quoted(to)}`],
  },
  note_outdated: {
    title: 'An older note arrived, and was not used',
    linesOf: ({ note }) => [quoted(note)],
  },
  photo_removed: { title: 'Photo removed' },
  request_asked: { title: 'Fix asked for' },
  request_changed: { title: 'Request changed' },
  request_replied: { title: 'Answered, hours unchanged' },
  request_approved: { title: 'Request approved' },
  request_declined: { title: 'Request declined' },
  request_withdrawn: { title: 'Request withdrawn' },
};

/** An entry of a day's history as `{title, lines}`. A newer server may send a cause that is not listed. */
export function describeEntry({ op, facts = {}, changes = [] }, context) {
  const { title, linesOf } = ENTRY_KINDS[op] ?? {};
  return {
    title: op === 'correction' && facts.requestId ? 'Corrected as asked' : (title ?? 'Changed'),
    lines: [
      ...changes.map((each) => describePunchChange(each, context)),
      ...(linesOf?.(facts, context) ?? []),
    ],
  };
}
