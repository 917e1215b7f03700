import Dock from '../../components/home/Dock';
import PunchButtons from '../../components/home/PunchButtons';
import SecondThoughts from '../../components/home/SecondThoughts';
import { Button } from '../../components/ui';
import { useEngineState } from '../../store/offline/useEngineState';
import { useShift } from '../../store/offline/useShift';
import { useUndo } from '../../store/offline/useUndo';

/** Home's buttons. They take no touches while `shielded`, or just after a tap. */
export default function PunchDock({ notice, actions, shielded }) {
  const settling = useEngineState((state) => state.settling);
  const { taps, question } = useShift();
  const canUndo = Boolean(useUndo());
  const mustClose = Boolean(question?.clockIn);
  return (
    <Dock notice={notice} shielded={shielded || settling}>
      {mustClose && (
        <Button large icon="time-outline" title="Enter the clock-out" onPress={actions.askForEnd} />
      )}
      <PunchButtons taps={taps} disabled={settling} onTap={actions.tap} onOpen={actions.open} />
      {(taps.length > 0 || mustClose || canUndo) && (
        <SecondThoughts canUndo={canUndo} onUndo={actions.undo} onOpen={actions.open} />
      )}
    </Dock>
  );
}
