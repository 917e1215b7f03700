import { fields, Refusal, versionsOf } from '#rules';

import { openWriter } from '../../punchLog/index.js';
import { readDaysOn } from '../../queries/days.js';
import { readPunches } from '../../queries/punches.js';
import { visibleMemberId } from '../common/whoseData.js';
import { applyChanges } from './corrections.js';

/** Corrects a day to one `maker`'s version of it (see `versionsOf`), and gives the days that this touched. */
export async function keepVersion({ db, clock }, caller, body) {
  const by = caller.membership;
  const date = fields.date(body.date);
  const membership = { id: await visibleMemberId(db, caller, body.memberId), orgId: by.orgId };

  return db.transaction().execute(async (trx) => {
    const writer = await openWriter(trx, membership.id, clock());
    const punches = await readPunches(trx, membership.id, { from: date, to: date });
    const version = versionsOf(punches, date, writer).find(({ maker }) => maker === body.maker);
    if (!version) throw new Refusal('conflict', 'correction:version_gone');
    const { maker, byName, changes } = version;
    const terms = { by, reason: null, seenVersion: body.seenVersion, kept: { maker, byName } };
    return readDaysOn(trx, membership, await applyChanges(writer, changes, terms), writer.now);
  });
}
