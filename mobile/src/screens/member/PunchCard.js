import { StyleSheet } from 'react-native';

import LongShiftQuestion from '../../components/home/LongShiftQuestion';
import PunchButtons from '../../components/home/PunchButtons';
import ShiftFigures from '../../components/home/ShiftFigures';
import ShiftLabels from '../../components/home/ShiftLabels';
import ShiftSite from '../../components/home/ShiftSite';
import { Banner, Card, useRoom } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useNames } from '../../store/offline/useNames';
import { useSettling } from '../../store/offline/usePunch';
import { useSession } from '../../store/session/SessionContext';
import { formatDateTime } from '../../words/format';

/** `children` above and `below` beneath the buttons. It watches `settling` itself, so only they are drawn again. */
function SettlingCard({ shielded, below, children, ...buttons }) {
  const settling = useSettling();
  return (
    <Card style={[styles.card, (shielded || settling) && styles.shielded]}>
      {children}
      <PunchButtons {...buttons} disabled={settling} />
      {below}
    </Card>
  );
}

/** Home's figures, labels and buttons for a `shift` (see useShift). */
export default function PunchCard({ shift, actions, shielded, openSheet }) {
  const { org, vehicles, calendar } = useSession();
  const { siteOf, vehicleName } = useNames();
  const { isShort, isCramped } = useRoom();
  const { day, today, standing, segment, stay, labels, taps, question, resumed } = shift;
  const { open } = actions;
  const canPunch = taps.length > 0;

  const figures = !question && resumed?.isCounting !== false && (
    <ShiftFigures {...{ day, today, stay }} />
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
      site={{ ...siteOf(labels.siteId), ...(labels.siteName && { name: labels.siteName }) }}
      segment={segment}
      onChange={() => open('site')}
    />
  );
  // What a punch does not need goes under the buttons, where it would push them out of view.
  const isTight = isShort || Boolean(question);
  const isSiteBelow = isShort && Boolean(question);
  const below = (
    <>
      {isSiteBelow && site}
      {isCramped && figures}
      {isTight && optionalLabels}
    </>
  );

  return (
    <SettlingCard taps={taps} shielded={shielded} below={below} onTap={actions.tap} onOpen={open}>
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
    </SettlingCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
  shielded: { pointerEvents: 'none' },
});
