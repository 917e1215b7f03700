import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import fc from 'fast-check';

import { HOUR, PUNCH_TYPES, toInstant } from '#rules';

import { addCrew, at } from './support/log.js';
import { createLedger } from './support/payLedger.js';
import { ok, refused, startServer } from './support/server.js';

const server = await startServer();
const RUNS = Number(process.env.PROPERTY_RUNS ?? 20);

const hoursAgo = fc.integer({ min: 0, max: 170 });
const type = fc.constantFrom(...PUNCH_TYPES, 'clock_in', 'clock_in', 'clock_out', 'clock_out');
const tap = fc.record({ type, hoursAgo, site: fc.constantFrom('A', 'B', 'none') });
const date = fc.integer({ min: 3, max: 9 }).map((day) => at('00:00', day).slice(0, 10));
const hours = {
  stdStart: fc.constantFrom('06:00', '08:00', '22:00'),
  stdEnd: fc.constantFrom('05:00', '14:00', '17:00'),
  longestShiftHours: fc.constantFrom(4, 12, 30),
  hoursFrom: date,
};
const payTerms = { daysAgo: fc.nat(3), from: fc.option(date), isPartial: fc.boolean() };

const step = (kind, weight, parts) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), who: fc.nat(2), pick: fc.nat(), ...parts }),
});
const work = step('work', 5, { hoursAgo, length: fc.integer({ min: 1, max: 13 }) });
const anyStep = fc.oneof(
  work,
  step('send', 4, { taps: fc.array(tap, { minLength: 1, maxLength: 4 }) }),
  step('clockIn', 2),
  step('correct', 5, { op: fc.constantFrom('edit', 'add', 'void'), tap }),
  step('merge', 1),
  step('settings', 2, hours),
  step('settings', 1, { timeZone: fc.constantFrom('UTC', 'Asia/Tokyo', 'America/Denver') }),
  step('settings', 1, { closingDay: fc.constantFrom(0, 5, 8) }),
  step('settings', 1, { payPeriod: fc.constantFrom('monthly', 'weekly', 'fortnightly') }),
  step('settings', 2, { weeklyOvertimeHours: fc.constantFrom(null, 5, 15), hoursFrom: date }),
  step('settings', 1, { paidBreakMinutes: fc.constantFrom(0, 30), hoursFrom: date }),
  step('ownHours', 1, hours),
  step('join', 1),
  step('wait', 3, { hours: fc.integer({ min: 1, max: 30 }) }),
  step('preview', 2, payTerms),
  step('payAsSeen', 2),
  step('pay', 5, payTerms),
  step('undo', 2),
);
const steps = fc
  .tuple(fc.array(work.arbitrary, { minLength: 4 }), fc.array(anyStep, { minLength: 30 }))
  .map((parts) => parts.flat());

async function doneOrRefused(pendingReply) {
  const { status, body } = await pendingReply;
  assert.ok([200, 400, 409].includes(status), JSON.stringify(body));
}

const instantOf = (ago) => toInstant(server.clock() - ago * HOUR);
const dateOf = (daysAgo) => instantOf(daysAgo * 24).slice(0, 10);

function send(crew, person, taps) {
  const punches = taps.map(({ type, hoursAgo, site }) => ({
    ...{ id: randomUUID(), type, deviceTime: instantOf(hoursAgo), siteId: crew[site] },
  }));
  return ok(person.post('/punches', { punches }));
}

async function requestOf({ owner }, { daysAgo, from, isPartial }, person) {
  const { timeZone } = (await ok(owner.get('/me'))).org;
  const today = new Date(server.clock()).toLocaleDateString('sv', { timeZone });
  const [through] = [dateOf(daysAgo), today].sort();
  return {
    through,
    ...(from && from <= through && { from }),
    ...(isPartial && { memberIds: [person.memberId] }),
  };
}

async function pay({ owner, ledger }, request, seen) {
  const expected = await ledger.owed(request);
  const reply = owner.post('/pay-runs', { ...request, seen: seen?.seen });
  if (seen && JSON.stringify(seen.lines) !== JSON.stringify(expected.lines)) {
    return refused(reply, 409, 'conflict');
  }
  if (expected.lines.length === 0) return refused(reply, 409, 'nothing_owed');
  const run = await ok(reply);
  assert.deepEqual(ledger.read(run), { lines: expected.lines, running: expected.running });
  return ledger.enter(run.id, expected);
}

const ACTIONS = {
  work: (crew, { hoursAgo: ago, length }, person) =>
    send(crew, person, [
      { type: 'clock_in', hoursAgo: ago + length, site: 'B' },
      { type: 'clock_out', hoursAgo: ago },
    ]),
  send: (crew, { taps }, person) => send(crew, person, taps),
  clockIn: (crew, _, person) => send(crew, person, [{ type: 'clock_in', hoursAgo: 1 }]),
  async correct({ owner }, { op, tap: { type, hoursAgo: ago }, pick }, person) {
    const { punches } = await ok(person.get('/punches?from=2026-01-01&to=2026-12-31'));
    const punchId = punches[pick % punches.length]?.id;
    const changes = [{ op, punchId, type, deviceTime: instantOf(ago) }];
    await doneOrRefused(
      owner.post('/corrections', { memberId: person.memberId, reason: 'Asked to', changes }),
    );
  },
  merge: ({ owner, A, B }) => doneOrRefused(owner.post(`/sites/${B}/merge`, { intoId: A })),
  settings: ({ owner }, { kind, who, pick, ...settings }) =>
    doneOrRefused(owner.post('/settings', settings)),
  ownHours: ({ owner }, { kind, who, pick, hoursFrom, ...own }, { memberId }) =>
    doneOrRefused(owner.post(`/members/${memberId}`, { hours: own, hoursFrom })),
  join: async ({ people, addMember }) => people.length < 3 && people.push(await addMember('Noor')),
  wait: (crew, action) => server.clock.advance(action.hours * HOUR),
  async preview(crew, action, person) {
    const request = await requestOf(crew, action, person);
    const preview = await ok(crew.owner.get('/pay-runs/next', { query: request }));
    const { lines, running } = await crew.ledger.owed(request);
    assert.deepEqual(crew.ledger.read(preview), { lines, running });
    crew.looked = { request, seen: preview.seen, lines };
  },
  async payAsSeen(crew) {
    const { through } = await requestOf(crew, { daysAgo: -1 });
    if (crew.looked?.request.through <= through) await pay(crew, crew.looked.request, crew.looked);
  },
  pay: async (crew, action, person) => pay(crew, await requestOf(crew, action, person)),
  async undo({ owner, ledger }) {
    const id = ledger.strikeLast();
    if (id) await ok(owner.post(`/pay-runs/${id}/undo`));
  },
};

test('every run pays what the ledger says, and one more makes paid equal worked', () =>
  fc.assert(
    fc.asyncProperty(steps, async (actions) => {
      const team = await addCrew(server);
      const people = [team.member, team.admin];
      const crew = { ...team, people, ledger: createLedger(people) };
      for (const action of actions) {
        await ACTIONS[action.kind](crew, action, people[action.who % people.length]);
      }
      server.clock.advance(72 * HOUR);
      await pay(crew, { through: dateOf(1), from: '2026-02-01' });
      await crew.ledger.assertPaidEqualsWorked();
    }),
    { numRuns: RUNS, seed: 25, endOnFailure: true },
  ));
