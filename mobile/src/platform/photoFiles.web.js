import { browserDatabase } from './browserDatabase';
import { dataUriOf } from './dataUri';
import { imageTypeOf } from './imageType';

const STORE = 'photos';
// A browser that runs short of space drops all of a site's data, the outbox included.
const MAX_SENT_KEPT = 50;

const withDatabase = browserDatabase('team-attendance-photos', (db) =>
  db.createObjectStore(STORE).createIndex('sentAt', 'sentAt'),
);

const write = (work) =>
  withDatabase((db) => {
    const { store, done } = db.transaction(STORE, 'readwrite', { durability: 'strict' });
    return Promise.all([work(store), done]);
  });

async function keepNewestSent(store, count) {
  const newestFirst = (await store.index('sentAt').getAllKeys()).reverse();
  await Promise.all(newestFirst.slice(count).map((id) => store.delete(id)));
}

const read = async (id) => (await withDatabase((db) => db.get(STORE, id)))?.bytes ?? null;

export const photoFiles = {
  async save(id, image) {
    // Bytes, because Safari's private windows refuse to store a Blob.
    const bytes = await (await fetch(image.uri)).arrayBuffer();
    await write((store) => store.put({ bytes }, id));
    URL.revokeObjectURL(image.uri);
  },
  read,
  async readAsUri(id) {
    const bytes = await read(id);
    return bytes && dataUriOf(new Blob([bytes], { type: imageTypeOf(bytes) }));
  },
  remove: (id) => write((store) => store.delete(id)),
  markSent: (id) =>
    write(async (store) => {
      const photo = await store.get(id);
      if (photo) await store.put({ ...photo, sentAt: Date.now() }, id);
      await keepNewestSent(store, MAX_SENT_KEPT);
    }),
  forgetSent: () => write((store) => keepNewestSent(store, 0)),
};
