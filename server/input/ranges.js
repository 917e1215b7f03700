import { daysBetween, fields, MAX_RANGE_DAYS, refuseInput } from '#rules';

/** `{from, to}`: two dates, both included. */
export function readRange(typed) {
  const [from, to] = [fields.date(typed.from), fields.date(typed.to)];
  if (to < from) refuseInput('The last date cannot be before the first.');
  if (daysBetween(from, to) >= MAX_RANGE_DAYS) {
    refuseInput(`Ask for ${MAX_RANGE_DAYS} days at most.`);
  }
  return { from, to };
}
