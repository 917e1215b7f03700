import { ENTRY_KINDS } from './entryKinds.js';
import { isFinalRefusal } from './verdicts.js';

async function deliver(entry, parts) {
  const kind = ENTRY_KINDS[entry.kind];
  try {
    await kind.deliver(entry, parts);
  } catch (error) {
    if (!isFinalRefusal(error)) throw error;
    return parts.outbox.setAside(entry.id, error);
  }
  await parts.outbox.drop([entry.id]);
  await kind.cleanUp?.(entry, parts);
}

/** Sends a lane's waiting entries one by one, in order. One that names an unsent punch waits for it. */
export async function sendChanges(lane, parts) {
  const { outbox } = parts;
  const forbidden = new Map();
  function next() {
    const unsent = new Set(
      outbox.waiting('punches').flatMap(({ punches }) => punches.map((p) => p.id)),
    );
    const isHeld = (entry) =>
      forbidden.has(entry.memberId) ||
      ENTRY_KINDS[entry.kind].punchIdsOf?.(entry).some((id) => unsent.has(id));
    return outbox.waiting(lane).find((entry) => !isHeld(entry));
  }
  for (let entry = next(); entry; entry = next()) {
    // A 403 concerns one membership; the entries of another can still go.
    await deliver(entry, parts).catch((error) =>
      error.status === 403 ? forbidden.set(entry.memberId, error) : Promise.reject(error),
    );
  }
  const [refusal] = forbidden.values();
  if (refusal) throw refusal;
}
