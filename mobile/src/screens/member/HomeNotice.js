import { StyleSheet, View } from 'react-native';

import { useJustChanged } from '../../components/home/useJustChanged';
import { Banner, useRoom } from '../../components/ui';
import { sizes, spacing } from '../../constants/theme';
import { hasMended, questionsOf } from '../../store/offline/homeQuestions';
import { dismiss, useDismissed } from '../../store/offline/useDismissed';
import { useLocationNotice } from '../../store/offline/useLocationNotice';
import { useNames } from '../../store/offline/useNames';
import { useOutbox } from '../../store/offline/useOutbox';
import { useReminders } from '../../store/offline/useReminders';
import { useShift } from '../../store/offline/useShift';
import { useSession } from '../../store/session/SessionContext';
import { describePunch } from '../../words/flags';
import { formatCount, formatDate, formatDuration, shorten } from '../../words/format';
import { countOf, reasonForWait } from '../../words/outbox';
import { REMINDER_WORDS } from '../../words/reminders';

// The whole of a reason is on its day. Here it must leave the buttons in view.
const MAX_QUOTED = 70;

const longBreak = (title, text, { openSheet }) => ({
  tone: 'amber',
  icon: 'cafe-outline',
  title,
  text,
  action: {
    title: 'It ended earlier',
    onPress: () => openSheet({ name: 'earlier', option: 'break_end' }),
  },
});

/** A Banner's props for each kind of question in homeQuestions.js. A short screen shows a `lead`, but no `text`. */
const BANNERS = {
  wrong_clock: ({ steps }, { calendar, today, openSheet }) => ({
    tone: 'amber',
    icon: 'time-outline',
    title: "Check this phone's clock",
    lead: `${describePunch(steps[0].punch, calendar, today)} was dated ahead of it, so later taps add no hours.`,
    action: { title: 'Mend the times', onPress: () => openSheet({ name: 'wrongClock', steps }) },
  }),
  other_site: ({ site }, { actions }) => ({
    icon: 'location-outline',
    title: `You seem to be at ${site.name}. Change?`,
    action: { title: 'Change', onPress: () => actions.setSite({ siteId: site.id }) },
  }),
  running_break: ({ minutes }, home) =>
    longBreak(`Still on a break after ${formatDuration(minutes)}?`, 'A break is not paid.', home),
  ended_break: ({ minutes }, home) =>
    longBreak(`Was your break ${formatDuration(minutes)} long?`, 'None of it is paid.', home),
  answer: ({ request: { state, date, declineReason } }) => ({
    tone: state === 'approved' ? 'green' : 'amber',
    title: `Your fix for ${formatDate(date)} was ${state === 'approved' ? 'approved' : 'declined'}`,
    lead: declineReason && shorten(declineReason, MAX_QUOTED),
  }),
};

const LOCATION_MISSED = {
  tone: 'amber',
  icon: 'location-outline',
  title: 'Punch saved without a location',
  text: 'Location is off for this app, or no fix came in 10 seconds. Your time still counts.',
};

/** Speaks up only when something is held back: an ordinary send is over in a moment. */
function outboxNotice(outbox, openSheet) {
  const { waiting, setAside, waitReason } = outbox;
  const onPress = () => openSheet({ name: 'outbox' });
  if (setAside.length > 0) {
    return {
      key: 'set aside',
      tone: 'red',
      title: `${formatCount(countOf(setAside), 'entry', 'entries')} could not be sent`,
      action: { title: 'See why', onPress },
    };
  }
  if (waiting.length === 0 || !waitReason) return null;
  return {
    key: 'waiting',
    tone: 'amber',
    icon: 'cloud-offline',
    title: 'Saved on this phone',
    text: reasonForWait(outbox),
    action: { title: 'View', onPress },
  };
}

function useNotice({ failure, actions }) {
  const shift = useShift();
  const outbox = useOutbox();
  const { engine, calendar, sites } = useSession();
  const { siteOf } = useNames();
  const dismissed = useDismissed();
  const location = useLocationNotice();
  const reminders = useReminders();
  const { replay, requests, today } = shift;
  const { openSheet } = actions;
  const trying = (act) => () => act().catch(actions.showFailure);

  if (failure) {
    return { key: 'failure', tone: 'red', lead: failure, onDismiss: actions.clearFailure };
  }
  if (location.notice === 'missed') {
    return { key: 'location', ...LOCATION_MISSED, onDismiss: trying(location.dismiss) };
  }
  const question = questionsOf(shift, { sites, siteOf }).find(({ key }) => !dismissed.has(key));
  if (question) {
    const { kind, key } = question;
    const banner = BANNERS[kind](question, { calendar, today, actions, openSheet });
    return { key, ...banner, onDismiss: trying(() => dismiss(engine, key)) };
  }
  const held = outboxNotice(outbox, openSheet);
  // Having no signal is ordinary, so it gives way to the offer.
  const isOffered = !reminders.isAnswered && !shift.question && hasMended(replay, requests);
  if (held?.tone === 'red' || !isOffered) return held;
  return {
    key: 'reminders',
    icon: 'alarm-outline',
    title: REMINDER_WORDS.offer,
    text: reminders.detail,
    action: { title: 'Remind me', onPress: trying(() => reminders.setOn(true)) },
    onDismiss: trying(() => reminders.setOn(false)),
  };
}

/**
 * The one thing that Home most needs to say. It stands outside what scrolls, so it is in view at
 * every size and moves no button. It is never a dialog: nothing comes between a member and a punch.
 */
export default function HomeNotice(home) {
  const { key, lead, text, ...banner } = useNotice(home) ?? {};
  const { isShort, gutter } = useRoom();
  const shielded = useJustChanged(key);
  if (!key) return null;
  return (
    <View style={[styles.place, { paddingHorizontal: gutter }, shielded && styles.shielded]}>
      <Banner {...banner} text={lead ?? (!isShort && text)} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The tab bar's Home button rises into the space beneath.
  place: {
    width: '100%',
    maxWidth: sizes.content,
    alignSelf: 'center',
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxl,
  },
  shielded: { pointerEvents: 'none' },
});
