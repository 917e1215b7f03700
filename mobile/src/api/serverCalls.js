import { t } from '@lingui/core/macro';
import { PRODUCT, Refusal } from '@team-attendance/rules';
import { Platform } from 'react-native';

import { hostOf } from '../words/links';
import { client } from './client';

const notOurs = (host) =>
  t`${host} answered, but not as a Team Attendance server. Check the address, and whether this Wi-Fi needs a login.`;

// A phone reports these as it does a lost signal.
const otherSilences = () => ({
  android: [
    t`If it opens in a browser, its certificate may be a private one, which Android apps do not trust.`,
  ],
  ios: [
    t`For a server on this Wi-Fi, allow Local Network for this app in Settings.`,
    t`A private certificate has to be trusted there too.`,
  ],
});

const CAUSES = {
  offline: (host) =>
    [
      t`No answer from ${host}. Check the address and your signal.`,
      ...(otherSilences()[Platform.OS] ?? []),
    ].join(' '),
  server_error: (host) => t`${host} has a problem. Try again in a moment.`,
  not_found: (host) => t`${host} is no Team Attendance server, or one that needs an update first.`,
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
