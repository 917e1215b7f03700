import { describeSignInCode } from './invites';

const OWNER_CAN = 'An owner can change every setting and role, and can demote or deactivate you.';

/** `confirm`'s question before a member rises to `role`, or null where there is nothing to ask. */
export function promotionQuestion({ name, member, role, calendar }) {
  const isOwner = role === 'owner';
  if (!isOwner && !(role === 'admin' && member.role === 'member')) return null;
  const used = member.signInCodes?.find(({ usedAt }) => usedAt);
  if (!isOwner && !used) return null;
  const paragraphs = [
    isOwner && OWNER_CAN,
    used && describeSignInCode(used, calendar),
    used && `Whoever used it gets the new role. Ask ${name} if that was them.`,
  ];
  return {
    title: isOwner ? `Make ${name} an owner?` : `Make ${name} an admin?`,
    text: paragraphs.filter(Boolean).join('\n\n'),
    confirmTitle: isOwner ? 'Make owner' : 'Make admin',
    danger: true,
  };
}
