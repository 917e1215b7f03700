import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { spacing, tones } from '../../constants/theme';
import { describeEntry, wordEntryReason } from '../../words/changes';
import { formatDateTime } from '../../words/format';
import { TotalsLines } from '../corrections/TotalsPreview';
import { Card, Text } from '../ui';

/** A day's history, the newest of its `entries` first. `nameOf` is what useMemberNames gives. */
export default function ChangesCard({ entries, date, calendar, names, nameOf }) {
  const renderEntry = (entry) => {
    const { id, before, after, byMemberId, byName, at } = entry;
    const reason = wordEntryReason(entry);
    const { title, lines } = describeEntry(entry, { calendar, date, ...names });
    const hasMoved = before && after && JSON.stringify(before) !== JSON.stringify(after);
    return (
      <View key={id} role="listitem" style={styles.change}>
        <Text variant="strong">{title}</Text>
        {lines.length > 0 && <Text>{lines.join('\n')}</Text>}
        {Boolean(reason) && <Text>“{reason}”</Text>}
        {hasMoved && <TotalsLines keeps={[]} {...{ before, after }} siteOf={names.siteOf} />}
        <Text variant="detail">
          {[nameOf(byMemberId, byName), formatDateTime(at, calendar)].filter(Boolean).join(' · ')}
        </Text>
      </View>
    );
  };
  return (
    <Card title={t`History of changes`}>
      <View role="list" aria-label={t`History of changes`} style={styles.list}>
        {entries.map(renderEntry).reverse()}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg },
  change: {
    gap: spacing.xs,
    paddingLeft: spacing.md,
    borderLeftWidth: 3,
    borderLeftColor: tones.navy.border,
  },
});
