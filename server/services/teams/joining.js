import { cleanCode, fields, foldForSearch, Refusal } from '#rules';

import { lockRow } from '../../db/rows.js';
import { codeExpired, codeNotFound } from '../../input/refusals.js';
import { listMembers, readMember } from '../../queries/members.js';
import { readOrg } from '../../queries/teams.js';
import { lockUser } from '../accounts/users.js';
import { attemptWithin, codeLimits, previewLimits } from '../common/rateLimits.js';
import { findInviteRow, toInvite } from './invites.js';
import { addMember, revokeInvites } from './members.js';
import { alreadyInTeam } from './ownership.js';

/** A second member would split one person's hours. A deleted account has no way back, and is left out. */
async function refuseIfNamesake(trx, orgId, displayName) {
  const name = foldForSearch(displayName);
  const namesakes = (await listMembers(trx, orgId)).filter(
    (member) => (member.hasAccount || !member.userId) && foldForSearch(member.displayName) === name,
  );
  if (namesakes.length === 0) return;
  throw new Refusal('name_taken', 'member:name_taken', {
    displayName,
    hasAccount: namesakes.every(({ hasAccount }) => hasAccount),
  });
}

async function becomePerson(trx, now, { id: inviteId, orgId, memberId }, userId) {
  await trx.updateTable('members').set({ userId, inviteId }).where('id', '=', memberId).execute();
  await trx.updateTable('invites').set({ usedAt: now }).where('id', '=', inviteId).execute();
  await revokeInvites(trx, 'memberId', memberId);
  return readMember(trx, orgId, memberId);
}

async function admit(trx, now, { id: inviteId, orgId }, userId, body) {
  await lockUser(trx, userId);
  const teamExists = await lockRow(trx, 'orgs', orgId);
  if (!teamExists) throw codeExpired();
  const invite = toInvite(await lockRow(trx, 'invites', inviteId), now);
  const memberships = await trx
    .selectFrom('members')
    .select(['id', 'orgId', 'inviteId', 'active'])
    .where('userId', '=', userId)
    .execute();
  const earlier = memberships.find((membership) => membership.orgId === orgId);

  // A retry still succeeds when the code ran out between the two tries.
  const isRetry = earlier?.active && earlier.inviteId === inviteId;
  if (invite.state !== 'active' && !isRetry) throw codeExpired();
  if (earlier && invite.memberId && !isRetry) {
    throw new Refusal('conflict', 'code:has_place');
  }
  if (earlier?.active) return readMember(trx, orgId, earlier.id);
  if (earlier) {
    throw new Refusal('deactivated', 'member:deactivated');
  }
  const displayName = invite.memberId ? null : fields.displayName(body.displayName);
  if (displayName && body.checkName) await refuseIfNamesake(trx, orgId, displayName);
  if (memberships.some(({ active }) => active)) throw alreadyInTeam();
  if (invite.memberId) return becomePerson(trx, now, invite, userId);
  return addMember(trx, now, { orgId, userId, displayName, role: 'member', inviteId });
}

/** With one person's code, the caller becomes that person, under the name that the team gave them. */
export async function joinTeam(context, userId, body, address) {
  const code = cleanCode(body.code);
  const joined = await attemptWithin(context, codeLimits(userId, address), async (trx, now) => {
    const invite = await findInviteRow(trx, 'code', code);
    if (!invite) return undefined;
    const member = await admit(trx, now, invite, userId, body);
    return { org: await readOrg(trx, member.orgId), member };
  });
  if (!joined) throw codeNotFound();
  return joined;
}

/** Which team, and any person, a code is for. Given an `orgId`, also whether it is that team. */
export async function previewInvite(context, body, address) {
  const code = cleanCode(body.code);
  const preview = await attemptWithin(context, previewLimits(address), async (trx, now) => {
    const row = await findInviteRow(trx, 'code', code);
    if (!row) return undefined;
    const { orgId, memberId } = row;
    if (!orgId || toInvite(row, now).state !== 'active') throw codeExpired();
    return {
      teamName: (await readOrg(trx, orgId)).name,
      ...(memberId && { memberName: (await readMember(trx, orgId, memberId)).displayName }),
      ...(body.orgId && { isSameTeam: body.orgId === orgId }),
    };
  });
  if (!preview) throw codeNotFound();
  return preview;
}
