import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, tones } from '../../constants/theme';
import Icon from './Icon';

/** An icon on its tone's tint, or in white on a solid `color` such as a site's. */
export default function IconTile({ icon, tone = 'navy', color, size = sizes.tile }) {
  const { text, tint } = tones[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: color ?? tint }]}>
      <Icon name={icon} size={Math.round(size / 2)} color={color ? colors.onDark : text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
});
