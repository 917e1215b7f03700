import { SHIFT_LAPSES_AFTER } from '@team-attendance/rules';

import { colors, radii, sizes, spacing, typography } from '../constants/theme';
import { SETTLE_MS } from '../taps/createTaps';
import { settingsOf } from '../words/dateFormats';
import { describeClockIn, statusWords } from '../words/punches';
import { faceOf, situationOf, widgetWords } from './faces';

const LOOK = {
  ground: colors.navy,
  text: colors.onDark,
  detail: colors.onDarkDetail,
  titleSize: typography.title.fontSize,
  labelSize: typography.strong.fontSize,
  noteSize: typography.detail.fontSize,
  gap: spacing.sm,
  radius: radii.control,
  buttonHeight: sizes.target,
};

// Over a year of daylight saving, should the app stay closed.
const OFFSETS_AHEAD = 4;

function ownPart({ status, profile, standing, calendar, hours, isWaiting, hasCrew }, now) {
  return {
    userId: profile.member.userId,
    memberId: profile.member.id,
    standing,
    overdueAfter: hours.limitsOf(now).overdueAt - now,
    isWaiting,
    hasCrew,
    faces: Object.fromEntries(
      Object.keys(statusWords()).map((each) => [
        each,
        faceOf(each, { profile, standing, hasCrew }),
      ]),
    ),
    offsets: calendar.offsetsFrom(now - SHIFT_LAPSES_AFTER, OFFSETS_AHEAD),
    // Unused by the widget, but a changed status changes the board, which makes iOS redraw at midnight.
    status,
  };
}

/** All that `IosWidget` needs to show any status and take taps while the app is closed. */
export function boardOf(engine, now) {
  const situation = situationOf(engine, now);
  return {
    look: LOOK,
    // The widget has no catalog, and fills in the time of a clock-in that it took itself.
    words: { ...widgetWords(), clockedIn: describeClockIn('{time}') },
    clock: settingsOf('time'),
    limits: { settle: SETTLE_MS },
    own: situation && ownPart(situation, now),
  };
}
