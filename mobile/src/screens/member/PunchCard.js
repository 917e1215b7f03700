import { StyleSheet, View } from 'react-native';

import LongShiftQuestion from '../../components/home/LongShiftQuestion';
import PunchButtons from '../../components/home/PunchButtons';
import ShiftFigures from '../../components/home/ShiftFigures';
import ShiftLabels from '../../components/home/ShiftLabels';
import ShiftSite from '../../components/home/ShiftSite';
import { Banner, Card, useRoom } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useEngineState } from '../../store/offline/useEngineState';
import { useNames } from '../../store/offline/useNames';
import { useShift } from '../../store/offline/useShift';
import { useSession } from '../../store/session/SessionContext';
import { formatDateTime } from '../../words/format';
import { nameOfDay } from '../../words/punches';

/** The minutes of the trip, or of the work since it ended. */
const minutesOfStay = ({ segments }) =>
  segments
    .filter(({ kind }) => kind === segments.at(-1).kind)
    .reduce((sum, { workedMin }) => sum + workedMin, 0);

/** Home's figures, labels and buttons. It takes no touches while `shielded`, or just after a tap. */
export default function PunchCard({ actions, shielded }) {
  const settling = useEngineState((state) => state.settling);
  const { org, vehicles, calendar } = useSession();
  const { siteOf, vehicleName } = useNames();
  const { isShort, isCramped } = useRoom();
  const { day, today, standing, segment, stay, labels, taps, question, resumed } = useShift();
  const { open, openSheet } = actions;
  const canPunch = taps.length > 0;

  const figures = !question && resumed?.isCounting !== false && (
    <ShiftFigures
      dayName={nameOfDay(day.date, today)}
      workedMin={day.workedMin}
      breakMin={day.breakMin}
      stayMin={stay ? minutesOfStay(stay) : undefined}
      isTravel={segment?.kind === 'travel'}
    />
  );
  const hasVehicles = labels.vehicleId || vehicles.some(({ archived }) => !archived);
  const optionalLabels = canPunch && (
    <ShiftLabels
      vehicle={hasVehicles ? vehicleName(labels.vehicleId) : undefined}
      workType={labels.workType ?? (org.scheduleEnabled ? null : undefined)}
      onChange={open}
    />
  );
  const site = canPunch && (
    <ShiftSite
      {...siteOf(labels.siteId)}
      {...(labels.siteName && { name: labels.siteName })}
      kind={segment?.kind}
      onOpen={open}
    />
  );
  // What a punch does not need goes under the buttons, where it would push them out of view.
  const isTight = isShort || Boolean(question);
  const isSiteBelow = isShort && Boolean(question);

  return (
    <Card style={styles.card}>
      {question && (
        <LongShiftQuestion
          question={question}
          calendar={calendar}
          onFinished={() => openSheet({ name: 'clockOut', shiftId: question.end.id })}
          onStillWorking={() => actions.sayStillWorking(true)}
        />
      )}
      {resumed && (
        <Banner
          tone="amber"
          icon="moon"
          title="Continuing your shift"
          text={`It began ${formatDateTime(standing.start, calendar)}, and counts in full once you end it.`}
          action={
            resumed.canUndo && { title: 'Undo', onPress: () => actions.sayStillWorking(false) }
          }
        />
      )}
      {!isCramped && figures}
      {!isSiteBelow && site}
      {!isTight && optionalLabels}
      <PunchButtons taps={taps} disabled={settling} onTap={actions.tap} onOpen={open} />
      {isSiteBelow && site}
      {isCramped && figures}
      {isTight && optionalLabels}
      {(shielded || settling) && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
});
