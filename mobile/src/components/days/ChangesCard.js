import { StyleSheet, View } from 'react-native';

import { spacing, tones } from '../../constants/theme';
import { describeChange } from '../../words/days';
import { formatDateTime } from '../../words/format';
import { Card, Text } from '../ui';

/** A day's history of `changes`, the newest first. */
export default function ChangesCard({ changes, date, calendar, names }) {
  const renderChange = (change) => {
    const { title, lines } = describeChange(change, { calendar, date, ...names });
    return (
      <View key={change.id} role="listitem" style={styles.change}>
        <Text variant="strong">{title}</Text>
        {lines.map((line) => (
          <Text key={line}>{line}</Text>
        ))}
        {Boolean(change.reason) && <Text>“{change.reason}”</Text>}
        <Text variant="detail">
          {change.byName} · {formatDateTime(change.at, calendar)}
        </Text>
      </View>
    );
  };
  return (
    <Card title="History of changes">
      <View role="list" aria-label="History of changes" style={styles.list}>
        {changes.map(renderChange).reverse()}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg },
  change: {
    gap: 2,
    paddingLeft: spacing.md,
    borderLeftWidth: 3,
    borderLeftColor: tones.navy.border,
  },
});
