import { PRODUCT } from '#rules';

import {
  describeAccount,
  setOwnEmail,
  setOwnPassword,
  signIn,
  signUp,
} from '../services/accounts/accounts.js';
import { deleteAccount, findDeleted } from '../services/accounts/deletion.js';
import { recoverAccount } from '../services/accounts/signInCodes.js';
import { renewTokens, signOut } from '../services/accounts/tokens.js';
import { addressOf } from './address.js';
import { boolean, list, object, text, uuid } from './schemas.js';

const MAX_ACCOUNTS_ON_A_PHONE = 500;

const forAnyone = (body) => ({ config: { access: 'public' }, schema: { body } });
const forAccounts = (body) => ({ config: { access: 'account' }, schema: { body } });

const withCredentials = forAnyone(object({ email: text, password: text }));
const withRefreshToken = forAnyone(object({ refreshToken: text }));

export function accountRoutes(app, context) {
  app.get('/about', { config: { access: 'public' }, schema: {} }, async () => ({
    product: PRODUCT,
    newTeams: context.newTeams,
  }));

  app.post('/auth/signup', withCredentials, (request) =>
    signUp(context, request.body, addressOf(request)),
  );

  app.post('/auth/login', withCredentials, (request) =>
    signIn(context, request.body, addressOf(request)),
  );

  app.post(
    '/auth/recover',
    forAnyone(object({ code: text, password: text }, { id: uuid })),
    (request) => recoverAccount(context, request.body, addressOf(request)),
  );

  app.post('/auth/refresh', withRefreshToken, ({ body }) =>
    renewTokens(context, body.refreshToken),
  );

  app.post('/auth/logout', withRefreshToken, async ({ body }, reply) => {
    await signOut(context, body.refreshToken);
    return reply.code(204).send();
  });

  app.post(
    '/auth/deleted',
    forAnyone(object({ userIds: list(uuid, MAX_ACCOUNTS_ON_A_PHONE) })),
    async ({ body }) => ({ userIds: await findDeleted(context.db, body.userIds) }),
  );

  app.get('/me', { config: { access: 'account' }, schema: {} }, ({ caller }) =>
    describeAccount(context, caller.userId),
  );

  app.post(
    '/me/password',
    forAccounts(object({ currentPassword: text, newPassword: text }, { id: uuid })),
    (request) => setOwnPassword(context, request.caller, request.body, addressOf(request)),
  );

  app.post('/me/email', forAccounts(object({ email: text, password: text })), (request) =>
    setOwnEmail(context, request.caller.userId, request.body, addressOf(request)),
  );

  app.post(
    '/me/delete',
    forAccounts(object({ password: text }, { eraseTeams: boolean })),
    async (request, reply) => {
      await deleteAccount(context, request.caller.userId, request.body, addressOf(request));
      return reply.code(204).send();
    },
  );
}
