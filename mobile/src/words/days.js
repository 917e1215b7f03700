import { CLOCK_TOLERANCE, flagKindOf } from '@team-attendance/rules';

import { formatDateTime, formatDistance, formatTime } from './format';
import { PUNCH_WORDS } from './punches';

/** "08:00 – 12:30". One with no `end` runs until "now", or else to a clock-out that never came. */
export function describeSpan({ start, end }, { calendar, date, isRunning }) {
  const openEnd = isRunning ? 'now' : 'no clock-out';
  const time = (instant) => formatTime(instant, calendar, date);
  return `${time(start)} – ${end ? time(end) : openEnd}`;
}

export const describeDaySpan = (day, calendar, isRunning) =>
  day.clockInAt &&
  describeSpan(
    { start: day.clockInAt, end: day.clockOutAt },
    { calendar, date: day.date, isRunning },
  );

export function describeFix(name, { distanceM }) {
  return distanceM === null
    ? `${name} location recorded`
    : `${name} ${formatDistance(distanceM)} from the site`;
}

/** What is unusual about a punch, a sentence each. */
export function notesOnPunch(punch, calendar, date) {
  const { tappedAt, deviceTime, originalDeviceTime, receiptFlags, serverTime, editReason } = punch;
  const time = (instant) => formatTime(instant, calendar, date);
  const tapGap = Math.abs(Date.parse(tappedAt) - Date.parse(originalDeviceTime ?? deviceTime));
  return [
    tapGap > CLOCK_TOLERANCE && `Tapped when the phone's clock read ${time(tappedAt)}.`,
    receiptFlags?.includes('clock_skew') && flagKindOf('clock_skew').detail,
    receiptFlags?.includes('late_arrival') &&
      `Reached the server on ${formatDateTime(serverTime, calendar)}.`,
    punch.source === 'widget' && 'Made on the widget.',
    punch.source === 'correction' && 'Added by an admin.',
    originalDeviceTime && `Originally ${time(originalDeviceTime)}.`,
    editReason && `Reason: ${editReason}`,
  ].filter(Boolean);
}

function differences(before, after, { calendar, date, siteOf, vehicleName }) {
  const wordings = {
    deviceTime: ['Time', (instant) => formatTime(instant, calendar, date)],
    siteId: ['Site', (id) => siteOf(id).name],
    vehicleId: ['Vehicle', (id) => vehicleName(id) ?? 'None'],
    workType: ['Work type', (name) => name ?? 'None'],
  };
  return Object.entries(wordings)
    .filter(([key]) => (before[key] ?? null) !== (after[key] ?? null))
    .map(([key, [noun, word]]) => `${noun}: ${word(before[key])} → ${word(after[key])}`);
}

/** An entry of a day's history of changes, as `{title, lines}`. */
export function describeChange({ op, punchType, before, after }, context) {
  if (op === 'accept') {
    return { title: 'Flag accepted', lines: after.flags.map((flag) => flagKindOf(flag).title) };
  }
  const name = PUNCH_WORDS[punchType];
  if (op === 'add' || op === 'void') {
    const { deviceTime, siteId } = op === 'add' ? after : before;
    const time = formatTime(deviceTime, context.calendar, context.date);
    return {
      title: `${name} at ${time} ${op === 'add' ? 'added' : 'voided'}`,
      lines: siteId ? [context.siteOf(siteId).name] : [],
    };
  }
  const title = `${name} ${op === 'edit' ? 'corrected' : 'relabelled'}`;
  return { title, lines: differences(before, after, context) };
}
