import { describeLeftOut, namesOf } from '../../words/crew';
import { EARLIER_WORDS } from '../../words/earlier';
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
        title: 'That tap left someone out',
        lead: describeLeftOut(leftOut),
      };

/** For useShift's `question`. The big button is already the likeliest answer. */
export function bannerOfLongShift({ end, clockIn, isOverdue, canResume }, home) {
  const { actions, calendar, isOwn, canStart } = home;
  const began = formatDateTime(end.start, calendar);
  const finished = { title: EARLIER_WORDS.clock_out.says, onPress: actions.askForEnd };
  const carryOn = canResume && {
    title: 'Still working',
    onPress: () => actions.sayStillWorking(true),
  };
  if (clockIn) return { ...notCounted(clockIn, home), otherAction: carryOn };
  const asked = { tone: 'amber', lead: `You clocked in ${began}.`, action: finished };
  if (!isOwn) {
    const lead = `Their shift began ${began}.`;
    const action = { ...finished, title: 'They finished earlier' };
    return { ...asked, title: 'Is the crew still working?', lead, action };
  }
  if (isOverdue) {
    return { ...asked, title: 'Your last shift has no clock-out', otherAction: carryOn };
  }
  const startAnew = { title: 'New shift', onPress: () => actions.tap('clock_in') };
  return { ...asked, title: 'Are you still working?', otherAction: canStart && startAnew };
}

export const bannerOfResumed = ({ resumed, standing }, { actions, calendar }) => ({
  tone: 'amber',
  icon: 'moon',
  title: 'Continuing your shift',
  lead: `It began ${formatDateTime(standing.start, calendar)}, and counts in full once you end it.`,
  action: resumed.canUndo && { title: 'Undo', onPress: () => actions.sayStillWorking(false) },
});

const longBreak = (title, text, { actions }) => ({
  tone: 'amber',
  icon: 'cafe-outline',
  title,
  text,
  action: {
    title: 'It ended earlier',
    onPress: () => actions.openSheet({ name: 'earlier', option: 'break_end' }),
  },
});

/** For each kind of question in homeQuestions.js. */
export const BANNERS = {
  left_behind: ({ people }, { actions }) => ({
    tone: 'amber',
    icon: 'people',
    title: 'Still on the clock',
    lead: namesOf(people),
    action: { title: 'Clock them out', onPress: () => actions.open('crew') },
  }),
  not_counted: ({ punch }, home) => ({
    ...notCounted(punch, home),
    tone: 'red',
    action: home.canStart && {
      title: 'Enter the time',
      onPress: () => home.actions.open('earlier'),
    },
  }),
  wrong_clock: ({ steps }, { calendar, today, actions }) => ({
    tone: 'amber',
    icon: 'time-outline',
    title: "Check this phone's clock",
    lead: `${describePunch(steps[0].punch, calendar, today)} was dated ahead of it, so later taps add no hours.`,
    action: {
      title: 'Mend the times',
      onPress: () => actions.openSheet({ name: 'wrongClock', steps }),
    },
  }),
  other_site: ({ site }, { actions }) => ({
    icon: 'location-outline',
    title: `You seem to be at ${site.name}. Change?`,
    action: { title: 'Change', onPress: () => actions.setSite({ siteId: site.id }) },
  }),
  running_long: ({ start, end }, { actions, calendar }) => ({
    tone: 'amber',
    title: 'Are you still working?',
    lead: `You clocked in ${formatDateTime(start, calendar)}.`,
    action: { title: EARLIER_WORDS.clock_out.says, onPress: () => actions.askForEnd({ end }) },
  }),
  ended_long: ({ start, minutes, usualMin, within }, { actions, calendar }) => ({
    tone: 'amber',
    title: `Was that shift ${formatDuration(minutes)} long?`,
    lead: `It began ${formatDateTime(start, calendar)}. Yours are mostly ${formatDuration(usualMin)} or less.`,
    action: {
      title: EARLIER_WORDS.clock_out.says,
      onPress: () => actions.openSheet({ name: 'earlierEnd', start, within }),
    },
  }),
  running_break: ({ minutes }, home) =>
    longBreak(
      `Still on a break after ${formatDuration(minutes)}?`,
      'A break this long is not paid.',
      home,
    ),
  ended_break: ({ minutes }, home) =>
    longBreak(`Was your break ${formatDuration(minutes)} long?`, 'None of it is paid.', home),
  answer({ request }, { openDay }) {
    const { text, ...notice } = noticeOfAnswer(request);
    const action = { title: 'See the day', onPress: () => openDay(request.date) };
    return { ...notice, lead: text, action };
  },
};
