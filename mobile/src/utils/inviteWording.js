import { cleanCode, CODE_LENGTH, groupCode } from '@team-attendance/rules';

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
  return { text: `${formatSpan(Date.parse(expiresAt) - now)} left`, tone: 'green' };
}

export const inviteMessage = ({ invite, teamName, link, calendar }) =>
  [
    `Join ${teamName} on Team Attendance.`,
    `Code: ${groupCode(invite.code)}`,
    `Valid until ${formatDateTime(invite.expiresAt, calendar)}.`,
    link,
  ].join('\n');
