import { t } from '@lingui/core/macro';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Avatar,
  Button,
  Hero,
  IconTile,
  ListRow,
  Pill,
  reloadAction,
  Row,
  Text,
} from '../components/ui';
import { colors, radii, sizes, spacing } from '../constants/theme';
import { isInstalledPage } from '../platform/homeScreen';
import { useSignOut } from '../screens/entry/useSignOut';
import { useSession } from '../store/session/SessionContext';
import { describeRole } from '../words/roles';
import { drawerGroups } from './screens';

export default function DrawerMenu({ screens, isOpen, navigation }) {
  const { member, org } = useSession();
  const insets = useSafeAreaInsets();
  const signOut = useSignOut();

  function open(name) {
    navigation.closeDrawer();
    navigation.navigate(name);
  }

  const groups = Object.entries(drawerGroups())
    .map(([key, title]) => ({
      key,
      title,
      rows: screens.filter(({ group }) => group === key),
    }))
    .filter(({ rows }) => rows.length > 0);

  return (
    <View role="navigation" aria-label={t`Menu`} aria-hidden={!isOpen} style={styles.menu}>
      <Hero style={[styles.hero, { paddingTop: insets.top + spacing.page }]}>
        <Row>
          <Pill onDark icon="business" text={org.name} />
        </Row>
        <Row>
          <Avatar name={member.displayName} size={sizes.target} />
          <View style={styles.person}>
            <Text
              variant="heading"
              color={colors.onDark}
              numberOfLines={3}
              maxFontSizeMultiplier={1.3}
            >
              {member.displayName}
            </Text>
            <Text color={colors.onDarkDetail}>{describeRole(member).text}</Text>
          </View>
        </Row>
      </Hero>
      <ScrollView contentContainerStyle={styles.groups}>
        {groups.map(({ key, title, rows }) => (
          <View key={key} style={styles.group}>
            <Text variant="label">{title}</Text>
            {rows.map((row) => (
              <ListRow
                key={row.name}
                title={row.title()}
                leading={<IconTile icon={`${row.icon}-outline`} size={34} />}
                onPress={() => open(row.name)}
                style={styles.row}
              />
            ))}
          </View>
        ))}
        {isInstalledPage && <Button variant="quiet" {...reloadAction()} />}
      </ScrollView>
      <View style={[styles.foot, { paddingBottom: insets.bottom + spacing.md }]}>
        <Button variant="caution" icon="log-out-outline" title={t`Sign out`} onPress={signOut} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { flex: 1 },
  hero: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  person: { flex: 1 },
  groups: { gap: spacing.lg, padding: spacing.lg },
  group: { gap: 6 },
  row: { paddingVertical: 6, paddingHorizontal: spacing.sm, borderRadius: radii.control },
  foot: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
