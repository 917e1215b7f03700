import { Refusal } from '@team-attendance/rules';

// A browser's quota, Android's SQLite, and iOS's file system by its Cocoa and POSIX codes.
const OUT_OF_SPACE =
  /QuotaExceeded|disk (is )?full|SQLITE_FULL|ENOSPC|No space left|Code=(640|28)\b/i;

/** Turns a failed write into the refusal that its member reads. Any cause but a full phone is reported. */
export function refuseUnsaved(error, onSyncFailure) {
  if (OUT_OF_SPACE.test(`${error?.name} ${error?.message}`)) {
    throw new Refusal('no_space', 'outbox:no_space');
  }
  onSyncFailure(error, 'storage');
  throw new Refusal('not_saved', 'outbox:not_saved');
}
