const hasCode = (codes) => (error) => codes.includes(error.code);

export const isDuplicate = hasCode(['23505', 'SQLITE_CONSTRAINT_UNIQUE']);

/** A write that refers to a row which was deleted meanwhile. */
export const isOrphan = hasCode(['23503', 'SQLITE_CONSTRAINT_FOREIGNKEY']);
