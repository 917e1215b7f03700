import { openDatabase, refuseIfNoDatabase } from '../db/connect.js';
import { withDatabase } from '../db/withDatabase.js';
import { finishRecounts, requestRebuild } from '../punchLog/index.js';

/** Servers may be running. If this is cut short, they finish what it began. */
export async function rebuildDays(config) {
  refuseIfNoDatabase(config);
  await withDatabase(openDatabase(config), async (db) => {
    await requestRebuild(db);
    await finishRecounts({ db, clock: Date.now });
  });
  console.log('Every stored day has been worked out again from its punches.');
}
