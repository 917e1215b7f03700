// More than a punch takes, so that a database with no room to grow fails before punches do.
const FILLER = 'x'.repeat(32 * 1024);
const TRUSTED_FOR_MS = 1000;

const tryWriting = (db) =>
  db.transaction().execute(async (trx) => {
    await trx.insertInto('trialWrites').values({ filler: FILLER }).execute();
    await trx.deleteFrom('trialWrites').execute();
  });

/**
 * Gives `check()`, which rejects unless the database commits a write. Anyone may call it, so calls
 * share one write, whose success stands for a second.
 */
export function createHealthCheck(db) {
  let trial = null;
  const forget = () => (trial = null);
  return function check() {
    if (!trial) {
      trial = tryWriting(db);
      trial.then(() => setTimeout(forget, TRUSTED_FOR_MS).unref(), forget);
    }
    return trial;
  };
}
