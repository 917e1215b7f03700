import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useRoom } from '../ui';
import LabelButton from './LabelButton';

const labelKinds = () => ({
  vehicle: { icon: 'car-outline', label: t`Vehicle` },
  workType: { icon: 'hammer-outline', label: t`Work type` },
});

/** A segment's `vehicle` and `workType`, each hidden while undefined. `onChange` gets the name of one. */
export default memo(function ShiftLabels({ onChange, ...values }) {
  const { isCramped } = useRoom();
  const shown = Object.keys(labelKinds()).filter((name) => values[name] !== undefined);
  if (shown.length === 0) return null;
  return (
    <View style={[styles.labels, !isCramped && styles.beside]}>
      {shown.map((name) => (
        <LabelButton
          key={name}
          {...labelKinds()[name]}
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
