import { PUNCH_WORDS } from './punches';

const KINDS = {
  details: { title: 'Site, vehicle or work type change', icon: 'pricetag' },
  note: { title: 'Note', icon: 'document-text' },
  photo: { title: 'Photo', icon: 'image' },
  photo_removal: { title: 'Photo removal', icon: 'trash' },
  unreadable: { title: 'Damaged entry', icon: 'help' },
};

/** "Clock in with travel" is one entry but two punches, and counts as two. */
export const countOf = (entries) =>
  entries.reduce((count, entry) => count + (entry.punches?.length ?? 1), 0);

/** An entry's `title` and `icon`, and its `time` and `siteId` where it has them. */
export function describeEntry({ kind, punches, details, createdAt }) {
  if (kind !== 'punches') return { ...KINDS[kind], time: createdAt, siteId: details?.siteId };
  const [first, ...rest] = punches.map(({ type }) => PUNCH_WORDS[type]);
  const title = [first, ...rest.map((name) => name.toLowerCase())].join(' and ');
  return { title, icon: 'time', time: punches[0].deviceTime, siteId: punches[0].siteId };
}

/** Why the `waiting` entries have not gone yet. */
export function reasonForWait({ waiting, waitReason }) {
  if (waitReason?.code === 'offline') return 'No signal. Sending starts by itself once it is back.';
  if (waitReason?.code === 'server_error') return 'The server has a problem. The app keeps trying.';
  if (waitReason) return waitReason.message;
  const awaitsFix = waiting.some(({ fixDueAt }) => fixDueAt);
  return awaitsFix ? 'Finding your location, for 10 seconds at most.' : 'Sending now.';
}
