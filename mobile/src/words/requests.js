import { t } from '@lingui/core/macro';
import { outcomeOfRequest } from '@team-attendance/rules';

import { differencesBetween } from './changes';
import { describePunch } from './flags';
import { formatDate, formatDateTime, formatDuration, shorten } from './format';
import { pendingPill } from './punches';
import { joinSentences } from './sentences';

const statePills = () => ({
  waiting: { tone: 'amber', text: t({ message: 'Waiting', context: 'state of a request' }) },
  approved: { tone: 'green', text: t({ message: 'Approved', context: 'state of a request' }) },
  declined: { tone: 'red', text: t({ message: 'Declined', context: 'state of a request' }) },
  replied: { tone: 'navy', text: t({ message: 'Answered', context: 'state of a request' }) },
  refused: { tone: 'red', text: t({ message: 'Not sent', context: 'state of a request' }) },
  withdrawn: { tone: 'grey', text: t({ message: 'Withdrawn', context: 'state of a request' }) },
});

export const pillOfRequest = (request) =>
  request.pending && request.state === 'waiting'
    ? pendingPill()
    : (statePills()[outcomeOfRequest(request)] ?? statePills().waiting);

function describeAsked(change, punch, context) {
  const { calendar, date, siteOf } = context;
  if (change.op === 'add') {
    const site = change.siteName ?? (change.siteId && siteOf(change.siteId).name);
    const subject = describePunch(change, calendar, date);
    return [t`Add: ${subject}`, site].filter(Boolean).join(', ');
  }
  const subject = punch ? describePunch(punch, calendar, date) : t`A punch of another day`;
  if (change.op === 'void') return t`Void: ${subject}`;
  const differences = punch ? differencesBetween(punch, { ...punch, ...change }, context) : [];
  const asked = punch?.rejectReason ? t`Count: ${subject}` : t`Change: ${subject}`;
  return joinSentences([asked, ...differences]);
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
  if (outcomeOfRequest(request) !== 'approved') return t`This answer leaves the hours unchanged.`;
  if (typeof gainedMin !== 'number') return null;
  if (gainedMin === 0) return t`The hours worked are unchanged.`;
  const amount = formatDuration(Math.abs(gainedMin));
  return gainedMin > 0 ? t`It added ${amount}.` : t`It took off ${amount}.`;
}

const ANSWERS = {
  approved: {
    tone: 'green',
    title: (date) => t`Your fix for ${date} was approved`,
    by: (name, when) => t`Approved by ${name} on ${when}`,
  },
  declined: {
    tone: 'amber',
    title: (date) => t`Your fix for ${date} was declined`,
    by: (name, when) => t`Declined by ${name} on ${when}`,
  },
  replied: {
    tone: 'amber',
    title: (date) => t`Your message about ${date} was answered`,
    by: (name, when) => t`Answered by ${name} on ${when}`,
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
