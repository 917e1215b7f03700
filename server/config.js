import { resolve } from 'node:path';

import { refuseInput } from '#rules';

function readPort(text) {
  if (/^\d+$/.test(text) && Number(text) <= 65535) return Number(text);
  return refuseInput(`PORT must be a number from 0 to 65535, not "${text}".`);
}

// "true" trusts one proxy and not the whole header, whose start any caller can write.
function readTrustProxy(text) {
  if (/^(|0|false|off|no)$/i.test(text)) return false;
  if (!/^(\d+|true|on|yes)$/i.test(text)) return text;
  const proxies = Number(text) || 1;
  return (address, hop) => hop < proxies;
}

// A mistyped value must not leave a server open that was meant to be closed.
function readNewTeams(text) {
  if (/^(1|true|on|yes)$/i.test(text)) return true;
  if (/^(0|false|off|no)$/i.test(text)) return false;
  return refuseInput(`NEW_TEAMS must be on or off, not "${text}".`);
}

export const readConfig = (env) => ({
  port: readPort(env.PORT || '3000'),
  host: env.HOST || '127.0.0.1',
  dataDir: resolve(env.DATA_DIR || 'data'),
  databaseUrl: env.DATABASE_URL || undefined,
  newTeams: readNewTeams(env.NEW_TEAMS?.trim() || 'on'),
  trustProxy: readTrustProxy(env.TRUST_PROXY ?? ''),
});
