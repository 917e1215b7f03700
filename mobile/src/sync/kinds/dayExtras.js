import { isDate, toInstant } from '@team-attendance/rules';

import { expectNamed } from '../verdicts.js';

const MISSING_FILE = { code: 'unreadable', reason: 'photo:gone', status: 400 };

const withoutPhoto = (photos, id) => photos.filter((photo) => photo.id !== id);

function withExtras(dayExtras, date, change) {
  const extras = dayExtras.find((day) => day.date === date) ?? { date, note: null, photos: [] };
  return [...dayExtras.filter((day) => day !== extras), { ...extras, ...change(extras) }];
}

/** A kind whose `changeDay(entry, day, uploadState)` gives a day's note or photos, pending or confirmed. */
const ofDay = ({ changeDay, send, ...logic }) => ({
  isWhole: ({ date }) => isDate(date),
  changeDay,
  layOver(own, entry) {
    const change = (day) => ({ ...changeDay(entry, day, 'pending'), pending: true });
    own.dayExtras = withExtras(own.dayExtras, entry.date, change);
  },
  async deliver(entry, parts) {
    await send(entry, parts);
    await parts.saved.confirmBesidePunches(entry.memberId, ({ dayExtras }) => ({
      dayExtras: withExtras(dayExtras, entry.date, (day) => changeDay(entry, day, 'uploaded')),
    }));
  },
  ...logic,
});

// The first release's entries have only their `order`, a time that never runs back.
const writtenAtOf = ({ writtenAt, order }) => writtenAt ?? order;

export const note = ofDay({
  changeDay: (entry) => ({ note: entry.note, noteWrittenAt: writtenAtOf(entry) }),
  async send(entry, { calls }) {
    const { id: changeId, memberId, date } = entry;
    const writtenAt = toInstant(writtenAtOf(entry));
    const day = await calls.sendNote(date, { memberId, note: entry.note, changeId, writtenAt });
    expectNamed(day.date, date);
  },
});

export const photo = ofDay({
  changeDay: ({ id, date, createdAt }, { photos }, uploadState) => ({
    photos: [...withoutPhoto(photos, id), { id, date, takenAt: toInstant(createdAt), uploadState }],
  }),
  async send({ id, memberId, date, createdAt }, { calls, photoFiles }) {
    const bytes = await photoFiles.read(id);
    if (!bytes) throw MISSING_FILE;
    const params = { id, date, memberId, takenAt: toInstant(createdAt) };
    expectNamed((await calls.sendPhoto(params, bytes)).id, id);
  },
  cleanUp: ({ id }, { photoFiles }) => photoFiles.markSent(id),
});

export const photoRemoval = ofDay({
  isWhole: ({ date, photoId }) => isDate(date) && typeof photoId === 'string',
  changeDay: ({ photoId }, { photos }) => ({ photos: withoutPhoto(photos, photoId) }),
  async send({ photoId }, { calls }) {
    expectNamed((await calls.removePhoto(photoId)).id, photoId);
  },
});
