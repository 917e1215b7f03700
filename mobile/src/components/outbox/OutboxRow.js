import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { updatesByReload } from '../../platform/newRelease';
import { formatDateTime } from '../../words/format';
import { describeEntry } from '../../words/outbox';
import { wordRefusal } from '../../words/refusals';
import { Button, confirm, ListRow, reloadAction, Text, useAction } from '../ui';

/** An unsent entry. One that was set aside gives its reason, and can be discarded. */
export default function OutboxRow({ entry, sites, calendar, onDiscard }) {
  const { title, time, siteId, namedAs } = describeEntry(entry);
  const siteName = (siteId && sites.find(({ id }) => id === siteId)?.name) ?? namedAs;
  const isRefused = entry.problem && !entry.isOffered;
  const why = isRefused && wordRefusal(entry.problem);
  const detail = [time && formatDateTime(time, calendar), siteName].filter(Boolean).join(' · ');
  const discard = useAction(async () => {
    const entryName = [title, detail].filter(Boolean).join(', ');
    const agreed = await confirm({
      title: t`Discard this entry?`,
      text: t`${entryName} will never reach your team. If it should count, tell your admin first.`,
      confirmTitle: t`Discard`,
      cancelTitle: t`Keep it`,
      danger: true,
    });
    if (agreed) await onDiscard(entry.id);
  });

  return (
    <ListRow icon={entry.icon} tone={isRefused ? 'red' : 'amber'} title={title} detail={detail}>
      {isRefused && (
        <Text variant="detail" color={colors.red}>
          {t`Set aside: ${why}`}
        </Text>
      )}
      {entry.problem?.code === 'newer_app' && updatesByReload && (
        <Button variant="secondary" {...reloadAction()} style={styles.action} />
      )}
      {entry.problem && (
        <Button
          variant="caution"
          title={t`Discard`}
          onPress={discard.onPress}
          style={styles.action}
        />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  action: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
