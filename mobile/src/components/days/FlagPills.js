import { flagKindOf } from '@team-attendance/rules';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { PENDING_PILL } from '../../words/punches';
import { Pill, Row } from '../ui';

/** A day's `flags`, and whether it is still `pending` on the phone. */
export default function FlagPills({ flags, pending }) {
  if (flags.length === 0 && !pending) return null;
  const titles = new Set(flags.map((flag) => flagKindOf(flag).title));
  return (
    <Row wrap gap={spacing.xs} style={styles.pills}>
      {[...titles].map((title) => (
        <Pill key={title} tone="red" icon="flag" text={title} />
      ))}
      {pending && <Pill {...PENDING_PILL} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  pills: { marginTop: spacing.xs },
});
