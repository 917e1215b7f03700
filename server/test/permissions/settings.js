import { DATE, MEMBERS, OWNERS } from './callers.js';

export default [
  ['GET /settings', MEMBERS],
  ['POST /settings', OWNERS, () => ({ body: { closingDay: 25 } })],
  ['GET /periods', MEMBERS, () => ({ query: { date: DATE } })],
];
