import { Refusal } from '#rules';

// Several hundred thousand punches with their days.
const KEPT_FOR_PUNCHES = 500 * 1024 * 1024;

/** Photos and exports stop while the disk still has room for punches. */
export async function refuseIfDiskIsLow({ dataDir, freeBytesIn }) {
  if ((await freeBytesIn(dataDir)) >= KEPT_FOR_PUNCHES) return;
  throw new Refusal('disk_full', 'server:disk_full');
}
