import { t } from '@lingui/core/macro';
import { colorOfSite } from '@team-attendance/rules';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import { formatDistance } from '../../words/format';
import { tapWords } from '../../words/punches';
import { addressBeside } from '../../words/sites';
import { Icon, ListRow, Row, Text, Touchable } from '../ui';

function iconOf(site) {
  if (!site) return 'remove';
  return site.isNew ? 'add' : 'location';
}

function detailOf({ name, address, archived, distanceM, isNew }) {
  if (isNew) return t`Not in this list. Your time counts under this name.`;
  const distance = typeof distanceM === 'number' && formatDistance(distanceM);
  return [archived && t`Archived`, distance, addressBeside(name, address)]
    .filter(Boolean)
    .join(' · ');
}

/** A row of the site picker. A null `site` is "No site", and one that `isNew` has only been typed. */
export default function SiteChoice({ site, noneLabel, isCurrent, isCheckbox, onPick, onTravel }) {
  const typed = site?.name;
  const name = site?.isNew ? t`Use "${typed}"` : (site?.name ?? noneLabel);
  return (
    <Row role="group" aria-label={name} gap={spacing.sm}>
      <ListRow
        {...(isCheckbox && { role: 'checkbox', 'aria-checked': isCurrent })}
        icon={iconOf(site)}
        color={site?.isNew ? undefined : colorOfSite(site)}
        title={name}
        detail={site && detailOf(site)}
        selected={isCurrent}
        onPress={() => onPick(site)}
        style={styles.site}
      />
      {onTravel && site && !isCurrent && (
        <Touchable
          label={tapWords().travel_start}
          accessibilityHint={name}
          onPress={() => onTravel(site)}
          style={styles.travel}
        >
          <Icon name="navigate" size={18} />
          <Text variant="caption" color={colors.primary} centered maxFontSizeMultiplier={1.3}>
            {tapWords().travel_start}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  site: { flex: 1 },
  travel: {
    width: sizes.largeTarget + spacing.sm,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    backgroundColor: colors.tint,
    borderRadius: radii.row,
  },
});
