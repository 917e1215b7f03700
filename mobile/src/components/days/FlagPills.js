import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { titleOfFlag } from '../../words/flagKinds';
import { pendingPill } from '../../words/punches';
import { Pill, Row } from '../ui';

/** A day's `flags`, and whether it is still `pending` on the phone. */
export default function FlagPills({ flags, pending }) {
  if (flags.length === 0 && !pending) return null;
  // Flags that this app does not know share one title, and so one pill.
  const titles = new Set(flags.map(titleOfFlag));
  return (
    <Row wrap gap={spacing.xs} style={styles.pills}>
      {[...titles].map((title) => (
        <Pill key={title} tone="red" icon="flag" text={title} />
      ))}
      {pending && <Pill {...pendingPill()} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  pills: { marginTop: spacing.xs },
});
