import { randomUUID } from 'node:crypto';

import { ok, PASSWORD } from '../support/server.js';
import { ACCOUNTS, ADMINS, ANYONE, OK, THIS_TEAMS_ADMINS } from './callers.js';
import { existing } from './requests.js';

const credentials = ({ member }) => ({ body: { email: member.email, password: PASSWORD } });

async function refreshToken(team) {
  return { body: await ok(team.member.post('/auth/login', credentials(team).body)) };
}

const newCode = async ({ owner }) => (await ok(owner.post('/invites'))).code;

/** For someone outside the cast, since using the code signs them out. */
async function signInCode({ owner, addMember }) {
  const { memberId } = await addMember('Rae');
  const { code } = await ok(owner.post(`/members/${memberId}/sign-in-code`));
  return { body: { code, password: 'another password' } };
}

export default [
  ['GET /about', ANYONE],
  ['GET /privacy', ANYONE],
  ['POST /auth/recover', ANYONE, signInCode],
  [
    'POST /me/email',
    ACCOUNTS,
    () => ({ body: { email: `${randomUUID()}@example.com`, password: PASSWORD } }),
  ],
  // By the owner's turn the others have gone. The other team's owner still has a crew.
  ['POST /me/leave', [401, OK, OK, OK, 403, 409]],
  ['POST /me/delete', [401, OK, OK, OK, OK, 409], () => ({ body: { password: PASSWORD } })],
  [
    'POST /members/:id/sign-in-code',
    THIS_TEAMS_ADMINS,
    ({ member }) => ({ params: { id: member.memberId } }),
  ],
  ['POST /invites/preview', ANYONE, async (team) => ({ body: { code: await newCode(team) } })],
  [
    'POST /auth/signup',
    ANYONE,
    () => ({ body: { email: `${randomUUID()}@example.com`, password: PASSWORD } }),
  ],
  ['POST /auth/login', ANYONE, credentials],
  ['POST /auth/refresh', ANYONE, refreshToken],
  ['POST /auth/logout', ANYONE, refreshToken],
  ['POST /auth/deleted', ANYONE, () => ({ body: { userIds: [randomUUID()] } })],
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
  ['POST /orgs/reopen', [401, 409, 409, 409, 404, 409]],
  ['GET /members', ADMINS],
  ['POST /members', ADMINS, () => ({ body: { displayName: 'Pat' } })],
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
    async (team) => ({ body: { code: await newCode(team), displayName: 'Sam' } }),
  ],
];
