import { isDate } from '@team-attendance/rules';

import { expectNamed, sendEach } from '../verdicts.js';
import { relabelling, sendDetails } from './details.js';
import { tap } from './punches.js';

// What a lead does for others. Each has a kind of its own, which an older app keeps unsent, and
// whatever an older server could credit to the lead goes to a path that it lacks.

const forOthers = ({ punches }) => punches.filter(({ forMemberId }) => forMemberId);

/** One tap's punches for all of its people. The lead's own have no `forMemberId`. */
export const crewTap = {
  isWhole: tap.isWhole,
  layOver: (own, { punches }) =>
    tap.layOver(own, { punches: punches.filter(({ forMemberId }) => !forMemberId) }),
  layOverCrew: (crew, entry) =>
    tap.layOver(crew, {
      punches: forOthers(entry).map(({ forMemberId, ...punch }) => ({
        ...punch,
        memberId: forMemberId,
      })),
    }),
};

/** The same `details` for each of the `punchIds`. */
export const crewRelabelling = {
  isWhole: ({ punchIds, details }) => Array.isArray(punchIds) && Boolean(details),
  punchIdsOf: ({ punchIds }) => punchIds,

  layOverCrew(crew, { punchIds, details }) {
    for (const punch of punchIds.map((id) => crew.punches.get(id)).filter(Boolean)) {
      const alone = { punches: new Map([[punch.id, punch]]) };
      relabelling.layOver(alone, { punchId: punch.id, details });
      crew.punches.set(punch.id, alone.punches.get(punch.id));
    }
  },

  deliver(entry, { calls, saved }) {
    const { id, memberId, punchIds, details } = entry;
    // The server makes a change once, by an id that must differ from punch to punch.
    const send = (punchId) =>
      sendDetails({ ...entry, id: id.slice(-8) + punchId.slice(8), punchId }, calls);
    const confirm = (punches) =>
      saved.confirmPunches(
        memberId,
        punches,
        punches.map(() => details),
      );
    return sendEach(punchIds, send, confirm);
  },
};

/** One `reason`, and `requests`: `[{id, forMemberId, date, changes}]`. */
export const crewRequests = {
  isWhole: ({ reason, requests }) =>
    typeof reason === 'string' &&
    Array.isArray(requests) &&
    requests.every((request) => isDate(request?.date) && Array.isArray(request.changes)),
  punchIdsOf: ({ requests, punchIds = [] }) => [
    ...punchIds,
    ...requests.flatMap(({ changes }) => changes.map(({ punchId }) => punchId)),
  ],

  deliver({ memberId, reason, requests }, { calls }) {
    async function send(request) {
      const answer = await calls.askForCrewFix({ ...request, memberId, reason }).catch((error) => {
        // The right has ended. Left waiting, this would hold up the lead's own changes for ever.
        throw error.status === 403 ? { ...error, message: error.message, status: 409 } : error;
      });
      expectNamed(answer.id, request.id);
    }
    return sendEach(requests, send, () => {});
  },
};
