import { NO_SITE_NAME, totalsOf } from '#rules';

import { calendarOf } from '../queries/calendars.js';
import { readTeamDays } from '../queries/teamDays.js';
import { column } from './columns.js';
import { readVehicleNames } from './scope.js';

const DURATIONS = ['break', 'worked', 'early', 'overtime'];
const durationColumn = (title) => column(title, 'minutes');
const durationsOf = (part) => DURATIONS.map((name) => part[`${name}Min`]);

const ROWS = {
  name: 'Attendance',
  columns: [
    column('date', 'date'),
    column('member', 'text'),
    column('site', 'text'),
    column('vehicle', 'text'),
    column('in', 'dateTime'),
    column('out', 'dateTime'),
    ...DURATIONS.map(durationColumn),
    column('punch location', 'position'),
    column('distance', 'number'),
  ],
};

const TOTALS = {
  name: 'Totals',
  isSummary: true,
  columns: [
    column('member', 'text'),
    column('days', 'number'),
    ...DURATIONS.map(durationColumn),
    column('of which travel', 'minutes', { width: 16 }),
  ],
};

// Five decimals are about a metre.
const positionOf = ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

/** The location and distance of a row: its one fix, or `in; out` for two. */
function fixCellsOf({ clockInFix, clockOutFix }) {
  const fixes = [clockInFix, clockOutFix].filter(Boolean);
  if (fixes.length === 0) return [null, null];
  const distances = fixes.map(({ distanceM }) => distanceM);
  const isPair = fixes.length === 2 && distances.some((metres) => metres !== null);
  return [fixes.map(positionOf).join('; '), isPair ? distances.join('; ') : distances[0]];
}

function totalsRowOf(name, days) {
  const totals = totalsOf(days.flatMap(({ segments }) => segments));
  return { cells: [name, days.length, ...durationsOf(totals), totals.travelMin] };
}

function teamRowOf(memberRows) {
  const sumAt = (at) => memberRows.reduce((sum, { cells }) => sum + cells[at], 0);
  return { kind: 'total', cells: TOTALS.columns.map((_, at) => (at === 0 ? 'Total' : sumAt(at))) };
}

/** A row for each segment, by member and then by time; then each member's totals. */
export async function* attendanceParts(db, scope) {
  const calendar = calendarOf(scope.org);
  const siteNames = new Map(scope.sites.map(({ id, name }) => [id, name]));
  const vehicleNames = await readVehicleNames(db, scope.org.id);
  const isWanted = ({ siteId }) => scope.isEverySite || siteNames.has(siteId);
  const clockTime = (instant) => instant && calendar.dateTimeOf(Date.parse(instant));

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
        ...durationsOf(segment),
        ...fixCellsOf(segment),
      ],
    };
  }

  yield { table: ROWS, rows: [] };
  const totals = [];
  for await (const { member, days: allDays } of readTeamDays(db, scope)) {
    const days = allDays
      .map(({ date, segments }) => ({ date, segments: segments.filter(isWanted) }))
      .filter(({ segments }) => segments.length > 0);
    if (days.length === 0) continue;
    totals.push(totalsRowOf(member.name, days));
    const rows = days.flatMap(({ date, segments }) => segments.map((s) => rowOf(member, date, s)));
    yield { table: ROWS, rows };
  }
  yield { table: TOTALS, rows: totals.length > 0 ? [...totals, teamRowOf(totals)] : [] };
}
