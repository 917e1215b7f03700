import { t } from '@lingui/core/macro';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, spacing } from '../../constants/theme';

export default function Spinner() {
  return (
    <ActivityIndicator
      aria-label={t`Loading`}
      size="large"
      color={colors.primary}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: spacing.xxl },
});
