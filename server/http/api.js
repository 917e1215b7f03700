import { Refusal } from '#rules';

import { routeModules } from '../routes/index.js';
import { guardFor } from './access.js';
import { NUL_PROBLEM, parseJsonStrictly } from './json.js';
import { limitLargeBodies, SMALL_BODY_BYTES } from './largeBodies.js';

// Replies are private data and never a page, so they need few headers; the web app has Helmet's.
const HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'x-content-type-options': 'nosniff',
};

function admitRequest(request, reply, done) {
  reply.headers(HEADERS);
  done(request.url.includes('%00') ? new Refusal('invalid_input', NUL_PROBLEM) : undefined);
}

/** A call that needs no field may come with no body. */
function fillEmptyBody(request, reply, done) {
  request.body ??= {};
  done();
}

/** Every API route, each behind its guard. A route without a schema stops the server from starting. */
export async function api(app, { context }) {
  app.decorateRequest('caller', null);
  parseJsonStrictly(app);
  app.addHook('onRequest', admitRequest);
  app.addHook('preValidation', fillEmptyBody);
  app.addHook('onRoute', (route) => {
    if (!route.schema) throw new Error(`${route.method} ${route.url} has no schema`);
    const access = route.config?.access;
    if (access === 'public') route.bodyLimit = SMALL_BODY_BYTES;
    const bodyGuard = route.method === 'POST' ? limitLargeBodies() : [];
    route.onRequest = [guardFor(context, access), bodyGuard, route.onRequest ?? []].flat();
  });
  for (const addRoutes of routeModules) addRoutes(app, context);
}
