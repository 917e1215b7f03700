import { ok } from '../support/server.js';
import { ADMINS, DATE, MEMBERS, THIS_TEAMS_ADMINS } from './callers.js';
import { existing, named } from './requests.js';

const aSite = existing('/sites');
const newItem = async ({ owner }) => ({
  siteId: (await ok(owner.post('/sites', named().body))).id,
  ...{ workType: 'Tiling', startDate: DATE, endDate: DATE },
});
const existingItem = async (team) => ({
  params: await ok(team.owner.post('/schedule-items', await newItem(team))),
});

export default [
  ['GET /sites', MEMBERS],
  ['GET /sites/new', ADMINS],
  ['GET /sites/misplaced', ADMINS],
  ['POST /sites', ADMINS, named],
  ['POST /sites/:id', THIS_TEAMS_ADMINS, existing('/sites')],
  [
    'POST /sites/:id/merge',
    THIS_TEAMS_ADMINS,
    async (team) => ({ ...(await aSite(team)), body: { intoId: (await aSite(team)).params.id } }),
  ],
  [
    'GET /sites/:id/fixes',
    THIS_TEAMS_ADMINS,
    async (team) => ({ params: (await aSite(team)).params }),
  ],
  ['POST /sites/:id/measure', THIS_TEAMS_ADMINS, aSite],
  ['GET /vehicles', MEMBERS],
  ['POST /vehicles', ADMINS, named],
  ['POST /vehicles/:id', THIS_TEAMS_ADMINS, existing('/vehicles')],
  ['GET /schedule-items', MEMBERS],
  ['POST /schedule-items', THIS_TEAMS_ADMINS, async (team) => ({ body: await newItem(team) })],
  ['POST /schedule-items/:id', THIS_TEAMS_ADMINS, existingItem],
  ['POST /schedule-items/:id/duplicate', THIS_TEAMS_ADMINS, existingItem],
  ['POST /schedule-items/:id/remove', THIS_TEAMS_ADMINS, existingItem],
  [
    'POST /schedule-items/shift',
    THIS_TEAMS_ADMINS,
    async (team) => ({ body: { ids: [(await existingItem(team)).params.id], days: 1 } }),
  ],
  ['GET /team/punches', ADMINS, () => ({ query: { date: DATE } })],
  ['GET /places', ADMINS, () => ({ query: { address: 'Lyon' } })],
];
