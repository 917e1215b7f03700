import { openDB } from 'idb';

/**
 * Gives `withDatabase(work)`, which runs `work(db)` on the IndexedDB database of this name. iOS closes
 * the connections of a page in the background, with no event and under several errors' names. A
 * transaction that failed has changed nothing, so it is tried once more on a new connection.
 */
export function browserDatabase(name, upgrade) {
  let opening = null;

  async function attempt(work) {
    const used = (opening ??= openDB(name, 1, { upgrade }));
    try {
      return await work(await used);
    } catch (error) {
      if (opening === used) opening = null;
      used.then((db) => db.close()).catch(() => {});
      throw error;
    }
  }

  return (work) => attempt(work).catch(() => attempt(work));
}
