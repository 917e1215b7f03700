export const ROLES = ['owner', 'admin', 'member'];

export const MAX_PEOPLE_WITHOUT_ACCOUNT = 2000;

export const isOwner = (member) => Boolean(member?.active) && member.role === 'owner';

export const ADMIN_ROLES = ['owner', 'admin'];

export const isAdmin = (member) => Boolean(member?.active) && ADMIN_ROLES.includes(member.role);

/** The fields of `target` that `actor` may change. */
export function editableMemberFields(actor, target) {
  const isSelf = actor.id === target.id;
  const manages = isOwner(actor) || (isAdmin(actor) && target.role === 'member');
  return [
    (isSelf || manages) && 'displayName',
    isSelf && 'notifyTeamPunches',
    manages && 'active',
    manages && 'hours',
    (manages || (isSelf && isAdmin(actor))) && 'leadsCrew',
    isAdmin(actor) && 'payrollId',
    isOwner(actor) && 'role',
  ].filter(Boolean);
}

/** Admins give sign-in codes to plain members, and owners also to admins. Nobody gives an owner one. */
export const mayGiveSignInCode = (actor, target) =>
  target.active &&
  target.hasAccount &&
  (target.role === 'member' ? isAdmin(actor) : target.role === 'admin' && isOwner(actor));
