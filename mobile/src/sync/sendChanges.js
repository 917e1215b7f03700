import { toInstant } from '@team-attendance/rules';

import { isFinalRefusal, noVerdict } from './verdicts.js';

const withoutPhoto = (photos, id) => photos.filter((photo) => photo.id !== id);

/** What each kind of entry does to its day's note and photos, pending or confirmed. */
export const CHANGES_TO_DAY = {
  note: ({ note }) => ({ note }),
  photo: ({ id, date, createdAt }, { photos }, uploadState) => ({
    photos: [...withoutPhoto(photos, id), { id, date, takenAt: toInstant(createdAt), uploadState }],
  }),
  photo_removal: ({ photoId }, { photos }) => ({ photos: withoutPhoto(photos, photoId) }),
};

function expect(named, wanted) {
  if (named !== wanted) throw noVerdict();
}

const MISSING_FILE = {
  code: 'unreadable',
  status: 400,
  message: 'This photo can no longer be read.',
};

const DELIVERIES = {
  async details({ id, memberId, punchId, details }, { calls, saved }) {
    const punch = await calls.sendDetails(punchId, { ...details, changeId: id });
    expect(punch.id, punchId);
    await saved.confirmPunches(memberId, [punch]);
  },
  async note({ id, memberId, date, note }, { calls }) {
    expect((await calls.sendNote(date, { memberId, note, changeId: id })).date, date);
  },
  async photo({ id, memberId, date, createdAt }, { calls, photoFiles }) {
    const bytes = await photoFiles.read(id);
    if (!bytes) throw MISSING_FILE;
    const params = { id, date, memberId, takenAt: toInstant(createdAt) };
    expect((await calls.sendPhoto(params, bytes)).id, id);
  },
  async photo_removal({ photoId }, { calls }) {
    expect((await calls.removePhoto(photoId)).id, photoId);
  },
};

async function deliver(entry, parts) {
  const { outbox, saved, photoFiles } = parts;
  try {
    await DELIVERIES[entry.kind](entry, parts);
  } catch (error) {
    if (!isFinalRefusal(error)) throw error;
    return outbox.setAside(entry.id, error);
  }
  const changeDay = CHANGES_TO_DAY[entry.kind];
  if (changeDay) {
    await saved.confirmExtras(entry.memberId, entry.date, (day) =>
      changeDay(entry, day, 'uploaded'),
    );
  }
  await outbox.drop([entry.id]);
  if (entry.kind === 'photo') await photoFiles.markSent(entry.id);
}

/** Sends the waiting entries of these kinds one by one, in order. */
export async function sendChanges(kinds, parts) {
  const { outbox } = parts;
  const forbidden = new Map();
  function next() {
    const unsent = new Set(
      outbox.waiting('punches').flatMap(({ punches }) => punches.map((p) => p.id)),
    );
    // A relabelling waits until the server has its punch.
    return outbox
      .waiting(...kinds)
      .find(({ punchId, memberId }) => !unsent.has(punchId) && !forbidden.has(memberId));
  }
  for (let entry = next(); entry; entry = next()) {
    // A 403 concerns one membership; the entries of another can still go.
    await deliver(entry, parts).catch((error) =>
      error.status === 403 ? forbidden.set(entry.memberId, error) : Promise.reject(error),
    );
  }
  const [refusal] = forbidden.values();
  if (refusal) throw refusal;
}
