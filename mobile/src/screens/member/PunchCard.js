import { StyleSheet } from 'react-native';

import PunchButtons from '../../components/home/PunchButtons';
import { Card } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useSettling } from '../../store/offline/usePunch';

/**
 * `children` above and `below` beneath the punch buttons, which get the other props. It watches `settling` itself, so
 * that a tap draws the rest of Home once and not twice.
 */
export default function PunchCard({ shielded, below, children, ...buttons }) {
  const settling = useSettling();
  return (
    <Card style={[styles.card, (shielded || settling) && styles.shielded]}>
      {children}
      <PunchButtons {...buttons} disabled={settling} />
      {below}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
  shielded: { pointerEvents: 'none' },
});
