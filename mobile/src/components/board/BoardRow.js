import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, surfaces } from '../../constants/theme';
import { formatAge, formatDateTime, formatDuration, formatTime } from '../../words/format';
import { STATUS_TONES, statusWords } from '../../words/punches';
import FlagPills from '../days/FlagPills';
import SiteDot from '../sites/SiteDot';
import { Avatar, Pill, Row, Text, Touchable } from '../ui';

function timesOf({ clockInAt, clockOutAt, workedMin }, calendar, now) {
  const [start, end] = [clockInAt, clockOutAt].map(
    (instant) => instant && formatTime(instant, calendar, calendar.dateOf(now)),
  );
  const duration = formatDuration(workedMin);
  return [
    start && t({ message: `In ${start}`, comment: 'The time of a clock-in' }),
    end && t({ message: `Out ${end}`, comment: 'The time of a clock-out' }),
    workedMin > 0 && (end ? duration : t`${duration} so far`),
  ].filter(Boolean);
}

function factsOf({ active, byName, hasAccount, lastSeenAt }, now) {
  const age = lastSeenAt && formatAge(lastSeenAt, now);
  return [
    !active && t`Not active`,
    byName && t`Punched by ${byName}`,
    hasAccount !== false && (age ? t`Last heard ${age}` : t`Not heard from yet`),
  ].filter(Boolean);
}

function BoardRow({ row, hidesSite, isCompact, calendar, now, onOpen }) {
  const { displayName, status, site, overdueSince } = row;
  const flags = row.flags.filter((flag) => !overdueSince || flag !== 'missing_clock_out');
  const times = timesOf(row, calendar, now);
  const facts = factsOf(row, now);
  const shiftStart = overdueSince && formatDateTime(overdueSince, calendar);
  const siteName = site?.name;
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
              {status === 'traveling' && site.id ? t`To ${siteName}` : siteName}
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
            {t`Overdue: no clock-out for the shift of ${shiftStart}`}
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
