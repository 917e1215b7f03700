import closeWithGrace from 'close-with-grace';

import { buildApp } from '../app.js';
import { openDatabase } from '../db/connect.js';

const REQUEST_GRACE = 5000;
const SHUTDOWN_LIMIT = 9000;

// The console ignores a failed write, so a log on a full disk does not stop the server.
const logger = { level: 'warn', stream: { write: (line) => console.error(line.trimEnd()) } };

/** Lets requests under way finish, without waiting on connections that are merely kept alive. */
function stop(app) {
  setInterval(() => app.server.closeIdleConnections(), 50);
  setTimeout(() => app.server.closeAllConnections(), REQUEST_GRACE);
  return app.close();
}

export async function serve(config) {
  const { dataDir, trustProxy, newTeams, host, port } = config;
  const db = await openDatabase(config);
  const app = buildApp({ db, dataDir, trustProxy, newTeams, logger });
  const address = await app.listen({ host, port });

  closeWithGrace({ delay: SHUTDOWN_LIMIT }, async ({ err }) => {
    if (err) app.log.fatal({ stack: err.stack }, 'Stopping after an unexpected error');
    await stop(app);
    await db.destroy();
  });
  console.log(`Team Attendance is running. Open ${address}`);
}
