import { checksumOf, foldForSearch, HOUR } from '@team-attendance/rules';

import { latestTimeOf } from '../crewLogs.js';
import { byMember, ownerOf, savedCrewOf, siteNamesFor } from '../savedCopy.js';
import { noVerdict } from '../verdicts.js';
import { inWindow } from './fetchChanges.js';
import { giveBack } from './giveBack.js';
import { lostCrewEntries } from './lostCrewEntries.js';

/** Whether Home offers a crew. An admin may lead one too, but sees nothing of it until they turn it on. */
export const leadsCrew = (member) => Boolean(member?.active && member.leadsCrew);

/** What a row of `GET /crew` tells `withStandIns`. It already takes in the punches `made` for that member. */
function heardOf({ status, siteId, since }, made = []) {
  const isLeftOpen = status === 'not_started' && since;
  const asOf = Math.max(Date.parse(since) || 0, Date.parse(latestTimeOf(made)) || 0);
  if (isLeftOpen || !asOf) return null;
  return { state: status === 'not_started' ? 'done' : status, siteId, asOf };
}

const inNameOrder = (a, b) =>
  foldForSearch(a.displayName) < foldForSearch(b.displayName) ? -1 : 1;

async function fetchCrew(member, known, calls) {
  const reply = await calls.pullCrewPunches({ seen: checksumOf(inWindow(known.punches, known)) });
  const { members } = leadsCrew(member) ? await calls.pullCrew() : { members: [] };
  if (!reply.fromDate || !members) throw noVerdict();
  return { ...reply, members: members.sort(inNameOrder) };
}

/**
 * Brings a lead's list of members, and the punches that they made for them, up to date. Resolves with
 * true if it put anything back into the outbox.
 */
export async function pullCrew({ state, saved, outbox, calls, clock }) {
  const from = state.get();
  const { member, sites } = from.profile;
  const known = savedCrewOf(from);
  if (!leadsCrew(member) && known.punches.length + known.members.length === 0) return false;

  const reply = await fetchCrew(member, known, calls);
  const lost = reply.punches ? lostCrewEntries(known, reply) : [];
  await giveBack(lost, member.id, outbox);

  const punches = reply.punches ?? inWindow(known.punches, reply);
  const made = byMember(punches);
  const brief = {
    ...{ leadId: member.id, owner: ownerOf(member), fromDate: reply.fromDate },
    members: reply.members.map((row) => ({ ...row, heard: heardOf(row, made.get(row.memberId)) })),
    // To the hour, so that a pull with nothing new seldom writes.
    heardAt: Math.floor(clock.now() / HOUR) * HOUR,
  };
  const isSame = (name) => JSON.stringify(brief[name]) === JSON.stringify(known[name]);
  if (reply.punches || !Object.keys(brief).every(isSame)) {
    const { revision } = from.crew;
    const siteNames = siteNamesFor(punches, sites, known.siteNames);
    const next = { ...brief, punches, siteNames, revision: revision + 1 };
    // Whatever was confirmed during the calls may be missing from them; its sender pulls again.
    await saved.update('crew', (stored) => (stored.revision === revision ? next : stored));
  }
  return lost.length > 0;
}
