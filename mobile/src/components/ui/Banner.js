import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, tones } from '../../constants/theme';
import Icon from './Icon';
import IconButton from './IconButton';
import Text from './Text';
import Touchable from './Touchable';
import { useRoom } from './useRoom';

const ICONS = { red: 'alert-circle', amber: 'warning', green: 'checkmark-circle' };

const Action = ({ title, color, onPress }) => (
  <Touchable label={title} onPress={() => onPress()} style={styles.action}>
    <Text variant="strong" color={color}>
      {title}
    </Text>
  </Touchable>
);

/**
 * A notice, with an optional `action` of `{title, onPress}`, a quieter `otherAction`, and a cross for
 * `onDismiss`. Shows nothing without words.
 */
export default function Banner(props) {
  const { tone = 'navy', icon, title, text, action, otherAction, onDismiss } = props;
  const { isCramped } = useRoom();
  if (!title && !text) return null;
  const { text: ink, tint, border } = tones[tone];
  const isBeneath = isCramped || Boolean(onDismiss || otherAction);
  const buttons = (action || otherAction) && (
    <View style={isBeneath && [styles.actions, styles.beneath]}>
      {action && <Action {...action} color={colors.primary} />}
      {otherAction && <Action {...otherAction} color={colors.detail} />}
    </View>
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
        {isBeneath && buttons}
      </View>
      {!isBeneath && buttons}
      {onDismiss && (
        <IconButton
          variant="plain"
          icon="close"
          label={t`Dismiss`}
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
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
  beneath: { marginBottom: -spacing.md },
  dismiss: { marginHorizontal: -spacing.sm },
  action: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
