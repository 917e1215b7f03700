import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import { formatDate } from '../../words/format';
import { Text } from '../ui';

/** Decoration only: the row around it says the date. */
export default function DateTile({ date }) {
  return (
    <View aria-hidden style={styles.tile}>
      <Text variant="figure" color={colors.primary}>
        {formatDate(date, 'dayNumber')}
      </Text>
      <Text variant="caption" color={colors.detail}>
        {formatDate(date, 'shortMonth')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: sizes.largeTarget - spacing.xs,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.tint,
  },
});
