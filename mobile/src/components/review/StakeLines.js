import { flagKindOf } from '@team-attendance/rules';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { describeStakes } from '../../words/stakes';
import { Pill, Row, Text } from '../ui';

/** Each of a listed day's flags, beside what is at stake in it. */
export default function StakeLines({ day: { date, flags, stakes }, calendar }) {
  function renderFlag(flag) {
    const words = describeStakes(
      stakes.filter((stake) => stake.flag === flag),
      calendar,
      date,
    );
    return (
      <Row key={flag} wrap gap={spacing.xs}>
        <Pill tone="red" icon="flag" text={flagKindOf(flag).title} />
        {Boolean(words) && (
          <Text variant="strong" style={styles.words}>
            {words}
          </Text>
        )}
      </Row>
    );
  }
  return <View style={styles.lines}>{flags.map(renderFlag)}</View>;
}

const styles = StyleSheet.create({
  lines: { gap: spacing.sm, marginTop: spacing.xs },
  words: { flexShrink: 1 },
});
