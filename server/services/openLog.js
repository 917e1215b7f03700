import { readOrg } from './orgs.js';
import { lockMember, logOf } from './punchLog.js';

/** Locks a member's log for `rewriteLog`. A change of settings takes the same lock, so they are current. */
export async function openLog(trx, memberId, now) {
  const member = await lockMember(trx, memberId);
  return logOf(trx, { member, org: await readOrg(trx, member.orgId), now });
}
