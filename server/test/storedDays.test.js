import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';

import fc from 'fast-check';

import * as rules from '#rules';

import { addCrew, at } from './support/log.js';
import { ok, startServer } from './support/server.js';

// The server replays only the end of a log and keeps what it derives. Whatever happens in whatever
// order, that must equal a replay of the whole log from nothing.

const { HOUR, toInstant } = rules;
const server = await startServer();
const RUNS = Number(process.env.PROPERTY_RUNS ?? 40);

// Whole hours make equal times and the limits of 16 and 48 hours common, and halves a paid break.
const instant = fc
  .tuple(fc.integer({ min: -200, max: 30 }), fc.constantFrom(0, 0, 0, 0.5))
  .map(([whole, part]) => whole + part)
  .map((hours) => toInstant(Date.parse(at('20:00')) + hours * HOUR));
const type = fc.constantFrom(...rules.PUNCH_TYPES, 'clock_in', 'clock_in', 'clock_out');
const site = fc.constantFrom('A', 'B', 'none');
const step = (kind, parts) => fc.record({ kind: fc.constant(kind), ...parts });

const tap = fc.record({ type, deviceTime: instant, site });
const steps = fc.array(
  fc.oneof(
    {
      weight: 8,
      arbitrary: step('send', { taps: fc.array(tap, { maxLength: 5 }), pick: fc.nat() }),
    },
    {
      weight: 4,
      arbitrary: step('correct', {
        op: fc.constantFrom('edit', 'add', 'void'),
        pick: fc.nat(),
        tap,
      }),
    },
    step('relabel', { pick: fc.nat(), site }),
    step('accept', { pick: fc.nat() }),
    step('wait', { hours: fc.integer({ min: 1, max: 30 }) }),
    step('settings', {
      timeZone: fc.constantFrom(
        'UTC',
        'Pacific/Kiritimati',
        'Pacific/Pago_Pago',
        'America/New_York',
      ),
      stdStart: fc.constantFrom('08:00', '22:00'),
      longestShiftHours: fc.constantFrom(4, 12, 30),
      weeklyOvertimeHours: fc.constantFrom(undefined, null, 6, 30),
      paidBreakMinutes: fc.constantFrom(0, 30),
      periodAnchor: fc.constantFrom(undefined, '2026-03-02', '2026-03-05', '2026-03-08'),
      hoursFrom: fc.constantFrom(undefined, '2026-03-05'),
    }),
  ),
  { minLength: 10, maxLength: 25 },
);

async function doneOrRefused(pendingReply) {
  const { status, body } = await pendingReply;
  assert.ok([200, 400, 409].includes(status), JSON.stringify(body));
}

const ACTIONS = {
  async send(crew, { taps }, known) {
    const punches = taps.map((each) => ({ ...each, id: randomUUID(), siteId: crew[each.site] }));
    for (const { id } of punches) crew.sentIds.push(id);
    await Promise.all([
      crew.send(...punches, ...(known ? [known] : [])),
      crew.send(...punches.slice(1)),
    ]);
  },
  correct: (crew, { op, tap: { type, deviceTime, site } }, known) =>
    known &&
    doneOrRefused(crew.correct({ op, punchId: known.id, type, deviceTime, siteId: crew[site] })),
  relabel: (crew, { site }, known) =>
    known &&
    doneOrRefused(crew.member.post(`/punches/${known.id}/details`, { siteId: crew[site] ?? null })),
  accept: ({ admin, memberId }, _, known) =>
    known && ok(admin.post('/review/accept', { memberId, date: known.date })),
  wait: (crew, { hours }) => server.clock.advance(hours * HOUR),
  settings: ({ owner }, { kind, ...settings }) => ok(owner.post('/settings', settings)),
};

const byId = (punches) => new Map(punches.map((punch) => [punch.id, punch]));

function figuresOf(day) {
  const { paidBreakMin, ...figures } = rules.totalsOf(day?.segments ?? []);
  return figures;
}

/** A day that was finished and now has other minutes has a new entry that says so. */
async function checkHistory(crew, days, phone) {
  for (const [date, { figures, seenIds }] of phone.finished) {
    const day = days.find((each) => each.date === date);
    if (isDeepStrictEqual(figuresOf(day), figures) || rules.isOnTheClock(day ?? {})) continue;
    const added = (await crew.entries(date)).filter(
      ({ id, before }) => before && !seenIds.includes(id),
    );
    assert.deepEqual(added[0]?.before, figures);
  }
  phone.finished = new Map();
  for (const day of days.filter(({ segments }) => segments.every(({ end }) => end))) {
    if (day.segments.length === 0 || day.flags.includes('missing_clock_out')) continue;
    const seenIds = (await crew.entries(day.date)).map(({ id }) => id);
    phone.finished.set(day.date, { figures: figuresOf(day), seenIds });
  }
}

/** Pulls as a phone does, checks everything against a fresh replay, and gives the log. */
async function checkAgainstReplay(crew, phone) {
  const pulled = await ok(crew.member.get(`/sync?since=${phone.version}`));
  phone.version = pulled.version;
  for (const punch of pulled.punches) phone.log.set(punch.id, punch);

  const now = server.clock();
  const calendar = rules.createCalendar(pulled.org.hoursHistory);
  const hours = rules.createHours(calendar, pulled.member.hoursHistory, pulled.org);
  const stored = (await ok(crew.member.get('/sync'))).punches;
  const replay = rules.replayLog(stored, hours);
  assert.deepEqual(byId(stored), byId(replay.punches));
  assert.deepEqual(phone.log, byId(stored));
  assert.ok(crew.sentIds.every((id) => phone.log.has(id)));
  assert.deepEqual(await crew.punches(), replay.punches);

  const { memberId } = crew;
  const days = rules.daysOf(replay, hours, now);
  assert.deepEqual(
    await crew.days(),
    days.map((day) => ({ ...day, memberId, note: null, photos: [] })),
  );

  const isOpen = (date) =>
    replay.shifts.some((shift) => shift.date === date && shift.state !== 'done');
  const stakesIn = ({ date, causes }) =>
    rules.stakesOf(rules.withStakes(causes, rules.splitByDate(replay).get(date), hours));
  const flagged = days
    .filter(({ flags }) => flags.length > 0)
    .map((day) => ({ ...day, stakes: stakesIn(day) }))
    .reverse()
    .sort((a, b) => rules.sizeOfStakes(b.stakes) - rules.sizeOfStakes(a.stakes));
  assert.deepEqual(await crew.review(), {
    days: flagged.map(({ date, workedMin, flags, causes, stakes }) => ({
      memberId,
      displayName: 'Mia',
      date,
      workedMin: isOpen(date) ? null : workedMin,
      flags,
      causes,
      stakes,
    })),
    count: flagged.length,
  });

  await checkHistory(crew, days, phone);

  const row = await crew.boardRow();
  const status = rules.statusAt(rules.standingOf(replay, calendar), now, calendar.dateOf(now));
  assert.deepEqual(row, { ...row, ...status });

  const { sites } = await ok(crew.admin.get('/team/site-time?from=2026-02-01&to=2026-04-30'));
  const minutes = (list) => new Map(list.map((s) => [s.siteId, [s.onSiteMin, s.travelMin]]));
  assert.deepEqual(
    minutes(sites),
    minutes(rules.totalsOf(days.flatMap((day) => day.segments)).sites),
  );
  return replay.punches;
}

test('stored verdicts, days, status and review always equal a replay of the whole log', () =>
  fc.assert(
    fc.asyncProperty(steps, fc.constantFrom(null, 10), async (story, weeklyOvertimeHours) => {
      const crew = { ...(await addCrew(server, { weeklyOvertimeHours })), sentIds: [] };
      const phone = { version: 0, log: new Map(), finished: new Map() };
      let log = [];
      for (const each of story) {
        await ACTIONS[each.kind](crew, each, log[each.pick % log.length]);
        log = await checkAgainstReplay(crew, phone);
      }
    }),
    { seed: 1, numRuns: RUNS, endOnFailure: true, includeErrorInReport: true },
  ));
