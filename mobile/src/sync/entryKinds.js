import * as crew from './kinds/crew.js';
import * as dayExtras from './kinds/dayExtras.js';
import * as details from './kinds/details.js';
import * as punches from './kinds/punches.js';
import * as requests from './kinds/requests.js';
import { undo } from './kinds/undo.js';

/**
 * Every kind of outbox entry. `title` and `icon` list it, and its `lane` sends it. Its logic gives:
 *
 * - `isWhole(entry)`: whether what was read from storage can be used.
 * - `layOver(own, entry)`, optional: shows it, until it is sent, in `{punches, dayExtras, requests}`.
 * - `layOverCrew(crew, entry)`, optional: likewise in the `{punches}` made for others.
 * - `deliver(entry, parts)`: sends it and saves the answer. Punches go in batches instead.
 * - `punchIdsOf(entry)`, optional: the punches that the server must have first.
 * - `cleanUp(entry, parts)`, optional: runs once it has been sent.
 */
export const ENTRY_KINDS = {
  punches: { lane: 'punches', icon: 'time', ...punches.tap },
  crew_punches: { lane: 'punches', icon: 'people', ...crew.crewTap },
  crew_details: {
    lane: 'changes',
    title: 'Site, vehicle or work type change for the crew',
    icon: 'pricetag',
    ...crew.crewRelabelling,
  },
  crew_requests: {
    lane: 'changes',
    title: 'Request for a fix for the crew',
    icon: 'build',
    ...crew.crewRequests,
  },
  undo: { lane: 'changes', title: 'Undo', icon: 'arrow-undo', ...undo },
  details: {
    lane: 'changes',
    title: 'Site, vehicle or work type change',
    icon: 'pricetag',
    ...details.relabelling,
  },
  request: { lane: 'changes', title: 'Request for a fix', icon: 'build', ...requests.request },
  request_withdrawal: {
    lane: 'changes',
    title: 'Withdrawal of a request',
    icon: 'arrow-undo',
    ...requests.withdrawal,
  },
  note: { lane: 'changes', title: 'Note', icon: 'document-text', ...dayExtras.note },
  photo: { lane: 'photos', title: 'Photo', icon: 'image', ...dayExtras.photo },
  photo_removal: {
    lane: 'photos',
    title: 'Photo removal',
    icon: 'trash',
    ...dayExtras.photoRemoval,
  },
};

export const isKnownKind = (kind) => Object.hasOwn(ENTRY_KINDS, kind);
