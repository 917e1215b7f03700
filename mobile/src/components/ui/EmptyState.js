import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../constants/theme';
import Button from './Button';
import IconTile from './IconTile';
import Text from './Text';

/** Says why there is nothing to show and what to do next. `action` is Button's props. */
export default function EmptyState({ icon, tone, title, text, action }) {
  return (
    <View style={styles.empty}>
      <IconTile icon={icon} tone={tone} size={sizes.largeTarget} />
      <Text variant="heading" centered>
        {title}
      </Text>
      {Boolean(text) && (
        <Text color={colors.detail} centered>
          {text}
        </Text>
      )}
      {action && <Button variant="secondary" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  action: { paddingHorizontal: spacing.xl },
});
