// The device is handed its network, so these take a client rather than importing the app's.

const ANONYMOUS = { anonymous: true, savesNothing: true };

function callsAs(client, asUser) {
  const post = (url, body) => client.post(url, body, { asUser });
  // The server takes each of these twice as once.
  const repeat = (url, body) => client.post(url, body, { asUser, repeatable: true });
  return {
    createTeam: (team) => repeat('/orgs', team),
    joinTeam: (invite) => repeat('/invites/join', invite),
    leaveTeam: () => post('/me/leave'),
    discardTeam: () => post('/orgs/discard'),
    reopenTeam: () => post('/orgs/reopen'),
    setPassword: (passwords) => repeat('/me/password', passwords),
    setEmail: (credentials) => repeat('/me/email', credentials),
    deleteAccount: (proof) => post('/me/delete', proof),
  };
}

export const createAccountCalls = (client) => ({
  signIn: (credentials) => client.post('/auth/login', credentials, ANONYMOUS),
  signUp: (credentials) =>
    client.post('/auth/signup', credentials, { anonymous: true, repeatable: true }),
  recover: (proof) => client.post('/auth/recover', proof, { anonymous: true, repeatable: true }),
  endSignIn: (refreshToken) => client.post('/auth/logout', { refreshToken }, ANONYMOUS),
  findDeleted: async (userIds) =>
    (await client.post('/auth/deleted', { userIds }, ANONYMOUS)).userIds,
  readServer: client.readServer,
  readTokens: client.readTokens,
  setTokens: client.setTokens,
  onExpired: client.onExpired,
  accountOf: (userId) => callsAs(client, userId),
});
