import { formatDifference, minutesOfEffect, SMALL_STAKE_MIN } from '@team-attendance/rules';
import { StyleSheet, View } from 'react-native';

import { spacing, surfaces } from '../../constants/theme';
import { formatCount, formatDuration } from '../../words/format';
import { Button, ListRow, Row, Text } from '../ui';

/** The `days` whose only flag is a small entered time, as one row. `accept` is Button's props, if it is offered. */
export default function SmallEntries({ days, isOpen, accept, onToggle }) {
  const added = minutesOfEffect(
    days.flatMap(({ stakes }) => stakes),
    'added',
  );
  const people = new Set(days.map(({ memberId }) => memberId)).size;
  const counts = [formatCount(days.length, 'day'), formatCount(people, 'person', 'people')];
  return (
    <View role="group" aria-label="Small entered times" style={[surfaces.row, styles.card]}>
      <ListRow
        flat
        icon="time-outline"
        title="Small entered times"
        detail={`${counts.join(' · ')}\nNone is over ${formatDuration(SMALL_STAKE_MIN)}.`}
      >
        <Text variant="strong">{`${formatDifference(added)} in all`}</Text>
      </ListRow>
      <Row>
        <Button
          grow
          variant="secondary"
          title={isOpen ? 'Hide them' : 'Show them'}
          onPress={onToggle}
        />
        {accept && <Button grow icon="checkmark" title="Accept them" {...accept} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
