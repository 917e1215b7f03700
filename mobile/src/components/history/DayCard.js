import { plural, t } from '@lingui/core/macro';
import { isOnTheClock } from '@team-attendance/rules';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { describeDaySpan } from '../../words/days';
import { titleOfFlag } from '../../words/flagKinds';
import { formatDate, formatDuration } from '../../words/format';
import FlagPills from '../days/FlagPills';
import { distinctSites } from '../sites/distinctSites';
import SiteDot from '../sites/SiteDot';
import { Icon, ListRow, Row, Text } from '../ui';
import DateTile from './DateTile';

const EXTRAS = {
  breakMin: (duration) => t`Break ${duration}`,
  paidBreakMin: (duration) => t`Paid break ${duration}`,
  earlyMin: (duration) => t`Early ${duration}`,
  overtimeMin: (duration) => t`Overtime ${duration}`,
};

export default function DayCard({ day, calendar, siteOf, onPress }) {
  const { date, flags, pending } = day;
  const worked = formatDuration(day.workedMin);
  const span = describeDaySpan(day, calendar, isOnTheClock(day)) ?? t`No shift`;
  const daySiteOf = distinctSites(siteOf, day.sites);
  const sites = day.sites.map(({ siteId }) => daySiteOf(siteId));
  const extras = Object.entries(EXTRAS)
    .filter(([key]) => day[key] > 0)
    .map(([key, word]) => word(formatDuration(day[key])));
  const photoCount = day.photos.length;
  const attached = [
    day.note && t`Note`,
    photoCount > 0 && plural(photoCount, { one: '# photo', other: '# photos' }),
  ].filter(Boolean);
  const spoken = [
    `${formatDate(date)}: ${worked}`,
    span,
    ...extras,
    ...sites.map(({ name }) => name),
    ...attached,
    ...flags.map(titleOfFlag),
    pending && t`Pending`,
  ];
  return (
    <ListRow
      label={spoken.filter(Boolean).join(', ')}
      leading={<DateTile date={date} />}
      title={`${formatDate(date, 'shortWeekday')} · ${worked}`}
      detail={span}
      onPress={onPress}
    >
      {extras.length > 0 && (
        <Row wrap gap={2}>
          {extras.map((extra) => (
            <Text key={extra} variant="detail" style={styles.item}>
              {extra}
            </Text>
          ))}
        </Row>
      )}
      <Row wrap gap={2}>
        {sites.map(({ id, name, color }) => (
          <Row key={id} gap={spacing.xs} style={[styles.item, styles.shrinks]}>
            <SiteDot color={color} />
            <Text variant="detail" keepEnd style={styles.shrinks}>
              {name}
            </Text>
          </Row>
        ))}
      </Row>
      {attached.length > 0 && (
        <Row gap={spacing.xs}>
          <Icon name="attach" size={16} color={colors.detail} />
          <Text variant="detail">{attached.join(' · ')}</Text>
        </Row>
      )}
      <FlagPills flags={flags} pending={pending} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  item: { marginRight: spacing.sm },
  shrinks: { flexShrink: 1 },
});
