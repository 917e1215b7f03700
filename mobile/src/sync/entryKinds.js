import * as crew from './kinds/crew.js';
import * as dayExtras from './kinds/dayExtras.js';
import * as details from './kinds/details.js';
import * as punches from './kinds/punches.js';
import * as requests from './kinds/requests.js';
import { undo } from './kinds/undo.js';

/**
 * Every kind of outbox entry. Its `lane` sends it, and its title is in words/outbox.js. Its logic gives:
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
  crew_details: { lane: 'changes', icon: 'pricetag', ...crew.crewRelabelling },
  crew_requests: { lane: 'changes', icon: 'build', ...crew.crewRequests },
  undo: { lane: 'changes', icon: 'arrow-undo', ...undo },
  details: { lane: 'changes', icon: 'pricetag', ...details.relabelling },
  request: { lane: 'changes', icon: 'build', ...requests.request },
  request_withdrawal: { lane: 'changes', icon: 'arrow-undo', ...requests.withdrawal },
  note: { lane: 'changes', icon: 'document-text', ...dayExtras.note },
  photo: { lane: 'photos', icon: 'image', ...dayExtras.photo },
  photo_removal: { lane: 'photos', icon: 'trash', ...dayExtras.photoRemoval },
};

export const isKnownKind = (kind) => Object.hasOwn(ENTRY_KINDS, kind);
