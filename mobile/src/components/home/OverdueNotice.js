import { formatDateTime } from '../../utils/format';
import { Banner, Button } from '../ui';

/** A shift that has been open for over 16 hours. `overdue` is useShift's. */
export default function OverdueNotice({ overdue, calendar, onForgot }) {
  const { since, canResume, isResumed, setResumed } = overdue;
  const began = formatDateTime(since, calendar);
  if (isResumed) {
    return (
      <Banner
        tone="amber"
        icon="moon"
        title="Continuing your shift"
        text={`It began ${began}, and counts in full once you end it.`}
        action={{ title: 'Undo', onPress: () => setResumed(false) }}
      />
    );
  }
  return (
    <Banner tone="amber" title="Your last shift is still open" text={`It began ${began}.`}>
      <Button variant="secondary" title="I forgot to clock out" onPress={onForgot} />
      {canResume && (
        <Button variant="secondary" title="Still working" onPress={() => setResumed(true)} />
      )}
    </Banner>
  );
}
