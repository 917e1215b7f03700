import { datesIn, sumOfPay } from '@team-attendance/rules';

const keyOf = ({ memberId, date }) => `${memberId} ${date}`;

const byMember = (list) => new Map(list.map((each) => [each.memberId, each]));

/** The lines that a timesheet of `range` has no cell for: adjustments, and unpaid days before it. */
export const isBesideSheet = (line, range) => line.isAdjustment || line.date < range.from;

/** The dates `{from, to}` on which a member could have worked with a phone that has been silent since. */
function silenceOf(member, phone, calendar) {
  if (!phone) return null;
  const dateOf = (instant) => calendar.dateOf(Date.parse(instant));
  return {
    from: dateOf(phone.lastSeenAt ?? member.joinedAt),
    to: member.deactivatedAt && dateOf(member.deactivatedAt),
  };
}

/**
 * A row for each person in a `preview` of a pay run, and for each other active one of `members`.
 * `check` comes from `checkOf`. A row's `cellsIn(week)` are `{date, kind, line, isMarked}`, where the
 * kind is `worked`, `running`, `paid`, `unknown`, `empty` or, after the run's end, `ahead`.
 */
export function timesheetRows({ preview, check, members, calendar }) {
  const [owed, paid, phones] = [preview.members, preview.paid, check.silent].map(byMember);
  const running = new Set(preview.running.map(keyOf));
  const marks = [check.requests, check.flagged, check.uncounted, check.long].flat();
  const marked = new Set(marks.map(keyOf));
  const hasJoined = ({ joinedAt }) => calendar.dateOf(Date.parse(joinedAt)) <= preview.through;

  function rowOf(member) {
    const memberId = member.id;
    const pay = owed.get(memberId);
    const ordinary = (pay?.lines ?? []).filter((line) => !line.isAdjustment);
    const lines = new Map(ordinary.map((line) => [line.date, line]));
    const silence = silenceOf(member, phones.get(memberId), calendar);

    function kindOn(date) {
      if (date > preview.through) return 'ahead';
      if (running.has(keyOf({ memberId, date }))) return 'running';
      if (lines.has(date)) return 'worked';
      if (date <= (paid.get(memberId)?.through ?? '')) return 'paid';
      return silence && date >= silence.from && date <= (silence.to ?? date) ? 'unknown' : 'empty';
    }

    return {
      memberId,
      totals: pay ?? { ...sumOfPay([]), adjustedMin: 0 },
      totalsIn: ({ from, to }) =>
        sumOfPay(ordinary.filter(({ date }) => date >= from && date <= to)),
      cellsIn: (week) =>
        datesIn(week).map((date) => ({
          ...{ date, kind: kindOn(date), line: lines.get(date) },
          isMarked: marked.has(keyOf({ memberId, date })),
        })),
    };
  }

  return members
    .filter((member) => owed.has(member.id) || (member.active && hasJoined(member)))
    .sort((a, b) => a.displayName.localeCompare(b.displayName))
    .map(rowOf);
}
