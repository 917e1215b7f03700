import { t } from '@lingui/core/macro';

import { describeSignInCode } from './invites';

/** `confirm`'s question before a member rises to `role`, or null where there is nothing to ask. */
export function promotionQuestion({ name, member, role, calendar }) {
  const isOwner = role === 'owner';
  if (!isOwner && !(role === 'admin' && member.role === 'member')) return null;
  const used = member.signInCodes?.find(({ usedAt }) => usedAt);
  if (!isOwner && !used) return null;
  const paragraphs = [
    isOwner && t`An owner can change every setting and role, and can demote or deactivate you.`,
    used && describeSignInCode(used, calendar),
    used && t`Whoever used it gets the new role. Ask ${name} if that was them.`,
  ];
  return {
    title: isOwner ? t`Make ${name} an owner?` : t`Make ${name} an admin?`,
    text: paragraphs.filter(Boolean).join('\n\n'),
    confirmTitle: isOwner ? t`Make owner` : t`Make admin`,
    danger: true,
  };
}
