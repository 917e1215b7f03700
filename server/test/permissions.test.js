import assert from 'node:assert/strict';
import { test } from 'node:test';

import { CALLERS, OK, PERMISSIONS } from './permissionTable.js';
import { ok, startServer } from './support/server.js';

const WEB_APP_ROUTES = ['GET /*', 'GET /app/*', 'GET /join/*', 'GET /recover/*'];

const served = [];
const server = await startServer({
  onRoute: ({ method, url }) => served.push(...[method].flat().map((verb) => `${verb} ${url}`)),
});

async function addCast() {
  const team = await server.addTeam({ scheduleEnabled: true, locationEnabled: true });
  const deactivated = await team.addMember('Dana');
  await ok(team.owner.post(`/members/${deactivated.memberId}`, { active: false }));
  const other = await server.addTeam({ name: 'Other Crew', scheduleEnabled: true });
  return { ...team, deactivated, otherOwner: other.owner, signedOut: server.signedOut };
}

test('every route is in the permission table', () => {
  assert.deepEqual(
    served.filter((route) => !route.startsWith('HEAD ')).sort(),
    [...WEB_APP_ROUTES, ...PERMISSIONS.map(([route]) => route)].sort(),
  );
});

for (const [route, statuses, prepare] of PERMISSIONS) {
  test(route, async () => {
    const [method, pattern] = route.split(' ');
    const team = await addCast();
    const seen = {};
    for (const name of CALLERS) {
      const caller = team[name];
      const { params, body, ...options } = (await prepare?.(team, caller)) ?? {};
      const url = pattern.replace(/:(\w+)/g, (_, param) => params[param]);
      const { status } = await (method === 'GET'
        ? caller.get(url, options)
        : caller.post(url, body, options));
      seen[name] = status < 300 ? OK : status;
    }
    assert.deepEqual(seen, Object.fromEntries(CALLERS.map((name, at) => [name, statuses[at]])));
  });
}
