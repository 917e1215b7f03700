import { isAdmin, isOwner } from '#rules';

import { notAllowed, notSignedIn } from '../input/refusals.js';
import { findCaller } from '../services/accounts/tokens.js';

/** What a route's `config.access` may be, besides 'public'. It is 'member' unless stated. */
const LEVELS = {
  account: () => true,
  // A deactivated member can still read their own hours.
  anyMember: Boolean,
  member: (membership) => membership?.active,
  admin: isAdmin,
  owner: isOwner,
};

const BEARER = /^Bearer +(\S+)$/i;

/** A hook that sets `request.caller` or refuses the request, before its body is read. */
export function guardFor(context, access = 'member') {
  if (access === 'public') return [];
  const allows = LEVELS[access];
  if (!allows) throw new Error(`Unknown access level: ${access}`);
  return async (request) => {
    const token = BEARER.exec(request.headers.authorization ?? '')?.[1];
    request.caller = token && (await findCaller(context, token));
    if (!request.caller) throw notSignedIn();
    if (!allows(request.caller.membership)) throw notAllowed();
  };
}
