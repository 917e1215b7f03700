import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, spacing } from '../../constants/theme';

export default function Spinner() {
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={colors.primary}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: spacing.xxl },
});
