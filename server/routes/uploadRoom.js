import { MAX_PHOTO_BYTES, Refusal } from '#rules';

const MAX_BYTES = 12 * MAX_PHOTO_BYTES;
const MAX_BYTES_EACH = 2 * MAX_PHOTO_BYTES;
const RETRY_AFTER_SECONDS = 5;

/** A hook that bounds the uploads held in memory at once, before a body is read. */
export function createUploadRoom() {
  const uploads = new Set();
  const bytesIn = (some) => some.reduce((sum, { bytes }) => sum + bytes, 0);

  return async ({ caller: { userId }, headers }, reply) => {
    const bytes = Math.min(Number(headers['content-length'] ?? Infinity), MAX_PHOTO_BYTES);
    const upload = { userId, bytes };
    const all = [...uploads, upload];
    const own = all.filter((each) => each.userId === userId);
    if (bytesIn(all) > MAX_BYTES || bytesIn(own) > MAX_BYTES_EACH) {
      const refusal = new Refusal('too_many_tries', 'Many photos are arriving. Try again shortly.');
      throw Object.assign(refusal, { retryAfter: RETRY_AFTER_SECONDS });
    }
    uploads.add(upload);
    reply.raw.once('close', () => uploads.delete(upload));
  };
}
