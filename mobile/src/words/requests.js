import { differencesBetween } from './changes';
import { describePunch } from './flags';
import { formatDateTime } from './format';
import { PENDING_PILL } from './punches';

const STATE_PILLS = {
  waiting: { tone: 'amber', text: 'Waiting' },
  approved: { tone: 'green', text: 'Approved' },
  declined: { tone: 'red', text: 'Declined' },
  withdrawn: { tone: 'grey', text: 'Withdrawn' },
};

export const pillOfRequest = ({ state, pending }) =>
  pending && state === 'waiting' ? PENDING_PILL : (STATE_PILLS[state] ?? STATE_PILLS.waiting);

function describeAsked(change, punch, context) {
  const { calendar, date, siteOf } = context;
  if (change.op === 'add') {
    const site = change.siteName ?? (change.siteId && siteOf(change.siteId).name);
    return [`Add: ${describePunch(change, calendar, date)}`, site].filter(Boolean).join(', ');
  }
  const subject = punch ? describePunch(punch, calendar, date) : 'A punch of another day';
  if (change.op === 'void') return `Void: ${subject}`;
  const differences = punch ? differencesBetween(punch, { ...punch, ...change }, context) : [];
  return [`${punch?.rejectReason ? 'Count' : 'Change'}: ${subject}`, ...differences].join('. ');
}

/** What a request asks for, a line for each change. `punches` hold those that it names. */
export const linesOfRequest = ({ changes = [] }, punches, context) =>
  changes.map((change) =>
    describeAsked(
      change,
      punches.find(({ id }) => id === change.punchId),
      context,
    ),
  );

/** "Declined by Adam on Wed, Jan 6, 09:00: “Not on site”", or null with no answer. */
export function describeAnswer({ state, answeredByName, answeredAt, declineReason }, calendar) {
  if (!answeredByName || state === 'withdrawn') return null;
  const answer = `${pillOfRequest({ state }).text} by ${answeredByName}`;
  const when = formatDateTime(answeredAt, calendar);
  return `${answer} on ${when}${declineReason ? `: “${declineReason}”` : ''}`;
}
