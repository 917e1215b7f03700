import { t } from '@lingui/core/macro';
import { isOnTheClock } from '@team-attendance/rules';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { distinctSites } from '../sites/distinctSites';
import { Card } from '../ui';
import SegmentItem from './SegmentItem';

/** A day's segments in order, a rail to each shift. `names` is what useNames gives. */
export default function DayTimeline({ day, calendar, names, detail, onOpen }) {
  const { segments, date } = day;
  const siteOf = distinctSites(names.siteOf, day.sites);
  const shiftIds = [...new Set(segments.map(({ shiftId }) => shiftId))];
  const renderShift = (shiftId) => {
    const isRunning = isOnTheClock(day) && shiftId === shiftIds.at(-1);
    const inShift = segments.filter((segment) => segment.shiftId === shiftId);
    return (
      <View key={shiftId}>
        {inShift.map((segment) => (
          <SegmentItem
            key={segment.punchId}
            segment={segment}
            site={siteOf(segment.siteId)}
            vehicle={names.vehicleName(segment.vehicleId)}
            clock={{ calendar, date, isRunning }}
            joinsNext={segment !== inShift.at(-1)}
            onPress={onOpen && (() => onOpen(segment))}
          />
        ))}
      </View>
    );
  };
  return (
    <Card title={t`Timeline`} detail={detail}>
      <View role="list" aria-label={t`Timeline`} style={styles.shifts}>
        {shiftIds.map(renderShift)}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  shifts: { gap: spacing.page },
});
