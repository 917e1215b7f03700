import { randomUUID } from 'node:crypto';

import { compareCorrection, newestVersionOf, rangesToPreview, totalsOf } from '#rules';

import { giveWay } from '../../db/giveWay.js';
import { readHours } from '../../queries/calendars.js';
import { findPunches, readPunches } from '../../queries/punches.js';
import { problemWithSpan } from './corrections.js';

async function previewOf(db, { memberId, date, changes }, hours, now) {
  const ids = changes.map(({ punchId }) => punchId).filter(Boolean);
  const named = [...(await findPunches(db, ids)).values()];
  const ranges = rangesToPreview(date, [...changes, ...named], hours.calendar);
  const span = { from: ranges[0].from, to: ranges.at(-1).to };
  const problem = await problemWithSpan(db, memberId, span);
  if (problem) return { version: 0, punches: named, conflict: problem, days: [] };

  const punches = [];
  for (const range of ranges) punches.push(...(await readPunches(db, memberId, range)));
  const terms = { date, hours, now, newId: randomUUID };
  const { days, conflict } = compareCorrection(punches, changes, terms);
  return {
    version: newestVersionOf(punches),
    punches: named,
    conflict: conflict ?? null,
    days: (days ?? []).map(({ before, after }) => ({
      date: before.date,
      before: totalsOf(before.segments),
      after: totalsOf(after.segments),
    })),
  };
}

/** Gives each waiting request a `preview` of what approving it would do now. */
export async function withPreviews({ db, clock }, orgId, requests) {
  const hoursById = new Map();
  for (const request of requests.filter(({ state }) => state === 'waiting')) {
    const id = request.memberId;
    if (!hoursById.has(id)) hoursById.set(id, await readHours(db, { id, orgId }));
    request.preview = await previewOf(db, request, hoursById.get(id), clock());
    await giveWay();
  }
  return requests;
}
