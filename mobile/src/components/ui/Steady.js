import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useJustChanged } from './useJustChanged';

/** True for a moment after a row has gone, moved or been replaced. `rows` name them in order. */
export function useJustSlid(rows) {
  const names = rows.map((name) => `${name}\n`).join('');
  const [seen, setSeen] = useState({ names, slides: 0 });
  if (seen.names !== names) {
    setSeen({ names, slides: seen.slides + Number(!names.startsWith(seen.names)) });
  }
  return useJustChanged(seen.slides);
}

/** Takes no tap while `isOn`, yet scrolls and looks as ever. */
export const Shield = ({ isOn, style, children }) => (
  <View style={[style, isOn && styles.shielded]}>{children}</View>
);

/**
 * Holds the `rows` of a list that acts on one tap, so that a tap meant for one never hits another
 * that has just slid under the finger. ListScreen does the same by itself.
 */
export default function Steady({ rows, ...props }) {
  return <Shield isOn={useJustSlid(rows)} {...props} />;
}

const styles = StyleSheet.create({ shielded: { pointerEvents: 'none' } });
