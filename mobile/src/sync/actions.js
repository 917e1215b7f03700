import { Mutex } from 'async-mutex';
import {
  fields,
  MAX_PHOTOS_PER_DAY,
  PHOTO_LIMIT_MESSAGE,
  planTap,
  Refusal,
} from '@team-attendance/rules';

import { createFixWait, FIX_WAIT_MS } from './fixWait.js';
import { labelsForTap, nextShiftLabels } from './labels.js';
import { ownLogOf } from './ownLog.js';

/** Longer than a double tap, and shorter than anyone's decision to punch again. */
export const SETTLE_MS = 700;

const takesFix = ({ action, at }) => action.startsWith('clock_') && at === undefined;

/** What a member does on the phone. Each resolves once it is on disk, and waits for no network. */
export function createActions({ state, outbox, saved, clock, newId, photoFiles, send }) {
  const turns = new Mutex();
  const oneAtATime =
    (action) =>
    (...args) =>
      turns.runExclusive(() => action(...args));
  const remember = (changes) => saved.update('prefs', (prefs) => ({ ...prefs, ...changes }));
  let lastTapAt = null;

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

  const { attachFix, stopWaitingForFixes } = createFixWait({ outbox, clock, remember, send });

  /**
   * `request` is `{action, at?, siteId?, vehicleId?, workType?, source?}`; see `planTap`. A tap that
   * reaches the app late also has `madeAt`, the clock's reading when it was made. `locate`
   * resolves with `{lat, lng, accuracyM}` or null, and is called only where a fix is wanted.
   * Resolves with `{punches, aheadOfClock}`, or null for the second half of a double tap.
   */
  async function tap(request, locate) {
    const now = request.madeAt ?? clock.now();
    const current = state.get();
    // The clock is checked too, because Android holds timers back between widget taps.
    if (current.settling && Math.abs(now - lastTapAt) < SETTLE_MS) return null;
    const { member, org } = current.profile;
    const { standing } = ownLogOf(current);
    if (!member.active && request.action.startsWith('clock_in')) {
      throw new Refusal('deactivated', 'You have been deactivated, so you cannot start a shift.');
    }
    const labels = labelsForTap(current, request.action);
    const plan = planTap(standing, { ...labels, ...request }, { now, newId: () => newId() });
    const wantsFix = Boolean(locate) && org.locationEnabled && takesFix(request);
    const fixDueAt = wantsFix ? now + FIX_WAIT_MS : null;
    const entry = await queue({ kind: 'punches', punches: plan.punches, fixDueAt });

    lastTapAt = clock.now();
    state.set({ settling: true });
    clock.setTimeout(() => state.set({ settling: false }), SETTLE_MS);
    if (wantsFix) attachFix(entry, locate);
    return plan;
  }

  /** Queues the punches of one tap made outside the app. Their ids make a second import harmless. */
  async function importPunches(memberId, punches) {
    const [{ id }] = punches;
    const isKnown = ownLogOf(state.get()).replay.punches.some((punch) => punch.id === id);
    if (!isKnown) await queue({ id, memberId, kind: 'punches', punches });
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

  /** Sets any of the `siteId`, `vehicleId` and `workType` that the next Clock in will use. */
  function chooseForNextShift(labels) {
    const afterPunchAt = ownLogOf(state.get()).standing?.lastPunchAt ?? null;
    return remember({ choice: { ...nextShiftLabels(state.get()), ...labels, afterPunchAt } });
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

  const photoTurns = new Mutex();

  return {
    tap: oneAtATime(tap),
    importPunches: oneAtATime(importPunches),
    relabel: oneAtATime(relabel),
    chooseForNextShift,
    stopWaitingForFixes,
    setNote: async (date, note) => queue({ kind: 'note', date, note: fields.note(note) }),
    addPhoto: (date, image) => photoTurns.runExclusive(() => addPhoto(date, image)),
    removePhoto,
    /** For an entry that was set aside, once the member has read why. */
    discard,
    remember,
  };
}
