import { daysBetween, fields, MAX_RANGE_DAYS, refuseInput } from '#rules';

/** `{from, to}`: two dates, both included. */
export function readRange(typed) {
  const [from, to] = [fields.date(typed.from), fields.date(typed.to)];
  if (to < from) refuseInput('range:backwards');
  if (daysBetween(from, to) >= MAX_RANGE_DAYS) {
    refuseInput('range:too_long', { max: MAX_RANGE_DAYS });
  }
  return { from, to };
}
