import { t } from '@lingui/core/macro';
import { cleanCode, CODE_LENGTH, refuseInput, SIGN_IN_CODE_LENGTH } from '@team-attendance/rules';

// A link is `{kind, code, address}`. Its kind is 'join' for an invite, or 'recover' for a sign-in code.

const APP_SCHEME = 'teamattendance';
const CODE_LENGTHS = { join: CODE_LENGTH, recover: SIGN_IN_CODE_LENGTH };
const PATH = /\/(join|recover)\/([\w-]+)/i;
const SCHEME = /[a-z]{1,20}:\/\//i;

export const webLinkOf = ({ kind, code, address }) => `${address}/${kind}/${code}`;

export const appLinkOf = ({ kind, code, address }) =>
  `${APP_SCHEME}://${kind}/${code}?server=${encodeURIComponent(address)}`;

export const hostOf = (address) => address.replace(/^https:\/\//, '');

function parseUrl(text) {
  try {
    return new URL(SCHEME.test(text) ? text : `https://${text}`);
  } catch {
    return null;
  }
}

/** One spelling for each server, or null. A name before an @ would only disguise the real host. */
function addressOf(text) {
  const url = parseUrl(text);
  if (!url || !/^https?:$/.test(url.protocol) || url.username || url.password) return null;
  return `${url.protocol}//${url.host}${url.pathname.replace(/\/+$/, '')}`.replace(
    /\/\/[^/]*/,
    (host) => host.toLowerCase(),
  );
}

/** The word of `text` that `pattern` is in, from its scheme on and less the sentence's own punctuation. */
function wordWith(pattern, text) {
  const word = text
    .normalize('NFKC')
    .split(/\s+/)
    .find((each) => pattern.test(each));
  return word?.slice(Math.max(0, word.search(SCHEME))).replace(/[.,;!)>"”。]{1,3}$/, '');
}

/** The link in an opened address or a pasted message, or null. Its address is null if it names no server. */
export function linkIn(text) {
  const word = wordWith(PATH, text ?? '');
  if (!word) return null;
  const { 1: path, 2: typed, index } = PATH.exec(word);
  const kind = path.toLowerCase();
  const server = word.startsWith(`${APP_SCHEME}:`)
    ? parseUrl(word)?.searchParams.get('server')
    : word.slice(0, index);
  return {
    kind,
    code: cleanCode(typed, CODE_LENGTHS[kind]).slice(0, CODE_LENGTHS[kind]),
    address: server ? addressOf(server) : null,
  };
}

/** A field: the server's address, typed alone or pasted in a link or a message. */
export function serverAddressIn(typed) {
  const alone = typed.normalize('NFKC').trim();
  const word = wordWith(SCHEME, typed) ?? (/^\S+[.:]\S+$/.test(alone) ? alone : '');
  return (
    linkIn(typed)?.address ??
    addressOf(word) ??
    refuseInput(
      t`Paste the whole invite with its link, or enter an address such as crew.example.com.`,
    )
  );
}
