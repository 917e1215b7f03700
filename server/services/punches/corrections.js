import { randomUUID } from 'node:crypto';

import { applyCorrection, fields, firstDateAffectedBy, readInstant, refuseInput } from '#rules';

import { idTaken, notFound } from '../../input/refusals.js';
import { openWriter, recordChanges, rewriteLog } from '../../punchLog/index.js';
import { readDaysOn } from '../../queries/days.js';
import { findPunches } from '../../queries/punches.js';
import { visibleMemberId } from '../common/whoseData.js';
import { alertAdmins } from './alerts.js';

const NEEDS = { edit: ['punchId'], void: ['punchId'], add: ['type', 'deviceTime'] };

function readChange(change) {
  const missing = NEEDS[change.op].find((name) => change[name] === undefined);
  if (missing) refuseInput(`To ${change.op} a punch, give its ${missing}.`);
  if (change.deviceTime === undefined) return change;
  const deviceTime =
    readInstant(change.deviceTime) ?? refuseInput('Give a time such as 2026-03-10T08:00:00+01:00.');
  return { ...change, deviceTime };
}

/** Checks what the changes name, and gives the earliest time, old or new, that they touch. */
async function earliestTimeOf({ trx, member, labels }, changes) {
  const idOf = (change) => (change.op === 'add' ? change.id : change.punchId);
  const named = await findPunches(trx, changes.map(idOf).filter(Boolean));
  const instants = [];
  for (const change of changes) {
    await labels.refuseUnknown(change);
    const punch = named.get(idOf(change));
    if (punch?.memberId === member.id) instants.push(punch.deviceTime);
    else if (punch && change.op === 'add') throw idTaken();
    if (change.deviceTime) instants.push(change.deviceTime);
  }
  if (instants.length === 0) throw notFound('punch');
  return Math.min(...instants.map(Date.parse));
}

/** Applies an admin's changes, all or none, and gives the days that they touched. */
export async function correctPunches(context, caller, body) {
  const { db, clock } = context;
  const reason = fields.reason(body.reason);
  const changes = body.changes.map(readChange);
  const memberId = await visibleMemberId(db, caller, body.memberId);
  const editedBy = caller.membership.id;

  const outcome = await db.transaction().execute(async (trx) => {
    const writer = await openWriter(trx, memberId, clock());
    const { org, member, calendar, hours, now } = writer;
    const from = firstDateAffectedBy(await earliestTimeOf(writer, changes), calendar);
    let changed;
    const { written, accepted } = await rewriteLog(writer, from, (punches) => {
      const terms = { hours, now, newId: randomUUID, editedBy, reason };
      const correction = applyCorrection(punches, changes, terms);
      changed = correction.changed;
      return correction.replay.punches;
    });
    if (written.length > 0) await recordChanges(writer, changed, { byMemberId: editedBy, reason });

    const touched = [...written, ...changed.map(({ before }) => before)];
    const dates = [...new Set(touched.map((punch) => punch?.date).filter(Boolean))];
    return { org, member, accepted, days: await readDaysOn(trx, member, dates.sort(), now) };
  });
  await alertAdmins(context, [outcome]);
  return outcome.days;
}
