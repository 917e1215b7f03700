import { replayLog } from '#rules';

import { readRange } from '../../input/ranges.js';
import { readHours } from '../../queries/calendars.js';
import { readDayTexts } from '../../queries/days.js';
import { readPunches } from '../../queries/punches.js';
import { visibleMemberId } from '../common/whoseData.js';

/** `{days}` as JSON text: those that have any punch, in date order. */
export async function listDaysAsJson({ db, clock }, caller, query) {
  const range = readRange(query);
  const membership = {
    ...caller.membership,
    id: await visibleMemberId(db, caller, query.memberId),
  };
  const { texts } = await readDayTexts(db, membership, range, clock());
  return `{"days":[${texts.join(',')}]}`;
}

/** The punches of those days' shifts, in the order in which they replay. */
export async function listPunches({ db }, caller, query) {
  const range = readRange(query);
  const memberId = await visibleMemberId(db, caller, query.memberId);
  const hours = await readHours(db, { id: memberId, orgId: caller.membership.orgId });
  return replayLog(await readPunches(db, memberId, range), hours).punches;
}
