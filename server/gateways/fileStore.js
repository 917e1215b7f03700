import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

async function flushFolder(path) {
  // Windows cannot open a folder, and journals the rename by itself.
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

/** Files by name in one `folder`. */
export function createFileStore(folder) {
  /** Resolves once the file would survive a power cut. Nobody ever reads half of it. */
  async function write(name, bytes) {
    if (await mkdir(folder, { recursive: true, mode: 0o700 })) await flushFolder(dirname(folder));
    const draft = join(folder, `${randomUUID()}.part`);
    try {
      await writeFile(draft, bytes, { flush: true, mode: 0o600 });
      await rename(draft, join(folder, name));
    } finally {
      await rm(draft, { force: true });
    }
    await flushFolder(folder);
  }

  /** Null if there is no such file. */
  const read = (name) =>
    readFile(join(folder, name)).catch((error) =>
      error.code === 'ENOENT' ? null : Promise.reject(error),
    );

  return { write, read, remove: (name) => rm(join(folder, name), { force: true }) };
}
