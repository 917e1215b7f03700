import helmet from '@fastify/helmet';
import serveFiles from '@fastify/static';

import { sendPrivacyPage } from './privacyPage.js';

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

// No upgrade-insecure-requests: a crew's first server is often plain http on the office network.
const CONTENT_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    baseUri: ["'self'"],
    formAction: ["'self'"],
    frameAncestors: ["'self'"],
    objectSrc: ["'none'"],
    scriptSrc: ["'self'"],
    // react-native-web writes its styles into the page, and so do printed reports.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'blob:', 'data:'],
    fontSrc: ["'self'", 'data:'],
    connectSrc: ["'self'", 'blob:', 'data:'],
    frameSrc: ["'self'", 'blob:'],
  },
};

function setCacheHeaders(response, path) {
  const lifetime = HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache';
  response.setHeader('cache-control', lifetime);
  response.setHeader('vary', 'accept-encoding');
}

/** The built web app in `root`, and the privacy page. */
export async function webApp(app, { root }) {
  await app.register(helmet, {
    contentSecurityPolicy: CONTENT_POLICY,
    // Over plain http, browsers ignore these two and log an error.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    strictTransportSecurity: { includeSubDomains: false },
  });
  await app.register(serveFiles, {
    root,
    preCompressed: true,
    cacheControl: false,
    // These rest on size and file time, which two releases' index.html can share.
    etag: false,
    lastModified: false,
    setHeaders: setCacheHeaders,
    suppressWarning: true,
  });
  for (const link of ['/join/*', '/recover/*']) {
    app.get(link, (request, reply) => reply.sendFile('link.html'));
  }
  app.get('/app/*', (request, reply) => reply.sendFile('index.html'));
  app.get('/privacy', sendPrivacyPage);
}
