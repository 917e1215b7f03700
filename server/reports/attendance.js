import { hundredthsOf, shareEarlyAndOvertime, totalsOf, VAGUE_FIX_OVER_M } from '#rules';

import { calendarOf } from '../queries/calendars.js';
import { readTeamDays } from '../queries/teamDays.js';
import { column, decimalColumn, totalRowOf, NO_SITE_NAME } from './columns.js';
import { readVehicleNames } from './scope.js';

const DURATIONS = ['break', 'worked', 'early', 'overtime'];
const PAID = DURATIONS.slice(1);
const durationColumn = (title) => column(title, 'minutes');
const minutesOf = (part, names) => names.map((name) => part[`${name}Min`]);

const COLUMNS = [
  column('date', 'date'),
  column('member', 'text'),
  column('site', 'text'),
  column('vehicle', 'text'),
  column('in', 'dateTime'),
  column('out', 'dateTime'),
  ...DURATIONS.map(durationColumn),
  column('punch location', 'position'),
  column('distance', 'number'),
];
const NOTE = column('note', 'text', { width: 60 });

const TOTALS = {
  name: 'Totals',
  isSummary: true,
  columns: [
    column('member', 'text'),
    column('days', 'number'),
    ...DURATIONS.map(durationColumn),
    column('of which travel', 'minutes', { width: 16 }),
    ...PAID.map(decimalColumn),
  ],
};

// Five decimals are about a metre.
const positionOf = ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

const positionWithAccuracyOf = (fix) =>
  fix.accuracyM > VAGUE_FIX_OVER_M
    ? `${positionOf(fix)} ±${Math.round(fix.accuracyM)} m`
    : positionOf(fix);

/** The location and distance of a row: its one fix, or `in; out` for two. */
function fixCellsOf({ clockInFix, clockOutFix }, describe) {
  const fixes = [clockInFix, clockOutFix].filter(Boolean);
  if (fixes.length === 0) return [null, null];
  const withWhose = (fix) =>
    fix.byName ? `${describe(fix)} (${fix.byName}'s phone)` : describe(fix);
  const distances = fixes.map(({ distanceM }) => distanceM);
  const isPair = fixes.length === 2 && distances.some((metres) => metres !== null);
  return [fixes.map(withWhose).join('; '), isPair ? distances.join('; ') : distances[0]];
}

function totalsRowOf(name, days) {
  const totals = totalsOf(days.flatMap(({ segments }) => segments));
  const minutes = minutesOf(totals, [...DURATIONS, 'travel']);
  const hours = minutesOf(totals, PAID).map(hundredthsOf);
  return { cells: [name, days.length, ...minutes, ...hours] };
}

/** A row for each segment, by member and then by time; then each member's totals. */
export async function* attendanceParts(db, scope) {
  const { format, isEverySite } = scope;
  const calendar = calendarOf(scope.org);
  const siteNames = new Map(scope.sites.map(({ id, name }) => [id, name]));
  const vehicleNames = await readVehicleNames(db, scope.org.id);
  const clockTime = (instant) => instant && calendar.dateTimeOf(Date.parse(instant));
  // Programs read a CSV file's positions.
  const describeFix = format === 'csv' ? positionOf : positionWithAccuracyOf;
  // A note is about the whole day, so it stays out of one client's file.
  const withNotes = format === 'xlsx' && isEverySite;
  const table = { name: 'Attendance', columns: withNotes ? [...COLUMNS, NOTE] : COLUMNS };

  const atChosenSites = (day) => ({
    ...day,
    segments: shareEarlyAndOvertime(day.segments).filter(({ siteId }) => siteNames.has(siteId)),
  });

  function rowOf(member, date, segment) {
    const site = siteNames.get(segment.siteId) ?? NO_SITE_NAME;
    return {
      cells: [
        date,
        member.name,
        segment.kind === 'travel' ? `Travel to ${site}` : site,
        vehicleNames.get(segment.vehicleId) ?? null,
        clockTime(segment.start),
        clockTime(segment.end),
        ...minutesOf(segment, DURATIONS),
        ...fixCellsOf(segment, describeFix),
      ],
    };
  }

  function rowsOf(member, { date, segments, note }) {
    const rows = segments.map((segment) => rowOf(member, date, segment));
    if (!note) return rows;
    rows[0] ??= { kind: 'note', cells: [date, member.name] };
    rows[0].cells[COLUMNS.length] = note;
    return rows;
  }

  yield { table, rows: [] };
  const totals = [];
  for await (const { member, days: wholeDays } of readTeamDays(db, { ...scope, withNotes })) {
    const days = isEverySite ? wholeDays : wholeDays.map(atChosenSites);
    const worked = days.filter(({ segments }) => segments.length > 0);
    if (worked.length > 0) totals.push(totalsRowOf(member.name, worked));
    const rows = days.flatMap((day) => rowsOf(member, day));
    if (rows.length > 0) yield { table, rows };
  }
  yield { table: TOTALS, rows: totals.length > 0 ? [...totals, totalRowOf(totals)] : [] };
}
