import { byMember } from '../savedCopy.js';
import { entriesForAllOf, lostEntries } from './lostEntries.js';

// A member with no phone has no copy but the lead's. Each member's part of it is a log like any other.

const FOR_MEMBER = {
  punches: ({ id, punches }, forMemberId) => ({
    ...{ id, kind: 'crew_punches' },
    punches: punches.map((punch) => ({ ...punch, forMemberId })),
  }),
  details: ({ id, punchId, details }) => ({
    id,
    kind: 'crew_details',
    punchIds: [punchId],
    details,
  }),
  request: ({ id, date, reason, changes }, forMemberId) => ({
    ...{ id, kind: 'crew_requests', reason },
    requests: [{ id, forMemberId, date, changes }],
  }),
  undo: (entry) => entry,
};

const forEachMember = ({ punches: all, siteNames }, entriesOf) =>
  [...byMember(all)].flatMap(([memberId, punches]) =>
    entriesOf({ memberId, punches, siteNames, requests: [], dayExtras: [] }).map((entry) =>
      FOR_MEMBER[entry.kind](entry, memberId),
    ),
  );

/** As `lostEntries`, for the saved `crew` and a whole reply of `GET /crew/punches`. */
export const lostCrewEntries = (crew, reply) =>
  forEachMember(crew, (log) => lostEntries(log, { reply, isWhole: true }));

/** As `entriesForAllOf`. Each punch stays with the member that it was made for. */
export const entriesForWholeCrew = (crew) => forEachMember(crew, entriesForAllOf);
