import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text, Touchable } from '../components/ui';
import { colors, radii, shadows, sizes, spacing } from '../constants/theme';

const HOME_SIZE = 60;
const HOME_RISE = 22;

export default function TabBar({ tabs, state, navigation }) {
  const insets = useSafeAreaInsets();
  const current = state.routes[state.index].name;

  function open(name) {
    const { key } = state.routes.find((route) => route.name === name);
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ name, title, tabTitle = title, icon }) => {
        const selected = name === current;
        const ink = selected ? colors.onDark : colors.onDarkDetail;
        const glyph = selected ? icon : `${icon}-outline`;
        return (
          <Touchable
            key={name}
            role="tab"
            label={tabTitle()}
            aria-selected={selected}
            onPress={() => open(name)}
            style={[styles.tab, name === 'Home' && styles.raised]}
          >
            {name === 'Home' ? (
              <View style={styles.home}>
                <Icon name={glyph} size={26} color={colors.navy} />
              </View>
            ) : (
              <Icon name={glyph} size={24} color={ink} />
            )}
            <Text variant="caption" color={ink} numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {tabTitle()}
            </Text>
            <View style={[styles.dot, selected && styles.lit]} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    backgroundColor: colors.navy,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  tab: {
    flex: 1,
    maxWidth: sizes.content / 5,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingBottom: spacing.xs,
  },
  raised: { marginTop: -HOME_RISE },
  home: {
    width: HOME_SIZE,
    height: HOME_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    // Pale, since a solid colour is what a punch button has.
    backgroundColor: colors.tint,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.navy,
    ...shadows.raised,
  },
  dot: { width: spacing.xs, height: spacing.xs, borderRadius: radii.round },
  lit: { backgroundColor: colors.onDark },
});
