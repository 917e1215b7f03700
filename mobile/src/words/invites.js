import { plural, t } from '@lingui/core/macro';
import { cleanCode, CODE_LENGTH, DAY, groupCode, HOUR } from '@team-attendance/rules';

import { formatDateTime, formatSpan } from './format';

/** Cleaned first and cut second, so that a pasted link or message gives its code. */
export const codeIn = (typed) => cleanCode(typed).slice(0, CODE_LENGTH);

export const describeUsage = ({ useCount }) =>
  useCount ? plural(useCount, { one: '# joined', other: '# joined' }) : t`Not used yet`;

export function describeListed(invite) {
  const name = invite.memberName;
  return [name && t`For ${name}`, describeUsage(invite)].filter(Boolean).join('\n');
}

/** Pill props. `state` is the server's, since a phone's clock may be wrong. */
export function describeInvite({ state, expiresAt }, now) {
  if (state === 'revoked') return { text: t`Revoked`, tone: 'red' };
  if (state === 'used') return { text: t`Used`, tone: 'grey' };
  if (state === 'expired') return { text: t`Expired`, tone: 'grey' };
  const left = Date.parse(expiresAt) - now;
  // A code made a moment ago should read 7 days, not 6.
  const span = formatSpan(left > 2 * DAY ? left + HOUR : left);
  return { text: t`${span} left`, tone: 'green' };
}

function codeLines(given, link, calendar) {
  const [code, expiry] = [groupCode(given.code), formatDateTime(given.expiresAt, calendar)];
  return [t`Code: ${code}`, t`Valid until ${expiry}.`, link];
}

export function inviteMessage({ invite, teamName, link, calendar }) {
  const { memberName } = invite;
  const opening = memberName
    ? t`Join ${teamName} on Team Attendance, as ${memberName}.`
    : t`Join ${teamName} on Team Attendance.`;
  return [opening, ...codeLines(invite, link, calendar)].join('\n');
}

export const signInCodeMessage = (given, calendar) =>
  [t`Choose a new password for Team Attendance.`, ...codeLines(given, given.link, calendar)].join(
    '\n',
  );

export function describeSignInCode({ issuerName, issuedAt, usedAt }, calendar) {
  const issued = formatDateTime(issuedAt, calendar);
  const used = usedAt && formatDateTime(usedAt, calendar);
  return used
    ? t`${issuerName} gave a sign-in code on ${issued}. It was used on ${used}.`
    : t`${issuerName} gave a sign-in code on ${issued}. It has not been used.`;
}
