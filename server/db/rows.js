import { toInstant } from '#rules';

/** `values` with booleans as 0 and 1, which is how both databases store them. */
export const toRow = (values) =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      typeof value === 'boolean' ? Number(value) : value,
    ]),
  );

export const instantOrNull = (ms) => (ms === null ? null : toInstant(ms));

/**
 * Holds a row until the transaction ends and gives it back as it now is, if it exists.
 * To avoid deadlocks, lock a user, then a team, then a member.
 */
export const lockRow = (trx, table, id) =>
  trx.selectFrom(table).selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst();
