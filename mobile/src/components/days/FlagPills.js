import { flagKindOf } from '@team-attendance/rules';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { pendingPill } from '../../words/punches';
import { Pill, Row } from '../ui';

/** A day's `flags`, and whether it is still `pending` on the phone. */
export default function FlagPills({ flags, pending }) {
  if (flags.length === 0 && !pending) return null;
  // Flags that this app does not know share one kind, and so one pill.
  const kinds = new Map(flags.map((flag) => [flagKindOf(flag), flag]));
  return (
    <Row wrap gap={spacing.xs} style={styles.pills}>
      {[...kinds].map(([{ title }, flag]) => (
        <Pill key={flag} tone="red" icon="flag" text={title} />
      ))}
      {pending && <Pill {...pendingPill()} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  pills: { marginTop: spacing.xs },
});
