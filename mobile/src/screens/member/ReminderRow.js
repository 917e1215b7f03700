import { SwitchRow, useAction } from '../../components/ui';
import { useReminders } from '../../store/offline/useReminders';
import { reminderWords } from '../../words/reminders';

/** The switch for "Still at work?", for a card of Account. */
export default function ReminderRow() {
  const { isOn, detail, setOn } = useReminders();
  const { onPress } = useAction(() => setOn(!isOn));
  return (
    <SwitchRow title={reminderWords().title} detail={detail} value={isOn} onChange={onPress} />
  );
}
