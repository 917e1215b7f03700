import { t } from '@lingui/core/macro';

import { describeLeftOut, namesOf } from '../../words/crew';
import { earlierWords } from '../../words/earlier';
import { describePunch, describeRejection } from '../../words/flags';
import { formatDateTime, formatDuration } from '../../words/format';
import { noticeOfAnswer } from '../../words/requests';

// A Banner's props for what Home asks or tells. A short screen shows a `lead`, but no `text`.

const notCounted = (punch, { calendar, today }) => ({
  tone: 'amber',
  title: describePunch(punch, calendar, today),
  lead: describeRejection(punch),
});

/** For the trouble of the last action; see homeActions.js. */
export const bannerOfTrouble = ({ failure, leftOut }) =>
  failure
    ? { tone: 'red', lead: failure }
    : {
        tone: 'amber',
        icon: 'people',
        title: t`That tap left someone out`,
        lead: describeLeftOut(leftOut),
      };

/** For useShift's `question`. The big button is already the likeliest answer. */
export function bannerOfLongShift({ end, clockIn, isOverdue, canResume }, home) {
  const { actions, calendar, isOwn, canStart } = home;
  const when = formatDateTime(end.start, calendar);
  const finished = { title: earlierWords().clock_out.says, onPress: actions.askForEnd };
  const carryOn = canResume && {
    title: t`Still working`,
    onPress: () => actions.sayStillWorking(true),
  };
  if (clockIn) return { ...notCounted(clockIn, home), otherAction: carryOn };
  const asked = { tone: 'amber', lead: t`You clocked in ${when}.`, action: finished };
  if (!isOwn) {
    const lead = t`Their shift began ${when}.`;
    const action = { ...finished, title: t`They finished earlier` };
    return { ...asked, title: t`Is the crew still working?`, lead, action };
  }
  if (isOverdue) {
    return { ...asked, title: t`Your last shift has no clock-out`, otherAction: carryOn };
  }
  const startAnew = { title: t`New shift`, onPress: () => actions.tap('clock_in') };
  return { ...asked, title: t`Are you still working?`, otherAction: canStart && startAnew };
}

export function bannerOfResumed({ resumed, standing }, { actions, calendar }) {
  const when = formatDateTime(standing.start, calendar);
  return {
    tone: 'amber',
    icon: 'moon',
    title: t`Continuing your shift`,
    lead: t`It began ${when}, and counts in full once you end it.`,
    action: resumed.canUndo && { title: t`Undo`, onPress: () => actions.sayStillWorking(false) },
  };
}

const longBreak = (title, text, { actions }) => ({
  tone: 'amber',
  icon: 'cafe-outline',
  title,
  text,
  action: {
    title: t`It ended earlier`,
    onPress: () => actions.openSheet({ name: 'earlier', option: 'break_end' }),
  },
});

/** For each kind of question in homeQuestions.js. */
export const BANNERS = {
  left_behind: ({ people }, { actions }) => ({
    tone: 'amber',
    icon: 'people',
    title: t`Still on the clock`,
    lead: namesOf(people),
    action: { title: t`Clock them out`, onPress: () => actions.open('crew') },
  }),
  unled: () => ({
    tone: 'red',
    icon: 'people',
    title: t`Not counted for your crew`,
    lead: t`You no longer led a crew when you tapped. Tell an admin their times.`,
  }),
  not_counted: ({ punch }, home) => ({
    ...notCounted(punch, home),
    tone: 'red',
    action: home.canStart && {
      title: t`Enter the time`,
      onPress: () => home.actions.open('earlier'),
    },
  }),
  wrong_clock({ steps }, { calendar, today, actions }) {
    const punch = describePunch(steps[0].punch, calendar, today);
    return {
      tone: 'amber',
      icon: 'time-outline',
      title: t`Check this phone's clock`,
      lead: t`${punch} was dated ahead of it, so later taps add no hours.`,
      action: {
        title: t`Mend the times`,
        onPress: () => actions.openSheet({ name: 'wrongClock', steps }),
      },
    };
  },
  other_site: ({ site: { id, name: siteName } }, { actions }) => ({
    icon: 'location-outline',
    title: t`You seem to be at ${siteName}. Change?`,
    action: { title: t`Change`, onPress: () => actions.setSite({ siteId: id }) },
  }),
  running_long({ start, end }, { actions, calendar }) {
    const when = formatDateTime(start, calendar);
    return {
      tone: 'amber',
      title: t`Are you still working?`,
      lead: t`You clocked in ${when}.`,
      action: { title: earlierWords().clock_out.says, onPress: () => actions.askForEnd({ end }) },
    };
  },
  ended_long({ start, minutes, usualMin, within }, { actions, calendar }) {
    const when = formatDateTime(start, calendar);
    const [length, usualLength] = [minutes, usualMin].map((each) => formatDuration(each));
    return {
      tone: 'amber',
      title: t`Was that shift ${length} long?`,
      lead: t`It began ${when}. Yours are mostly ${usualLength} or less.`,
      action: {
        title: earlierWords().clock_out.says,
        onPress: () => actions.openSheet({ name: 'earlierEnd', start, within }),
      },
    };
  },
  running_break({ minutes }, home) {
    const length = formatDuration(minutes);
    return longBreak(t`Still on a break after ${length}?`, t`A break this long is not paid.`, home);
  },
  ended_break({ minutes }, home) {
    const length = formatDuration(minutes);
    return longBreak(t`Was your break ${length} long?`, t`None of it is paid.`, home);
  },
  answer({ request }, { openDay }) {
    const { text, ...notice } = noticeOfAnswer(request);
    const action = { title: t`See the day`, onPress: () => openDay(request.date) };
    return { ...notice, lead: text, action };
  },
};
