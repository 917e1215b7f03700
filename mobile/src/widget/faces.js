import { t } from '@lingui/core/macro';
import {
  offeredTaps,
  remindersEndedBy,
  shownStandingOf,
  statusAfter,
  statusAt,
  TAPS,
} from '@team-attendance/rules';

import { colors, tones } from '../constants/theme';
import { crewOf, leadingLogOf } from '../taps/crew';
import { STATUS_TONES, statusWords, tapWords } from '../words/punches';

/** As in app.config.js. */
export const WIDGET_NAME = 'PunchWidget';

export const widgetWords = () => ({
  signedOut: t`Open the app to sign in`,
  overdue: t`Open the app to close your last shift`,
  withCrew: t`Open the app to punch for your crew`,
  waiting: t`Waiting to send`,
  uncollected: t`Saved. Open the app to send it now`,
  stale: t`Your status had changed. Check it and tap again`,
  notSaved: t`Not saved. Open the app to punch`,
});

const MAIN_BUTTON = { fill: colors.card, color: colors.navy };
const OTHER_BUTTON = { fill: colors.primary, color: colors.onDark };

/** How both widgets show a status: `{title, color, buttons: [{action, label, opens, next, ends, fill, color}]}`. */
export function faceOf(status, { profile, standing, hasCrew }) {
  const buttons = offeredTaps(status, profile)
    .filter((action) => TAPS[action].onWidget && !standing?.mustClose && !hasCrew)
    .map((action, index) => ({
      action,
      label: tapWords()[action],
      opens: Boolean(TAPS[action].opensShift),
      next: statusAfter(action),
      ends: remindersEndedBy(action),
      ...(index === 0 ? MAIN_BUTTON : OTHER_BUTTON),
    }));
  return { title: statusWords()[status], color: tones[STATUS_TONES[status]].bright, buttons };
}

/** What a widget needs to know at `now` (see `statusAt`), or null with nobody signed in to a team. */
export function situationOf(engine, now) {
  const state = engine?.getState();
  if (!state?.profile.member) return null;
  const { calendar, hours, ...log } = leadingLogOf(state, now);
  const standing = shownStandingOf(log, state.prefs);
  return {
    ...statusAt(standing, now, calendar.dateOf(now)),
    profile: state.profile,
    standing,
    calendar,
    hours,
    isWaiting: state.entries.some(({ punches }) => punches),
    // A widget could not say who a tap went for and who was left out, so it takes none for a crew.
    hasCrew: crewOf(state, now).companionIds.length > 0,
  };
}
