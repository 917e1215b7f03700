import { sendPunches } from './reports.js';
import { ok } from './server.js';

export const march = (day) => `2026-03-${String(day).padStart(2, '0')}`;

/** A team with the schedule on, and two sites. */
export async function addPlanningTeam(server) {
  const team = await server.addTeam({ scheduleEnabled: true });
  const { admin, member } = team;
  const addSite = async (name) => (await ok(admin.post('/sites', { name }))).id;
  const [siteId, otherSiteId] = [await addSite('Harbour'), await addSite('Depot')];
  const itemOf = (workType, start, end, rest) => ({
    ...{ siteId, workType, startDate: march(start), endDate: march(end), ...rest },
  });
  const items = async (query = '') => (await ok(member.get(`/schedule-items${query}`))).items;
  return {
    ...team,
    ...{ siteId, otherSiteId, itemOf, items },
    add: (...values) => ok(admin.post('/schedule-items', itemOf(...values))),
    dates: async () => (await items()).map(({ startDate, endDate }) => [startDate, endDate]),
    actuals: async () => (await items()).map(({ actual }) => actual && Object.values(actual)),
    work: (day, workType, rest) =>
      sendPunches(server, member, [
        ['clock_in', `${march(day)}T08:00Z`, { siteId, workType, ...rest }],
        ['clock_out', `${march(day)}T17:00Z`],
      ]),
  };
}
