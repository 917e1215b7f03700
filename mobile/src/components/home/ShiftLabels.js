import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useRoom } from '../ui';
import LabelButton from './LabelButton';

const LABELS = {
  vehicle: { icon: 'car-outline', label: 'Vehicle' },
  workType: { icon: 'hammer-outline', label: 'Work type' },
};

/** A segment's `vehicle` and `workType`, each hidden while undefined. `onChange` gets the name of one. */
export default memo(function ShiftLabels({ onChange, ...values }) {
  const { isCramped } = useRoom();
  const shown = Object.keys(LABELS).filter((name) => values[name] !== undefined);
  if (shown.length === 0) return null;
  return (
    <View style={[styles.labels, !isCramped && styles.beside]}>
      {shown.map((name) => (
        <LabelButton
          key={name}
          {...LABELS[name]}
          grow={!isCramped}
          value={values[name]}
          onPress={() => onChange(name)}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  labels: { gap: spacing.sm },
  beside: { flexDirection: 'row' },
});
