const NO_DECOMPOSITION = { ß: 'ss', ø: 'o', ł: 'l', đ: 'd', æ: 'ae', œ: 'oe', ı: 'i', ς: 'σ' };
const KATAKANA_TO_HIRAGANA = 0x60;

// Most names are, and they need only lose their capitals.
const PLAIN_ASCII = /^[!-~]+( [!-~]+)*$/;

/** Text as a search compares it: the same whatever its case, accents, width, kana or spacing. */
export function foldForSearch(text) {
  if (PLAIN_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßøłđæœıς]/g, (letter) => NO_DECOMPOSITION[letter])
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA))
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

/** A test of whether folded text holds every word of `query`. */
export function searchFor(query) {
  const words = foldForSearch(query).split(' ');
  return (foldedText) => words.every((word) => foldedText.includes(word));
}

/** One line of a person's text as it is stored: trimmed, single-spaced, with no control characters. */
export const cleanLine = (text) =>
  text
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u200b]+/gu, ' ')
    .trim();

/** A typed number or time in ASCII, without spaces, from a full-width, Arabic or Persian keypad too. */
export const cleanNumber = (typed) =>
  String(typed ?? '')
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => digit.charCodeAt(0) % 16)
    .replace(/[,\u066b]/g, '.')
    .replace(/[−–—ー]/g, '-')
    .replace(/\s/g, '');

/** Length as a person counts it, near enough: an emoji is one, not two. */
export const lengthOf = (text) => [...text].length;
