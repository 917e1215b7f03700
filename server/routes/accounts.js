import { describeAccount, setOwnPassword, signIn, signUp } from '../services/accounts/accounts.js';
import { renewTokens, signOut } from '../services/accounts/tokens.js';
import { addressOf } from './address.js';
import { object, text } from './schemas.js';

const withCredentials = {
  config: { access: 'public' },
  schema: { body: object({ email: text, password: text }) },
};

const withRefreshToken = {
  config: { access: 'public' },
  schema: { body: object({ refreshToken: text }) },
};

export function accountRoutes(app, context) {
  app.post('/auth/signup', withCredentials, (request) =>
    signUp(context, request.body, addressOf(request)),
  );

  app.post('/auth/login', withCredentials, (request) =>
    signIn(context, request.body, addressOf(request)),
  );

  app.post('/auth/refresh', withRefreshToken, ({ body }) =>
    renewTokens(context, body.refreshToken),
  );

  app.post('/auth/logout', withRefreshToken, async ({ body }, reply) => {
    await signOut(context, body.refreshToken);
    return reply.code(204).send();
  });

  app.get('/me', { config: { access: 'account' }, schema: {} }, ({ caller }) =>
    describeAccount(context, caller.userId),
  );

  app.post(
    '/me/password',
    {
      config: { access: 'account' },
      schema: { body: object({ currentPassword: text, newPassword: text }) },
    },
    (request) => setOwnPassword(context, request.caller, request.body, addressOf(request)),
  );
}
