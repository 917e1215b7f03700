/** Runs `work` on a database that is being opened, and closes it. */
export async function withDatabase(opening, work) {
  const db = await opening;
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}
