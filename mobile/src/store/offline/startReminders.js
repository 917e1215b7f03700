import { Mutex } from 'async-mutex';
import { REMINDER_IDS, remindersFor } from '@team-attendance/rules';

import { reportError } from '../../platform/crashReports';
import { repeatedOnLanguage } from '../../platform/language';
import { cancelReminder, setReminder } from '../../platform/reminders';
import { leadingLogOf } from '../../taps/crew';
import { watchDevice } from '../../account/watchDevice';
import { reminderTexts } from '../../words/reminders';

function wantedBy(engine) {
  const state = engine?.getState();
  if (!state?.profile.member || !state.prefs.reminders) return {};
  const { standing, hours } = leadingLogOf(state, Date.now());
  return remindersFor(standing, hours);
}

/**
 * Keeps the phone's reminders in step with the member's punches, from the app, a widget or another
 * phone. Call it as the bundle loads, so that it also runs when only a widget has woken the app.
 */
export function startReminders(device) {
  const turns = new Mutex();
  // Each id's instant `at`, or null for none, and its `words`. What an earlier launch left behind is unknown.
  const held = {};

  async function follow() {
    const wanted = wantedBy(device.getState().engine);
    for (const id of REMINDER_IDS) {
      const at = wanted[id] ?? null;
      const text = reminderTexts()[id];
      const words = JSON.stringify(text);
      const isAhead = at > Date.now();
      if (at === held[id]?.at && !(isAhead && words !== held[id].words)) continue;
      // One that fell due while the app was closed is on show, or about to be.
      const isDue = at !== null && !isAhead && held[id] === undefined;
      if (!isDue) await cancelReminder(id);
      if (at > Date.now()) await setReminder(id, at, text);
      held[id] = { at, words };
    }
  }

  watchDevice(
    device,
    repeatedOnLanguage(() =>
      turns.runExclusive(follow).catch((error) => reportError(error, 'reminders')),
    ),
  );
}
