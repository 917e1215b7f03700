import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';

import HomeHero from '../../components/home/HomeHero';
import ShiftFigures from '../../components/home/ShiftFigures';
import ShiftLabels from '../../components/home/ShiftLabels';
import ShiftSite from '../../components/home/ShiftSite';
import SyncBadge from '../../components/outbox/SyncBadge';
import { Card, useRoom } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useNames } from '../../store/offline/useNames';
import { useOutbox } from '../../store/offline/useOutbox';
import { useOwnShift, useShift } from '../../store/offline/useShift';
import { useSession } from '../../store/session/SessionContext';
import { describeLedPunch } from '../../words/crew';
import { formatDate, formatTime } from '../../words/format';
import { describeClockIn, nameOfDay } from '../../words/punches';

/** The minutes of the trip, or of the work since it ended. */
const minutesOfStay = ({ segments }) =>
  segments
    .filter(({ kind }) => kind === segments.at(-1).kind)
    .reduce((sum, { workedMin }) => sum + workedMin, 0);

function describeWhen({ status, standing, today }, calendar) {
  if (status === 'not_started') return formatDate(today);
  if (status !== 'done') return describeClockIn(formatTime(standing.start, calendar, today));
  const time = formatTime(standing.lastPunchAt, calendar, today);
  return t({ message: `Out at ${time}`, comment: 'When the member clocked out' });
}

const lastLedPunchOf = ({ replay }) =>
  replay.shifts.at(-1).steps.findLast(({ punch }) => punch.byName)?.punch;

const Badge = (props) => <SyncBadge outbox={useOutbox()} {...props} />;

/** The member's status and running minutes. */
export function ShiftHero({ actions }) {
  const { member, org, calendar } = useSession();
  const shift = useOwnShift();
  const { status, day, today, segment, stay, resumed } = shift;
  const led = status !== 'not_started' && lastLedPunchOf(shift);
  const { isShort } = useRoom();
  // Before a shift, a short screen has more use for the site than for three noughts.
  const hasFigures = resumed?.isCounting !== false && !(isShort && status === 'not_started');
  return (
    <HomeHero
      teamName={org.name}
      name={member.displayName}
      status={status}
      when={describeWhen(shift, calendar)}
      note={led && describeLedPunch(led, calendar, today)}
      badge={<Badge onPress={() => actions.open('outbox')} />}
      figures={
        hasFigures && (
          <ShiftFigures
            dayName={nameOfDay(day.date, today)}
            workedMin={day.workedMin}
            breakMin={day.breakMin + day.paidBreakMin}
            stayMin={stay ? minutesOfStay(stay) : undefined}
            isTravel={segment?.kind === 'travel'}
          />
        )
      }
    />
  );
}

/** The site, vehicle and work type of the open segment, or of the next shift. */
export function ShiftCard({ actions }) {
  const { org, vehicles } = useSession();
  const { siteOf, vehicleName } = useNames();
  const { isShort } = useRoom();
  const { segment, labels, taps } = useShift();
  if (taps.length === 0) return null;
  const hasVehicles = labels.vehicleId || vehicles.some(({ archived }) => !archived);
  return (
    <Card style={isShort ? styles.compact : styles.card}>
      <ShiftSite
        {...siteOf(labels.siteId)}
        {...(labels.siteName && { name: labels.siteName })}
        kind={segment?.kind}
        onOpen={actions.open}
      />
      <ShiftLabels
        vehicle={hasVehicles ? vehicleName(labels.vehicleId) : undefined}
        workType={labels.workType ?? (org.scheduleEnabled ? null : undefined)}
        onChange={actions.open}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  compact: { gap: spacing.sm, padding: spacing.md },
});
