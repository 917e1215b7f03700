import { ENTRY_KINDS, isKnownKind } from './entryKinds.js';
import { readJson } from './storedJson.js';

// Every later release must still read this format: see docs/sync.md.
const FORMAT = 1;
const PREFIX = 'outbox/';

const DAMAGED = { code: 'unreadable', reason: 'outbox:damaged' };
const FROM_NEWER_APP = { code: 'newer_app', reason: 'outbox:from_newer_app' };

/** The `problem` of an entry that waits for its member's word; see pull/formerMembership.js. */
export const OFFERED = { code: 'offered', reason: 'outbox:lost_in_restore' };

/** What cannot be used is listed as `unreadable`, and stays in storage as it is. */
function readEntry(id, text) {
  const entry = readJson(text);
  const unreadable = (problem) => ({ id, kind: 'unreadable', order: 0, problem });
  if (entry?.format > FORMAT) return unreadable(FROM_NEWER_APP);
  const hasHead =
    entry?.format === FORMAT &&
    typeof entry.memberId === 'string' &&
    typeof entry.kind === 'string' &&
    Number.isFinite(entry.order);
  if (!hasHead) return unreadable(DAMAGED);
  if (!isKnownKind(entry.kind)) return unreadable(FROM_NEWER_APP);
  return ENTRY_KINDS[entry.kind].isWhole(entry) ? { ...entry, id } : unreadable(DAMAGED);
}

/** Only a server's own `message` is kept, for a reason that this app may not know. */
const problemOf = ({ code, reason, values, message }) => ({
  code,
  reason,
  values,
  ...(message !== reason && { message }),
});

const inOrder = (entries) => entries.sort((a, b) => a.order - b.order);

/** Every entry on the phone, each with its `userId` and its `key` in storage. */
export async function readEntriesOfAll(storage) {
  const entries = (await storage.list(PREFIX)).map(([key, text]) => {
    const [, userId, id] = key.split('/');
    return { ...readEntry(id, text), key, userId };
  });
  return inOrder(entries);
}

/**
 * One user's unsent entries, oldest first, in `state.entries`. Each has a key of its own, so a write
 * never touches another entry, whichever tab makes it. One with a `problem` is set aside, not sent.
 * `inTurn` keeps a reload from overtaking a write.
 */
export function createOutbox({ userId, storage, state, clock, inTurn }) {
  const prefix = `${PREFIX}${userId}/`;
  const without = (ids) => state.get().entries.filter(({ id }) => !ids.has(id));
  const show = (entries, more) => state.set({ entries: inOrder(entries), ...more });

  async function read() {
    const stored = await storage.list(prefix);
    return inOrder(stored.map(([key, text]) => readEntry(key.slice(prefix.length), text)));
  }

  /** `shownWith` joins the same change of state, so that the screen is drawn once. */
  const add = (content, shownWith) =>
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
      show([...without(new Set([entry.id])), entry], shownWith);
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

  const waiting = (lane) =>
    state.get().entries.filter(({ kind, problem }) => !problem && ENTRY_KINDS[kind].lane === lane);

  const setAside = (id, refusal, changes) => amend(id, { ...changes, problem: problemOf(refusal) });

  /** Has those that are set aside, and that `isWanted`, wait to be sent again. */
  async function release(isWanted) {
    const aside = state.get().entries.filter(({ kind, problem }) => problem && isKnownKind(kind));
    for (const { id } of aside.filter(isWanted)) await amend(id, { problem: null });
  }

  return { read, add, amend, drop, waiting, setAside, release };
}
