import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { describeLeadsPosition } from '../../words/days';
import { formatDistance } from '../../words/format';
import { ListRow, Text } from '../ui';

function detailOf({ siteName, distanceM, isPinMoved, accuracyM, byName, pending }) {
  const [distance, accuracy] = [distanceM, accuracyM].map(
    (metres) => Number.isFinite(metres) && formatDistance(Math.round(metres)),
  );
  const facts = [
    siteName,
    byName && describeLeadsPosition(byName),
    distance &&
      (isPinMoved ? t`${distance} from the site's earlier pin` : t`${distance} from the site`),
    accuracy && t`Accurate to ${accuracy}`,
    pending && t`Pending`,
  ];
  return facts.filter(Boolean).join(' · ');
}

export default function MappedPunchRow({ pin, onPress }) {
  const badge = (
    <View style={[styles.badge, { backgroundColor: pin.color }]}>
      <Text variant="strong" color={colors.onDark}>
        {pin.mark}
      </Text>
    </View>
  );
  return (
    <ListRow leading={badge} title={pin.title} detail={detailOf(pin)} onPress={onPress}>
      <Text variant="detail">{`${pin.lat.toFixed(5)}, ${pin.lng.toFixed(5)}`}</Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: spacing.xxl,
    minHeight: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
