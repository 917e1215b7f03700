import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { titleOfFlag } from '../../words/flagKinds';
import { wordsOfStakes } from '../../words/stakes';
import { Pill, Row, Text } from '../ui';

/** Each of a listed day's flags, beside what is at stake in it. */
export default function StakeLines({ day: { date, flags, stakes }, calendar }) {
  function renderFlag(flag) {
    const { amount, times } = wordsOfStakes(
      stakes.filter((stake) => stake.flag === flag),
      calendar,
      date,
    );
    return (
      <Row key={flag} wrap gap={spacing.xs}>
        <Pill tone="red" icon="flag" text={titleOfFlag(flag)} />
        <Row wrap gap={spacing.sm} style={styles.words}>
          {Boolean(amount) && <Text variant="strong">{amount}</Text>}
          {Boolean(times) && <Text variant={amount ? 'detail' : 'strong'}>{times}</Text>}
        </Row>
      </Row>
    );
  }
  return <View style={styles.lines}>{flags.map(renderFlag)}</View>;
}

const styles = StyleSheet.create({
  lines: { gap: spacing.sm, marginTop: spacing.xs },
  words: { flexShrink: 1, rowGap: 0 },
});
