/** The last date that payroll has been given for anyone in a team, or null. */
export async function coveredThrough(db, orgId) {
  const { date } = await db
    .selectFrom('recordedRanges')
    .select((eb) => eb.fn.max('periodEnd').as('date'))
    .where('orgId', '=', orgId)
    .executeTakeFirstOrThrow();
  return date;
}
