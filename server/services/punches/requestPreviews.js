import { newestVersionOf, previewOfRequest, rangesToPreview } from '#rules';

import { giveWay } from '../../db/giveWay.js';
import { readHours } from '../../queries/calendars.js';
import { findPunches, readPunches } from '../../queries/punches.js';
import { asReply } from '../../words/index.js';
import { holdsMoreThan, problemWithSpan } from './corrections.js';

// A preview replays about a week. This is a year's punches, so only a flooded log runs out of it.
const PUNCHES_PER_MEMBER = 2000;

/** The punches that a request names, and the dates that its preview has to replay. */
async function reachOf(db, { memberId, date, changes }, hours) {
  const ids = changes.map(({ punchId }) => punchId).filter(Boolean);
  const named = [...(await findPunches(db, ids)).values()].filter((p) => p.memberId === memberId);
  const ranges = rangesToPreview(date, [...changes, ...named], hours);
  return { named, ranges, span: { from: ranges[0].from, to: ranges.at(-1).to } };
}

/** A refusal's sentence also goes by itself, as `conflict`. */
function published({ refusal, ...preview }) {
  const reply = refusal && asReply(refusal);
  return { ...preview, conflict: reply?.message ?? null, refusal: reply };
}

async function previewWithin(db, request, { named, ranges, span }, terms) {
  const refusal = await problemWithSpan(db, request.memberId, span);
  if (refusal) return published({ version: 0, punches: named, refusal, days: [], replayed: 0 });

  const punches = [];
  for (const range of ranges) punches.push(...(await readPunches(db, request.memberId, range)));
  const preview = previewOfRequest(punches, request, terms);
  return {
    version: newestVersionOf(punches),
    punches: named,
    ...published(preview),
    replayed: punches.length,
  };
}

/** What approving a request would do now, under its member's lock. */
export const previewFor = async ({ trx, hours, now }, request) =>
  previewWithin(trx, request, await reachOf(trx, request, hours), { hours, now });

/**
 * Gives each waiting request a `preview` of what approving it would do now, or null once its member's
 * share of the work is spent. With `isOneDay` a member's first always has one. Stops at the `signal`.
 */
export async function withPreviews({ db, clock }, orgId, requests, { isOneDay, signal }) {
  const members = new Map();
  for (const request of requests.filter(({ state }) => state === 'waiting')) {
    if (signal?.aborted) break;
    const id = request.memberId;
    const isFirst = !members.has(id);
    if (isFirst)
      members.set(id, { hours: await readHours(db, { id, orgId }), left: PUNCHES_PER_MEMBER });
    const member = members.get(id);
    request.preview = null;
    if (member.left < 0) continue;
    const reach = await reachOf(db, request, member.hours);
    const isTooMuch =
      !(isOneDay && isFirst) && (await holdsMoreThan(db, id, reach.span, member.left));
    if (isTooMuch) {
      member.left = -1;
    } else {
      const terms = { hours: member.hours, now: clock() };
      const { replayed, ...preview } = await previewWithin(db, request, reach, terms);
      member.left -= replayed;
      request.preview = preview;
    }
    await giveWay();
  }
  return requests;
}
