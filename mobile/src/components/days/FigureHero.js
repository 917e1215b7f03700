import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { Figures, Hero, Row, Text } from '../ui';

/** One large `value` under its `label`, over a ruled row of `figures`: an object of labels and values. */
export default function FigureHero({ label, value, detail, trailing, figures }) {
  return (
    <Hero>
      <View style={styles.words}>
        <Row spread wrap gap={spacing.sm} style={styles.top}>
          <View accessible role="group" aria-label={`${label}: ${value}`}>
            <Text variant="label" color={colors.onDarkDetail}>
              {label}
            </Text>
            <Text variant="display" color={colors.onDark}>
              {value}
            </Text>
          </View>
          {trailing}
        </Row>
        {Boolean(detail) && <Text color={colors.onDarkDetail}>{detail}</Text>}
      </View>
      <View style={styles.rule} />
      <Figures onDark figures={figures} style={styles.figures} />
    </Hero>
  );
}

const styles = StyleSheet.create({
  words: { gap: 2 },
  top: { alignItems: 'flex-start' },
  figures: { marginHorizontal: -spacing.md },
  rule: { height: 1, backgroundColor: colors.glass },
});
