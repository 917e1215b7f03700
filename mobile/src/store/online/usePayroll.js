import {
  addDays,
  MAX_RANGE_DAYS,
  periodAfter,
  periodBefore,
  periodOf,
} from '@team-attendance/rules';
import { useState } from 'react';

import { useOwnStatus } from '../offline/useOwnTime';
import { useSession } from '../session/SessionContext';
import { usePayrollCheck } from './usePayrollCheck';
import { useNextPayRun } from './usePayRuns';

// Unpaid days from longer ago are listed beside the timesheet.
const MAX_SHEET_DAYS = 93;

const earliest = (...dates) => dates.sort()[0];
const latest = (...dates) => dates.sort().at(-1);

/** The timesheet's dates: the period, and any unpaid days before it. */
function rangeOf(period, { isFirst, from, members }) {
  const firstDates = members.flatMap(
    ({ lines }) => lines.find((line) => !line.isAdjustment)?.date ?? [],
  );
  const start = isFirst ? from : earliest(period.from, ...firstDates);
  return { from: latest(start, addDays(period.to, -MAX_SHEET_DAYS)), to: period.to };
}

/** The check also has to reach the run's oldest line. */
function rangeToCheck({ from }, { members, through }) {
  const oldest = earliest(from, ...members.map(({ lines }) => lines[0].date));
  return { from: latest(oldest, addDays(through, 1 - MAX_RANGE_DAYS)), to: through };
}

/**
 * What Payroll shows, given the team's `payRuns` and `paidThrough`. It opens on the latest `period` that
 * has ended and is not paid, or else the present one, and stays there whatever is paid meanwhile.
 */
export function usePayroll({ payRuns, paidThrough }) {
  const { org, calendar } = useSession();
  const { today } = useOwnStatus();
  const createdOn = calendar.dateOf(Date.parse(org.createdAt));
  const isUnpaid = ({ to }) => (paidThrough ? to > paidThrough : to >= createdOn);
  const [choice, setChoice] = useState(() => {
    const current = periodOf(today, org);
    const ended = periodBefore(current, org);
    return { date: (isUnpaid(ended) ? ended : current).from, memberIds: [] };
  });

  const period = periodOf(choice.date, org);
  const through = earliest(period.to, today);
  // Before its first run, a team may have been paid from attendance files. Only the office knows.
  const exportedThrough = payRuns.length === 0 ? paidThrough : null;
  const terms = { through, from: choice.from, memberIds: choice.memberIds };

  const previewQuery = useNextPayRun(terms);
  const preview = previewQuery.data;
  const range = preview && rangeOf(period, preview);
  const checked = preview && rangeToCheck(range, preview);
  const checkQuery = usePayrollCheck(checked, { enabled: Boolean(preview) });

  const stepTo = ({ from }) => setChoice({ date: from, memberIds: choice.memberIds });
  const [before, after] = [periodBefore(period, org), periodAfter(period, org)];
  return {
    ...{ period, range, terms, exportedThrough, previewQuery, checkQuery },
    hasEnded: period.to < today,
    stepBack: isUnpaid(before) ? () => stepTo(before) : undefined,
    stepOn: after.from <= today ? () => stepTo(after) : undefined,
    choose: (changes) => setChoice({ ...choice, ...changes }),
  };
}
