import { MAX_PHOTOS_PER_DAY } from '#rules';

import { noExtras, readDayExtras } from '../queries/notesAndPhotos.js';

const extrasOn = async (trx, memberId, date) =>
  (await readDayExtras(trx, memberId, { from: date, to: date })).get(date) ?? noExtras();

async function moveExtras(trx, memberId, from, to) {
  const on = (date) => (eb) => eb.and({ memberId, date });
  const move = (table) => trx.updateTable(table).set({ date: to }).where(on(from)).execute();
  const moving = await extrasOn(trx, memberId, from);
  const there = await extrasOn(trx, memberId, to);
  if (moving.note && !there.note) {
    // A note that was cleared still has its row.
    await trx.deleteFrom('notes').where(on(to)).execute();
    await move('notes');
  }
  if (moving.photos.length + there.photos.length <= MAX_PHOTOS_PER_DAY) await move('photos');
}

/**
 * A note and photos follow a shift to its new date, unless another shift stays on the old one.
 * What the new date has no room for stays. `stored` maps ids to the punches before the change.
 */
export async function moveExtrasWithShifts({ trx, memberId }, { shifts }, stored) {
  for (const { date, steps } of shifts) {
    const oldDate = stored.get(steps[0].punch.id)?.date ?? date;
    if (oldDate === date || shifts.some((shift) => shift.date === oldDate)) continue;
    await moveExtras(trx, memberId, oldDate, date);
  }
}
