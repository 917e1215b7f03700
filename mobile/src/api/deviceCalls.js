// The sync engine is handed its network, so these take a client rather than importing the app's.

const ANONYMOUS = { anonymous: true };
// A photo on a weak signal needs longer than other calls.
const UPLOAD_TIMEOUT_MS = 120_000;

function callsAs(client, asUser) {
  const post = (url, body, config) => client.post(url, body, { ...config, asUser });
  return {
    pull: (params) => client.get('/sync', { params, asUser }),
    sendPunches: (batch) => post('/punches', batch),
    sendDetails: (punchId, details) => post(`/punches/${punchId}/details`, details),
    sendNote: (date, body) => post(`/days/${date}/note`, body),
    sendPhoto: (params, bytes) =>
      post('/photos', bytes, {
        params,
        headers: { 'Content-Type': 'image/jpeg' },
        timeout: UPLOAD_TIMEOUT_MS,
      }),
    removePhoto: (id) => post(`/photos/${id}/remove`),
    createTeam: (team) => post('/orgs', team),
    joinTeam: (invite) => post('/invites/join', invite),
    discardTeam: () => post('/orgs/discard'),
    setPassword: (passwords) => post('/me/password', passwords),
  };
}

export const createDeviceCalls = (client) => ({
  signIn: (credentials) => client.post('/auth/login', credentials, ANONYMOUS),
  signUp: (credentials) => client.post('/auth/signup', credentials, ANONYMOUS),
  endSignIn: (refreshToken) => client.post('/auth/logout', { refreshToken }, ANONYMOUS),
  readTokens: client.readTokens,
  setTokens: client.setTokens,
  onExpired: client.onExpired,
  as: (userId) => callsAs(client, userId),
});
