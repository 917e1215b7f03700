import { StyleSheet } from 'react-native';

import { sizes } from '../../constants/theme';
import { countOf } from '../../words/outbox';
import { Pill, Touchable } from '../ui';

function lookOf({ waiting, setAside }) {
  if (waiting.length > 0) {
    return { text: `${countOf(waiting)} pending`, tone: 'amber', icon: 'cloud-upload' };
  }
  if (setAside.length > 0) {
    return { text: `${countOf(setAside)} set aside`, tone: 'red', icon: 'alert-circle' };
  }
  return { text: 'All sent', tone: 'green', icon: 'cloud-done', onDark: true };
}

/** Always there, so that nothing moves under a thumb when the outbox fills or empties. */
export default function SyncBadge({ outbox, onPress }) {
  const look = lookOf(outbox);
  return (
    <Touchable label={look.text} onPress={() => onPress()} style={styles.target}>
      <Pill {...look} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, justifyContent: 'center' },
});
