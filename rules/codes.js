/** No 0, O, 1, I or L, which people mistake for each other. */
export const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
export const CODE_LENGTH = 8;

const IN_LINK = /JOIN\/([A-Z0-9-]{8,9})/;
// The last such label, since the team's name comes before it and may hold the word too.
const AFTER_LABEL = /^[^]*CODE(?: IS)?[:\s]+([A-Z0-9]{4}[^A-Z0-9]?[A-Z0-9]{4})(?![A-Z0-9])/;

/** The letters and digits of a code that was typed, or pasted alone or in its link or message. Not cut to length. */
export function cleanCode(typed) {
  const text = typed.normalize('NFKC').toUpperCase();
  const code = (IN_LINK.exec(text) ?? AFTER_LABEL.exec(text))?.[1] ?? text;
  return code.replace(/[^A-Z0-9]/g, '');
}

export const groupCode = (code) => `${code.slice(0, 4)} ${code.slice(4)}`;

/** 'active', 'expired' or 'revoked'. */
export function inviteState({ revoked, expiresAt }, now) {
  if (revoked) return 'revoked';
  return now >= Date.parse(expiresAt) ? 'expired' : 'active';
}
