import { PRODUCT, Refusal } from '@team-attendance/rules';

import { hostOf } from '../words/links';
import { client } from './client';

const notOurs = (host) =>
  `${host} answered, but not as a Team Attendance server. Check the address, and whether this Wi-Fi needs a login.`;

const CAUSES = {
  offline: (host) => `No answer from ${host}. Check the address and your signal.`,
  server_error: (host) => `${host} has a problem. Try again in a moment.`,
  not_found: (host) => `${host} is no Team Attendance server, or one that needs an update first.`,
};

/** `{product, newTeams}` of `server`, or of the chosen one. */
export const getAbout = (server) => client.get('/about', { anonymous: true, server });

/** Refuses, naming the cause, unless `address` is one of our servers. Nothing of the user's is sent. */
export async function checkServer(address) {
  const refuse = (cause = notOurs) =>
    Promise.reject(new Refusal('wrong_server', cause(hostOf(address))));
  const about = await getAbout({ address }).catch((error) =>
    error.code === 'plain_http' ? Promise.reject(error) : refuse(CAUSES[error.code]),
  );
  if (about.product !== PRODUCT) await refuse();
}
