import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import fc from 'fast-check';

import { datesIn, emptyDay, HOUR, PUNCH_TYPES, toInstant } from '#rules';

import { addCrew, at } from './support/log.js';
import { exportLines } from './support/reports.js';
import { ok, startServer } from './support/server.js';

// The test keeps an office's own books: what each file said, and what was accepted since. Whatever
// happens, those figures plus the listed differences must be the present ones.

const server = await startServer();
const RUNS = Number(process.env.PROPERTY_RUNS ?? 15);
const PAID = ['workedMin', 'earlyMin', 'overtimeMin'];
const CSV_COLUMNS = [7, 8, 9];

const instant = fc
  .integer({ min: -150, max: 20 })
  .map((hours) => toInstant(Date.parse(at('20:00')) + hours * HOUR));
const type = fc.constantFrom(...PUNCH_TYPES, 'clock_in', 'clock_in', 'clock_out', 'clock_out');
const site = fc.constantFrom('A', 'B', 'none');
const tap = fc.record({ type, deviceTime: instant, site });
const date = fc.integer({ min: 3, max: 10 }).map((day) => at('00:00', day).slice(0, 10));
const hours = {
  stdStart: fc.constantFrom('06:00', '08:00', '22:00'),
  stdEnd: fc.constantFrom('05:00', '14:00', '17:00'),
  longestShiftHours: fc.constantFrom(4, 12, 30),
  hoursFrom: date,
};
const step = (kind, weight, parts) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), pick: fc.nat(), ...parts }),
});
const send = step('send', 6, { taps: fc.array(tap, { minLength: 1, maxLength: 5 }) });
const pay = step('pay', 1, { dates: fc.tuple(date, date), settle: fc.boolean() });
const anyStep = fc.oneof(
  send,
  pay,
  step('correct', 4, { op: fc.constantFrom('edit', 'add', 'void'), tap }),
  step('relabel', 1, { site }),
  step('merge', 1),
  step('teamHours', 2, hours),
  step('ownHours', 1, hours),
  step('accept', 2, { date }),
  step('wait', 2, { hours: fc.integer({ min: 1, max: 20 }) }),
);
const steps = fc
  .tuple(send.arbitrary, send.arbitrary, pay.arbitrary, fc.array(anyStep, { minLength: 12 }))
  .map((parts) => parts.flat());

async function doneOrRefused(pendingReply) {
  const { status, body } = await pendingReply;
  assert.ok([200, 400, 409].includes(status), JSON.stringify(body));
}

async function readFigures(crew) {
  const days = await crew.days();
  return (date) => {
    const day = days.find((each) => each.date === date) ?? emptyDay(date);
    const sites = day.sites.map((each) => [each.siteId, each.onSiteMin, each.travelMin].join());
    return { minutes: PAID.map((name) => day[name]), sites: sites.sort().join(' ') };
  };
}

const ACTIONS = {
  send: (crew, { taps }) =>
    crew.send(...taps.map((each) => ({ ...each, id: randomUUID(), siteId: crew[each.site] }))),
  correct: (crew, { op, tap: { type, deviceTime, site } }, known) =>
    doneOrRefused(crew.correct({ op, punchId: known.id, type, deviceTime, siteId: crew[site] })),
  relabel: (crew, { site }, known) =>
    doneOrRefused(crew.relabel(known, { siteId: crew[site] ?? null })),
  merge: ({ admin, A, B }) => doneOrRefused(admin.post(`/sites/${B}/merge`, { intoId: A })),
  teamHours: ({ owner }, { kind, pick, ...settings }) => ok(owner.post('/settings', settings)),
  ownHours: ({ owner, memberId }, { kind, pick, hoursFrom, ...hours }) =>
    ok(owner.post(`/members/${memberId}`, { hours, hoursFrom })),
  wait: (crew, { hours }) => server.clock.advance(hours * HOUR),
  async accept(crew, { date }) {
    await crew.accept(date);
    if (crew.books.has(date)) crew.books.set(date, (await readFigures(crew))(date));
  },
  async pay(crew, { dates, settle }) {
    const [from, to] = dates.toSorted();
    const request = { periodStart: from, periodEnd: to, settle };
    const rows = (await exportLines(crew.admin, 'attendance', request)).map((l) => l.split(','));
    const figuresOn = await readFigures(crew);
    for (const date of datesIn({ from, to })) {
      if (crew.books.has(date) && !settle) continue;
      const ofDay = rows.filter((cells) => cells[0] === date);
      const sumOf = (column) => ofDay.reduce((sum, cells) => sum + Number(cells[column]), 0);
      crew.books.set(date, { ...figuresOn(date), minutes: CSV_COLUMNS.map(sumOf) });
    }
  },
};

async function checkBooks(crew) {
  const figuresOn = await readFigures(crew);
  const expected = [...crew.books.keys()].sort().flatMap((date) => {
    const [then, now] = [crew.books.get(date), figuresOn(date)];
    const difference = now.minutes.map((minutes, at) => minutes - then.minutes[at]);
    return difference.some(Boolean) || now.sites !== then.sites ? [[date, ...difference]] : [];
  });
  const differencesIn = (days) =>
    days
      .filter(({ sinceExport }) => sinceExport)
      .sort((a, b) => a.date.localeCompare(b.date))
      .map(({ date, sinceExport }) => [date, ...PAID.map((name) => sinceExport[name])]);
  const { changes } = await ok(crew.admin.get('/exports/checks?from=2026-03-01&to=2026-03-01'));
  const review = await crew.review();
  assert.deepEqual(differencesIn(changes), expected);
  assert.deepEqual(differencesIn(review.days), expected);
  assert.deepEqual(differencesIn(await crew.days()), expected);
  assert.equal(review.count, review.days.length);
}

test('what was paid plus the listed changes is always what was worked', () =>
  fc.assert(
    fc.asyncProperty(steps, async (actions) => {
      const crew = { ...(await addCrew(server)), books: new Map() };
      for (const action of actions) {
        const punches = await crew.punches();
        await ACTIONS[action.kind](crew, action, punches[action.pick % punches.length]);
        await checkBooks(crew);
      }
    }),
    { numRuns: RUNS, seed: 14, endOnFailure: true },
  ));
