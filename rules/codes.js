/** No 0, O, 1, I or L, which people mistake for each other. */
export const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
export const CODE_LENGTH = 8;
export const SIGN_IN_CODE_LENGTH = 12;

const GROUP = 4;
const IN_LINK = /\/(?:join|recover)\/([a-z0-9-]+)/i;
// Accented letters belong to their word. Other scripts part words as a space does.
const WORD = /([A-Za-z0-9\u00c0-\u024f]+)/;
const BETWEEN_GROUPS = /^\s?[-\s._·‐–—ー]\s?$/;

const lettersAndDigitsOf = (text) => text.toUpperCase().replace(/[^A-Z0-9]/g, '');
const mixesLettersAndDigits = (text) => /\d/.test(text) && /\D/.test(text);

/** Each run of words that is `length` long and is parted only where a code's groups are. */
function candidatesIn(text, length) {
  const parts = text.split(WORD);
  const candidates = [];
  for (let first = 1; first < parts.length; first += 2) {
    let written = parts[first];
    for (let gap = first + 1; written.length < length; gap += 2) {
      if (written.length % GROUP > 0 || !parts[gap + 1] || !BETWEEN_GROUPS.test(parts[gap])) break;
      written += parts[gap + 1];
    }
    if (written.length === length) candidates.push({ written, before: parts[first - 1] });
  }
  return candidates;
}

/** How much more like a code than like words or a number, in any language. Earlier signs weigh more. */
function likenessOf({ written, before }) {
  const code = written.toUpperCase();
  const groups = written.match(/.{4}/g);
  return (
    ([...code].every((letter) => CODE_ALPHABET.includes(letter)) ? 1000 : 0) +
    groups.filter(mixesLettersAndDigits).length * 100 +
    (written === code && /\D/.test(written) ? 150 : 0) +
    (mixesLettersAndDigits(written) ? 40 : 0) +
    (before.includes(':') ? 20 : 0) -
    code.replace(/[^AEUY]/g, '').length
  );
}

/**
 * The letters and digits of a code that was typed, or pasted in its link or in someone's own words.
 * It is one code however many the text holds, so a text is one guess. Not cut to length.
 */
export function cleanCode(typed, length = CODE_LENGTH) {
  const text = typed.normalize('NFKC');
  const [likeliest] = candidatesIn(text, length)
    .map((candidate) => ({ ...candidate, likeness: likenessOf(candidate) }))
    .sort((a, b) => b.likeness - a.likeness);
  return lettersAndDigitsOf(IN_LINK.exec(text)?.[1] ?? likeliest?.written ?? text);
}

export const groupCode = (code) => code.replace(/.{4}(?=.)/g, '$& ');

/** 'active', 'expired', 'revoked', or for one person's code 'used'. */
export function inviteState({ revoked, usedAt, expiresAt }, now) {
  if (usedAt) return 'used';
  if (revoked) return 'revoked';
  return now >= Date.parse(expiresAt) ? 'expired' : 'active';
}
