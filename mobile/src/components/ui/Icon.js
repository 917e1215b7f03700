import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

import { colors } from '../../constants/theme';
import { fetchIconFont } from '../../platform/iconFont';

fetchIconFont(Ionicons);

/** Decoration only: the control around it carries the name. */
export default function Icon({ name, size = 20, color = colors.primary }) {
  // The box is sized so that nothing moves under a thumb when the font arrives.
  return (
    <View aria-hidden style={{ width: size, height: size, justifyContent: 'center' }}>
      <Ionicons name={name} size={size} color={color} />
    </View>
  );
}
