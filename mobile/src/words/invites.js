import { cleanCode, CODE_LENGTH, DAY, groupCode, HOUR } from '@team-attendance/rules';

import { formatDateTime, formatSpan } from './format';

/** Cleaned first and cut second, so that a pasted link or message gives its code. */
export const codeIn = (typed) => cleanCode(typed).slice(0, CODE_LENGTH);

export const describeUsage = ({ useCount }) => (useCount ? `${useCount} joined` : 'Not used yet');

/** Pill props. `state` is the server's, since a phone's clock may be wrong. */
export function describeInvite({ state, expiresAt }, now) {
  if (state === 'revoked') return { text: 'Revoked', tone: 'red' };
  if (state === 'used') return { text: 'Used', tone: 'grey' };
  if (state === 'expired') return { text: 'Expired', tone: 'grey' };
  const left = Date.parse(expiresAt) - now;
  // A code made a moment ago should read 7 days, not 6.
  return { text: `${formatSpan(left > 2 * DAY ? left + HOUR : left)} left`, tone: 'green' };
}

const codeLines = ({ code, expiresAt }, link, calendar) => [
  `Code: ${groupCode(code)}`,
  `Valid until ${formatDateTime(expiresAt, calendar)}.`,
  link,
];

export const inviteMessage = ({ invite, teamName, link, calendar }) =>
  [
    invite.memberName
      ? `Join ${teamName} on Team Attendance, as ${invite.memberName}.`
      : `Join ${teamName} on Team Attendance.`,
    ...codeLines(invite, link, calendar),
  ].join('\n');

export const signInCodeMessage = (given, calendar) =>
  ['Choose a new password for Team Attendance.', ...codeLines(given, given.link, calendar)].join(
    '\n',
  );

export function describeSignInCode({ issuerName, issuedAt, usedAt }, calendar) {
  const issued = formatDateTime(issuedAt, calendar);
  return usedAt
    ? `${issuerName} gave a sign-in code on ${issued}. It was used on ${formatDateTime(usedAt, calendar)}.`
    : `${issuerName} gave a sign-in code on ${issued}. It has not been used.`;
}
