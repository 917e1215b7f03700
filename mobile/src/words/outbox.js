import { PUNCH_WORDS } from './punches';

/** "Clock in with travel" is one entry but two punches, and counts as two. */
export const countOf = (entries) =>
  entries.reduce((count, entry) => count + (entry.punches?.length ?? 1), 0);

/** The `title` of one of useOutbox's entries, and its `time` and `siteId` where it has them. */
export function describeEntry({ title, punches, details, createdAt }) {
  if (!punches) return { title, time: createdAt, siteId: details?.siteId };
  const [first, ...rest] = punches.map(({ type }) => PUNCH_WORDS[type]);
  const names = [first, ...rest.map((name) => name.toLowerCase())];
  return { title: names.join(' and '), time: punches[0].deviceTime, siteId: punches[0].siteId };
}

/** Why the `waiting` entries have not gone yet. */
export function reasonForWait({ waiting, waitReason }) {
  if (waitReason?.code === 'offline') return 'No signal. Sending starts by itself once it is back.';
  if (waitReason?.code === 'server_error') return 'The server has a problem. The app keeps trying.';
  if (waitReason) return waitReason.message;
  const awaitsFix = waiting.some(({ fixDueAt }) => fixDueAt);
  return awaitsFix ? 'Finding your location, for 10 seconds at most.' : 'Sending now.';
}
