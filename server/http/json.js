import { Refusal } from '#rules';

const MAX_DEPTH = 16;

export const NUL_PROBLEM = 'call:nul';

function problemIn(value, allowsNul, depth = 0) {
  if (typeof value === 'string') {
    return !allowsNul && value.includes('\0') ? NUL_PROBLEM : undefined;
  }
  if (typeof value !== 'object' || value === null) return undefined;
  if (depth === MAX_DEPTH) return 'call:too_deep';
  for (const child of Object.values(value)) {
    const problem = problemIn(child, allowsNul, depth + 1);
    if (problem) return problem;
  }
  return undefined;
}

/**
 * Fastify's JSON parser, refusing also what would overflow a stack or what PostgreSQL cannot store.
 * A route that judges each item of a batch by itself sets `config.allowsNul` and cleans its own text.
 */
export function parseJsonStrictly(app) {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    parse(request, text || '{}', (error, body) => {
      if (error) return done(error);
      const allowsNul = !text.includes('\\u0000') || request.routeOptions.config.allowsNul;
      const problem = problemIn(body, allowsNul);
      return done(problem ? new Refusal('invalid_input', problem) : null, body);
    }),
  );
}
