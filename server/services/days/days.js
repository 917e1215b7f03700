import { replayLog } from '#rules';

import { giveWay } from '../../db/giveWay.js';
import { readRange } from '../../input/ranges.js';
import { finishRecounts } from '../../punchLog/index.js';
import { readHours } from '../../queries/calendars.js';
import { readDayTexts } from '../../queries/days.js';
import { readPunches, refuseIfTooManyToRead } from '../../queries/punches.js';
import { visibleMemberId } from '../common/whoseData.js';

/** The `{id, orgId}` of the member whom a read is about, once their stored days are current. */
export async function membershipToRead(context, caller, query) {
  const memberId = await visibleMemberId(context.db, caller, query.memberId);
  await finishRecounts(context, { memberId });
  return { id: memberId, orgId: caller.membership.orgId };
}

async function readScope(context, caller, query) {
  const range = readRange(query);
  const membership = await membershipToRead(context, caller, query);
  await refuseIfTooManyToRead(context.db, membership.id, range);
  return { membership, range };
}

/** `{days}` as JSON text, in date order. */
export async function listDaysAsJson(context, caller, query) {
  const { membership, range } = await readScope(context, caller, query);
  const texts = await readDayTexts(context.db, membership, range, context.clock());
  return `{"days":[${texts.join(',')}]}`;
}

/** The punches of those days' shifts, in the order in which they replay. */
export async function listPunches(context, caller, query) {
  const { membership, range } = await readScope(context, caller, query);
  const hours = await readHours(context.db, membership);
  await giveWay();
  const punches = await readPunches(context.db, membership.id, range);
  await giveWay();
  return replayLog(punches, hours).punches;
}
