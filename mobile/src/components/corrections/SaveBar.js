import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { Banner, Button } from '../ui';

/** The save button under its `problem`, which so stays in view however long the day is. */
export default function SaveBar({ problem, ...button }) {
  return (
    <View style={styles.bar}>
      <Banner tone="red" text={problem} />
      <Button icon="checkmark" {...button} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, gap: spacing.md },
});
