import { t } from '@lingui/core/macro';

export const roleWords = () => ({
  owner: {
    text: t`Owner`,
    tone: 'amber',
    can: t`Does all that admins do, and sets roles and settings.`,
  },
  admin: {
    text: t`Admin`,
    tone: 'navy',
    can: t`Sees and corrects all hours; manages sites and invites.`,
  },
  member: {
    text: t`Member`,
    tone: 'grey',
    can: t`Clocks in and out, and sees only their own hours.`,
  },
});

/** Pill props. */
export function describeRole({ active, role }) {
  const { text, tone } = active ? roleWords()[role] : { text: t`Not active`, tone: 'red' };
  return { text, tone };
}

export const isAccountDeleted = ({ userId, email }) => Boolean(userId) && !email;

export const addressOf = (member) =>
  member.email ?? (isAccountDeleted(member) ? t`Account deleted` : t`No account`);
