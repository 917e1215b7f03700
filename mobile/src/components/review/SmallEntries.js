import { plural, t } from '@lingui/core/macro';
import { formatDifference, minutesOfEffect, SMALL_STAKE_MIN } from '@team-attendance/rules';
import { StyleSheet, View } from 'react-native';

import { spacing, surfaces } from '../../constants/theme';
import { formatDuration } from '../../words/format';
import { Button, ListRow, Row, Text } from '../ui';

/** The `days` whose only flag is a small entered time, as one row. `accept` is Button's props, if it is offered. */
export default function SmallEntries({ days, isOpen, accept, onToggle }) {
  const added = minutesOfEffect(
    days.flatMap(({ stakes }) => stakes),
    'added',
  );
  const people = new Set(days.map(({ memberId }) => memberId)).size;
  const dayCount = days.length;
  const counts = [
    plural(dayCount, { one: '# day', other: '# days' }),
    plural(people, { one: '# person', other: '# people' }),
  ];
  const limit = formatDuration(SMALL_STAKE_MIN);
  const difference = formatDifference(added);
  return (
    <View role="group" aria-label={t`Small entered times`} style={[surfaces.row, styles.card]}>
      <ListRow
        flat
        icon="time-outline"
        title={t`Small entered times`}
        detail={[counts.join(' · '), t`None is over ${limit}.`].join('\n')}
      >
        <Text variant="strong">{t`${difference} in all`}</Text>
      </ListRow>
      <Row>
        <Button
          grow
          variant="secondary"
          title={isOpen ? t`Hide them` : t`Show them`}
          onPress={onToggle}
        />
        {accept && <Button grow icon="checkmark" title={t`Accept them`} {...accept} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
