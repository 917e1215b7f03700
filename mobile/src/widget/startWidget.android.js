import { statusAfter } from '@team-attendance/rules';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { colors } from '../constants/theme';
import { reportError } from '../platform/crashReports';
import { loadLanguage, repeatedOnLanguage } from '../platform/language';
import { watchDevice } from '../account/watchDevice';
import { formatTime } from '../words/format';
import { describeClockIn } from '../words/punches';
import AndroidWidget from './AndroidWidget';
import { faceOf, situationOf, WIDGET_NAME, widgetWords } from './faces';

const viewOfNobody = () => ({
  title: 'Team Attendance',
  color: colors.onDark,
  clockIn: '',
  note: widgetWords().signedOut,
  buttons: [],
});

function viewOf(situation) {
  if (!situation) return viewOfNobody();
  const { status, clockInAt, overdueSince, isWaiting, hasCrew, profile, standing, calendar } =
    situation;
  return {
    ...faceOf(status, situation),
    clockIn: clockInAt ? describeClockIn(formatTime(clockInAt, calendar)) : '',
    note:
      [hasCrew && widgetWords().withCrew, isWaiting && widgetWords().waiting].find(Boolean) ?? '',
    notice: overdueSince ? widgetWords().overdue : null,
    shown: `${profile.member.id}/${standing?.lastPunchAt ?? 0}`,
  };
}

/**
 * Punches only for the member and the last punch that the button was drawn for. That also stops a
 * repeat, since Android runs a task again if it was cut short. Resolves with a notice, or null.
 */
async function punch(engine, action, { shown, madeAt }) {
  const situation = situationOf(engine, madeAt);
  const view = viewOf(situation);
  if (view.shown !== shown || !view.buttons.some((button) => button.action === action)) {
    return situation && situation.status !== statusAfter(action) ? widgetWords().stale : null;
  }
  return engine.tap({ action, source: 'widget', madeAt }).then(
    () => null,
    (error) => (error.code === 'not_allowed_now' ? widgetWords().stale : Promise.reject(error)),
  );
}

/** Answers the home screen's widgets, and keeps them in step with `device`. Call it as the bundle loads. */
export function startWidget(device) {
  const currentView = () => viewOf(situationOf(device.getState().engine, Date.now()));
  const draw = ({ height }, more) => <AndroidWidget {...currentView()} {...more} height={height} />;
  const report = (error) => reportError(error, 'widget');
  let drawn;
  let redrawing;

  registerWidgetTaskHandler(
    async ({ widgetAction, clickAction, clickActionData, widgetInfo, renderWidget }) => {
      if (widgetAction === 'WIDGET_DELETED') return;
      // The phone's language or clock may have changed since this process began.
      await loadLanguage();
      let notice = null;
      try {
        const engine = await device.openEngine();
        if (widgetAction === 'WIDGET_CLICK')
          notice = await punch(engine, clickAction, clickActionData);
      } catch (error) {
        report(error);
        notice = widgetWords().notSaved;
      }
      // A redraw that is under way would wipe the notice.
      await redrawing;
      // Drawn before sending: the task has 30 seconds, and a weak signal can take them all.
      renderWidget(draw(widgetInfo, notice && { notice }));
      await device.getState().engine?.sync();
    },
  );

  watchDevice(
    device,
    repeatedOnLanguage(() => {
      const view = JSON.stringify(currentView());
      if (view === drawn) return;
      drawn = view;
      redrawing = requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: draw }).catch(
        report,
      );
    }),
  );
}
