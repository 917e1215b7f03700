import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, surfaces } from '../../constants/theme';
import { formatAge, formatDateTime, formatDuration, formatTime } from '../../words/format';
import { STATUS_TONES, statusWords } from '../../words/punches';
import FlagPills from '../days/FlagPills';
import SiteDot from '../sites/SiteDot';
import { Avatar, Pill, Row, Text, Touchable } from '../ui';

function BoardRow({ row, hidesSite, isCompact, calendar, now, onOpen }) {
  const { displayName, status, site, clockInAt, clockOutAt, workedMin, lastSeenAt, overdueSince } =
    row;
  const flags = row.flags.filter((flag) => !overdueSince || flag !== 'missing_clock_out');
  const timeOf = (instant) => formatTime(instant, calendar, calendar.dateOf(now));
  const times = [
    clockInAt && `In ${timeOf(clockInAt)}`,
    clockOutAt && `Out ${timeOf(clockOutAt)}`,
    workedMin > 0 && `${formatDuration(workedMin)}${clockOutAt ? '' : ' so far'}`,
  ].filter(Boolean);
  const heard = lastSeenAt ? `Last heard ${formatAge(lastSeenAt, now)}` : 'Not heard from yet';
  const facts = [
    !row.active && 'Not active',
    row.byName && `Punched by ${row.byName}`,
    row.hasAccount !== false && heard,
  ].filter(Boolean);
  return (
    <Touchable onPress={() => onOpen(row)} style={styles.row}>
      {!isCompact && <Avatar name={displayName} />}
      <View style={styles.words}>
        <Row spread wrap gap={spacing.xs}>
          <Text variant="strong" style={styles.shrinks}>
            {displayName}
          </Text>
          <Pill dot tone={STATUS_TONES[status]} text={statusWords()[status]} />
        </Row>
        {Boolean(row.email) && <Text variant="detail">{row.email}</Text>}
        {site && !hidesSite && (
          <Row gap={6}>
            <SiteDot color={site.color} />
            <Text keepEnd style={styles.shrinks}>
              {status === 'traveling' && site.id ? `To ${site.name}` : site.name}
            </Text>
          </Row>
        )}
        <Row spread wrap gap={2}>
          {times.length > 0 && (
            <Text variant="detail" style={[styles.shrinks, styles.times]}>
              {times.join(' · ')}
            </Text>
          )}
          <Text variant="detail" style={styles.shrinks}>
            {facts.join(' · ')}
          </Text>
        </Row>
        {overdueSince && (
          <Text variant="detail" color={colors.red}>
            Overdue: no clock-out for the shift of {formatDateTime(overdueSince, calendar)}
          </Text>
        )}
        <FlagPills flags={flags} />
      </View>
    </Touchable>
  );
}

export default memo(BoardRow);

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    ...surfaces.row,
  },
  words: { flex: 1, gap: 2 },
  times: { marginRight: spacing.xs },
  shrinks: { flexShrink: 1, minWidth: 0 },
});
