// One row per route: [route, statuses, request].
// `statuses` are what each caller gets, in the order of CALLERS; OK is any 2xx.
// `request(team, caller)` prepares what the call needs in a fresh team, and gives any of
// `{params, query, body, headers}`. `team` is `{org, owner, admin, member, deactivated, addMember}`.

export const CALLERS = ['signedOut', 'member', 'admin', 'owner', 'deactivated', 'otherOwner'];
export const OK = '2xx';

export const ANYONE = [OK, OK, OK, OK, OK, OK];
export const ACCOUNTS = [401, OK, OK, OK, OK, OK];
// These are about the caller's own team, so another team's owner succeeds, in theirs.
export const MEMBERS = [401, OK, OK, OK, 403, OK];
export const ADMINS = [401, 403, OK, OK, 403, OK];
export const OWNERS = [401, 403, 403, OK, 403, OK];
// These name something of the team's.
export const THIS_TEAMS_ADMINS = [401, 403, OK, OK, 403, 404];

export const DATE = '2026-03-10';
export const RANGE = { from: DATE, to: DATE };
// A member may name themselves, and admins anyone in their team.
export const THIS_MEMBER_AND_ADMINS = [401, OK, OK, OK, 403, 404];
export const THIS_MEMBER = [401, OK, 403, 403, 403, 403];
