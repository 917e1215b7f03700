import { openDB } from 'idb';

import { dataUriOf } from './dataUri';

const STORE = 'photos';
let opening;
const database = () =>
  (opening ??= openDB('team-attendance-photos', 1, {
    upgrade: (db) => db.createObjectStore(STORE),
  }));

const read = async (id) => (await (await database()).get(STORE, id)) ?? null;

export const photoFiles = {
  async save(id, image) {
    // Bytes, because Safari's private windows refuse to store a Blob.
    const bytes = await (await fetch(image.uri)).arrayBuffer();
    const { store, done } = (await database()).transaction(STORE, 'readwrite', {
      durability: 'strict',
    });
    await Promise.all([store.put(bytes, id), done]);
    URL.revokeObjectURL(image.uri);
  },
  read,
  async readAsUri(id) {
    const bytes = await read(id);
    return bytes && dataUriOf(new Blob([bytes], { type: 'image/jpeg' }));
  },
  remove: async (id) => (await database()).delete(STORE, id),
};
