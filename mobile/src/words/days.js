import { t } from '@lingui/core/macro';
import { CLOCK_TOLERANCE, VAGUE_FIX_OVER_M } from '@team-attendance/rules';

import { wordReason } from './earlier';
import { wordsOfFlag } from './flagKinds';
import { formatDateTime, formatDistance, formatTime } from './format';

/** "08:00 – 12:30". One with no `end` runs until "now", or else to a clock-out that never came. */
export function describeSpan({ start, end }, { calendar, date, isRunning }) {
  const from = formatTime(start, calendar, date);
  if (end) return `${from} – ${formatTime(end, calendar, date)}`;
  return isRunning ? t`${from} – now` : t`${from} – no clock-out`;
}

export const describeDaySpan = (day, calendar, isRunning) =>
  day.clockInAt &&
  describeSpan(
    { start: day.clockInAt, end: day.clockOutAt },
    { calendar, date: day.date, isRunning },
  );

export function describeBreak(pause, clock) {
  const span = describeSpan(pause, clock);
  return pause.isPaid ? t`Paid break ${span}` : t`Break ${span}`;
}

/** Whose record a version of a day is (see `versionsOf`). `owner` is the day's member. */
export function titleOfVersion({ maker, byName }, { isOwn, name }) {
  if (maker === 'admin') return t`As an admin entered it`;
  const makerName = byName ?? name;
  return maker === 'member' && isOwn ? t`As you punched it` : t`As ${makerName} punched it`;
}

export const describeLeadsPosition = (byName) => t`Position of ${byName}'s phone`;

function describePlace(type, distanceM) {
  const isClockIn = type === 'clock_in';
  if (distanceM === null) {
    return isClockIn ? t`Clock-in location recorded` : t`Clock-out location recorded`;
  }
  const distance = formatDistance(distanceM);
  return isClockIn ? t`Clock-in ${distance} from the site` : t`Clock-out ${distance} from the site`;
}

function describeRoughness(accuracyM) {
  const accuracy = formatDistance(Math.round(accuracyM));
  return t({
    message: `good only to ${accuracy}`,
    comment: 'How exact a position is. It follows a comma.',
  });
}

/** Where a punch of `type`, a clock-in or a clock-out, was made. */
export const describeFix = (type, { distanceM, accuracyM }) =>
  [describePlace(type, distanceM), accuracyM > VAGUE_FIX_OVER_M && describeRoughness(accuracyM)]
    .filter(Boolean)
    .join(', ');

/** What is unusual about a punch, a sentence each. */
export function notesOnPunch(punch, calendar, date) {
  const { tappedAt, deviceTime, originalDeviceTime, receiptFlags, serverTime } = punch;
  const editReason = wordReason(punch.editReason);
  const time = (instant) => formatTime(instant, calendar, date);
  const tapGap = Math.abs(Date.parse(tappedAt) - Date.parse(originalDeviceTime ?? deviceTime));
  const tapTime = tapGap > CLOCK_TOLERANCE && time(tappedAt);
  const receivedOn = receiptFlags?.includes('late_arrival') && formatDateTime(serverTime, calendar);
  const relabelledOn = punch.relabelledLateAt && formatDateTime(punch.relabelledLateAt, calendar);
  const originalTime = originalDeviceTime && time(originalDeviceTime);
  const { byName } = punch;
  return [
    tapTime && t`Tapped when the phone's clock read ${tapTime}.`,
    receiptFlags?.includes('clock_skew') && wordsOfFlag('clock_skew').detail,
    receivedOn && t`Reached the server on ${receivedOn}.`,
    relabelledOn && t`Relabelled on ${relabelledOn}.`,
    byName && t`Punched by ${byName}.`,
    punch.source === 'widget' && t`Made on the widget.`,
    punch.source === 'correction' && t`Added by an admin.`,
    originalTime && t`Originally ${originalTime}.`,
    editReason && t`Reason: ${editReason}`,
  ].filter(Boolean);
}
