import { Mutex } from 'async-mutex';
import { fields, MAX_PHOTOS_PER_DAY, PHOTO_LIMIT_MESSAGE, Refusal } from '@team-attendance/rules';

import { createFixWait } from './fixWait.js';
import { ownLogOf } from './ownLog.js';
import { createTaps } from './taps.js';

/** What a member does on the phone. Each resolves once it is on disk, and waits for no network. */
export function createActions({ state, outbox, saved, clock, newId, photoFiles, send }) {
  const remember = (changes) => saved.update('prefs', (prefs) => ({ ...prefs, ...changes }));

  async function queue(content) {
    const memberId = state.get().profile.member.id;
    const entry = await outbox.add({ id: newId(), memberId, ...content }).catch(() => {
      throw new Refusal(
        'not_saved',
        'Not saved. The phone could not store this; free some space and try again.',
      );
    });
    send();
    return entry;
  }

  /** Changes any of a segment's `siteId`, `vehicleId` and `workType`, given its punch. */
  async function relabel(punchId, details) {
    const punch = ownLogOf(state.get()).replay.punches.find(({ id }) => id === punchId);
    if (punch.editedBy) {
      throw new Refusal(
        'corrected',
        'An admin has corrected this punch, so only an admin can change it.',
      );
    }
    const isChange = Object.keys(details).some((name) => details[name] !== (punch[name] ?? null));
    if (isChange) await queue({ kind: 'details', punchId, details });
  }

  /** `image` is whatever `photoFiles.save` takes. */
  async function addPhoto(date, image) {
    const day = ownLogOf(state.get()).dayExtras.find((extras) => extras.date === date);
    if (day?.photos.length >= MAX_PHOTOS_PER_DAY)
      throw new Refusal('photo_limit', PHOTO_LIMIT_MESSAGE);
    const id = newId();
    await photoFiles.save(id, image);
    await queue({ id, kind: 'photo', date });
  }

  async function discard(entryId) {
    const entry = state.get().entries.find(({ id }) => id === entryId);
    await outbox.drop([entryId]);
    if (entry?.kind === 'photo') await photoFiles.remove(entryId);
  }

  async function removePhoto(date, photoId) {
    // Queued even for a pending photo, whose upload may have arrived without a reply.
    await queue({ kind: 'photo_removal', date, photoId });
    await outbox.drop([photoId]);
    await photoFiles.remove(photoId);
  }

  const relabelTurns = new Mutex();
  const photoTurns = new Mutex();
  const { attachFix, stopWaitingForFixes } = createFixWait({ outbox, clock, remember, send });

  return {
    ...createTaps({ state, clock, newId, queue, remember, attachFix }),
    stopWaitingForFixes,
    relabel: (punchId, details) => relabelTurns.runExclusive(() => relabel(punchId, details)),
    setNote: async (date, note) => queue({ kind: 'note', date, note: fields.note(note) }),
    addPhoto: (date, image) => photoTurns.runExclusive(() => addPhoto(date, image)),
    removePhoto,
    /** For an entry that was set aside, once the member has read why. */
    discard,
    remember,
  };
}
