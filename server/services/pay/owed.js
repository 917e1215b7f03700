import { addDays, FIRST_DATE, isAnyPay, payLess, sumOfPay } from '#rules';

import { listDayChanges, readBookmark, readOpening, readPaid } from '../../queries/paid.js';
import { readOpenPayDays, readPayDays, readPayDaysOn } from '../../queries/payDays.js';

// Owed = what the days hold now, less what has been paid. Only days that can differ are read. Each run
// leaves its members a `bookmark`, `{through, version, left}`: all is paid up to `through`, except the
// days that have changed since the member's `version`, and those that the run `left`. For each of those
// dates, `left` says whether a run has covered it. Undoing a run brings back the bookmark before it.

const later = (a, b) => (a > b ? a : b);

/** The member's opening (see queries/paid.js) for a first run `from` a date, made now. */
export async function openingNow(db, terms, from) {
  const days = await readOpenPayDays(db, terms, from);
  const openDays = Object.fromEntries(days.map((day) => [day.date, sumOfPay([day])]));
  return { version: terms.member.version, openDays };
}

/** The dates before `firstNew` that may differ from what was paid for them, in order. */
async function datesToRecheck(db, memberId, { bookmark, opening, firstNew }) {
  const changes = await listDayChanges(db, memberId, bookmark.version);
  const left = bookmark.through ? bookmark.left : (opening?.openDays ?? {});
  const dates = new Set([...changes.map(({ date }) => date), ...Object.keys(left)]);
  return [...dates].filter((date) => date < firstNew).sort();
}

async function owedOn(db, terms, dates, start) {
  if (dates.length === 0) return [];
  const range = { from: dates[0], to: dates.at(-1) };
  const days = await readPayDaysOn(db, terms, dates);
  const paidFor = await readPaid(db, { memberId: terms.member.id, ...start }, range);
  return days.map((day) => ({ ...day, ...payLess(day, paidFor(day)) }));
}

/**
 * What a run `through` a date owes `terms.member`, whose `version` was read before this: its `lines`,
 * the dates that are `running`, and the `next` bookmark. `from` is that of the team's first run.
 */
export async function owedTo(db, terms, { from, through, bookmark, opening }) {
  const { id, version } = terms.member;
  const covered = bookmark.through ?? '';
  const firstNew = later(covered ? addDays(covered, 1) : FIRST_DATE, opening ? from : '');
  const isCovered = (date) => bookmark.left[date] ?? (date <= covered || date < from);

  const dates = await datesToRecheck(db, id, { bookmark, opening, firstNew });
  const due = dates.filter((date) => date <= through);
  const days = [
    ...(await owedOn(db, terms, due, { from, opening })),
    ...(await readPayDays(db, terms, { from: firstNew, to: through })),
  ];
  const running = days.filter(({ isRunning }) => isRunning).map(({ date }) => date);
  const left = [...running, ...dates.slice(due.length)].map((date) => [date, isCovered(date)]);
  return {
    lines: days
      .filter((day) => !day.isRunning && isAnyPay(day))
      .map(({ date, isRunning, ...owed }) => ({ date, ...owed, isAdjustment: isCovered(date) })),
    running,
    next: { through: later(covered, through), version, left: Object.fromEntries(left) },
  };
}

/** For a member's own phone: `{paidThrough, adjustments}`, or null before their first run. */
export async function readOwnPay(db, terms) {
  const { bookmark, from } = await readBookmark(db, terms.member.id);
  if (!bookmark.through) return null;
  const opening = await readOpening(db, terms.member.id);
  const { lines } = await owedTo(db, terms, { from, through: bookmark.through, bookmark, opening });
  const [unpaid] = Object.keys(bookmark.left)
    .filter((date) => !bookmark.left[date])
    .sort();
  return {
    paidThrough: unpaid ? addDays(unpaid, -1) : bookmark.through,
    adjustments: lines.filter((line) => line.isAdjustment).map(({ isAdjustment, ...line }) => line),
  };
}
