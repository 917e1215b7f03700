import { isDate, PUNCH_TYPES, readInstant } from '@team-attendance/rules';

import { readJson } from './storedJson.js';

// Every later release must still read this format: see docs/sync.md.
const FORMAT = 1;

const isText = (value) => typeof value === 'string';
const isPunch = (punch) =>
  isText(punch?.id) && PUNCH_TYPES.includes(punch.type) && readInstant(punch.deviceTime) !== null;

const IS_WHOLE = {
  punches: ({ punches }) => Array.isArray(punches) && punches.length > 0 && punches.every(isPunch),
  details: ({ punchId, details }) => isText(punchId) && Boolean(details),
  note: ({ date }) => isDate(date),
  photo: ({ date }) => isDate(date),
  photo_removal: ({ date, photoId }) => isDate(date) && isText(photoId),
};

const UNREADABLE = { code: 'unreadable', message: 'This entry is damaged and cannot be read.' };

function readEntry(id, text) {
  const entry = readJson(text);
  const isWhole =
    entry?.format === FORMAT &&
    isText(entry.memberId) &&
    Number.isFinite(entry.order) &&
    Object.hasOwn(IS_WHOLE, entry.kind) &&
    IS_WHOLE[entry.kind](entry);
  return isWhole ? { ...entry, id } : { id, kind: 'unreadable', order: 0, problem: UNREADABLE };
}

/**
 * One user's unsent entries, oldest first, in `state.entries`. Each has a key of its own, so a write
 * never touches another entry, whichever tab makes it. One with a `problem` is set aside, not sent.
 * `inTurn` keeps a reload from overtaking a write.
 */
export function createOutbox({ userId, storage, state, clock, inTurn }) {
  const prefix = `outbox/${userId}/`;
  const without = (ids) => state.get().entries.filter(({ id }) => !ids.has(id));
  const show = (entries) => state.set({ entries: entries.sort((a, b) => a.order - b.order) });

  async function read() {
    const stored = await storage.list(prefix);
    return stored
      .map(([key, text]) => readEntry(key.slice(prefix.length), text))
      .sort((a, b) => a.order - b.order);
  }

  const add = (content) =>
    inTurn(async () => {
      const createdAt = clock.now();
      const order = Math.max(createdAt, (state.get().entries.at(-1)?.order ?? 0) + 1);
      const entry = { format: FORMAT, order, createdAt, ...content };
      await storage.set(prefix + entry.id, JSON.stringify(entry)).catch(async (error) => {
        // An iPhone keeps a failed write in memory, and stores it with the next that succeeds.
        const isNew = !state.get().entries.some(({ id }) => id === entry.id);
        if (isNew) await storage.remove([prefix + entry.id]);
        throw error;
      });
      show([...without(new Set([entry.id])), entry]);
      return entry;
    });

  /** Does nothing if the entry has gone meanwhile. */
  const amend = (id, changes) =>
    inTurn(async () => {
      const text = await storage.update(prefix + id, (stored) => {
        const entry = readJson(stored);
        return entry ? JSON.stringify({ ...entry, ...changes }) : stored;
      });
      show([...without(new Set([id])), ...(text ? [readEntry(id, text)] : [])]);
    });

  const drop = (ids) =>
    inTurn(async () => {
      await storage.remove(ids.map((id) => prefix + id));
      show(without(new Set(ids)));
    });

  const waiting = (...kinds) =>
    state.get().entries.filter(({ kind, problem }) => !problem && kinds.includes(kind));

  const setAside = (id, { code, message }) => amend(id, { problem: { code, message } });

  return { read, add, amend, drop, waiting, setAside };
}
