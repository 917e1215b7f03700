import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';

const arrowNames = () => ({
  period: [t`Previous period`, t`Next period`],
  month: [t`Previous month`, t`Next month`],
  weeks: [t`Previous weeks`, t`Next weeks`],
  week: [t`Previous week`, t`Next week`],
  day: [t`Previous day`, t`Next day`],
  date: [t`Previous date`, t`Next date`],
});

/** Steps through periods, days or weeks: `unit` names the arrows. One with no callback is disabled. */
export default function Stepper({ title, eyebrow, unit = 'period', onPrevious, onNext }) {
  const [previous, next] = arrowNames()[unit];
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
        label={previous}
        disabled={!onPrevious}
        onPress={onPrevious}
      />
      <IconButton icon="chevron-forward" label={next} disabled={!onNext} onPress={onNext} />
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 2 },
});
