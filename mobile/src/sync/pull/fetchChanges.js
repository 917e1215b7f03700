import { catalogAfter, checksumOf } from '@team-attendance/rules';

import { newestOf } from '../savedCopy.js';
import { noVerdict } from '../verdicts.js';

const membershipOf = (member) => `${member?.id}/${member?.active}`;

/** Those of a member's dated `items` that the reply speaks for. */
export const inWindow = (items, { fromDate }) => items.filter(({ date }) => date >= fromDate);

function fitsLog(reply, log) {
  const punches = inWindow(newestOf(log.punches, reply.punches), reply);
  return (
    reply.version >= log.version &&
    punches.length === reply.count &&
    checksumOf(punches) === reply.checksum
  );
}

/**
 * Asks the server for what has changed, and for the whole log or catalog where the changes do not fit
 * the saved copy. Resolves with the `reply`, the `catalog`, and whether the reply's log `isWhole`.
 */
export async function fetchChanges({ log, profile }, calls) {
  async function ask(params) {
    const reply = await calls.pull(params);
    if (reply.member === undefined) throw noVerdict();
    return reply;
  }

  // A log that the first release saved has no owner, nor what has been added to replies since.
  if (log.owner && log.memberId === profile.member?.id) {
    const since = log.version;
    const catalogSince = profile.catalogVersion;
    for (const cursors of [{ since, catalogSince }, { catalogSince }]) {
      const reply = await ask(cursors);
      if (membershipOf(reply.member) !== membershipOf(profile.member)) break;
      const catalog = catalogAfter(profile, reply);
      if (!catalog) break;
      const isWhole = cursors.since === undefined;
      if (isWhole || fitsLog(reply, log)) return { reply, catalog, isWhole };
    }
  }
  const reply = await ask({});
  return { reply, catalog: reply.member && catalogAfter(profile, reply), isWhole: true };
}
