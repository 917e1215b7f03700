import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '../../constants/theme';
import Text from './Text';

export default function Avatar({ name, size = sizes.tile }) {
  const [firstLetter = ''] = name;
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <Text
        variant={size > sizes.tile ? 'title' : 'heading'}
        color={colors.primary}
        allowFontScaling={false}
      >
        {firstLetter.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.tint,
  },
});
