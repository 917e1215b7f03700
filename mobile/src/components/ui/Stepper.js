import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';

/** Steps through periods, days or weeks: `unit` names the arrows. One with no callback is disabled. */
export default function Stepper({ title, eyebrow, unit = 'period', onPrevious, onNext }) {
  return (
    <Row gap={spacing.sm}>
      <View style={styles.words}>
        {Boolean(eyebrow) && (
          <Text variant="label" maxFontSizeMultiplier={1.2}>
            {eyebrow}
          </Text>
        )}
        <Text variant="figure" aria-live="polite" maxFontSizeMultiplier={1.2}>
          {title}
        </Text>
      </View>
      <IconButton
        icon="chevron-back"
        label={`Previous ${unit}`}
        disabled={!onPrevious}
        onPress={onPrevious}
      />
      <IconButton
        icon="chevron-forward"
        label={`Next ${unit}`}
        disabled={!onNext}
        onPress={onNext}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 2 },
});
