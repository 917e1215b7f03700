import { t } from '@lingui/core/macro';
import { idOfShift, openEndOf, stayOf, stretchesOf } from '@team-attendance/rules';
import { useState } from 'react';

import InstallSheet from '../../components/home/InstallSheet';
import WorkTypeSheet from '../../components/home/WorkTypeSheet';
import OutboxSheet from '../../components/outbox/OutboxSheet';
import SitePicker from '../../components/sites/SitePicker';
import VehiclePicker from '../../components/sites/VehiclePicker';
import { earlierOptions, wrongClockOption } from '../../store/offline/earlierOptions';
import { useInstallOffer } from '../../store/offline/useInstallOffer';
import { useNames } from '../../store/offline/useNames';
import { useOutbox } from '../../store/offline/useOutbox';
import { useOwnShift, useShift } from '../../store/offline/useShift';
import { useSitePicker } from '../../store/offline/useSitePicker';
import { useSession } from '../../store/session/SessionContext';
import { describePunch } from '../../words/flags';
import { formatDateTime, formatDuration, formatTime } from '../../words/format';
import ClockOutSheet from './ClockOutSheet';
import CrewSheet from './CrewSheet';
import EarlierSheet from './EarlierSheet';

// Each sheet gets Home's `shift` and `actions`. `closing(choose)` closes it before `choose` runs.

function Sites({ shift, isLeaving, shielded, closing, onChoose, onTravelTo, onClose, ...picker }) {
  const { siteOf } = useNames();
  return (
    <SitePicker
      allowNew
      {...picker}
      sites={useSitePicker({ isLeaving })}
      currentId={siteOf(shift.labels.siteId).id}
      shielded={shielded}
      onChoose={closing(onChoose)}
      onTravelTo={onTravelTo && closing(onTravelTo)}
      onClose={onClose}
    />
  );
}

function describeStay({ segments }, calendar) {
  const minutes = segments.reduce((sum, { workedMin }) => sum + workedMin, 0);
  const hasTripToo = segments[0].kind !== segments.at(-1).kind;
  const [length, time] = [formatDuration(minutes), formatTime(segments[0].start, calendar)];
  return hasTripToo
    ? t`The ${length} since ${time} will count for it, the trip there too.`
    : t`The ${length} since ${time} will count for it.`;
}

function Site({ actions, ...props }) {
  const { calendar } = useSession();
  const { stay } = props.shift;
  const words = stay && { title: t`Which site was it?`, detail: describeStay(stay, calendar) };
  return <Sites allowNone {...words} {...props} onChoose={actions.setSite} />;
}

function Switch({ actions: { tap }, ...props }) {
  const { siteOf } = useNames();
  const { labels, taps } = props.shift;
  return (
    <Sites
      allowNone
      isLeaving
      title={t`Where are you now?`}
      {...props}
      onChoose={(site) => site.siteId !== siteOf(labels.siteId).id && tap('site_switch', site)}
      onTravelTo={taps.includes('travel_start') && ((site) => tap('travel_start', site))}
    />
  );
}

const Arrive = ({ actions: { tap }, ...props }) => (
  <Sites title={t`Where have you arrived?`} {...props} onChoose={(site) => tap('arrive', site)} />
);

function Vehicle({ shift, actions, closing, onClose }) {
  const { vehicles } = useSession();
  return (
    <VehiclePicker
      vehicles={vehicles}
      currentId={shift.labels.vehicleId}
      onPick={closing(actions.setVehicle)}
      onClose={onClose}
    />
  );
}

function WorkType({ shift: { status, segment, labels }, sheet, actions, closing, onClose }) {
  const { workTypes, calendar } = useSession();
  const hasWorked = segment?.kind === 'work' && segment.workType !== null && segment.workedMin > 0;
  return (
    <WorkTypeSheet
      current={hasWorked ? segment.workType : labels.workType}
      offered={workTypes[labels.siteId] ?? []}
      since={hasWorked && formatTime(segment.start, calendar)}
      isHeld={sheet.isHeld}
      from={status === 'on_break' ? t`After this break` : t`From now`}
      onPick={closing(actions.pickWorkType)}
      onSave={actions.saveWorkType}
      onClose={onClose}
    />
  );
}

function Earlier({ shift, sheet, closing, navigation, onClose }) {
  const { member } = useSession();
  const options = earlierOptions(shift);
  const first = options.find(({ name }) => name === sheet.option);
  const askForFix = () =>
    navigation.navigate('Correction', { memberId: member.id, date: shift.day.date });
  return (
    <EarlierSheet {...{ first, options, onClose }} onOther={member.active && closing(askForFix)} />
  );
}

function ClockOut({ shift, sheet: { shiftId }, onClose }) {
  const own = useOwnShift();
  const [end] = useState(() => openEndOf(own.replay, shiftId) ?? openEndOf(shift.replay, shiftId));
  return end && <ClockOutSheet end={end} onClose={onClose} />;
}

const EarlierEnd = ({ sheet: { start, within }, onClose }) => (
  <ClockOutSheet end={{ start, ...within }} onClose={onClose} />
);

/** For a clock-in that was made far from its site. Its shift may be over. */
function FarSite({ sheet: { punchId }, actions, ...props }) {
  const { engine, calendar } = useSession();
  const began = useOwnShift().replay.shifts.findLast((each) => idOfShift(each) === punchId);
  if (!began) return null;
  const when = formatDateTime(began.start, calendar);
  const punchIds = stayOf(began, stretchesOf(began)[0].opener.id).punches.map(({ id }) => id);
  return (
    <Sites
      {...props}
      shift={{ labels: began.steps[0].punch }}
      title={t`Which site was it?`}
      detail={t`You clocked in ${when}.`}
      onChoose={(site) => engine.relabelVisit(punchIds, site).catch(actions.showFailure)}
    />
  );
}

function WrongClock({ shift, sheet: { steps }, onClose }) {
  const { calendar } = useSession();
  const punch = describePunch(steps[0].punch, calendar, shift.today);
  const detail =
    steps.length > 1 ? t`${punch}. The taps after it get their true times too.` : `${punch}.`;
  return <EarlierSheet first={wrongClockOption(steps, shift.now)} {...{ detail, onClose }} />;
}

function Outbox({ onClose }) {
  const { sites, calendar } = useSession();
  return <OutboxSheet outbox={useOutbox()} {...{ sites, calendar, onClose }} />;
}

function Install({ actions, closing, onClose }) {
  const { dismiss } = useInstallOffer();
  return (
    <InstallSheet
      hasUnsent={useOutbox().entries.length > 0}
      onShowUnsent={() => actions.open('outbox')}
      onDone={closing(() => dismiss().catch(actions.showFailure))}
      onClose={onClose}
    />
  );
}

const SHEETS = {
  outbox: Outbox,
  crew: CrewSheet,
  install: Install,
  site: Site,
  switch: Switch,
  arrive: Arrive,
  vehicle: Vehicle,
  workType: WorkType,
  earlier: Earlier,
  clockOut: ClockOut,
  earlierEnd: EarlierEnd,
  farSite: FarSite,
  wrongClock: WrongClock,
};

/** The picker or form that Home has open: its `sheet` is `{name}` with what that one needs. */
export default function HomeSheets(props) {
  const Sheet = SHEETS[props.sheet.name];
  const closing =
    (choose) =>
    (...choice) => {
      props.onClose();
      choose(...choice);
    };
  return <Sheet {...props} shift={useShift()} closing={closing} />;
}
