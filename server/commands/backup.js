import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir, realpath, rename, rm } from 'node:fs/promises';
import { dirname, join, relative, resolve, sep } from 'node:path';

import { sql } from 'kysely';

import { refuseInput } from '#rules';

import { connect, openDatabase, refuseIfNoDatabase, SQLITE_FILE } from '../db/connect.js';
import { copyPostgresToSqlite } from '../db/copy.js';
import { withDatabase } from '../db/withDatabase.js';

async function copyNewFiles(dataDir, target) {
  for (const entry of await readdir(dataDir, { recursive: true, withFileTypes: true })) {
    const file = relative(dataDir, join(entry.parentPath, entry.name));
    if (!entry.isFile() || file.startsWith(SQLITE_FILE) || existsSync(join(target, file))) continue;
    await mkdir(dirname(join(target, file)), { recursive: true });
    await copyFile(join(dataDir, file), join(target, file)).catch((error) => {
      // The running server has removed it meanwhile.
      if (error.code !== 'ENOENT') throw error;
    });
  }
}

// The database is not migrated here: a backup is what one takes before an upgrade.
const writeSnapshot = (config, folder) =>
  withDatabase(connect(config), (db) =>
    config.databaseUrl
      ? withDatabase(openDatabase({ dataDir: folder }), (copy) => copyPostgresToSqlite(db, copy))
      : sql`vacuum into ${join(folder, SQLITE_FILE)}`.execute(db),
  );

/** Fills `folder` with a complete DATA_DIR. Its database appears last, so a failed backup has none. */
export async function backUp(config, folder) {
  refuseIfNoDatabase(config);
  const target = resolve(folder);
  if ((target + sep).startsWith(config.dataDir + sep)) {
    refuseInput('Choose a folder outside DATA_DIR.');
  }
  const dataDir = await realpath(config.dataDir);
  await mkdir(target, { recursive: true, mode: 0o700 });
  if ((await readdir(target)).length > 0) refuseInput(`${target} is not empty.`);

  const unfinished = join(target, 'unfinished');
  await mkdir(unfinished);
  // Before the snapshot for photos that are removed after it, and again for those just added.
  await copyNewFiles(dataDir, target);
  await writeSnapshot(config, unfinished);
  await copyNewFiles(dataDir, target);
  await rename(join(unfinished, SQLITE_FILE), join(target, SQLITE_FILE));
  await rm(unfinished, { recursive: true });
  console.log(
    `Backed up to ${target}. To restore, start the server with a copy of it as DATA_DIR.`,
  );
}
