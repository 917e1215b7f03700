import { flagKindOf } from '@team-attendance/rules';
import { StyleSheet } from 'react-native';

import { spacing, tones } from '../../constants/theme';
import { Button, Card, ListRow, Row, Text } from '../ui';

/** What is wrong with a day. An admin gets `fix` and `accept`, each Button's props. */
export default function FlagsCard({ flags, fix, accept }) {
  return (
    <Card role="group" aria-label="Flags" style={styles.card}>
      {flags.map((flag) => (
        <ListRow key={flag} flat icon="flag" tone="red" {...flagKindOf(flag)} />
      ))}
      {accept ? (
        <Row wrap gap={spacing.sm}>
          <Button style={styles.button} {...fix} />
          <Button variant="secondary" title="Accept" style={styles.button} {...accept} />
        </Row>
      ) : (
        <Text variant="detail">Your admins see this too, and can fix or accept it.</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, borderColor: tones.red.border },
  button: { flexGrow: 1 },
});
