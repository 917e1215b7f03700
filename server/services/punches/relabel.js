import {
  applyRelabelling,
  fields,
  isRelabelledLate,
  labelsChangedBy,
  mayRelabel,
  Refusal,
  refuseInput,
  SEGMENT_OPENERS,
  toInstant,
} from '#rules';

import { asSent, readFields } from '../../input/fields.js';
import { isRecorded, openWriter, rewriteLog } from '../../punchLog/index.js';
import { findPunches } from '../../queries/punches.js';
import { lockOrg } from '../../queries/teams.js';
import { namedSiteId } from '../common/namedSites.js';
import { asSeenBy } from './crew.js';
import { findMadePunch } from './madePunch.js';

const READERS = { siteId: asSent, vehicleId: asSent, workType: fields.workType };

async function detailsToStore(writer, details, siteName, namedBy) {
  if (!siteName) return writer.labels.refuseUnknown(details);
  await writer.labels.refuseUnknown({ vehicleId: details.vehicleId });
  return {
    ...details,
    siteId: await namedSiteId(writer, { siteId: details.siteId, siteName }, namedBy),
  };
}

function refuseHeld(punch, labels) {
  const held = labels.find((label) => !mayRelabel(punch, label));
  if (!held) return;
  throw new Refusal('corrected', 'punch:label_held', { label: held });
}

const flaggedAsLate = (punch, now) => ({
  ...punch,
  relabelledLateAt: toInstant(now),
  acceptedFlags: punch.acceptedFlags.filter((flag) => flag !== 'late_arrival'),
});

/** A change to the site, vehicle or work type of a segment, by its member or lead. No time changes. */
export async function relabelPunch(context, caller, punchId, body) {
  const { db, clock } = context;
  const sent = readFields(body, READERS);
  const siteName = body.siteName ? fields.siteName(body.siteName) : null;
  const { memberId, actor, isRightOver } = await findMadePunch(context, caller, punchId, {
    orOwn: true,
  });

  const relabelled = await db.transaction().execute(async (trx) => {
    if (siteName) await lockOrg(trx, actor.orgId);
    const writer = await openWriter(trx, memberId, clock());
    const before = (await findPunches(trx, [punchId])).get(punchId);
    if (body.changeId && (await isRecorded(writer, body.changeId))) return before;
    if (!SEGMENT_OPENERS.includes(before.type)) {
      refuseInput('punch:has_no_labels');
    }
    const details = await detailsToStore(writer, sent, siteName, actor.id);
    const labels = labelsChangedBy(details, before);
    refuseHeld(before, labels);

    const isLate = labels.length > 0 && (isRightOver || isRelabelledLate(before, writer.now));
    const edit = (punches) =>
      applyRelabelling(punches, punchId, details).map((punch) =>
        isLate && punch.id === punchId ? flaggedAsLate(punch, writer.now) : punch,
      );
    const cause = { op: 'details', byMemberId: actor.id, changeId: body.changeId };
    const { written } = await rewriteLog(
      writer,
      { from: before.date, to: before.date },
      edit,
      cause,
    );
    return written.find(({ id }) => id === punchId) ?? before;
  });
  return asSeenBy(actor.id, relabelled);
}
