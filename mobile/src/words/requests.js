import { outcomeOfRequest } from '@team-attendance/rules';

import { differencesBetween } from './changes';
import { describePunch } from './flags';
import { formatDate, formatDateTime, formatDuration, shorten } from './format';
import { pendingPill } from './punches';

const STATE_PILLS = {
  waiting: { tone: 'amber', text: 'Waiting' },
  approved: { tone: 'green', text: 'Approved' },
  declined: { tone: 'red', text: 'Declined' },
  replied: { tone: 'navy', text: 'Answered' },
  refused: { tone: 'red', text: 'Not sent' },
  withdrawn: { tone: 'grey', text: 'Withdrawn' },
};

export const pillOfRequest = (request) =>
  request.pending && request.state === 'waiting'
    ? pendingPill()
    : (STATE_PILLS[outcomeOfRequest(request)] ?? STATE_PILLS.waiting);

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

/** What an answer did to the hours. The second release did not keep that of an approval. */
export function describeEffect(request) {
  const { gainedMin } = request;
  if (outcomeOfRequest(request) !== 'approved') return 'This answer leaves the hours unchanged.';
  if (typeof gainedMin !== 'number') return null;
  if (gainedMin === 0) return 'The hours worked are unchanged.';
  const amount = formatDuration(Math.abs(gainedMin));
  return gainedMin > 0 ? `It added ${amount}.` : `It took off ${amount}.`;
}

const ANSWERS = {
  approved: {
    tone: 'green',
    title: (date) => `Your fix for ${date} was approved`,
    by: (name, when) => `Approved by ${name} on ${when}`,
  },
  declined: {
    tone: 'amber',
    title: (date) => `Your fix for ${date} was declined`,
    by: (name, when) => `Declined by ${name} on ${when}`,
  },
  replied: {
    tone: 'amber',
    title: (date) => `Your message about ${date} was answered`,
    by: (name, when) => `Answered by ${name} on ${when}`,
  },
};

const quoted = (words) => words && `“${words}”`;

/** Who answered, their words and the effect, a line each, or null with no answer. */
export function describeAnswer(request, calendar) {
  const { answeredByName, answeredAt, declineReason } = request;
  const kind = ANSWERS[outcomeOfRequest(request)];
  if (!kind) return null;
  const by = kind.by(answeredByName, formatDateTime(answeredAt, calendar));
  return [by, quoted(declineReason), describeEffect(request)].filter(Boolean).join('\n');
}

// The whole of a reason is on its day.
const MAX_QUOTED = 70;

/** An answered request as its member's notice: `{tone, title, text}`. */
export function noticeOfAnswer(request) {
  const { tone, title } = ANSWERS[outcomeOfRequest(request)];
  const words = request.declineReason && shorten(request.declineReason, MAX_QUOTED);
  const text = [describeEffect(request), quoted(words)].filter(Boolean).join(' ');
  return { tone, title: title(formatDate(request.date)), text };
}
