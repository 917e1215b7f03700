import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { formatDates } from '../../words/format';
import { Button, Row, Stepper, Text, useRoom } from '../ui';
import { CELL_KINDS, CellFace } from './DayCell';
import PeriodRows from './PeriodRows';
import WeekRows from './WeekRows';

const PEOPLE_AT_A_TIME = 25;
// Seven cells need all of a small phone's width.
const PHONE_MARGIN = 11;

const KEY = Object.entries(CELL_KINDS).filter(([, { title }]) => title);

/**
 * `rows` (see `timesheetRows`) over `weeks`. With a `width` to lay them side by side it shows them all,
 * and otherwise one at a time.
 */
export default function Timesheet({ rows, weeks, width, nameOf, onOpenDay }) {
  const { gutter } = useRoom();
  const [shownCount, setShownCount] = useState(PEOPLE_AT_A_TIME);
  const [step, setStep] = useState(0);
  const place = Math.min(step, weeks.length - 1);
  const shared = { rows: rows.slice(0, shownCount), nameOf, onOpenDay };
  const isOnlyWeek = weeks.length === 1;

  return (
    <View
      role="group"
      aria-label="Timesheet"
      style={[styles.sheet, !width && { marginHorizontal: PHONE_MARGIN - gutter }]}
    >
      {!width && !isOnlyWeek && (
        <View style={styles.padded}>
          <Stepper
            unit="week"
            eyebrow={`Week ${place + 1} of ${weeks.length}`}
            title={formatDates(weeks[place])}
            onPrevious={place > 0 ? () => setStep(place - 1) : undefined}
            onNext={place < weeks.length - 1 ? () => setStep(place + 1) : undefined}
          />
        </View>
      )}
      {width ? (
        <PeriodRows {...shared} weeks={weeks} width={width} />
      ) : (
        <WeekRows {...shared} week={weeks[place]} isOnlyWeek={isOnlyWeek} />
      )}
      <View style={[styles.padded, styles.foot]}>
        {rows.length > shownCount && (
          <Button
            variant="secondary"
            title={`Show more (${rows.length - shownCount})`}
            onPress={() => setShownCount(shownCount + PEOPLE_AT_A_TIME)}
          />
        )}
        <Row wrap gap={spacing.md}>
          {KEY.map(([kind, { title }]) => (
            <Row key={kind} gap={spacing.xs}>
              <CellFace kind={kind} style={styles.sample} />
              <Text variant="detail">{title}</Text>
            </Row>
          ))}
        </Row>
        <Text variant="detail">
          A day is unknown if that phone has not been in touch since. Hours that arrive later go
          into the next run.
        </Text>
        {Boolean(width) && <Text variant="detail">The figure under a total is its overtime.</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.border,
  },
  padded: { padding: spacing.md },
  foot: { gap: spacing.sm, borderTopWidth: 1, borderColor: colors.border },
  sample: { width: 24, height: 24 },
});
