import { CLOCK_TOLERANCE, flagKindOf, VAGUE_FIX_OVER_M } from '@team-attendance/rules';

import { formatDateTime, formatDistance, formatTime } from './format';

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

export const describeBreak = (pause, clock) =>
  pause.isPaid ? `Paid break ${describeSpan(pause, clock)}` : `Break ${describeSpan(pause, clock)}`;

/** Whose record a version of a day is (see `versionsOf`). `owner` is the day's member. */
export function titleOfVersion({ maker, byName }, { isOwn, name }) {
  if (maker === 'admin') return 'As an admin entered it';
  return maker === 'member' && isOwn ? 'As you punched it' : `As ${byName ?? name} punched it`;
}

export const describeLeadsPosition = (byName) => `Position of ${byName}'s phone`;

export function describeFix(name, { distanceM, accuracyM }) {
  const place =
    distanceM === null ? 'location recorded' : `${formatDistance(distanceM)} from the site`;
  const isRough = accuracyM > VAGUE_FIX_OVER_M;
  return `${name} ${place}${isRough ? `, good only to ${formatDistance(Math.round(accuracyM))}` : ''}`;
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
    punch.relabelledLateAt && `Relabelled on ${formatDateTime(punch.relabelledLateAt, calendar)}.`,
    punch.byName && `Punched by ${punch.byName}.`,
    punch.source === 'widget' && 'Made on the widget.',
    punch.source === 'correction' && 'Added by an admin.',
    originalDeviceTime && `Originally ${time(originalDeviceTime)}.`,
    editReason && `Reason: ${editReason}`,
  ].filter(Boolean);
}
