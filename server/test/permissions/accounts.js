import { randomUUID } from 'node:crypto';

import { ok, PASSWORD } from '../support/server.js';
import { ACCOUNTS, ADMINS, ANYONE, OK, THIS_TEAMS_ADMINS } from './callers.js';
import { existing } from './requests.js';

const credentials = ({ member }) => ({ body: { email: member.email, password: PASSWORD } });

async function refreshToken(team) {
  return { body: await ok(team.member.post('/auth/login', credentials(team).body)) };
}

export default [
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
];
