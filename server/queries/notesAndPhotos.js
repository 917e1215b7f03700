import { toInstant } from '#rules';

import { preparedQuery } from '../db/prepared.js';

const inRange =
  ({ memberId, from, to }) =>
  (query) =>
    query.where('memberId', '=', memberId).where('date', '>=', from).where('date', '<=', to);

const selectNotes = preparedQuery((db, range) =>
  db.selectFrom('notes').select(['date', 'note']).$call(inRange(range)),
);

const selectPhotos = preparedQuery((db, range) =>
  db
    .selectFrom('photos')
    .select(['id', 'date', 'takenAt'])
    .$call(inRange(range))
    .where('removedAt', 'is', null)
    .orderBy('takenAt')
    .orderBy('id'),
);

export const toPhoto = ({ id, date, takenAt }) => ({ id, date, takenAt: toInstant(takenAt) });

export const noExtras = () => ({ note: null, photos: [] });

/** A map from date to `{note, photos}`, for the dates that have either. */
export async function readDayExtras(db, memberId, { from, to }) {
  const extras = new Map();
  const on = (date) => extras.get(date) ?? extras.set(date, noExtras()).get(date);
  for (const { date, note } of await selectNotes(db, { memberId, from, to })) on(date).note = note;
  for (const row of await selectPhotos(db, { memberId, from, to })) {
    on(row.date).photos.push(toPhoto(row));
  }
  return extras;
}
