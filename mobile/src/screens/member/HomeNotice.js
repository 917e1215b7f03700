import { plural, t } from '@lingui/core/macro';

import { DockPart } from '../../components/home/Dock';
import { useJustChanged } from '../../components/ui/useJustChanged';
import { Banner, useRoom } from '../../components/ui';
import {
  answersOf,
  hasMended,
  lastUnledPunchOf,
  leftBehindOf,
  questionsOf,
  unledOf,
} from '../../store/offline/homeQuestions';
import { useCrew } from '../../store/offline/useCrew';
import { dismiss, useDismissed } from '../../store/offline/useDismissed';
import { useEngineState } from '../../store/offline/useEngineState';
import { useInstallOffer } from '../../store/offline/useInstallOffer';
import { useLocationNotice } from '../../store/offline/useLocationNotice';
import { useNames } from '../../store/offline/useNames';
import { useOutbox } from '../../store/offline/useOutbox';
import { useReminders } from '../../store/offline/useReminders';
import { useOwnShift, useShift } from '../../store/offline/useShift';
import { useSession } from '../../store/session/SessionContext';
import { countOf, reasonForWait } from '../../words/outbox';
import { locationExplanation } from '../../words/punches';
import { reminderWords } from '../../words/reminders';
import { bannerOfLongShift, bannerOfResumed, bannerOfTrouble, BANNERS } from './homeBanners';

/** All that Home could say, as a Banner's props with a `key`, the most urgent first. */
function useNotices({ trouble, actions, navigation }) {
  const shift = useShift();
  const own = useOwnShift();
  const crew = useCrew();
  const unledPunch = useEngineState(lastUnledPunchOf);
  const outbox = useOutbox();
  const { engine, member, calendar, sites } = useSession();
  const { siteOf } = useNames();
  const dismissed = useDismissed();
  const location = useLocationNotice();
  const reminders = useReminders();
  const installing = useInstallOffer();
  const { question, resumed, isOwn, today } = shift;
  const { waiting, setAside, waitReason } = outbox;
  const unsent = countOf(setAside);
  const trying = (act) => () => act().catch(actions.showFailure);
  const openOutbox = () => actions.open('outbox');
  const openDay = (date) => navigation.navigate('Day', { date });
  const home = { actions, calendar, today, openDay, isOwn, canStart: member.active };

  function firstOf(questions) {
    const first = questions.find(({ key }) => !dismissed.has(key));
    if (!first) return null;
    const { kind, key } = first;
    return { key, ...BANNERS[kind](first, home), onDismiss: trying(() => dismiss(engine, key)) };
  }

  return [
    trouble && { key: 'trouble', ...bannerOfTrouble(trouble), onDismiss: actions.clearTrouble },
    question && { key: `long/${question.isOverdue}`, ...bannerOfLongShift(question, home) },
    firstOf([...unledOf(unledPunch, own), ...leftBehindOf(crew, own)]),
    setAside.length > 0 && {
      key: 'setAside',
      tone: 'red',
      title: plural(unsent, {
        one: '# entry could not be sent',
        other: '# entries could not be sent',
      }),
      action: { title: t`See why`, onPress: openOutbox },
    },
    location.notice === 'explanation' && {
      key: 'location',
      icon: 'location-outline',
      lead: locationExplanation(),
      action: { title: t`Allow`, onPress: trying(location.allow) },
    },
    firstOf(questionsOf(shift, { sites, siteOf })),
    resumed && { key: 'resumed', ...bannerOfResumed(shift, home) },
    // Having no signal is ordinary, and the badge says enough of it.
    waiting.length > 0 &&
      waitReason &&
      waitReason.code !== 'offline' && {
        key: 'waiting',
        tone: 'amber',
        icon: 'cloud-offline',
        title: t`Saved on this phone`,
        text: reasonForWait(outbox),
        action: { title: t`View`, onPress: openOutbox },
      },
    firstOf(answersOf(own)),
    location.notice === 'missed' && {
      key: 'noLocation',
      tone: 'amber',
      icon: 'location-outline',
      title: t`Punch saved without a location`,
      text: t`Location is off for this app, or no fix came in 10 seconds. Your time still counts.`,
      onDismiss: trying(location.dismiss),
    },
    !reminders.isAnswered &&
      hasMended(own.replay, own.requests) && {
        key: 'reminders',
        icon: 'alarm-outline',
        title: reminderWords().offer,
        text: reminders.detail,
        action: { title: t`Remind me`, onPress: trying(() => reminders.setOn(true)) },
        onDismiss: trying(() => reminders.setOn(false)),
      },
    installing.way && {
      key: 'install',
      icon: 'phone-portrait-outline',
      lead: t`Put this app on your home screen.`,
      action:
        installing.way === 'prompt'
          ? { title: t`Install`, onPress: trying(installing.install) }
          : { title: t`Show me how`, onPress: () => actions.open('install') },
      onDismiss: trying(installing.dismiss),
    },
  ];
}

/** The one thing that Home most needs to say. It is never a dialog: nothing comes between a member and a punch. */
export default function HomeNotice(home) {
  const { key, lead, text, ...banner } = useNotices(home).find(Boolean) ?? {};
  const { isShort } = useRoom();
  const shielded = useJustChanged(key);
  if (!key) return null;
  return (
    <DockPart key={key} shielded={shielded}>
      <Banner {...banner} text={lead ?? (!isShort && text)} />
    </DockPart>
  );
}
