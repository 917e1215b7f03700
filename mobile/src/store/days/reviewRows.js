import { gainOf, isSmallStake, sizeOfStakes } from '@team-attendance/rules';

export const keyOfDay = ({ memberId, date }) => `${memberId} ${date}`;

const isSmallEntry = ({ flags, stakes }) =>
  flags.every((flag) => flag === 'time_entered') && isSmallStake(stakes);

const sizeOfRequest = ({ preview }) => (preview ? Math.abs(gainOf(preview)) : 0);

const sizeOfDay = ({ stakes, requests }) =>
  Math.max(sizeOfStakes(stakes), ...requests.map(sizeOfRequest));

const rowOf = (day) => ({ key: keyOfDay(day), day, size: sizeOfDay(day) });
const isAsked = ({ day }) => Number(day?.requests.length > 0);

/**
 * The rows of Needs review: requests, then the largest stakes. A row is `{key, day}`, or `{key, days}`
 * for the small entered times that `isAcceptable`, whose own rows follow it when it `isOpen`.
 */
export function reviewRowsOf(days, { isAcceptable, isOpen }) {
  const small = days.filter((day) => isAcceptable(day) && isSmallEntry(day));
  const gathered = new Set(small.length > 1 ? small : []);
  const rows = days.filter((day) => !gathered.has(day)).map(rowOf);
  if (gathered.size > 0) {
    const size = small.reduce((sum, day) => sum + sizeOfDay(day), 0);
    rows.push({ key: 'small_entries', days: small, size });
  }
  return rows
    .sort((a, b) => isAsked(b) - isAsked(a) || b.size - a.size)
    .flatMap((row) => (row.days && isOpen ? [row, ...row.days.map(rowOf)] : row));
}
