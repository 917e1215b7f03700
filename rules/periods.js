import moment from 'moment';

import { addDays, daysBetween } from './dates.js';

// A period rule is `{payPeriod, closingDay, periodAnchor}`. A `closingDay` of 0 is the end of the
// month, and weeks and fortnights begin on the `periodAnchor`. `closings`, as a team has them, are
// its rule and its `earlierClosings`: `[{to, ...rule}]`, oldest first, the rules that drew the
// periods up to each `to`, which were paid and so keep their dates. `earlierWeeks` do that for weeks.

export const CALENDAR_MONTHS = { payPeriod: 'monthly', closingDay: 0, periodAnchor: '2024-01-01' };

// Earlier releases stored only a closing day.
const ruleOf = ({
  payPeriod = CALENDAR_MONTHS.payPeriod,
  closingDay = CALENDAR_MONTHS.closingDay,
  periodAnchor = CALENDAR_MONTHS.periodAnchor,
}) => ({ payPeriod, closingDay, periodAnchor });

export const isSamePeriodRule = (a, b) => JSON.stringify(ruleOf(a)) === JSON.stringify(ruleOf(b));

/** The dates from the closing day before `date` to the next one, with these `closingDays` a month. */
function betweenClosings(date, closingDays) {
  const closingDates = [-1, 0, 1].flatMap((months) => {
    const month = moment.utc(date).startOf('month').add(months, 'month');
    return closingDays.map((day) => month.date(day || month.daysInMonth()).format('YYYY-MM-DD'));
  });
  const last = closingDates.slice(0, -1).findLastIndex((closing) => closing < date);
  return { from: addDays(closingDates[last], 1), to: closingDates[last + 1] };
}

function cycleOf(date, { periodAnchor }, days) {
  const from = addDays(periodAnchor, Math.floor(daysBetween(periodAnchor, date) / days) * days);
  return { from, to: addDays(from, days - 1) };
}

const DRAW = {
  weekly: (date, rule) => cycleOf(date, rule, 7),
  fortnightly: (date, rule) => cycleOf(date, rule, 14),
  twice_monthly: (date) => betweenClosings(date, [15, 0]),
  monthly: (date, { closingDay }) => betweenClosings(date, [closingDay]),
};

export const PAY_PERIODS = Object.keys(DRAW);

/** What `draw` gives for `date`. An earlier rule finishes what it began, and the next begins after. */
function drawnFor(date, current, earlierRules, draw) {
  let keptUntil = '';
  const after = ({ from, to }) => ({ from: from > keptUntil ? from : addDays(keptUntil, 1), to });
  for (const earlier of earlierRules ?? []) {
    const rule = ruleOf(earlier);
    const { to } = draw(earlier.to, rule);
    if (date <= to) return after(draw(date, rule));
    if (to > keptUntil) keptUntil = to;
  }
  return after(draw(date, ruleOf(current)));
}

/** The pay period `{from, to}` that holds `date`. */
export const periodOf = (date, closings) =>
  drawnFor(date, closings, closings.earlierClosings, (each, rule) =>
    DRAW[rule.payPeriod](each, rule),
  );

export const periodBefore = (period, closings) => periodOf(addDays(period.from, -1), closings);

export const periodAfter = (period, closings) => periodOf(addDays(period.to, 1), closings);

/** The week `{from, to}` that holds `date`. The first after a change of anchor may be short. */
export const weekOf = (date, closings) =>
  drawnFor(date, closings, closings.earlierWeeks, DRAW.weekly);

/** The weeks that a range of dates touches, each cut to the range. */
export function weeksIn({ from, to }, closings) {
  const weeks = [];
  for (let date = from; date <= to; date = addDays(weeks.at(-1).to, 1)) {
    const end = weekOf(date, closings).to;
    weeks.push({ from: date, to: end < to ? end : to });
  }
  return weeks;
}

/** The weekday on which a team's weeks begin. Sunday is 0. */
export const firstWeekdayOf = (closings) => new Date(ruleOf(closings).periodAnchor).getUTCDay();

/** The end of the last whole period up to `date`. */
export const lastPeriodEndBy = (date, closings) =>
  addDays(periodOf(addDays(date, 1), closings).from, -1);

/** The earlier rules once `rule` takes over from `current`, with all up to `keptUntil` drawn as before. */
function keepUntil(keptUntil, rule, current, earlierRules = []) {
  if (!keptUntil) return [];
  const kept = [
    ...earlierRules.filter(({ to }) => to < keptUntil),
    { to: keptUntil, ...ruleOf(earlierRules.find(({ to }) => to >= keptUntil) ?? current) },
  ];
  const changesNothing = (last) => last && isSamePeriodRule(last, rule);
  while (changesNothing(kept.at(-1))) kept.pop();
  return kept;
}

/**
 * A team's closings under a new `rule`. Periods that end by `paidThrough` (a date, or null) stay. Where
 * weeks decide overtime, so does each week with a paid date, even if its period is paid only in part.
 */
export function changePeriods(team, rule, paidThrough) {
  const periodsUntil = paidThrough && lastPeriodEndBy(paidThrough, team);
  const weeksDecidePay = team.hoursHistory?.some(({ weeklyOvertimeHours }) => weeklyOvertimeHours);
  const weeksUntil = weeksDecidePay ? paidThrough : periodsUntil;
  return {
    ...ruleOf(rule),
    earlierClosings: keepUntil(periodsUntil, rule, team, team.earlierClosings),
    earlierWeeks: keepUntil(weeksUntil, rule, team, team.earlierWeeks),
  };
}
