import { MINUTE } from '#rules';

import { ownDaysOf } from '../../mobile/src/sync/ownDays.js';
import { ok, PASSWORD } from '../../server/test/support/server.js';
import { backUp } from './backup.js';
import { createPhone } from './phone.js';
import { createChance, createScheduler } from './scheduler.js';

// A Friday. Clocks in New York go forward two days later.
const START = '2026-03-06T12:00:00Z';
const ALL_DATES = { from: '2026-02-01', to: '2026-12-31' };

const DAY_FIELDS = [
  'date',
  'status',
  'workedMin',
  'breakMin',
  'travelMin',
  'earlyMin',
  'overtimeMin',
  'sites',
  'segments',
  'flags',
];
const hasContent = (day) => day.segments.length + day.flags.length > 0;
const comparable = (day) => Object.fromEntries(DAY_FIELDS.map((name) => [name, day[name]]));

/** A new team of two people with two sites on `server`, and the means to give them phones. */
export async function createWorld(server, { seed, shuffled = false, settings, tamper }) {
  server.clock.set(START);
  const chance = createChance(seed);
  const scheduler = createScheduler({
    serverClock: server.clock,
    choose: shuffled ? chance.below : () => 0,
  });
  const team = await server.addTeam({
    timeZone: 'America/New_York',
    travelEnabled: true,
    ...settings,
  });
  const siteIds = [];
  for (const name of ['Depot', 'Harbour'])
    siteIds.push((await ok(team.owner.post('/sites', { name }))).id);

  const hex = (number, length) => number.toString(16).padStart(length, '0');
  const newId = () =>
    `${hex(seed, 8)}-0000-4000-8000-${hex(chance.below(2 ** 24), 6)}${hex(chance.below(2 ** 24), 6)}`;

  async function addPhone() {
    const phone = createPhone({ app: server.app, scheduler, chance, newId, tamper });
    await scheduler.finish(phone.launch());
    return phone;
  }

  const fetchOwn = async (person, name) =>
    (
      await ok(
        team.owner.get(`/${name}?${new URLSearchParams(ALL_DATES)}&memberId=${person.memberId}`),
      )
    )[name];

  const requestsOnServer = async ({ memberId }) =>
    (await ok(team.owner.get(`/requests?memberId=${memberId}`))).requests;

  /** As their member is told of them: what a lead has asked for is between the lead and the admins. */
  async function daysOnServer(person) {
    const asked = (await requestsOnServer(person)).filter(({ state }) => state === 'waiting');
    const isLeadsOnly = (date) => {
      const ofDate = asked.filter((request) => request.date === date);
      return ofDate.length > 0 && ofDate.every(({ byMemberId }) => byMemberId);
    };
    const asTold = (day) =>
      isLeadsOnly(day.date)
        ? { ...day, flags: day.flags.filter((flag) => flag !== 'fix_requested') }
        : day;
    return (await fetchOwn(person, 'days')).map(asTold).filter(hasContent).map(comparable);
  }

  const people = [team.member, team.admin];
  return {
    chance,
    scheduler,
    owner: team.owner,
    people,
    /** The `people`, and any who have no account. */
    everybody: [...people],
    addMember: team.addMember,
    siteIds,
    addPhone,
    async backUp() {
      const putBack = await backUp(server);
      // The server is down meanwhile.
      return () => putBack().then(() => server.clock.advance(MINUTE));
    },
    signIn: (phone, { email }) => phone.device.signIn({ email, password: PASSWORD }),
    punchesOnServer: (person) => fetchOwn(person, 'punches'),
    requestsOnServer,
    daysOnServer,
    daysOnPhone: ({ ownLog }) =>
      ownDaysOf(ownLog, ALL_DATES, scheduler.now()).filter(hasContent).map(comparable),
  };
}
