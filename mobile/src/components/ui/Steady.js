import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useJustChanged } from './useJustChanged';

/** True for a moment after a row has gone, moved or been replaced. `rows` name them in order. */
function useJustSlid(rows) {
  const names = rows.map((name) => `${name}\n`).join('');
  const [seen, setSeen] = useState({ names, slides: 0 });
  if (seen.names !== names) {
    setSeen({ names, slides: seen.slides + Number(!names.startsWith(seen.names)) });
  }
  return useJustChanged(seen.slides);
}

/** Takes no tap while `isOn`, yet scrolls and looks as ever. */
const Shield = ({ isOn, style, children }) => (
  <View style={[style, isOn && styles.shielded]}>{children}</View>
);

/**
 * Holds the `rows` of a list that acts on one tap, so that a tap meant for one never hits another
 * that has just slid under the finger.
 */
export default function Steady({ rows, ...props }) {
  return <Shield isOn={useJustSlid(rows)} {...props} />;
}

/** The same for a FlatList, and so for every list of a Screen or a Sheet. `shapeOf` names a row that can change in place. */
export function SteadyList({ shapeOf, renderItem, keyExtractor = ({ id }) => id, ...list }) {
  const hasSlid = useJustSlid(list.data.map(shapeOf ?? keyExtractor));
  const renderRow = (row) => <Shield isOn={hasSlid}>{renderItem(row)}</Shield>;
  return <FlatList {...list} keyExtractor={keyExtractor} renderItem={renderRow} />;
}

const styles = StyleSheet.create({ shielded: { pointerEvents: 'none' } });
