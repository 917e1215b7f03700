import { mkdir, open, readdir, rm } from 'node:fs/promises';
import { join, parse } from 'node:path';

const orIfMissing = (value) => (error) => (error.code === 'ENOENT' ? value : Promise.reject(error));

/**
 * One file for each export job, named by its id. They can be large, so they are only ever streamed.
 * Until a job has recorded the figures in its file, they wait in a second one beside it.
 */
export function createExportFiles(dataDir) {
  const folder = join(dataDir, 'exports');
  const figuresPathOf = (id) => join(folder, `${id}.figures`);
  const removeFigures = (id) => rm(figuresPathOf(id), { force: true });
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
    createFigures: (id) => open(figuresPathOf(id), 'w', 0o600),
    /** A stream, or null if there is no such file. */
    async openFigures(id) {
      const file = await open(figuresPathOf(id)).catch(orIfMissing(null));
      return file && file.createReadStream();
    },
    removeFigures,
    async listIds() {
      return (await readdir(folder).catch(orIfMissing([]))).map((name) => parse(name).name);
    },
    remove: (id) => Promise.all([rm(join(folder, id), { force: true }), removeFigures(id)]),
  };
}
