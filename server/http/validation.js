import { createRequire } from 'node:module';

import { lowerCaseKeyword } from '../routes/schemas.js';

const require = createRequire(import.meta.url);

const OPTIONS = { coerceTypes: false, allowUnionTypes: true, keywords: [lowerCaseKeyword] };

/** Fastify's own validator, put off until a route's first call: it would be a quarter of the start. */
function buildValidator() {
  let compile;
  return (route) => {
    let validate;
    return (data) => {
      compile ??= require('@fastify/ajv-compiler')()({}, { customOptions: OPTIONS });
      validate ??= compile(route);
      // A call that needs no field may come with no body.
      const value = data ?? {};
      return validate(value) ? { value } : { error: validate.errors };
    };
  };
}

/** With both given, Fastify loads neither of its own compilers. No reply has a schema. */
export const compilersFactory = { buildValidator, buildSerializer: () => () => JSON.stringify };
