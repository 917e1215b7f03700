import { plural, t } from '@lingui/core/macro';
import { Refusal } from '@team-attendance/rules';

import { punchWords } from './punches';
import { wordFault, wordRefusal } from './refusals';

/** One person's punches of a tap. */
const firstPersonsOf = (punches) =>
  punches.filter(({ forMemberId }) => forMemberId === punches[0].forMemberId);

/** "Clock in with travel" is one entry but two punches, and counts as two. A crew's tap counts as one person's. */
export const countOf = (entries) =>
  entries.reduce((count, { punches }) => count + (punches ? firstPersonsOf(punches).length : 1), 0);

/** Such as `['3 pending', '1 set aside']`, for the badge and for the question on signing out. */
export function countsOfUnsent(entries) {
  const pending = countOf(entries.filter(({ problem }) => !problem));
  const setAside = countOf(entries.filter(({ problem }) => problem));
  return [
    pending && plural(pending, { one: '# pending', other: '# pending' }),
    setAside && plural(setAside, { one: '# set aside', other: '# set aside' }),
  ].filter(Boolean);
}

const kindTitles = () => ({
  crew_details: t`Site, vehicle or work type change for the crew`,
  crew_requests: t`Request for a fix for the crew`,
  undo: t`Undo`,
  details: t`Site, vehicle or work type change`,
  request: t`Request for a fix`,
  request_withdrawal: t`Withdrawal of a request`,
  note: t`Note`,
  photo: t`Photo`,
  photo_removal: t`Photo removal`,
  unreadable: t`Unreadable entry`,
});

function titleOfTap(types) {
  const pairs = {
    'clock_in,travel_start': t`Clock-in and travel start`,
    'break_end,site_switch': t`Break end and site switch`,
    'break_start,break_end': t`Break start and break end`,
  };
  return pairs[types.join()] ?? types.map((type) => punchWords()[type]).join(' · ');
}

/** The `title` of one of useOutbox's entries, with any `time`, `siteId`, and the name it was `namedAs`. */
export function describeEntry({ kind, punches, details, createdAt, siteName }) {
  const labels = punches?.[0] ?? details ?? {};
  const site = { siteId: labels.siteId, namedAs: labels.siteName ?? siteName };
  if (!punches) return { title: kindTitles()[kind], time: createdAt, ...site };
  const people =
    punches.some(({ forMemberId }) => forMemberId) &&
    new Set(punches.map(({ forMemberId }) => forMemberId)).size;
  const tapped = titleOfTap(firstPersonsOf(punches).map(({ type }) => type));
  return {
    title: people
      ? `${tapped} · ${plural(people, { one: '# person', other: '# people' })}`
      : tapped,
    time: punches[0].deviceTime,
    ...site,
  };
}

/** For when the `app` or the `server` counts by older rules than the other. */
export const wordsForOlder = (older) => ({
  title: older === 'app' ? t`Update the app` : t`The server needs an update`,
  text: t`Your punches still count, but the hours shown here may differ from your team’s.`,
});

/** Why the `waiting` entries have not gone yet. */
export function reasonForWait({ waiting, waitReason }) {
  if (waitReason?.code === 'offline')
    return t`No signal. Sending starts by itself once it is back.`;
  if (waitReason?.code === 'server_error')
    return t`The server has a problem. The app keeps trying.`;
  if (waitReason) return waitReason instanceof Refusal ? wordRefusal(waitReason) : wordFault();
  const awaitsFix = waiting.some(({ fixDueAt }) => fixDueAt);
  return awaitsFix ? t`Finding your location, for 10 seconds at most.` : t`Sending now.`;
}
