import { firstDateAffectedBy } from '@team-attendance/rules';

import { calendarOf } from './ownLog.js';
import { newestOf } from './savedCopy.js';
import { noVerdict } from './verdicts.js';

const membershipOf = (member) => `${member?.id}/${member?.active}`;

/** A punch as it was tapped, without what the server added. */
function asTapped(punch) {
  const { id, type, siteId, vehicleId, workType, lat, lng, accuracyM, source, tappedAt } = punch;
  const deviceTime = punch.originalDeviceTime ?? punch.deviceTime;
  return {
    id,
    type,
    deviceTime,
    siteId,
    vehicleId,
    workType,
    lat,
    lng,
    accuracyM,
    source,
    tappedAt,
  };
}

function profileFrom(reply, profile) {
  const { member, org, catalogVersion, sites, vehicles, workTypes } = reply;
  if (!member) return { member, org, sites: [], vehicles: [], workTypes: {} };
  const catalog = sites ? { catalogVersion, sites, vehicles, workTypes: workTypes ?? {} } : {};
  return { ...profile, member, org, ...catalog };
}

/**
 * Brings the saved copy up to date with the server: settings, sites, verdicts, corrections and
 * other phones' punches. Resolves with true if it put punches back into the outbox.
 */
export async function pull({ state, outbox, saved, calls, clock }) {
  const { log, profile } = state.get();
  const inWindow = (punches, { fromDate }) => punches.filter(({ date }) => date >= fromDate);

  async function ask(params) {
    const reply = await calls.pull(params);
    if (reply.member === undefined) throw noVerdict();
    return reply;
  }

  const hasCursor = Boolean(profile.member) && log.memberId === profile.member.id;
  let reply = await ask(hasCursor ? { since: log.version, catalog: profile.catalogVersion } : {});
  const fitsOurCopy = () =>
    membershipOf(reply.member) === membershipOf(profile.member) &&
    reply.version >= log.version &&
    inWindow(newestOf(log.punches, reply.punches), reply).length === reply.count;
  const isWhole = !hasCursor || !fitsOurCopy();
  if (hasCursor && isWhole) reply = await ask({});

  let lost = [];
  if (reply.member) {
    const memberId = reply.member.id;
    const known = log.memberId === memberId ? log.punches : [];
    const received = new Set(reply.punches.map(({ id }) => id));
    // The server deletes nothing, so what it lacks went with a restored backup: send it again.
    if (isWhole)
      lost = inWindow(known, reply).filter((p) => !received.has(p.id) && p.source !== 'correction');
    for (const punch of lost) {
      await outbox.add({ id: punch.id, memberId, kind: 'punches', punches: [asTapped(punch)] });
    }

    // A phone whose clock is months behind must still see the shift that it has open.
    const recently = firstDateAffectedBy(clock.now(), calendarOf(reply.org));
    const outside = known.filter(({ date }) => date < reply.fromDate && date >= recently);
    const punches = newestOf(
      [...outside, ...(isWhole ? [] : inWindow(known, reply))],
      reply.punches,
    );
    const { version, fromDate, dayExtras = log.dayExtras } = reply;
    const next = { memberId, version, fromDate, punches, dayExtras, revision: log.revision + 1 };
    if (isWhole || version !== log.version || fromDate !== log.fromDate) {
      // Whatever was confirmed during the call may be missing from the reply, so it wins; its
      // sender pulls again.
      await saved.update('log', (stored) => (stored.revision === log.revision ? next : stored));
    }
  }

  const nextProfile = profileFrom(reply, profile);
  if (JSON.stringify(nextProfile) !== JSON.stringify(profile)) {
    await saved.update('profile', () => nextProfile);
  }
  return lost.length > 0;
}
