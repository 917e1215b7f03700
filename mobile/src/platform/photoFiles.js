import { Directory, File, Paths } from 'expo-file-system';

import { imageTypeOf } from './imageType';

// The OS may empty the cache folder, which does no harm only once a photo has been sent.
const waitingFolder = () => new Directory(Paths.document, 'photos');
const sentFolder = () => new Directory(Paths.cache, 'sent-photos');

const fileIn = (folder, id) => new File(folder, `${id}.jpg`);
const fileOf = (id) =>
  [waitingFolder(), sentFolder()].map((folder) => fileIn(folder, id)).find((file) => file.exists);

async function moveInto(folder, id, file) {
  folder.create({ idempotent: true });
  await file.move(fileIn(folder, id));
}

/** The member's own photos, by id. Reading one that is missing gives null. */
export const photoFiles = {
  /** `image` is a result of `shrinkPhoto`. */
  save: (id, image) => moveInto(waitingFolder(), id, new File(image.uri)),
  read: async (id) => fileOf(id)?.bytes() ?? null,
  // Not the file's own address, since the file moves once it is sent.
  async readAsUri(id) {
    const file = fileOf(id);
    return file ? `data:${imageTypeOf(await file.bytes())};base64,${await file.base64()}` : null;
  },
  remove: async (id) => fileOf(id)?.delete(),
  /** Keeps a photo that the server has, so that it can still be viewed with no signal. */
  async markSent(id) {
    const file = fileIn(waitingFolder(), id);
    if (file.exists) await moveInto(sentFolder(), id, file);
  },
  async forgetSent() {
    if (sentFolder().exists) sentFolder().delete();
  },
};
