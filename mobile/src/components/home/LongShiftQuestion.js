import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { EARLIER_WORDS } from '../../words/earlier';
import { formatDateTime, formatTime } from '../../words/format';
import { Banner, Button, Row } from '../ui';

/** Asks about a shift that is open past the longest normal one. `question` is useShift's. */
export default function LongShiftQuestion({ question, calendar, onFinished, onStillWorking }) {
  const { end, clockInAt, canResume } = question;
  const began = formatDateTime(end.start, calendar);
  const choice = { variant: 'secondary', style: styles.choice };
  const stillWorking = canResume && (
    <Button {...choice} title="Still working" onPress={onStillWorking} />
  );
  if (clockInAt) {
    return (
      <View style={styles.question}>
        <Banner
          tone="amber"
          title={`Your clock-in at ${formatTime(clockInAt, calendar)} is saved`}
          text={`It counts once the shift that began ${began} has its clock-out.`}
        />
        <Button large icon="time-outline" title="Enter the clock-out" onPress={onFinished} />
        {stillWorking}
      </View>
    );
  }
  return (
    <View style={styles.question}>
      <Banner
        tone="amber"
        title={canResume ? 'Are you still working?' : 'Your last shift has no clock-out'}
        text={`You clocked in ${began}.`}
      />
      <Row wrap gap={spacing.sm}>
        {stillWorking}
        <Button {...choice} title={EARLIER_WORDS.clock_out.says} onPress={onFinished} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: spacing.sm },
  choice: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
