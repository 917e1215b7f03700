import { mkdir, open, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

const orIfMissing = (value) => (error) => (error.code === 'ENOENT' ? value : Promise.reject(error));

/** One file for each export job, named by its id. They can be large, so they are only ever streamed. */
export function createExportFiles(dataDir) {
  const folder = join(dataDir, 'exports');
  return {
    async pathToWrite(id) {
      await mkdir(folder, { recursive: true, mode: 0o700 });
      return join(folder, id);
    },
    /** `{size, stream}`, or null if there is no such file. */
    async open(id) {
      const file = await open(join(folder, id)).catch(orIfMissing(null));
      return file && { size: (await file.stat()).size, stream: file.createReadStream() };
    },
    listIds: () => readdir(folder).catch(orIfMissing([])),
    remove: (id) => rm(join(folder, id), { force: true }),
  };
}
