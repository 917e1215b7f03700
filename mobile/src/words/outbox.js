import { formatCount } from './format';
import { punchWords } from './punches';

/** One person's punches of a tap. */
const firstPersonsOf = (punches) =>
  punches.filter(({ forMemberId }) => forMemberId === punches[0].forMemberId);

/** "Clock in with travel" is one entry but two punches, and counts as two. A crew's tap counts as one person's. */
export const countOf = (entries) =>
  entries.reduce((count, { punches }) => count + (punches ? firstPersonsOf(punches).length : 1), 0);

/** Such as `['3 pending', '1 set aside']`, for the badge and for the question on signing out. */
export function countsOfUnsent(entries) {
  const counts = {
    pending: countOf(entries.filter(({ problem }) => !problem)),
    'set aside': countOf(entries.filter(({ problem }) => problem)),
  };
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([state, count]) => `${count} ${state}`);
}

/** The `title` of one of useOutbox's entries, with any `time`, `siteId`, and the name it was `namedAs`. */
export function describeEntry({ title, punches, details, createdAt, siteName }) {
  const labels = punches?.[0] ?? details ?? {};
  const site = { siteId: labels.siteId, namedAs: labels.siteName ?? siteName };
  if (!punches) return { title, time: createdAt, ...site };
  const [first, ...rest] = firstPersonsOf(punches).map(({ type }) => punchWords()[type]);
  const names = [first, ...rest.map((name) => name.toLowerCase())];
  const people =
    punches.some(({ forMemberId }) => forMemberId) &&
    new Set(punches.map(({ forMemberId }) => forMemberId)).size;
  const tapped = names.join(' and ');
  return {
    title: people ? `${tapped} · ${formatCount(people, 'person', 'people')}` : tapped,
    time: punches[0].deviceTime,
    ...site,
  };
}

const MAY_DIFFER =
  'Your punches still count, but the hours shown here may differ from your team’s.';

/** For when the `app` or the `server` counts by older rules than the other. */
export const WORDS_FOR_OLDER = {
  app: { title: 'Update the app', text: MAY_DIFFER },
  server: { title: 'The server needs an update', text: MAY_DIFFER },
};

/** Why the `waiting` entries have not gone yet. */
export function reasonForWait({ waiting, waitReason }) {
  if (waitReason?.code === 'offline') return 'No signal. Sending starts by itself once it is back.';
  if (waitReason?.code === 'server_error') return 'The server has a problem. The app keeps trying.';
  if (waitReason) return waitReason.message;
  const awaitsFix = waiting.some(({ fixDueAt }) => fixDueAt);
  return awaitsFix ? 'Finding your location, for 10 seconds at most.' : 'Sending now.';
}
