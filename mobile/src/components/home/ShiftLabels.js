import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useRoom } from '../ui';
import LabelButton from './LabelButton';

/** The optional labels of a segment. `onChange` gets the name of the one to change. */
export default function ShiftLabels({ vehicle, workType, onChange }) {
  const { isCramped } = useRoom();
  return (
    <View style={[styles.labels, !isCramped && styles.beside]}>
      <LabelButton
        grow={!isCramped}
        icon="car-outline"
        label="Vehicle"
        value={vehicle}
        onPress={() => onChange('vehicle')}
      />
      <LabelButton
        grow={!isCramped}
        icon="hammer-outline"
        label="Work type"
        value={workType}
        onPress={() => onChange('workType')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { gap: spacing.sm },
  beside: { flexDirection: 'row' },
});
