import { hundredthsOf, refuseInput } from '#rules';

import { listMembers } from '../queries/members.js';
import { readRunRow, withMembers } from '../queries/payRuns.js';
import { column, totalRowOf } from './columns.js';
import { withDistinctNames } from './scope.js';

const WHO = [column('payroll id', 'text', { width: 16 }), column('member', 'text')];

const HOURS = [
  'regular hours',
  'overtime hours',
  'total hours',
  'of which early',
  'of which adjustments',
];

const PEOPLE = {
  name: 'Pay run',
  columns: [...WHO, ...HOURS.map((title) => column(title, 'decimal', { width: 20, inCsv: true }))],
};

// Minutes are plain numbers here, since Excel cannot show a negative duration.
const LINES = {
  name: 'Lines',
  isSummary: true,
  columns: [
    ...WHO,
    column('date', 'date'),
    ...['worked', 'overtime', 'early'].map((name) =>
      column(`${name} (minutes)`, 'number', { width: 19 }),
    ),
    column('adjustment', 'text', { width: 13 }),
  ],
};

/** A run's file comes from what the run stored. Namesakes differ by when they joined, which never changes. */
export async function readPayRunScope(db, orgId, { payRunId }) {
  if (!payRunId) refuseInput('export:no_pay_run');
  const row = await readRunRow(db, orgId, payRunId);
  const run = await withMembers(db, row);
  const joined = new Map((await listMembers(db, orgId)).map(({ id, joinedAt }) => [id, joinedAt]));
  const members = withDistinctNames(
    run.members,
    ({ displayName }) => displayName,
    ({ memberId, payrollId }) =>
      !payrollId && `joined ${joined.get(memberId).slice(0, 16).replace('T', ' ')}`,
  );
  const firstDates = members.flatMap(({ lines }) => lines.find((line) => !line.isAdjustment) ?? []);
  const [from] = [...firstDates.map(({ date }) => date), run.through].sort();
  return { from, to: run.through, run: row, members };
}

export function payRunHeading({ from, to, run: { number, teamName, timeZone, createdAt } }) {
  // Swedish writes dates and times as the reports do.
  const made = new Date(createdAt).toLocaleString('sv', { timeZone }).slice(0, 16);
  return {
    title: `Pay run ${number}, ${from} to ${to}`,
    places: [],
    subtitle: `${teamName} · made ${made} (${timeZone})`,
  };
}

function personRowOf({ payrollId, name, workedMin, overtimeMin, earlyMin, adjustedMin }) {
  const [total, overtime] = [workedMin, overtimeMin].map(hundredthsOf);
  const parts = [earlyMin, adjustedMin].map(hundredthsOf);
  return { cells: [payrollId, name, total - overtime, overtime, total, ...parts] };
}

const lineRowOf = (
  { payrollId, name },
  { date, workedMin, overtimeMin, earlyMin, isAdjustment },
) => ({
  cells: [payrollId, name, date, workedMin, overtimeMin, earlyMin, isAdjustment ? 'yes' : null],
});

/** A row for each person, and then their lines. */
export function* payRunParts(db, { members }) {
  const people = members.map(personRowOf);
  yield { table: PEOPLE, rows: [...people, totalRowOf(people, WHO.length)] };
  for (const member of members) {
    yield { table: LINES, rows: member.lines.map((line) => lineRowOf(member, line)) };
  }
}
