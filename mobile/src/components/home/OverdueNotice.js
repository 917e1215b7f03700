import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatDateTime } from '../../words/format';
import { Banner, Button, Row } from '../ui';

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
  const choice = { variant: 'secondary', style: styles.choice };
  return (
    <View style={styles.notice}>
      <Banner tone="amber" title="Your last shift is still open" text={`It began ${began}.`} />
      <Row wrap gap={spacing.sm}>
        <Button {...choice} title="I forgot to clock out" onPress={onForgot} />
        {canResume && <Button {...choice} title="Still working" onPress={() => setResumed(true)} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.sm },
  choice: { flexGrow: 1, flexShrink: 1 },
});
