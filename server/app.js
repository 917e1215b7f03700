import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import Fastify, { LogController } from 'fastify';

import { freeBytesIn } from './gateways/disk.js';
import { createFileStore } from './gateways/fileStore.js';
import { createPushLog } from './gateways/pushLog.js';
import { api } from './http/api.js';
import { sendError, sendNotFound } from './http/errors.js';
import { takeTeamTurns } from './http/teamTurns.js';
import { webApp } from './http/webApp.js';
import { lowerCaseKeyword } from './routes/schemas.js';

const BUILT_WEB_APP = fileURLToPath(new URL('../web', import.meta.url));
// Long enough for a photo on a weak signal.
const REQUEST_TIMEOUT = 120_000;

/**
 * The server, not yet listening. Routes and services share one `context`: the database, the clock
 * (epoch milliseconds), `dataDir`, `newTeams` and the gateways, which `gateways` can replace.
 */
export function buildApp({
  db,
  dataDir,
  clock = () => Date.now(),
  gateways = {},
  webDir = BUILT_WEB_APP,
  trustProxy = false,
  newTeams = true,
  logger = false,
}) {
  const app = Fastify({
    logger,
    trustProxy,
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (parent) => parent,
    exposeHeadRoutes: false,
    requestTimeout: REQUEST_TIMEOUT,
    frameworkErrors: sendError,
    ajv: {
      customOptions: { coerceTypes: false, allowUnionTypes: true, keywords: [lowerCaseKeyword] },
    },
  });
  const pushLog = createPushLog(db);
  const context = {
    db,
    clock,
    dataDir,
    newTeams,
    logger: app.log,
    freeBytesIn,
    photoStore: createFileStore(join(dataDir, 'photos')),
    pushLog,
    push: pushLog,
    ...gateways,
  };
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(sendNotFound);
  app.addHook('preHandler', takeTeamTurns());
  app.register(api, { context });
  app.register(webApp, { root: webDir });
  return app;
}
