// A site that is both archived and provisional now stands for one that left the pickers by itself,
// and comes back with time. Those so far were archived by an admin.
export const up = (db) =>
  db.updateTable('sites').set({ provisional: 0 }).where('archived', '=', 1).execute();
