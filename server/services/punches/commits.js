import { createSharedCommit } from '../../db/sharedCommit.js';
import { createExcerptCache, finishRecounts, lockLog } from '../../punchLog/index.js';
import { lockOrg } from '../../queries/teams.js';
import { createTurns } from '../common/turns.js';

/**
 * Gives `commit(membership, {now, locksTeam}, work)`, which runs `work(writer)` on a member's log and
 * resolves with its result once that is on disk. Calls that come together share a commit, unless
 * they lock the team, which must come before any member's lock. `work` may be run twice.
 */
export function createLogCommitter(context) {
  const { db } = context;
  const excerpts = createExcerptCache();
  const share = createSharedCommit(db);
  const inTurn = createTurns();

  const commitAlone = ({ group: orgId }, work) =>
    inTurn([orgId], () =>
      db.transaction().execute(async (trx) => {
        await lockOrg(trx, orgId);
        return work(trx);
      }),
    );

  return async ({ id: memberId, orgId }, { now, locksTeam }, work) => {
    const commit = locksTeam ? commitAlone : share;
    for (;;) {
      const done = await commit({ key: memberId, group: orgId }, async (trx) => {
        const writer = await lockLog(trx, memberId, now);
        // A recount can be long, so it is not done in a commit that others wait for.
        if (writer.memberRow.recounts) return null;
        excerpts.lend(writer);
        return { writer, result: await work(writer) };
      });
      if (done) {
        excerpts.keep(done.writer);
        return done.result;
      }
      await finishRecounts(context, { memberId });
    }
  };
}
