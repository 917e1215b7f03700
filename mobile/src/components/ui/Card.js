import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing } from '../../constants/theme';
import Heading from './Heading';
import { useRoom } from './useRoom';

export default function Card({ title, detail, icon, trailing, style, children, ...props }) {
  const { inset } = useRoom();
  return (
    <View style={[styles.card, { padding: inset }, style]} {...props}>
      {Boolean(title) && <Heading title={title} detail={detail} icon={icon} trailing={trailing} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.lg,
    backgroundColor: colors.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    ...shadows.card,
  },
});
