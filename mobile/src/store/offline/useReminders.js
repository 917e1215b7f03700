import { Refusal } from '@team-attendance/rules';

import { allowReminders, REMINDS_WHILE_CLOSED } from '../../platform/reminders';
import { reminderWords } from '../../words/reminders';
import { useSession } from '../session/SessionContext';
import { useEngineState } from './useEngineState';

/** The member's choice about reminders on this phone. `setOn` rejects if the system refuses them. */
export function useReminders() {
  const { engine } = useSession();
  const choice = useEngineState(({ prefs }) => prefs.reminders);

  async function setOn(isWanted) {
    const isOn = isWanted && (await allowReminders());
    await engine.remember({ reminders: isOn });
    if (isWanted && !isOn) throw new Refusal('not_allowed', reminderWords().refused);
  }

  return {
    isOn: Boolean(choice),
    isAnswered: choice !== undefined,
    detail: [reminderWords().detail, !REMINDS_WHILE_CLOSED && reminderWords().whileOpen]
      .filter(Boolean)
      .join(' '),
    setOn,
  };
}
