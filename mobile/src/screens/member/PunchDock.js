import { t } from '@lingui/core/macro';

import CrewRow from '../../components/home/CrewRow';
import Dock, { DockPart } from '../../components/home/Dock';
import PunchButtons from '../../components/home/PunchButtons';
import SecondThoughts from '../../components/home/SecondThoughts';
import { Button } from '../../components/ui';
import { useJustChanged } from '../../components/ui/useJustChanged';
import { useCrew } from '../../store/offline/useCrew';
import { useEngineState } from '../../store/offline/useEngineState';
import { useShift } from '../../store/offline/useShift';
import { useUndo } from '../../store/offline/useUndo';

/** Home's buttons. They take no touches while `shielded`, or just after a tap. */
export default function PunchDock({ notice, actions, shielded }) {
  const settling = useEngineState((state) => state.settling);
  const { taps, question } = useShift();
  const crew = useCrew();
  const canUndo = Boolean(useUndo());
  const mustClose = Boolean(question?.clockIn);
  const count = crew?.companions.length > 0 ? crew.count : null;
  // The row's own button goes at its first tap, and a second one would open the sheet.
  const hasCrewChanged = useJustChanged(count);

  const above = (
    <>
      {notice}
      {crew && (
        <DockPart shielded={shielded || hasCrewChanged}>
          <CrewRow
            crew={crew}
            onOpen={() => actions.open('crew')}
            onTakeLast={() => actions.takeAlong(crew.lastCrew)}
          />
        </DockPart>
      )}
    </>
  );
  return (
    <Dock above={above} shielded={shielded || settling}>
      {mustClose && (
        <Button
          large
          icon="time-outline"
          title={t`Enter the clock-out`}
          onPress={actions.askForEnd}
        />
      )}
      <PunchButtons
        taps={taps}
        count={count}
        disabled={settling}
        onTap={actions.tap}
        onOpen={actions.open}
      />
      {(taps.length > 0 || mustClose || canUndo) && (
        <SecondThoughts canUndo={canUndo} onUndo={actions.undo} onOpen={actions.open} />
      )}
    </Dock>
  );
}
