import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';

import { sizes } from '../../constants/theme';
import { countsOfUnsent } from '../../words/outbox';
import { Pill, Touchable, useRoom } from '../ui';

function lookOf({ entries, waiting }) {
  const [text] = countsOfUnsent(entries);
  if (waiting.length > 0) return { text, tone: 'amber', icon: 'cloud-upload' };
  if (text) return { text, tone: 'red', icon: 'alert-circle' };
  return { text: t`All sent`, tone: 'green', icon: 'cloud-done', onDark: true };
}

/** Always there, so that nothing moves under a thumb when the outbox fills or empties. */
export default function SyncBadge({ outbox, onPress }) {
  const look = lookOf(outbox);
  const { isNarrow } = useRoom();
  return (
    <Touchable label={look.text} onPress={() => onPress()} style={styles.target}>
      <Pill {...look} {...(isNarrow && { icon: null })} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, justifyContent: 'center' },
});
