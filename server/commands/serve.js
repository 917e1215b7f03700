import closeWithGrace from 'close-with-grace';

import { buildApp } from '../app.js';
import { openDatabase } from '../db/connect.js';

const SHUTDOWN_GRACE = 10_000;

export async function serve(config) {
  const { dataDir, trustProxy, host, port } = config;
  const db = await openDatabase(config);
  const app = buildApp({ db, dataDir, trustProxy, logger: { level: 'warn' } });
  app.addHook('onClose', () => db.destroy());

  closeWithGrace({ delay: SHUTDOWN_GRACE }, async ({ err }) => {
    if (err) app.log.fatal({ stack: err.stack }, 'Stopping after an unexpected error');
    await app.close();
  });

  const address = await app.listen({ host, port });
  console.log(`Team Attendance is running. Open ${address}`);
}
