import { t } from '@lingui/core/macro';

import { wordReason } from './earlier';
import { titleOfFlag } from './flagKinds';
import { describePunch, nameOfPunch } from './flags';
import { formatTime } from './format';
import { wordRefusal } from './refusals';
import { joinSentences } from './sentences';

// A `context` is `{calendar, date, siteOf, vehicleName}`.

const nameAtTheTime = ({ name, formerName }) => (formerName ? t`${formerName} (merged)` : name);

/** What differs between two states of a punch, a line each. */
export function differencesBetween(before, after, { calendar, date, siteOf, vehicleName }) {
  const wordings = {
    deviceTime: [t`Time`, ({ deviceTime }) => formatTime(deviceTime, calendar, date)],
    siteId: [t`Site`, ({ siteId }) => nameAtTheTime(siteOf(siteId))],
    vehicleId: [t`Vehicle`, ({ vehicleId }) => vehicleName(vehicleId) ?? t`None`],
    workType: [t`Work type`, ({ workType }) => workType ?? t`None`],
  };
  return Object.entries(wordings)
    .filter(([key]) => (before[key] ?? null) !== (after[key] ?? null))
    .map(([, [label, word]]) => `${label}: ${word(before)} → ${word(after)}`);
}

const WHOLE_PUNCH_LINES = {
  add: (punch) => t`Added: ${punch}`,
  void: (punch) => t`Voided: ${punch}`,
  received: (punch) => t`Received: ${punch}`,
};

const EDIT_LINES = {
  edit: (punch) => t`Corrected: ${punch}`,
  details: (punch) => t`Relabelled: ${punch}`,
  clock_mended: (punch) => t`Counted: ${punch}`,
};

const otherEditLine = (punch) => t`Changed: ${punch}`;

/** What was done to one punch, in a line. */
export function describePunchChange({ op, punchType, before, after }, context) {
  const punch = describePunch({ ...after, type: punchType }, context.calendar, context.date);
  if (op === 'accept') {
    return `${punch}: ${after.flags.map(titleOfFlag).join(', ')}`;
  }
  if (WHOLE_PUNCH_LINES[op]) {
    const site = after.siteId ? `, ${context.siteOf(after.siteId).name}` : '';
    return `${WHOLE_PUNCH_LINES[op](punch)}${site}`;
  }
  const differences = before ? differencesBetween(before, after, context) : [];
  const subject = (EDIT_LINES[op] ?? otherEditLine)(nameOfPunch(punchType));
  return joinSentences([subject, ...differences]);
}

/** Each cause of a change to a day: its `title`, and `linesOf(facts, context)` where it has more to say. */
const ENTRY_KINDS = {
  correction: () => ({
    title: t`Corrected`,
    linesOf: ({ kept }) => kept && [t`One of two versions was kept.`],
  }),
  punches: () => ({ title: t`Punches arrived late` }),
  undo: () => ({ title: t`Tap undone` }),
  details: () => ({ title: t`Relabelled` }),
  accept: () => ({ title: t`Flag accepted` }),
  settled: () => ({ title: t`Difference marked as paid` }),
  hours: () => ({ title: t`Standard hours changed` }),
  merge: () => ({ title: t`Sites merged` }),
  site_not_added: () => ({
    title: t`Typed site not added`,
    linesOf({ siteName, deviceTime }, { calendar, date }) {
      const time = formatTime(deviceTime, calendar, date);
      return [
        t`From ${time}: “${siteName}”. Too many sites had been typed, so this time has no site.`,
      ];
    },
  }),
  remeasure: () => ({ title: t`Distances measured again` }),
  clock_mended: () => ({ title: t`Counted once the server's clock was right` }),
  rebuild: () => ({ title: t`Counted again after an upgrade` }),
  note: () => ({
    title: t`Note changed`,
    linesOf: ({ from, to }) => [
      from ? t`Was “${from}”` : t({ message: 'Was none', comment: 'There was no note.' }),
      to ? t`Now “${to}”` : t({ message: 'Now none', comment: 'The note was removed.' }),
    ],
  }),
  note_outdated: () => ({
    title: t`An older note arrived, and was not used`,
    linesOf: ({ note }) => [note ? `“${note}”` : t`No note`],
  }),
  photo_removed: () => ({ title: t`Photo removed` }),
  request_asked: () => ({ title: t`Fix asked for` }),
  request_changed: () => ({ title: t`Request changed` }),
  request_replied: () => ({ title: t`Answered, hours unchanged` }),
  request_approved: () => ({ title: t`Request approved` }),
  request_declined: () => ({ title: t`Request declined` }),
  request_withdrawn: () => ({ title: t`Request withdrawn` }),
};

/** An entry of a day's history as `{title, lines}`. A newer server may send a cause that is not listed. */
export function describeEntry({ op, facts = {}, changes = [] }, context) {
  const { title, linesOf } = ENTRY_KINDS[op]?.() ?? {};
  return {
    title: op === 'correction' && facts.requestId ? t`Corrected as asked` : (title ?? t`Changed`),
    lines: [
      ...changes.map((each) => describePunchChange(each, context)),
      ...(linesOf?.(facts, context) ?? []),
    ],
  };
}

/** Nobody types a reason for a merge: its facts name the sites. */
export const wordEntryReason = ({ op, facts, reason }) =>
  op === 'merge' && facts?.intoName
    ? wordRefusal({ reason: 'history:merged', values: facts })
    : wordReason(reason);
