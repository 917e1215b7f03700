import { firstDateAffectedBy } from '@team-attendance/rules';

import { calendarOf } from '../ownLog.js';
import { emptySavedCopy, newestOf, ownerOf, siteNamesFor } from '../savedCopy.js';
import { inWindow } from './fetchChanges.js';

function logAfter(known, { reply, catalog, isWhole }, now) {
  const { version, fromDate, member } = reply;
  const { dayExtras, marks, requests, pay } = { ...known, ...reply };
  // A phone whose clock is months behind must still see the shift that it has open.
  const recently = firstDateAffectedBy(now, calendarOf(reply.org));
  const outside = known.punches.filter(({ date }) => date < fromDate && date >= recently);
  const inside = isWhole ? [] : inWindow(known.punches, reply);
  const punches = newestOf([...outside, ...inside], reply.punches);
  return {
    ...{ memberId: member.id, owner: ownerOf(member), version, fromDate },
    ...{ punches, dayExtras, marks, requests, pay },
    siteNames: siteNamesFor(punches, catalog.sites, known.siteNames),
  };
}

async function saveLog({ log }, changes, { saved, clock }) {
  const { version, fromDate, member } = changes.reply;
  const isSame =
    version === log.version && fromDate === log.fromDate && member.email === log.owner?.email;
  if (isSame && !changes.isWhole) return;
  const known = log.memberId === member.id ? log : emptySavedCopy().log;
  const next = { ...logAfter(known, changes, clock.now()), revision: log.revision + 1 };
  // Whatever was confirmed during the call may be missing from the reply, so it wins; its sender
  // pulls again.
  await saved.update('log', (stored) => (stored.revision === log.revision ? next : stored));
}

// Screens and caches go by identity, so what has not changed stays the same object.
const unlessEqual = (old, fresh) => (JSON.stringify(old) === JSON.stringify(fresh) ? old : fresh);

async function saveProfile({ profile }, { reply, catalog }, { saved }) {
  const next = {
    ...(catalog ? { ...profile, ...catalog } : emptySavedCopy().profile),
    member: unlessEqual(profile.member, reply.member),
    org: unlessEqual(profile.org, reply.org),
    rulesVersion: reply.rulesVersion,
    revision: profile.revision,
  };
  if (Object.keys(next).every((name) => next[name] === profile[name])) return;
  await saved.update('profile', (stored) => (stored.revision === profile.revision ? next : stored));
}

/** Stores what `fetchChanges` gave over the saved copy that it was asked `from`. */
export async function saveChanges(from, changes, parts) {
  if (changes.reply.member) await saveLog(from, changes, parts);
  await saveProfile(from, changes, parts);
}
