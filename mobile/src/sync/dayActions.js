import { Mutex } from 'async-mutex';
import { fields, MAX_PHOTOS_PER_DAY, Refusal } from '@team-attendance/rules';

import { ownLogOf } from './ownLog.js';

/** A day's note and photos. Each action resolves once it is on disk, and waits for no network. */
export function createDayActions({ state, outbox, clock, newId, photoFiles, queue, onUnsaved }) {
  async function setNote(date, note) {
    const day = ownLogOf(state.get()).dayExtras.find((extras) => extras.date === date);
    // Later than the note that it replaces, whatever the phone's clock says. A version is a time.
    const replacedAt = Math.max(day?.noteWrittenAt ?? 0, state.get().log.version ?? 0);
    const writtenAt = Math.max(clock.now(), replacedAt + 1);
    await queue({ kind: 'note', date, note: fields.note(note), writtenAt });
  }

  /** `image` is whatever `photoFiles.save` takes. */
  async function addPhoto(date, image) {
    const day = ownLogOf(state.get()).dayExtras.find((extras) => extras.date === date);
    if (day?.photos.length >= MAX_PHOTOS_PER_DAY)
      throw new Refusal('photo_limit', 'photo:too_many', { max: MAX_PHOTOS_PER_DAY });
    const id = newId();
    await photoFiles.save(id, image).catch(onUnsaved);
    await queue({ id, kind: 'photo', date });
  }

  async function removePhoto(date, photoId) {
    // Queued even for a pending photo, whose upload may have arrived without a reply.
    await queue({ kind: 'photo_removal', date, photoId });
    await outbox.drop([photoId]);
    await photoFiles.remove(photoId);
  }

  const photoTurns = new Mutex();
  return {
    setNote,
    addPhoto: (date, image) => photoTurns.runExclusive(() => addPhoto(date, image)),
    removePhoto,
  };
}
