import { Mutex } from 'async-mutex';
import {
  fields,
  labelsChangedBy,
  MAX_PHOTOS_PER_DAY,
  MAX_REQUEST_CHANGES,
  mayRelabel,
  refuseInput,
  siteDirectoryOf,
  PHOTO_LIMIT_MESSAGE,
  Refusal,
} from '@team-attendance/rules';

import { ENTRY_KINDS } from './entryKinds.js';
import { createFixWait } from './fixWait.js';
import { ownLogOf } from './ownLog.js';
import { ownerOf } from './savedCopy.js';
import { createTaps } from './taps.js';

/** What a member does on the phone. Each resolves once it is on disk, and waits for no network. */
export function createActions({
  state,
  outbox,
  saved,
  clock,
  clockWatch,
  newId,
  photoFiles,
  send,
}) {
  const remember = (changes) => saved.update('prefs', (prefs) => ({ ...prefs, ...changes }));

  async function queue(content, shownWith) {
    const { member, sites } = state.get().profile;
    const siteId = (content.punches?.at(-1) ?? content.details)?.siteId;
    // The owner and the site's name are for a server that loses them in a restore.
    const head = {
      id: newId(),
      memberId: member.id,
      owner: (content.memberId ?? member.id) === member.id ? ownerOf(member) : undefined,
      siteName: siteId ? siteDirectoryOf(sites).find(siteId)?.name : undefined,
    };
    const entry = await outbox.add({ ...head, ...content }, shownWith).catch(() => {
      throw new Refusal(
        'not_saved',
        'Not saved. The phone could not store this; free some space and try again.',
      );
    });
    clock.afterPaint(send);
    return entry;
  }

  /** Changes any of a segment's `siteId`, `vehicleId` and `workType`, given its punch. A new site has a `siteName`. */
  async function relabel(punchId, details) {
    const punch = ownLogOf(state.get()).replay.punches.find(({ id }) => id === punchId);
    const labels = labelsChangedBy(details, punch);
    if (!labels.every((label) => mayRelabel(punch, label))) {
      throw new Refusal('corrected', 'An admin has set this, so only an admin can change it.');
    }
    if (labels.length > 0) await queue({ kind: 'details', punchId, details });
  }

  /** Asks an admin for the `changes` of a correction; with none it is a plain message. Resolves with its id. */
  async function askForFix({ date, reason, changes = [] }) {
    if (changes.length > MAX_REQUEST_CHANGES) {
      refuseInput(`A request holds up to ${MAX_REQUEST_CHANGES} changes.`);
    }
    const request = { date: fields.date(date), reason: fields.reason(reason), changes };
    return (await queue({ kind: 'request', ...request })).id;
  }

  async function withdrawRequest(requestId) {
    const unsent = state.get().entries.find(({ id }) => id === requestId);
    // It waits for the punches that its request waits for, or it would overtake the request.
    const punchIds = unsent && ENTRY_KINDS.request.punchIdsOf(unsent).filter(Boolean);
    await queue({ kind: 'request_withdrawal', requestId, punchIds });
  }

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
    ...createTaps({ state, clock, clockWatch, newId, queue, remember, attachFix }),
    stopWaitingForFixes,
    relabel: (punchId, details) => relabelTurns.runExclusive(() => relabel(punchId, details)),
    setNote,
    addPhoto: (date, image) => photoTurns.runExclusive(() => addPhoto(date, image)),
    removePhoto,
    askForFix,
    withdrawRequest,
    /** For an entry that was set aside, once the member has read why. */
    discard,
    remember,
  };
}
