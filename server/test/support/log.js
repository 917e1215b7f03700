import { randomUUID } from 'node:crypto';

import { toInstant } from '#rules';

import { ok } from './server.js';

export const TODAY = '2026-03-10';

/** `time` is `HH:mm` in UTC on `day` of March 2026. */
export const at = (time, day = 10) => `2026-03-${String(day).padStart(2, '0')}T${time}:00.000Z`;

export const punch = (type, deviceTime, rest) => ({ id: randomUUID(), type, deviceTime, ...rest });

export const shiftOn = (day, from = '08:00', to = '17:00', labels = {}) => [
  punch('clock_in', at(from, day), labels),
  punch('clock_out', at(to, day)),
];

export const verdictsOf = (results) => results.map(({ rejectReason }) => rejectReason);

/** Stores `count` sites as if the person's punches had named them today. */
export async function nameSites({ db }, { memberId }, count) {
  const { orgId } = await db
    .selectFrom('members')
    .select('orgId')
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
  const naming = { orgId, archived: 0, namedBy: memberId, namedOn: TODAY };
  const siteOf = (_, n) => ({ ...naming, id: randomUUID(), name: `New ${n}`, ordinal: 100 + n });
  await db
    .insertInto('sites')
    .values(Array.from({ length: count }, siteOf))
    .execute();
}

/** A team at 20:00 today, with sites `A` and `B`, and its member's log at hand. */
export async function addCrew(server, settings) {
  server.clock.set(at('20:00'));
  const team = await server.addTeam(settings);
  const { admin, member } = team;
  const { memberId } = member;
  const addSite = async (name, lat) => (await ok(admin.post('/sites', { name, lat, lng: 13 }))).id;
  const read = async (path, from = '2026-01-01', to = '2026-12-31') =>
    (await ok(member.get(`/${path}?from=${from}&to=${to}`)))[path];

  async function send(...punches) {
    const batch = { memberId, sentAt: toInstant(server.clock()), punches };
    return (await ok(member.post('/punches', batch))).results;
  }

  const entries = async (date = TODAY) => (await ok(member.get(`/days/${date}/history`))).entries;

  async function boardRow() {
    const { members } = await ok(admin.get('/team/status'));
    return members.find((row) => row.memberId === memberId);
  }

  return {
    ...team,
    memberId,
    A: await addSite('A', 52),
    B: await addSite('B', 52.01),
    send,
    boardRow,
    days: (...range) => read('days', ...range),
    punches: (...range) => read('punches', ...range),
    review: () => ok(admin.get('/review')),
    entries,
    history: async (date) =>
      (await entries(date)).flatMap(({ changes }) => changes).filter(({ op }) => op !== 'received'),
    accept: (date = TODAY) => ok(admin.post('/review/accept', { memberId, date })),
    relabel: ({ id }, details) => member.post(`/punches/${id}/details`, details),
    correct: (...changes) => admin.post('/corrections', { memberId, reason: 'Asked to', changes }),
  };
}
