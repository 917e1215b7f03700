import { UUID_PATTERN } from '../input/fields.js';

// Schemas check types only, and coerce nothing: a number in a query string is text.
// What a value may be is in rules/fields.js, which the app's forms share.

/** Ids are stored in lower case, so the `uuid` schema turns them to it. */
export const lowerCaseKeyword = {
  keyword: 'lowerCase',
  type: 'string',
  modifying: true,
  schema: false,
  validate(value, { parentData, parentDataProperty }) {
    parentData[parentDataProperty] = value.toLowerCase();
    return true;
  },
};

export const text = { type: 'string', maxLength: 10_000 };
export const boolean = { type: 'boolean' };
export const integer = { type: 'integer' };
export const number = { type: 'number' };
export const version = { type: 'string', pattern: '^\\d{1,15}$' };
export const uuid = {
  type: 'string',
  pattern: UUID_PATTERN.source,
  lowerCase: true,
};

export const nullable = (schema) => ({
  ...schema,
  type: [schema.type, 'null'],
});

/** The schemas of a table of fields from `rules`, such as `SETTINGS`. */
export const typesOf = (table) =>
  Object.fromEntries(
    Object.entries(table).map(([name, { type, optional }]) => {
      const schema = type === 'string' ? text : { type };
      return [name, optional ? nullable(schema) : schema];
    }),
  );

/** Properties that are not named are dropped. */
export const object = (required = {}, optional = {}) => ({
  type: 'object',
  required: Object.keys(required),
  properties: { ...required, ...optional },
  additionalProperties: false,
});

export const list = (items, maxItems) => ({ type: 'array', items, maxItems });

export const idParams = object({ id: uuid });

export const memberRange = object({ from: text, to: text }, { memberId: uuid });

export const forAdmins = (schema = {}) => ({ config: { access: 'admin' }, schema });
