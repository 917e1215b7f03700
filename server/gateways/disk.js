import { statfs } from 'node:fs/promises';

/** The bytes that this process may still write to the disk that holds `folder`. */
export async function freeBytesIn(folder) {
  const { bavail, bsize } = await statfs(folder);
  return bavail * bsize;
}
