import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, tones } from '../../constants/theme';
import Icon from './Icon';
import IconButton from './IconButton';
import Text from './Text';
import Touchable from './Touchable';
import { useRoom } from './useRoom';

const ICONS = { red: 'alert-circle', amber: 'warning', green: 'checkmark-circle' };

/** A notice, with an optional `action` of `{title, onPress}` and a cross for `onDismiss`. Shows nothing without words. */
export default function Banner({ tone = 'navy', icon, title, text, action, onDismiss }) {
  const { isCramped } = useRoom();
  if (!title && !text) return null;
  const { text: ink, tint, border } = tones[tone];
  const isBeneath = isCramped || Boolean(onDismiss);
  const button = action && (
    <Touchable
      label={action.title}
      onPress={() => action.onPress()}
      style={[styles.action, isBeneath && styles.beneath]}
    >
      <Text variant="strong" color={tones.navy.text}>
        {action.title}
      </Text>
    </Touchable>
  );
  return (
    <View style={[styles.banner, { backgroundColor: tint, borderColor: border }]}>
      <Icon name={icon ?? ICONS[tone] ?? 'information-circle'} color={ink} />
      <View style={styles.body}>
        <View role={tone === 'red' ? 'alert' : 'status'} aria-live="polite">
          {Boolean(title) && (
            <Text variant="strong" color={ink}>
              {title}
            </Text>
          )}
          {Boolean(text) && <Text color={ink}>{text}</Text>}
        </View>
        {isBeneath && button}
      </View>
      {!isBeneath && button}
      {onDismiss && (
        <IconButton
          variant="plain"
          icon="close"
          label="Dismiss"
          color={ink}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  body: { flex: 1, paddingVertical: spacing.md },
  beneath: { alignSelf: 'flex-start', marginBottom: -spacing.md },
  dismiss: { marginHorizontal: -spacing.sm },
  action: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
