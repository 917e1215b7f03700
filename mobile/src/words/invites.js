import { cleanCode, CODE_LENGTH, DAY, groupCode, HOUR } from '@team-attendance/rules';

import { formatDateTime, formatSpan } from './format';

/** Cleaned first and cut second, so that a pasted link or message gives its code. */
export const codeIn = (typed) => cleanCode(typed).slice(0, CODE_LENGTH);

/** The code in a web or app-scheme invite link; '' for any other address. */
export const codeInLink = (url) => codeIn(/\/join\/([\w-]+)/i.exec(url ?? '')?.[1] ?? '');

export const describeUsage = ({ useCount }) => (useCount ? `${useCount} joined` : 'Not used yet');

/** Pill props. `state` is the server's, since a phone's clock may be wrong. */
export function describeInvite({ state, expiresAt }, now) {
  if (state === 'revoked') return { text: 'Revoked', tone: 'red' };
  if (state === 'expired') return { text: 'Expired', tone: 'grey' };
  const left = Date.parse(expiresAt) - now;
  // A code made a moment ago should read 7 days, not 6.
  return { text: `${formatSpan(left > 2 * DAY ? left + HOUR : left)} left`, tone: 'green' };
}

export const inviteMessage = ({ invite, teamName, link, calendar }) =>
  [
    `Join ${teamName} on Team Attendance.`,
    `Code: ${groupCode(invite.code)}`,
    `Valid until ${formatDateTime(invite.expiresAt, calendar)}.`,
    link,
  ].join('\n');
