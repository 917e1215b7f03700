import { randomUUID } from 'node:crypto';

import { addDays } from '#rules';

import { drawPhoto } from './support/photos.js';
import { ok, PASSWORD } from './support/server.js';

// One row per route: [route, statuses, request].
// `statuses` are what each caller gets, in the order of CALLERS; OK is any 2xx.
// `request(team, caller)` prepares what the call needs in a fresh team, and gives any of
// `{params, query, body, headers}`. `team` is `{org, owner, admin, member, deactivated, addMember}`.

export const CALLERS = ['signedOut', 'member', 'admin', 'owner', 'deactivated', 'otherOwner'];
export const OK = '2xx';

const ANYONE = [OK, OK, OK, OK, OK, OK];
const ACCOUNTS = [401, OK, OK, OK, OK, OK];
// These are about the caller's own team, so another team's owner succeeds, in theirs.
const MEMBERS = [401, OK, OK, OK, 403, OK];
const ADMINS = [401, 403, OK, OK, 403, OK];
const OWNERS = [401, 403, 403, OK, 403, OK];
// These name something of the team's.
const THIS_TEAMS_ADMINS = [401, 403, OK, OK, 403, 404];

const credentials = ({ member }) => ({ body: { email: member.email, password: PASSWORD } });
const named = () => ({ body: { name: 'Named' } });

async function refreshToken(team) {
  return { body: await ok(team.member.post('/auth/login', credentials(team).body)) };
}

const existing = (path) => async (team) => ({
  params: await ok(team.owner.post(path, named().body)),
  ...named(),
});

const DATE = '2026-03-10';
const RANGE = { from: DATE, to: DATE };
// A member may name themselves, and admins anyone in their team.
const THIS_MEMBER_AND_ADMINS = [401, OK, OK, OK, 403, 404];
const THIS_MEMBER = [401, OK, 403, 403, 403, 403];

const clockIn = () => ({ id: randomUUID(), type: 'clock_in', deviceTime: `${DATE}T08:00:00Z` });
const membersRange = ({ member }) => ({ query: { ...RANGE, memberId: member.memberId } });

async function membersPunch({ member }) {
  const punches = [clockIn()];
  await ok(member.post('/punches', { punches }));
  return punches[0];
}

const newItem = async ({ owner }) => ({
  siteId: (await ok(owner.post('/sites', named().body))).id,
  ...{ workType: 'Tiling', startDate: DATE, endDate: DATE },
});
const existingItem = async (team) => ({
  params: await ok(team.owner.post('/schedule-items', await newItem(team))),
});

const EXPORT = { type: 'attendance', format: 'csv', periodStart: DATE, periodEnd: DATE };
const existingExport = async ({ owner }) => ({ params: await ok(owner.post('/exports', EXPORT)) });

const upload = async ({ member }) => ({
  query: { id: randomUUID(), date: DATE, memberId: member.memberId },
  body: await drawPhoto(),
});

// On a day of its own each time, since a day holds only five.
let photoDays = 0;
async function membersPhoto(team) {
  const { body, query } = await upload(team);
  const date = addDays(DATE, -photoDays++);
  return { params: await ok(team.member.post('/photos', body, { query: { ...query, date } })) };
}

async function alertDevice(team, caller) {
  const body = { token: 'phone' };
  await caller.post('/alerts/devices', body);
  return { body };
}

export const PERMISSIONS = [
  ['GET /health', ANYONE],

  [
    'POST /auth/signup',
    ANYONE,
    () => ({ body: { email: `${randomUUID()}@example.com`, password: PASSWORD } }),
  ],
  ['POST /auth/login', ANYONE, credentials],
  ['POST /auth/refresh', ANYONE, refreshToken],
  ['POST /auth/logout', ANYONE, refreshToken],
  ['GET /me', ACCOUNTS],
  [
    'POST /me/password',
    ACCOUNTS,
    () => ({ body: { currentPassword: PASSWORD, newPassword: 'another password' } }),
  ],

  [
    'POST /orgs',
    [401, 409, 409, 409, OK, 409],
    () => ({ body: { name: 'Second', displayName: 'Sam', timeZone: 'UTC' } }),
  ],
  ['POST /orgs/discard', [401, 403, 403, 409, 403, 409]],
  ['GET /settings', MEMBERS],
  ['POST /settings', OWNERS, () => ({ body: { closingDay: 25 } })],

  ['GET /members', ADMINS],
  [
    'POST /members/:id',
    THIS_TEAMS_ADMINS,
    (team) => ({ params: { id: team.deactivated.memberId }, body: { displayName: 'Renamed' } }),
  ],

  ['GET /invites', ADMINS],
  ['POST /invites', ADMINS],
  ['POST /invites/:id/revoke', THIS_TEAMS_ADMINS, existing('/invites')],
  [
    'POST /invites/join',
    [401, OK, OK, OK, 403, 409],
    async ({ owner }) => ({
      body: { code: (await ok(owner.post('/invites'))).code, displayName: 'Sam' },
    }),
  ],

  ['GET /sites', MEMBERS],
  ['POST /sites', ADMINS, named],
  ['POST /sites/:id', THIS_TEAMS_ADMINS, existing('/sites')],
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

  ['POST /exports', ADMINS, () => ({ body: EXPORT })],
  ['GET /exports/checks', ADMINS, () => ({ query: RANGE })],
  ['GET /exports/:id', THIS_TEAMS_ADMINS, existingExport],
  ['GET /exports/:id/file', THIS_TEAMS_ADMINS, existingExport],

  ['GET /sync', ACCOUNTS],
  [
    'POST /punches',
    THIS_MEMBER,
    ({ member }) => ({ body: { memberId: member.memberId, punches: [clockIn()] } }),
  ],
  ['GET /punches', THIS_MEMBER_AND_ADMINS, membersRange],
  [
    'POST /punches/:id/details',
    [401, OK, 404, 404, 404, 404],
    async (team) => ({ params: await membersPunch(team), body: { workType: 'Tiling' } }),
  ],
  [
    'POST /corrections',
    THIS_TEAMS_ADMINS,
    async (team) => ({
      body: {
        memberId: team.member.memberId,
        reason: 'Not at work',
        changes: [{ op: 'void', punchId: (await membersPunch(team)).id }],
      },
    }),
  ],
  ['GET /days', THIS_MEMBER_AND_ADMINS, membersRange],
  [
    'GET /days/:date/history',
    THIS_MEMBER_AND_ADMINS,
    (team) => ({ params: { date: DATE }, ...membersRange(team) }),
  ],
  [
    'POST /days/:date/note',
    THIS_MEMBER,
    ({ member }) => ({ params: { date: DATE }, body: { memberId: member.memberId, note: 'Rain' } }),
  ],
  ['GET /review', ADMINS],
  [
    'POST /review/accept',
    THIS_TEAMS_ADMINS,
    ({ member }) => ({ body: { memberId: member.memberId, date: DATE } }),
  ],
  ['GET /team/status', ADMINS],
  ['GET /team/site-time', ADMINS, () => ({ query: RANGE })],

  ['POST /photos', THIS_MEMBER, upload],
  ['GET /photos/:id', THIS_MEMBER_AND_ADMINS, membersPhoto],
  ['POST /photos/:id/remove', [401, OK, 404, 404, 404, 404], membersPhoto],
  ['GET /team/punches', ADMINS, () => ({ query: { date: DATE } })],
  ['GET /places', ADMINS, () => ({ query: { address: 'Lyon' } })],
  ['GET /alerts', ADMINS],
  ['POST /alerts/devices', ADMINS, alertDevice],
  ['POST /alerts/collect', ADMINS, alertDevice],
];
