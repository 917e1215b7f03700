import { distanceBetween, hasPosition } from './distance.js';

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
// 53.543, -9,99, 53.543° N or 53°32'34.8"N. The marks are escaped because one character
// outside ASCII in a raw template has a browser hold the whole script as two-byte text.
const ANGLE = String.raw`([+-]?)(${NUMBER})\s*(?:\u00b0\s*(?:(${NUMBER})['\u2032\u2019]\s*(?:(${NUMBER})(?:["\u201d]|\u2032\u2032))?)?)?\s*([NSEW]?)`;
const PAIR = new RegExp(String.raw`^\(?${ANGLE}(?:\s*[,;\u3001/]\s*|\s+)${ANGLE}\)?$`, 'i');
const ONE_NUMBER = new RegExp(`^[+-]?${NUMBER}$`);

function degreesOf([sign, whole, minutes = '0', seconds = '0', side]) {
  const [d, m, s] = [whole, minutes, seconds].map((part) => Number(part.replace(',', '.')));
  return (d + m / 60 + s / 3600) * (sign === '-' || /[SW]/i.test(side) ? -1 : 1);
}

/** `{lat, lng}` from text such as "53.5430, 9.9900", as maps copy it. Null for any other text. */
export function readPosition(typed) {
  const text = typed.normalize('NFKC').replace(/[−–]/g, '-').trim();
  // "53,5430" is one number with a decimal comma.
  const match = !ONE_NUMBER.test(text) && PAIR.exec(text);
  if (!match) return null;
  const angles = [match.slice(1, 6), match.slice(6)];
  if (/[EW]/i.test(angles[0].at(-1))) angles.reverse();
  const [lat, lng] = angles.map(degreesOf);
  return hasPosition({ lat, lng }) ? { lat, lng } : null;
}

/** The one of `positions` that lies nearest to all the others, so that a stray one counts for little. */
export function mostCentralOf(positions) {
  const spreadOf = (one) => positions.reduce((sum, other) => sum + distanceBetween(one, other), 0);
  return [...positions].sort((a, b) => spreadOf(a) - spreadOf(b))[0] ?? null;
}
