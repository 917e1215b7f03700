import {
  checksumOf,
  DEFAULT_SETTINGS,
  FIRST_DATE,
  periodBefore,
  periodOf,
  PRODUCT,
  RULES_VERSION,
  utcDateOf,
} from '@team-attendance/rules';
import { AxiosError } from 'axios';

// Stands in for the network, so these tests show that screens work on iOS and Android.
// Whether the calls are right is shown by e2e/, against the real server.

let current;

/** What a route throws to refuse a call. */
export const refusal = (status, error, message) => ({ status, data: { error, message } });

function findRoute(routes, method, url) {
  for (const [key, reply] of Object.entries(routes).reverse()) {
    const match = new RegExp(`^${key.replace(/:\w+/g, '([^/]+)')}$`).exec(`${method} ${url}`);
    if (match) return { reply, ids: match.slice(1) };
  }
  throw refusal(404, 'not_found', `The test has no route for ${method} ${url}`);
}

export async function adapter(config) {
  if (current.offline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  const method = config.method.toUpperCase();
  const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
  const request = { method, url: config.url, params: config.params ?? {}, body };
  current.requests.push(request);
  try {
    const { reply, ids } = findRoute(current.routes, method, config.url);
    const data = typeof reply === 'function' ? await reply({ ...request, ids }) : reply;
    const sent = config.responseType ? data : JSON.stringify(data);
    return { status: 200, data: sent, headers: current.headers ?? {}, config };
  } catch (response) {
    if (response instanceof Error) throw response;
    throw new AxiosError('Refused', AxiosError.ERR_BAD_REQUEST, config, null, response);
  }
}

function syncReply(server) {
  const { member, org, sites, vehicles, workTypes, punches, dayExtras, requests } = server;
  if (!member) return { member: null, org: null };
  const period = periodOf(utcDateOf(Date.now()), org);
  const fromDate = periodBefore(period, org).from;
  const recent = punches.filter(({ date }) => date >= fromDate);
  const version = requests.length;
  return {
    ...{ member, org, sites, vehicles, workTypes, dayExtras, fromDate, version },
    catalogVersion: version,
    punches: recent,
    count: recent.length,
    checksum: checksumOf(recent),
    rulesVersion: server.rulesVersion,
    marks: server.marks,
    requests: server.fixRequests,
  };
}

function receivePunches(server, { memberId, punches }) {
  const results = punches.map((sent) => {
    const verdict = { id: sent.id, syncState: 'synced', rejectReason: null };
    const punch = {
      ...{ ...sent, ...verdict, memberId, receiptFlags: [], acceptedFlags: [] },
      date: utcDateOf(Date.parse(sent.deviceTime)),
      version: server.requests.length,
    };
    server.punches = [...server.punches.filter(({ id }) => id !== sent.id), punch];
    return { ...verdict, punch };
  });
  return { results };
}

function storeRequest(server, request) {
  const known = server.fixRequests.find(({ id }) => id === request.id);
  const stored = { ...known, ...request };
  server.fixRequests = [...server.fixRequests.filter((each) => each !== known), stored];
  return stored;
}

/**
 * A server that knows one person, Mia, in Test Crew (UTC). Its fields can be changed mid-test, such
 * as `offline`. `routes` maps 'POST /sites/:id' to a reply, or to `({body, params, ids}) => reply`.
 */
export function startFakeServer({ role = 'member', member, org, routes, ...rest } = {}) {
  const team = { id: 'team', name: 'Test Crew', timeZone: 'UTC', ...DEFAULT_SETTINGS, ...org };
  const { timeZone, stdStart, stdEnd } = team;
  const tokens = { userId: 'user', token: 'token', refreshToken: 'refresh' };
  const server = {
    org: { hoursHistory: [{ since: null, timeZone, stdStart, stdEnd }], ...team },
    member: {
      ...{ id: 'mia', orgId: 'team', userId: 'user', displayName: 'Mia', role, active: true },
      ...{ email: 'mia@example.com', notifyTeamPunches: false, deactivatedAt: null, ...member },
    },
    ...{ sites: [], vehicles: [], workTypes: {}, punches: [], dayExtras: [], offline: false },
    ...{ marks: [], crew: [], fixRequests: [], rulesVersion: RULES_VERSION },
    requests: [],
    /** The bodies posted to `url` so far. */
    posted: (url) =>
      server.requests.filter((r) => r.method === 'POST' && r.url === url).map((r) => r.body),
    routes: {
      'POST /auth/login': tokens,
      'POST /auth/signup': tokens,
      'POST /auth/logout': {},
      'POST /invites/preview': { teamName: 'Test Crew', isSameTeam: false },
      'GET /about': { product: PRODUCT, newTeams: true },
      'GET /me': { canDiscardTeam: false, signInCodes: [] },
      'GET /sync': () => syncReply(server),
      'GET /members': () => ({ members: [server.member] }),
      'GET /crew': () => ({
        members: server.crew.map((id) => ({
          memberId: id,
          displayName: id,
          status: 'not_started',
          since: null,
        })),
      }),
      'GET /crew/punches': { fromDate: FIRST_DATE, punches: [] },
      'GET /sites': () => ({ sites: server.sites }),
      'GET /vehicles': () => ({ vehicles: server.vehicles }),
      'POST /punches': ({ body }) => receivePunches(server, body),
      'POST /requests': ({ body }) => storeRequest(server, { ...body, state: 'waiting' }),
      'POST /requests/:id/withdraw': ({ ids: [id] }) =>
        storeRequest(server, { id, state: 'withdrawn' }),
      ...routes,
    },
    ...rest,
  };
  current = server;
  return server;
}
