import { readJson } from './storedJson.js';

export const SAVED_PREFIX = 'saved/';

const EMPTY = {
  profile: { member: null, org: null, sites: [], vehicles: [], workTypes: {} },
  log: { memberId: null, revision: 0, fromDate: null, punches: [], dayExtras: [] },
  prefs: {},
};

export const emptySavedCopy = () => ({ ...EMPTY });

/**
 * Wipes all but the logs of those who did not choose to leave. Restoring the server from a backup
 * ends sign-ins, and a phone's log is then the only copy of the punches made since.
 */
export async function wipeSavedCopies(storage, leavingUserId) {
  const isKept = (key) => key.endsWith('/log') && key !== `${SAVED_PREFIX}${leavingUserId}/log`;
  await storage.remove((await storage.keys(SAVED_PREFIX)).filter((key) => !isKept(key)));
}

/**
 * What the phone keeps for working offline, in `state`: the `profile` (member, team, sites and
 * vehicles), the recent `log`, and `prefs`. Unlike the outbox, it can be fetched again.
 */
export function createSavedCopy({ userId, storage, state, inTurn }) {
  const keyOf = (part) => `${SAVED_PREFIX}${userId}/${part}`;
  const readPart = (part, text) => ({ ...EMPTY[part], ...readJson(text) });

  async function read() {
    const parts = Object.keys(EMPTY);
    const texts = await Promise.all(parts.map((part) => storage.get(keyOf(part))));
    return Object.fromEntries(parts.map((part, index) => [part, readPart(part, texts[index])]));
  }

  /** `change` gets the stored value, which another tab may have made newer than ours. */
  const update = (part, change) =>
    inTurn(async () => {
      let next;
      await storage.update(keyOf(part), (text) => {
        next = change(readPart(part, text));
        return JSON.stringify(next);
      });
      state.set({ [part]: next });
    });

  /** Records what the server has just confirmed, unless the saved log is another membership's. */
  const confirm = (memberId, change) =>
    update('log', (log) =>
      (log.memberId ?? memberId) === memberId
        ? { ...log, ...change(log), memberId, revision: log.revision + 1 }
        : log,
    );

  const confirmPunches = (memberId, punches) =>
    confirm(memberId, (log) => ({ punches: newestOf(log.punches, punches) }));

  const confirmExtras = (memberId, date, change) =>
    confirm(memberId, (log) => ({
      dayExtras: withExtras(log.dayExtras, date, change),
      // Stepping back makes the next pull bring the server's notes and photos, should they be newer.
      version: log.version && log.version - 1,
    }));

  return { read, update, confirmPunches, confirmExtras };
}

/** Replies can arrive out of order, so each punch keeps its highest version. */
export function newestOf(punches, arrivals) {
  const byId = new Map(punches.map((punch) => [punch.id, punch]));
  for (const punch of arrivals) {
    if (!(byId.get(punch.id)?.version > punch.version)) byId.set(punch.id, punch);
  }
  return [...byId.values()];
}

export function withExtras(dayExtras, date, change) {
  const extras = dayExtras.find((day) => day.date === date) ?? { date, note: null, photos: [] };
  return [...dayExtras.filter((day) => day !== extras), { ...extras, ...change(extras) }];
}
