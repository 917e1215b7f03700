import { Directory, File, Paths } from 'expo-file-system';

// Not the cache folder, which the OS may empty before a photo has been sent.
const folder = () => new Directory(Paths.document, 'photos');
const fileOf = (id) => new File(folder(), `${id}.jpg`);

/** Photos that wait in the outbox, by id. Reading one that is missing gives null. */
export const photoFiles = {
  /** `image` is a result of `shrinkPhoto`. */
  async save(id, image) {
    folder().create({ idempotent: true });
    await new File(image.uri).move(fileOf(id));
  },
  read: async (id) => (fileOf(id).exists ? fileOf(id).bytes() : null),
  // Not the file's own address, since the file goes once it is sent.
  readAsUri: async (id) =>
    fileOf(id).exists ? `data:image/jpeg;base64,${await fileOf(id).base64()}` : null,
  async remove(id) {
    if (fileOf(id).exists) fileOf(id).delete();
  },
};
