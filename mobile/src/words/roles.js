export const ROLE_WORDS = {
  owner: {
    text: 'Owner',
    tone: 'amber',
    can: 'Does all that admins do, and sets roles and settings.',
  },
  admin: {
    text: 'Admin',
    tone: 'navy',
    can: 'Sees and corrects all hours; manages sites and invites.',
  },
  member: {
    text: 'Member',
    tone: 'grey',
    can: 'Clocks in and out, and sees only their own hours.',
  },
};

/** Pill props. */
export function describeRole({ active, role }) {
  const { text, tone } = active ? ROLE_WORDS[role] : { text: 'Not active', tone: 'red' };
  return { text, tone };
}

export const isAccountDeleted = ({ userId, email }) => Boolean(userId) && !email;

export const addressOf = (member) =>
  member.email ?? (isAccountDeleted(member) ? 'Account deleted' : 'No account');
